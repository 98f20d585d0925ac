import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import * as v from 'valibot';
import { OperatorError } from '../operator-error';
import { type Entry, entrySchema, type Header, headerSchema } from './format';

export interface Backup {
  header: Header;
  entries: AsyncIterable<Entry>;
}

const damaged = (file: string): OperatorError =>
  new OperatorError(`${file} is not a Kickstand backup, or is damaged or cut short.`);

async function* jsonLines(file: string): AsyncGenerator<unknown> {
  // A failure reaches the loop below. readline would read a thousand batches ahead, and on newer
  // versions of Node also break a line at the Unicode separators that users' text may hold.
  const text = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  let unfinished = '';
  try {
    for await (const chunk of text) {
      const lines: string[] = chunk.split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      for (const line of lines) yield JSON.parse(line);
    }
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`Cannot read ${file} (${code}).`) : damaged(file);
  }
}

/** Reads the header now and the rest on demand. A damaged file throws, at the latest at its end. */
export async function openBackup(file: string): Promise<Backup> {
  const lines = jsonLines(file);
  const { value: header } = await lines.next();
  if (!v.is(headerSchema, header)) throw damaged(file);

  async function* entries(): AsyncGenerator<Entry> {
    let ended = false;
    for await (const entry of lines) {
      if (!v.is(entrySchema, entry)) throw damaged(file);
      ended = 'sequences' in entry;
      yield entry;
    }
    if (!ended) throw damaged(file);
  }
  return { header, entries: entries() };
}
