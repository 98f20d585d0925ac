import { type Migration, readMigrations } from '../../apps/api/src/db/migrate';

/** This release's migrations and one more, as the next release would have them. */
export function nextRelease(sql = 'CREATE TABLE from_the_next_release ()'): Migration[] {
  return [...readMigrations(), { sql: [sql], hash: 'next', folderMillis: Date.now(), bps: true }];
}
