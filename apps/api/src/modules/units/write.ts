import { isDeepStrictEqual } from 'node:util';
import { addDays, weekdayOf } from '@kickstand/domain';
import { isTimeZone, wallClock } from '@kickstand/domain/scheduling/zone';
import { spellZone } from '@kickstand/domain/scheduling/zone-facts';
import { MAX_UNITS } from '@kickstand/domain/unit';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database';
import { only } from '../../db/rows';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import {
  type Capacity,
  pastCapacities,
  serviceTypes,
  type UnitRow,
  units,
} from '../../db/schema/units';
import type { Handler, Input } from '../../http/context';
import { fieldProblem, found, Problem } from '../../http/problem';
import { recordAudit } from '../audit/record';
import { withToday } from './read';
import { lockAndFindTwin } from './twin';

type UnitChange = Input<'updateUnit'>['body'];

/** Waits for the bookings that are being confirmed or moved there, and holds back later ones. */
export async function lockUnitForChange(tx: Tx, id: string): Promise<UnitRow> {
  const [unit] = await tx.select().from(units).where(eq(units.id, id)).for('no key update');
  return found(unit);
}

function knownZone(timezone: string): string {
  if (!isTimeZone(timezone)) throw fieldProblem('timezone', { code: 'unknown_timezone' });
  return spellZone(timezone);
}

async function checkServiceTypes(db: Db, ids: string[] | null | undefined): Promise<void> {
  if (ids && (await db.$count(serviceTypes, inArray(serviceTypes.id, ids))) < ids.length) {
    throw fieldProblem('serviceTypeIds', { code: 'unknown_service_type' });
  }
}

/** The unit as it would be after the change, unless the change is refused. */
export async function changedUnit(db: Db, unit: UnitRow, change: UnitChange): Promise<UnitRow> {
  const timezone = change.timezone ? knownZone(change.timezone) : unit.timezone;
  await checkServiceTypes(db, change.serviceTypeIds);
  const isActiveHere = and(eq(bookings.unitId, unit.id), isActiveStatus(bookings.status));
  if (timezone !== unit.timezone && (await db.$count(bookings, isActiveHere)) > 0) {
    throw fieldProblem('timezone', { code: 'timezone_locked' }, 409);
  }
  return { ...unit, ...change, timezone };
}

function capacityOf(unit: UnitRow): Capacity {
  const { timezone, hours, breaks, slotMinutes, capacityPerSlot, active } = unit;
  return { timezone, hours, breaks, slotMinutes, capacityPerSlot, active };
}

/** A change made after closing time has no bearing on that day. */
function firstDayOfChange(unit: UnitRow, now: Date): string {
  const { localDate, localTime } = wallClock(now, unit.timezone);
  const closing = unit.hours[weekdayOf(localDate)]?.[1];
  return closing && localTime >= closing ? addDays(localDate, 1) : localDate;
}

/** Of several changes on one day, the first knows what held before that day. */
async function rememberCapacity(tx: Tx, unit: UnitRow, until: string): Promise<void> {
  await tx
    .insert(pastCapacities)
    .values({ unitId: unit.id, until, capacity: capacityOf(unit) })
    .onConflictDoNothing();
}

export const createUnit: Handler<'createUnit'> = (ctx, { body }) =>
  ctx.transaction(async (tx) => {
    const timezone = knownZone(body.timezone);
    await checkServiceTypes(tx, body.serviceTypeIds);
    const values = { ...body, timezone };
    const twin = await lockAndFindTwin(tx, units, values);
    if (twin) return withToday(twin, ctx.now);
    if ((await tx.$count(units)) >= MAX_UNITS) {
      throw new Problem(409, 'too_many_units', { values: { max: MAX_UNITS } });
    }
    const unit = only(await tx.insert(units).values(values).returning());
    // Before today it offered nothing.
    await rememberCapacity(tx, { ...unit, active: false }, withToday(unit, ctx.now).today);
    const subject = { unitId: unit.id };
    await recordAudit(ctx, tx, { action: 'unit_created', subject, after: unit });
    return withToday(unit, ctx.now);
  });

export const updateUnit: Handler<'updateUnit'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const before = await lockUnitForChange(tx, params.id);
    const after = await changedUnit(tx, before, body);
    const { id, ...values } = after;
    await tx.update(units).set(values).where(eq(units.id, id));
    if (!isDeepStrictEqual(capacityOf(before), capacityOf(after))) {
      await rememberCapacity(tx, before, firstDayOfChange(before, ctx.now));
    }
    await recordAudit(ctx, tx, { action: 'unit_changed', subject: { unitId: id }, before, after });
    return withToday(after, ctx.now);
  });
