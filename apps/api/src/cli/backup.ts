import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { writeBackup } from '../backup/write';
import { connectDatabase } from '../db/open';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { askServer } from './control';
import { onInstallation } from './installation';
import { timeStamp } from './time-stamp';

/** Turns Ctrl+C and SIGTERM into a failure, so that copies and drafts are still removed. */
function interruption(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => controller.abort());
  return controller.signal;
}

async function dump(settings: Settings, file: string, signal: AbortSignal): Promise<number> {
  const database = await connectDatabase(settings);
  try {
    return await writeBackup(database, file, signal);
  } catch (error) {
    if (signal.aborted) throw new OperatorError('Interrupted. No backup was written.');
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`Cannot write ${file} (${code}).`) : error;
  } finally {
    await database.close();
  }
}

export async function backUp(
  settings: Settings,
  file = `kickstand-${timeStamp()}.backup`,
): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const signal = interruption();
  const rowCount = await onInstallation(settings, {
    directly: () => dump(settings, file, signal),
    // The server pauses only to copy its files; the slow part reads that copy in this process.
    async throughServer() {
      const copy = await askServer(settings.dataDir, 'copyDatabase');
      return dump({ ...settings, dataDir: copy }, file, signal).finally(() =>
        rm(copy, { recursive: true }),
      );
    },
  });
  console.log(`Backed up ${rowCount} rows to ${file}`);
}
