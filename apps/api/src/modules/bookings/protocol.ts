import { formatProtocol } from '@kickstand/domain';
import { sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { only } from '../../db/rows';
import { protocolCounters } from '../../db/schema/bookings';

const countUp = prepared((db) =>
  db
    .insert(protocolCounters)
    .values({ date: sql.placeholder('date'), last: 1 })
    .onConflictDoUpdate({
      target: protocolCounters.date,
      set: { last: sql`${protocolCounters.last} + 1` },
    })
    .returning({ last: protocolCounters.last })
    .prepare('count_protocol_up'),
);

/** The whole chain shares a date's counter and waits for its holder, so take it last. */
export async function nextProtocol(tx: Tx, createdOn: string): Promise<string> {
  return formatProtocol(createdOn, only(await countUp(tx).execute({ date: createdOn })).last);
}
