import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { writeBackup } from '../backup/write';
import { connectDatabase } from '../db/open';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { askServer } from './control';
import { onInstallation } from './installation';

const timedName = (): string =>
  `kickstand-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`;

async function dump(settings: Settings, file: string): Promise<number> {
  const database = await connectDatabase(settings);
  try {
    return await writeBackup(database, file);
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`Cannot write ${file} (${code}).`) : error;
  } finally {
    await database.close();
  }
}

export async function backUp(settings: Settings, file = timedName()): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const rowCount = await onInstallation(settings, {
    directly: () => dump(settings, file),
    // The server pauses only to copy its files; the slow part reads that copy in this process.
    async throughServer() {
      const copy = await askServer(settings.dataDir, 'copyDatabase');
      return dump({ ...settings, dataDir: copy }, file).finally(() =>
        rm(copy, { recursive: true }),
      );
    },
  });
  console.log(`Backed up ${rowCount} rows to ${file}`);
}
