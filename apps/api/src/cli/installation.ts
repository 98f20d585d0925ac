import { existsSync } from 'node:fs';
import { DataFolderInUse, embeddedFolder } from '../db/data-folder';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

/**
 * Works on an installation that exists already: `directly`, or `throughServer` when a server holds
 * its embedded database. A mistyped DATA_DIR must not get a new, empty database.
 */
export async function onInstallation<T>(
  { databaseUrl, dataDir }: Settings,
  ways: { directly(): Promise<T>; throughServer(): Promise<T> },
): Promise<T> {
  if (!databaseUrl && !existsSync(embeddedFolder(dataDir))) {
    throw new OperatorError(
      `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  try {
    return await ways.directly();
  } catch (error) {
    if (error instanceof DataFolderInUse) return ways.throughServer();
    throw error;
  }
}
