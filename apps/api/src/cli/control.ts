// Only one process may open the embedded database, so commands ask the running server to act for
// them. It listens on loopback, for a token that only the data folder's owner can read.
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { DataFolderInUse, embeddedFolder } from '../db/data-folder';
import { isEmbedded } from '../db/open';
import { safeMessage } from '../log';
import { OperatorError } from '../operator-error';
import { bears } from '../server/bearer';
import { listen } from '../server/listener';
import type { Services } from '../services';
import { resetAsAdmin } from './reset-as-admin';

const copiesFolder = (dataDir: string): string => join(dataDir, 'backups-under-way');

const operations = {
  resetAsAdmin: ({ database, clock }: Services, email: string) =>
    resetAsAdmin(database, email, clock.now()),
  /** Answers with a new data folder that holds a copy of the database. */
  async copyDatabase({ database, settings }: Services): Promise<string> {
    if (!isEmbedded(database)) throw new OperatorError('This server has no embedded database.');
    const copy = join(copiesFolder(settings.dataDir), randomUUID());
    await mkdir(copy, { recursive: true });
    await database.copyTo(embeddedFolder(copy)).catch(async (error: unknown) => {
      await rm(copy, { recursive: true });
      throw error;
    });
    return copy;
  },
} satisfies Record<string, (services: Services, argument: string) => Promise<string>>;

type Operation = keyof typeof operations;

const addressFile = (dataDir: string): string => join(dataDir, 'control.json');

/** Returns the function that closes it. */
export async function openControl(services: Services): Promise<() => Promise<void>> {
  // A backup that was killed leaves its copy behind.
  await rm(copiesFolder(services.settings.dataDir), { recursive: true, force: true });
  const token = randomBytes(32).toString('base64url');
  async function answer(request: Request): Promise<Response> {
    if (!bears(request, token)) return new Response(null, { status: 401 });
    try {
      const { operation, argument }: { operation: Operation; argument: string } =
        await request.json();
      return new Response(await operations[operation](services, argument));
    } catch (error) {
      return new Response(safeMessage(error), { status: 500 });
    }
  }

  const listener = await listen('127.0.0.1', 0, getRequestListener(answer));
  const file = addressFile(services.settings.dataDir);
  await writeFile(file, JSON.stringify({ url: listener.url, token }), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await listener.drain();
  };
}

export async function askServer(
  dataDir: string,
  operation: Operation,
  argument = '',
): Promise<string> {
  const reply = await readFile(addressFile(dataDir), 'utf8')
    .then(JSON.parse)
    .then(({ url, token }) =>
      fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}` },
        body: JSON.stringify({ operation, argument }),
      }),
    )
    .catch(() => {
      // Whoever holds the folder is another command, or a server that is starting or stopping.
      throw new DataFolderInUse(dataDir);
    });
  if (!reply.ok) throw new OperatorError(await reply.text());
  return reply.text();
}
