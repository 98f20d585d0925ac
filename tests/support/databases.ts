import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { systemClock } from '../../apps/api/src/clock';
import { embeddedFolder } from '../../apps/api/src/db/data-folder';
import type { Database } from '../../apps/api/src/db/database';
import { openDatabase } from '../../apps/api/src/db/open';
import { type Environment, readSettings } from '../../apps/api/src/settings';
import type { Send } from '../../apps/api/src/testing/caller';
import { createPostgresDatabase } from '../../apps/api/src/testing/database';
import { Fixtures } from '../../apps/api/src/testing/fixtures';
import { emptyDump } from '../../apps/api/src/testing/setup-embedded';
import { onCleanUp, scratchFolder } from './cleanup';

/** The address of a Postgres database that lasts for this test. */
export async function freshDatabase({ migrated = true } = {}): Promise<string> {
  const { url, drop } = await createPostgresDatabase({ migrated });
  onCleanUp(drop);
  return url;
}

export const DATABASE_KINDS = ['embedded', 'postgres'] as const;

/** The settings of an installation that has never been started. */
export async function newInstallation(kind: (typeof DATABASE_KINDS)[number]): Promise<Environment> {
  const DATA_DIR = scratchFolder();
  if (kind === 'embedded') {
    // Spares each test the seconds that Postgres takes to lay out a new folder.
    mkdirSync(embeddedFolder(DATA_DIR));
    execFileSync('tar', ['-xf', emptyDump, '-C', embeddedFolder(DATA_DIR)], { stdio: 'pipe' });
  }
  return {
    DATA_DIR,
    DATABASE_URL: kind === 'postgres' ? await freshDatabase({ migrated: false }) : undefined,
    JWT_SECRET: 'a signing key shared by the test and its servers',
  };
}

/**
 * Opens an installation's database beside its servers (before them, if it is embedded), with
 * fixtures on the real clock whose API calls go to `send`.
 */
export async function withDatabase<T>(
  env: Environment,
  work: (opened: { database: Database; make: Fixtures }) => Promise<T>,
  send: Send = () => Promise.reject(new Error('These fixtures have no server to call')),
): Promise<T> {
  const settings = readSettings(env);
  const database = await openDatabase(settings);
  const make = new Fixtures({ database, settings, clock: systemClock }, send);
  return work({ database, make }).finally(() => database.close());
}
