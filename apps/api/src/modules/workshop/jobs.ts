import { type DistanceUnit, isOverdue } from '@kickstand/domain';
import { isLate } from '@kickstand/domain/board';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { guests } from '../../db/schema/guests';
import { motorcycles } from '../../db/schema/motorcycles';
import { extraWork } from '../../db/schema/timeline';
import type { Reply } from '../../http/context';

type Job = Reply<'getAgenda'>['items'][number];

// Subqueries and not joins: each is then one look-up by key, however many rows the planner expects.
const customerName = sql<string | null>`coalesce(
  ${sql`(select ${users.name} from ${users} where ${users.id} = ${bookings.ownerId})`},
  ${sql`(select ${guests.name} from ${guests} where ${guests.id} = ${bookings.guestId})`})`;

const distanceUnit = sql<DistanceUnit | null>`(${sql`select ${motorcycles.distanceUnit}
  from ${motorcycles} where ${motorcycles.id} = ${bookings.motorcycleId}`})`;

const awaitingAnswer = sql<boolean>`${isActiveStatus(bookings.status)} and (${sql`select count(*) > 0
  from ${extraWork} where ${extraWork.bookingId} = ${bookings.id} and ${extraWork.approved} is null`})`;

/** Bookings with what the counter needs to know of each, for a caller to narrow and order. */
export function selectJobs(db: Db) {
  return db
    .select({ ...getTableColumns(bookings), customerName, distanceUnit, awaitingAnswer })
    .from(bookings);
}

export function toJob(row: Awaited<ReturnType<typeof selectJobs>>[number], now: Date): Job {
  const { expectedReadyAt: at, timezone } = row;
  const expectedReady = at && { at, ...wallClock(at, timezone) };
  const { status, source, startsAt } = row;
  return {
    ...row,
    distanceUnit: row.distanceUnit ?? 'km',
    expectedReady,
    late: isLate({ status, source, startsAt, expectedReady }, now),
    overdue: isOverdue(row, now),
  };
}
