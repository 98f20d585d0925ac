import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { devices, notices } from '../../db/schema/notices';

/** Deliveries go with their notices. A job left behind holds only an id, and finds nothing. */
export async function eraseNotices(tx: Tx, userId: string): Promise<void> {
  await Promise.all([
    tx.delete(notices).where(eq(notices.userId, userId)),
    tx.delete(devices).where(eq(devices.userId, userId)),
  ]);
}
