import type { Job, WorkshopDay } from '@kickstand/domain/scheduling/slots';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { prepared } from '../../db/prepared';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { closures, serviceTypes, type UnitRow, units } from '../../db/schema/units';
import { found } from '../../http/problem';
import { dayPlanOf } from './day-plans';

type JobTuple = [date: string, start: number, durationMinutes: number, takesSlot: boolean];

export interface DiaryQuery {
  readonly unitId: string;
  /** Local dates, both included. */
  readonly first: string;
  readonly last: string;
  readonly serviceTypeId?: string;
  /** A booking that is being moved, and so does not stand in its own way. */
  readonly withoutBookingId?: string;
}

/** A unit's days as they stand now: what it offers and what is already booked. */
export interface Diary {
  readonly unit: Pick<UnitRow, 'timezone' | 'active' | 'slotMinutes' | 'serviceTypeIds'>;
  readonly service?: { readonly durationMinutes: number; readonly active: boolean };
  day(date: string): WorkshopDay;
}

const first = sql.placeholder('first');
const last = sql.placeholder('last');

// A finished job has given its slot and its lift back, so only active ones are read.
const activeJobs: SQL<JobTuple[]> = sql`to_json(array(${sql`
  select json_build_array(${bookings.localDate}, date_part('epoch', ${bookings.startsAt}) * 1000,
    ${bookings.durationMinutes}, ${bookings.source} <> 'walk_in')
  from ${bookings}
  where ${bookings.unitId} = ${units.id} and ${isActiveStatus(bookings.status)}
    and ${bookings.localDate} between ${first} and ${last}
    and ${bookings.id} is distinct from ${sql.placeholder('withoutBookingId')}`}))`;

const diaryOfUnit = prepared((db) =>
  db
    .select({
      unit: {
        timezone: units.timezone,
        active: units.active,
        hours: units.hours,
        breaks: units.breaks,
        slotMinutes: units.slotMinutes,
        capacityPerSlot: units.capacityPerSlot,
        lifts: units.lifts,
        serviceTypeIds: units.serviceTypeIds,
      },
      service: { durationMinutes: serviceTypes.durationMinutes, active: serviceTypes.active },
      closures: jsonRows(
        { from: closures.from, to: closures.to },
        sql`${closures} where ${closures.unitId} = ${units.id}
          and ${closures.to} > ${first} and ${closures.from} <= ${last} || 'T24:00'`,
      ),
      jobs: activeJobs,
    })
    .from(units)
    .leftJoin(serviceTypes, eq(serviceTypes.id, sql.placeholder('serviceTypeId')))
    .where(eq(units.id, sql.placeholder('unitId')))
    .prepare('diary_of_unit'),
);

function jobsByDate(tuples: readonly JobTuple[]): Map<string, Job[]> {
  const byDate = new Map<string, Job[]>();
  for (const [date, start, durationMinutes, takesSlot] of tuples) {
    const jobs = byDate.get(date) ?? [];
    jobs.push({ start, durationMinutes, takesSlot });
    byDate.set(date, jobs);
  }
  return byDate;
}

export async function readDiary(db: Db, query: DiaryQuery): Promise<Diary> {
  const [row] = await diaryOfUnit(db).execute({
    ...query,
    serviceTypeId: query.serviceTypeId ?? null,
    withoutBookingId: query.withoutBookingId ?? null,
  });
  const { unit, service, closures, jobs } = found(row);
  const booked = jobsByDate(jobs);
  return {
    unit,
    service: service ?? undefined,
    day: (date) => ({
      plan: dayPlanOf(unit, date, closures),
      capacityPerSlot: unit.capacityPerSlot,
      lifts: unit.lifts,
      jobs: booked.get(date) ?? [],
    }),
  };
}
