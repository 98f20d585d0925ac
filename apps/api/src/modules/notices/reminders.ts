import { addDays } from '@kickstand/domain';
import { instantAt, wallClock } from '@kickstand/domain/scheduling/zone';
import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { type BookingRow, bookings } from '../../db/schema/bookings';
import { units } from '../../db/schema/units';
import type { Services } from '../../services';
import { notifyReminders } from './announce';

/** On the unit's wall clock, the day before. The hours after `from` cover a server that was down. */
const DAYTIME = { from: '10:00', until: '20:00' };
const BATCH_SIZE = 500;

interface Zone {
  timezone: string;
  unitIds: string[];
}

/** Safe to repeat and to run on several instances: marking a booking is what claims it. */
export async function sweepReminders(services: Services): Promise<void> {
  const { database, clock } = services;
  const now = clock.now();
  const zones = await database.db
    .select({ timezone: units.timezone, unitIds: sql<string[]>`array_agg(${units.id})` })
    .from(units)
    .groupBy(units.timezone);
  for (const zone of zones) {
    const { localDate, localTime } = wallClock(now, zone.timezone);
    let more = localTime >= DAYTIME.from && localTime < DAYTIME.until;
    while (more) {
      more = await database.transaction(async (tx) => {
        const claimed = await claimTomorrow(tx, zone, localDate, now);
        if (claimed.length > 0) await notifyReminders(services, tx, claimed);
        return claimed.length === BATCH_SIZE;
      });
    }
  }
}

function claimTomorrow(tx: Tx, zone: Zone, today: string, now: Date): Promise<BookingRow[]> {
  const due = tx
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.ownerId))
    .where(
      and(
        inArray(bookings.unitId, zone.unitIds),
        eq(bookings.localDate, addDays(today, 1)),
        eq(bookings.status, 'scheduled'),
        isNull(bookings.remindedAt),
        lte(bookings.scheduledAt, instantAt(today, DAYTIME.from, zone.timezone)),
        eq(users.remindersEnabled, true),
      ),
    )
    .limit(BATCH_SIZE)
    .for('no key update', { of: bookings, skipLocked: true });
  return tx.update(bookings).set({ remindedAt: now }).where(inArray(bookings.id, due)).returning();
}
