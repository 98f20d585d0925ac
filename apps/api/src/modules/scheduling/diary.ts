import type { WorkshopDay } from '@kickstand/domain/scheduling/slots';
import { eq, type SQL, sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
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

/** Whether a closure covers any part of these local dates. */
export function closureTouches(first: SQL, last: SQL): SQL {
  return sql`${closures.to} > ${first} and ${closures.from} <= ${last} || 'T24:00'`;
}

// Each key is a `DiaryQuery` in JSON.
const wanted = sql`unnest(${unplanned('keys', 'text[]')}) as key cross join json_to_record(key::json)
  as wanted ("unitId" uuid, first text, last text, "serviceTypeId" uuid, "withoutBookingId" uuid)`;

// A finished job has given its slot and its lift back, so only active ones are read. They travel
// as whole numbers, since writing them out is most of what this query costs.
const activeJobs: SQL<Record<string, JobTuple[]> | null> = sql`(${sql`
  select json_object_agg(date, jobs) from (
    select ${bookings.localDate} as date, array_agg(array[
      (date_part('epoch', ${bookings.startsAt}) * 1000)::bigint,
      ${bookings.durationMinutes}, (${bookings.source} <> 'walk_in')::int]) as jobs
    from ${bookings}
    where ${bookings.unitId} = ${units.id} and ${isActiveStatus(bookings.status)}
      and ${bookings.localDate} between wanted.first::date and wanted.last::date
      and ${bookings.id} is distinct from wanted."withoutBookingId"
    group by ${bookings.localDate}) as days`})`;

const diariesOfUnits = prepared((db) =>
  db
    .select({
      key: sql<string>`key`,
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
          and ${closureTouches(sql`wanted.first`, sql`wanted.last`)}`,
      ),
      jobs: activeJobs,
    })
    .from(wanted)
    .innerJoin(units, eq(units.id, sql`wanted."unitId"`))
    .leftJoin(serviceTypes, eq(serviceTypes.id, sql`wanted."serviceTypeId"`))
    .prepare('diaries_of_units'),
);

async function readDiaries(db: Db, keys: string[]): Promise<(Diary & { key: string })[]> {
  const rows = await diariesOfUnits(db).execute({ keys });
  return rows.map(({ key, unit, service, closures, jobs }) => ({
    key,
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
  }));
}

export async function readDiary(db: Db, query: DiaryQuery): Promise<Diary> {
  return found((await readDiaries(db, [JSON.stringify(query)]))[0]);
}

const diaryInBatch = batched(readDiaries, ({ key }) => key);

/** For use outside a transaction: requests that arrive together share one query. */
export async function browseDiary(db: Db, query: DiaryQuery): Promise<Diary> {
  return found(await diaryInBatch(db, JSON.stringify(query)));
}
