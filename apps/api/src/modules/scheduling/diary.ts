import type { WorkshopDay } from '@kickstand/domain/scheduling/slots';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { prepared, unplanned } from '../../db/prepared';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { closures, serviceTypes, type UnitRow, units } from '../../db/schema/units';
import { found } from '../../http/problem';
import { dayPlanOf } from './day-plans';

type JobTuple = [start: number, durationMinutes: number, takesSlot: 0 | 1];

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

const first = unplanned('first', 'text');
const last = unplanned('last', 'text');

/** For a prepared query that takes the local dates `first` and `last`. */
export const closureTouchesDates = sql`${closures.to} > ${first} and ${closures.from} <= ${last} || 'T24:00'`;

// A finished job has given its slot and its lift back, so only active ones are read. They travel
// as whole numbers, since writing them out is most of what this query costs.
const activeJobs: SQL<Record<string, JobTuple[]> | null> = sql`(${sql`
  select json_object_agg(date, jobs) from (
    select ${bookings.localDate} as date, array_agg(array[
      (date_part('epoch', ${bookings.startsAt}) * 1000)::bigint,
      ${bookings.durationMinutes}, (${bookings.source} <> 'walk_in')::int]) as jobs
    from ${bookings}
    where ${bookings.unitId} = ${units.id} and ${isActiveStatus(bookings.status)}
      and ${bookings.localDate} between (select ${first}::date) and (select ${last}::date)
      and ${bookings.id} is distinct from ${sql.placeholder('withoutBookingId')}
    group by ${bookings.localDate}) as days`})`;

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
        sql`${closures} where ${closures.unitId} = ${units.id} and ${closureTouchesDates}`,
      ),
      jobs: activeJobs,
    })
    .from(units)
    .leftJoin(serviceTypes, eq(serviceTypes.id, sql.placeholder('serviceTypeId')))
    .where(eq(units.id, sql.placeholder('unitId')))
    .prepare('diary_of_unit'),
);

export async function readDiary(db: Db, query: DiaryQuery): Promise<Diary> {
  const [row] = await diaryOfUnit(db).execute({
    ...query,
    serviceTypeId: query.serviceTypeId ?? null,
    withoutBookingId: query.withoutBookingId ?? null,
  });
  const { unit, service, closures, jobs } = found(row);
  return {
    unit,
    service: service ?? undefined,
    day: (date) => ({
      plan: dayPlanOf(unit, date, closures),
      capacityPerSlot: unit.capacityPerSlot,
      lifts: unit.lifts,
      jobs: (jobs?.[date] ?? []).map(([start, durationMinutes, takesSlot]) => ({
        start,
        durationMinutes,
        takesSlot: takesSlot === 1,
      })),
    }),
  };
}
