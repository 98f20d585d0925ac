import { isOverdue } from '@kickstand/domain';
import { isLate } from '@kickstand/domain/board';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { guests } from '../../db/schema/guests';
import { motorcycles } from '../../db/schema/motorcycles';
import { extraWork } from '../../db/schema/timeline';
import type { Reply } from '../../http/context';

type Job = Reply<'getAgenda'>['items'][number];

const awaitingAnswer = sql<boolean>`${isActiveStatus(bookings.status)} and exists (
  select from ${extraWork} where ${extraWork.bookingId} = ${bookings.id} and ${extraWork.approved} is null)`;

/** Bookings with what the counter needs to know of each, for a caller to narrow and order. */
export function selectJobs(db: Db) {
  return db
    .select({
      ...getTableColumns(bookings),
      customerName: sql<string | null>`coalesce(${users.name}, ${guests.name})`,
      distanceUnit: motorcycles.distanceUnit,
      awaitingAnswer,
    })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.ownerId))
    .leftJoin(guests, eq(guests.id, bookings.guestId))
    .leftJoin(motorcycles, eq(motorcycles.id, bookings.motorcycleId));
}

export function toJob(row: Awaited<ReturnType<typeof selectJobs>>[number], now: Date): Job {
  const { expectedReadyAt: at, timezone } = row;
  return {
    ...row,
    distanceUnit: row.distanceUnit ?? 'km',
    expectedReady: at && { at, ...wallClock(at, timezone) },
    late: isLate(row, now),
    overdue: isOverdue(row, now),
  };
}
