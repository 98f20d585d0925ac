import { systemClock } from '../clock';
import { appliedMigrations, pendingMigrations, readMigrations } from '../db/migrate';
import { connectDatabase } from '../db/open';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { askServer } from './control';
import { onInstallation } from './installation';
import { resetAsAdmin } from './reset-as-admin';

async function resetDirectly(settings: Settings, email: string): Promise<string> {
  const database = await connectDatabase(settings);
  try {
    // Migrating here could pull the tables from under an older server that is still running.
    if (pendingMigrations(readMigrations(), await appliedMigrations(database.db)).length > 0) {
      throw new OperatorError('The database is not up to date. Start this release on it first.');
    }
    return await resetAsAdmin(database, email, systemClock.now());
  } finally {
    await database.close();
  }
}

export async function recoverAdmin(settings: Settings, email: string): Promise<void> {
  const password = await onInstallation(settings, {
    directly: () => resetDirectly(settings, email),
    throughServer: () => askServer(settings.dataDir, 'resetAsAdmin', email),
  });
  console.log(`${email.trim()} is an administrator. Sign in with this password, then change it:`);
  console.log(password);
}
