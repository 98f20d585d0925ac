import { mileageRefusal } from '@kickstand/domain';
import { believableReadings } from '@kickstand/domain/due';
import type { Entry, Reading } from '@kickstand/domain/logbook';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { odometerReadings } from '../../db/schema/logbook';
import type { MotorcycleRow } from '../../db/schema/motorcycles';
import type { Handler } from '../../http/context';
import { fieldProblem } from '../../http/problem';
import { lockOwnMotorcycle } from '../bookings/locks';
import { recordReading } from '../bookings/mileage';
import { anyOfIds, lines } from './lines';

export type Ridden = Pick<MotorcycleRow, 'id' | 'mileageKm' | 'mileageAt'>;

export function currentReading(bike: Ridden): Reading {
  return { date: bike.mileageAt.toISOString().slice(0, 10), mileageKm: bike.mileageKm };
}

const firstOfEachMonth = prepared((db) => {
  const all = db
    .select({
      motorcycleId: odometerReadings.motorcycleId,
      date: odometerReadings.date,
      mileageKm: odometerReadings.mileageKm,
    })
    .from(odometerReadings)
    .where(anyOfIds(odometerReadings.motorcycleId))
    .unionAll(
      db
        .select({
          motorcycleId: lines.motorcycleId,
          date: lines.date,
          mileageKm: sql<number>`${lines.mileageKm}`,
        })
        .from(lines)
        .where(and(anyOfIds(lines.motorcycleId), isNotNull(lines.mileageKm))),
    )
    .as('readings');
  const month = sql`date_trunc('month', ${all.date}::timestamp)`;
  return db
    .selectDistinctOn([all.motorcycleId, month])
    .from(all)
    .orderBy(all.motorcycleId, month, all.date, all.mileageKm)
    .prepare('logbook_monthly_readings');
});

/**
 * Each motorcycle's earlier readings, oldest first and one a month, which is enough for a chart
 * and a pace.
 */
export async function pastReadings(
  db: Db,
  bikes: readonly Ridden[],
): Promise<Map<string, Reading[]>> {
  if (bikes.length === 0) return new Map();
  const readings = new Map<string, Reading[]>(bikes.map((bike) => [bike.id, []]));
  for (const { motorcycleId, ...reading } of await firstOfEachMonth(db).execute({
    ids: [...readings.keys()],
  })) {
    readings.get(motorcycleId)?.push(reading);
  }
  return new Map(
    bikes.map((bike) => [
      bike.id,
      believableReadings(currentReading(bike), readings.get(bike.id) ?? []),
    ]),
  );
}

/** Past readings and the current one, oldest first. */
export async function allReadings(db: Db, bike: Ridden): Promise<Reading[]> {
  const past = (await pastReadings(db, [bike])).get(bike.id) ?? [];
  return [...past, currentReading(bike)];
}

/** The highest reading among entries, if it is above the motorcycle's own. */
export function higherReading(bike: Ridden, entries: readonly Entry[]): Reading | undefined {
  let highest: Reading | undefined;
  for (const { date, mileageKm } of entries) {
    if (mileageKm !== null && mileageKm > (highest ?? bike).mileageKm)
      highest = { date, mileageKm };
  }
  return highest;
}

/** Entries can raise a motorcycle's mileage and never lower it, whatever their dates. */
export async function raiseMileage(
  tx: Tx,
  bike: Ridden,
  entries: readonly Entry[],
  now: Date,
): Promise<void> {
  const reading = higherReading(bike, entries);
  if (!reading) return;
  const readAt = Math.min(Date.parse(`${reading.date}T12:00Z`), now.getTime());
  await recordReading(
    tx,
    { motorcycleId: bike.id, bookingId: null, mileageKm: reading.mileageKm },
    new Date(Math.max(readAt, bike.mileageAt.getTime())),
    now,
  );
}

export const updateOdometer: Handler<'updateOdometer'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const bike = await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    const refusal = mileageRefusal(body.mileageKm, bike);
    if (refusal) throw fieldProblem('mileageKm', refusal);
    await recordReading(tx, { ...body, motorcycleId: bike.id, bookingId: null }, ctx.now);
  });
