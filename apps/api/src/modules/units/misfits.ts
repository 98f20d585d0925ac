import { MAX_LISTED_MISFITS } from '@kickstand/contract/misfits';
import { type BookedJob, misfitsOfChange } from '@kickstand/domain/scheduling/misfits';
import type { MisfitReason } from '@kickstand/domain/unit';
import { and, eq, gt, gte, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { type BookingRow, bookings, isActiveStatus } from '../../db/schema/bookings';
import { closures } from '../../db/schema/units';
import type { Handler, Reply } from '../../http/context';
import { readUnit, withToday } from './read';
import { changedUnit } from './write';

export interface BookingJob extends BookedJob {
  readonly booking: BookingRow;
}

/** A unit's active bookings in the order in which they took their places. */
export async function readJobs(db: Db, unitId: string, which?: SQL): Promise<BookingJob[]> {
  const rows = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.unitId, unitId), isActiveStatus(bookings.status), which))
    .orderBy(bookings.scheduledAt, bookings.protocol);
  return rows.map((booking) => {
    const { serviceTypeId, localDate, localTime, durationMinutes } = booking;
    const takesSlot = booking.source !== 'walk_in';
    const movable = takesSlot && booking.status === 'scheduled';
    const start = booking.startsAt.getTime();
    return {
      booking,
      serviceTypeId,
      localDate,
      localTime,
      durationMinutes,
      start,
      takesSlot,
      movable,
    };
  });
}

export function listMisfits(
  misfits: ReadonlyMap<BookingJob, MisfitReason> = new Map(),
): Reply<'previewUnitChange'> {
  const items = [...misfits]
    .sort(([a], [b]) => a.start - b.start)
    .slice(0, MAX_LISTED_MISFITS)
    .map(([{ booking }, misfit]) => ({ ...booking, misfit }));
  return { total: misfits.size, items };
}

export const previewUnitChange: Handler<'previewUnitChange'> = async ({ db, now }, input) => {
  const before = await readUnit(db, input.params.id);
  const after = await changedUnit(db, before, input.body);
  const { id, today } = withToday(before, now);
  const [jobs, closed] = await Promise.all([
    readJobs(db, id, gte(bookings.localDate, today)),
    db
      .select()
      .from(closures)
      .where(and(eq(closures.unitId, id), gt(closures.to, today))),
  ]);
  const ahead = jobs.map((job) => ({ ...job, movable: job.movable && job.start > now.getTime() }));
  return listMisfits(misfitsOfChange({ before, after }, closed, ahead));
};
