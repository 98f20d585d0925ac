import { lte } from 'drizzle-orm';
import { attempts, mailedCodes, sessions, signUps } from '../../db/schema/accounts';
import type { Services } from '../../services';

/** Every rule checks expiry for itself; this only keeps the data no longer than it is needed. */
export async function sweepAccounts({ database, clock }: Services): Promise<void> {
  const now = clock.now();
  for (const table of [sessions, signUps, mailedCodes, attempts]) {
    await database.db.delete(table).where(lte(table.expiresAt, now));
  }
}
