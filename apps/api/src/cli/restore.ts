import { join } from 'node:path';
import { openBackup } from '../backup/read';
import { holdsData, restoreBackup } from '../backup/restore';
import { DataFolderInUse } from '../db/data-folder';
import { connectDatabase, isEmbedded } from '../db/open';
import { hasOtherKickstands } from '../db/postgres';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

const stillRunning = (): OperatorError =>
  new OperatorError('A Kickstand server is using this database. Stop it before restoring.');

export async function restore(
  settings: Settings,
  file: string,
  { replace = false },
): Promise<void> {
  const backup = await openBackup(file);
  const database = await connectDatabase(settings).catch((error: unknown) => {
    throw error instanceof DataFolderInUse ? stillRunning() : error;
  });
  try {
    if (await hasOtherKickstands(database.db)) throw stillRunning();
    if (await holdsData(database.db)) {
      if (!replace) {
        throw new OperatorError('The database holds data already. Add --replace to discard it.');
      }
      if (isEmbedded(database))
        await database.copyTo(join(settings.dataDir, 'database-before-restore'));
    }
    console.log(`Restored ${await restoreBackup(database, backup)} rows from ${file}`);
  } finally {
    await database.close();
  }
}
