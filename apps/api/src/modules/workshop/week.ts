import { addDays, datesBetween } from '@kickstand/domain';
import { closuresOn } from '@kickstand/domain/closure';
import { loadOf } from '@kickstand/domain/scheduling/load';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import { sql } from 'drizzle-orm';
import { prepared, unplanned } from '../../db/prepared';
import { bookings } from '../../db/schema/bookings';
import { closures } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { dayPlanOf } from '../scheduling/day-plans';
import { closureTouches } from '../scheduling/diary';
import { ownUnitId, readUnit } from '../units/read';

const [unitId, first, last] = ['unitId', 'first', 'last'].map((name) => sql.placeholder(name));

const jobsOfWeek = prepared((db) =>
  db
    .select({
      date: bookings.localDate,
      time: bookings.localTime,
      startsAt: bookings.startsAt,
      durationMinutes: bookings.durationMinutes,
      source: bookings.source,
    })
    .from(bookings)
    .where(
      sql`${bookings.unitId} = ${unitId} and ${bookings.localDate} between ${first} and ${last}
        and ${bookings.status} not in ('cancelled', 'no_show')`,
    )
    .prepare('jobs_of_week'),
);

const closuresOfWeek = prepared((db) =>
  db
    .select()
    .from(closures)
    .where(sql`${closures.unitId} = ${unitId}
        and ${closureTouches(unplanned('first', 'text'), unplanned('last', 'text'))}`)
    .orderBy(closures.from)
    .prepare('closures_of_week'),
);

export const getWeek: Handler<'getWeek'> = async ({ db, actor, now }, { params, query }) => {
  const unit = await readUnit(db, ownUnitId(actor, params.id));
  const today = wallClock(now, unit.timezone).localDate;
  const { from = today } = query;
  const week = { unitId: unit.id, first: from, last: addDays(from, 6) };
  const [allJobs, allClosures] = await Promise.all([
    jobsOfWeek(db).execute(week),
    closuresOfWeek(db).execute(week),
  ]);

  const items = datesBetween(week.first, week.last).map((date) => {
    const booked = allJobs.filter((job) => job.date === date);
    const jobs = booked.map(({ startsAt, durationMinutes, source }) => ({
      start: startsAt.getTime(),
      durationMinutes,
      takesSlot: source !== 'walk_in',
    }));
    const jobsByHour = Array<number>(24).fill(0);
    for (const { time } of booked) {
      const hour = Number(time.slice(0, 2));
      jobsByHour[hour] = (jobsByHour[hour] ?? 0) + 1;
    }
    return {
      date,
      jobs: jobs.length,
      jobsByHour,
      workMinutes: jobs.reduce((sum, job) => sum + job.durationMinutes, 0),
      load: loadOf({ ...unit, plan: dayPlanOf(unit, date, allClosures), jobs }),
      closures: closuresOn(allClosures, date).map(({ reason }) => reason),
    };
  });
  return { today, items };
};
