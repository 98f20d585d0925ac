import { instantAt, wallClock } from '@kickstand/domain/scheduling/zone';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import type { Handler } from '../../http/context';
import { ownUnitId, readUnit } from '../units/read';
import { selectJobs, toJob } from './jobs';

const date = sql.placeholder('date');
const isToday = sql`${sql.placeholder('isToday')}::boolean`;

// What is still to come before a future date has not been left unfinished.
const leftUnfinished = and(
  lt(bookings.localDate, date),
  sql`${bookings.startsAt} < ${sql.placeholder('now')}`,
);
const startedEarly = and(isToday, eq(bookings.status, 'in_progress'));
// Otherwise a job that was carried over would vanish from the board on being completed.
const completedToday = sql`${isToday} and ${bookings.completedAt} >= ${sql.placeholder('dayStart')}
  and ${bookings.completedAt} < ${sql.placeholder('dayEnd')}`;

const agendaOfDay = prepared((db) =>
  selectJobs(db)
    .where(
      and(
        eq(bookings.unitId, sql.placeholder('unitId')),
        or(
          eq(bookings.localDate, date),
          and(isActiveStatus(bookings.status), or(leftUnfinished, startedEarly)),
          completedToday,
        ),
      ),
    )
    .orderBy(bookings.startsAt, bookings.protocol)
    .prepare('agenda_of_day'),
);

export const getAgenda: Handler<'getAgenda'> = async ({ db, actor, now }, { params, query }) => {
  const { id: unitId, timezone } = await readUnit(db, ownUnitId(actor, params.id));
  const today = wallClock(now, timezone).localDate;
  const { date = today, status } = query;
  const rows = await agendaOfDay(db).execute({
    unitId,
    date,
    now,
    dayStart: instantAt(today, '00:00', timezone),
    dayEnd: instantAt(today, '24:00', timezone),
    isToday: date === today,
  });
  const wanted = status ? rows.filter((row) => row.status === status) : rows;
  return { date, today, items: wanted.map((row) => toJob(row, now)) };
};
