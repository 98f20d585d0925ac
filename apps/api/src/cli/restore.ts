import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type Backup, openBackup } from '../backup/read';
import { holdsData, restoreBackup } from '../backup/restore';
import { DataFolderInUse, embeddedFolder, lockDataFolder, moveFolder } from '../db/data-folder';
import { connectDatabase } from '../db/open';
import { hasOtherKickstands } from '../db/postgres';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { timeStamp } from './time-stamp';

const stillRunning = (): OperatorError =>
  new OperatorError('A Kickstand server is using this database. Stop it before restoring.');

function refuseIfInUse(error: unknown): never {
  throw error instanceof DataFolderInUse ? stillRunning() : error;
}

async function restoreInPlace(
  settings: Settings,
  backup: Backup,
  replace: boolean,
): Promise<number> {
  const database = await connectDatabase(settings);
  try {
    if (await hasOtherKickstands(database.db)) throw stillRunning();
    if (!replace && (await holdsData(database.db))) {
      throw new OperatorError('The database holds data already. Add --replace to discard it.');
    }
    return await restoreBackup(database, backup);
  } finally {
    await database.close();
  }
}

/** Never opens the old database, which may be damaged, and moves it only once the new one is whole. */
async function replaceEmbedded(settings: Settings, backup: Backup): Promise<number> {
  const unlock = lockDataFolder(settings.dataDir);
  const folder = embeddedFolder(settings.dataDir);
  const draft = join(settings.dataDir, 'restore-under-way');
  const removeDraft = (): Promise<void> => rm(draft, { recursive: true, force: true });
  try {
    await removeDraft();
    const rowCount = await restoreInPlace({ ...settings, dataDir: draft }, backup, true);
    if (existsSync(folder)) {
      const kept = `${folder}-before-restore-${timeStamp()}`;
      await moveFolder(folder, kept);
      console.log(`Kept the old database in ${kept}`);
    }
    await moveFolder(embeddedFolder(draft), folder);
    return rowCount;
  } finally {
    await removeDraft().finally(unlock);
  }
}

export async function restore(
  settings: Settings,
  file: string,
  { replace = false },
): Promise<void> {
  const backup = await openBackup(file);
  const restoring =
    replace && !settings.databaseUrl
      ? replaceEmbedded(settings, backup)
      : restoreInPlace(settings, backup, replace);
  console.log(`Restored ${await restoring.catch(refuseIfInUse)} rows from ${file}`);
}
