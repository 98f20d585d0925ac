import { isActive } from '@kickstand/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { BookingRow } from '../../db/schema/bookings';
import { odometerReadings } from '../../db/schema/logbook';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Handler } from '../../http/context';
import { announceBooking } from '../notices/announce';
import { lockVisibleBooking } from './access';
import { readBookingDetail } from './detail';
import { lockMotorcycle } from './locks';
import { updateBooking } from './update';

interface Reading {
  readonly motorcycleId: string;
  /** The booking that gave it, if one did. */
  readonly bookingId: string | null;
  readonly mileageKm: number;
}

const MOST_KM_IN_A_DAY = 1000;

const setReading = prepared((db) => {
  const isTheBike = eq(motorcycles.id, sql.placeholder('motorcycleId'));
  const mileageKm = sql`${sql.placeholder('mileageKm')}::integer`;
  const bookingId = sql`${sql.placeholder('bookingId')}::uuid`;
  const at = sql`${sql.placeholder('at')}::timestamptz`;
  const days = sql`(1 + extract(day from ${at} - ${motorcycles.mileageAt}))`;
  const couldBeRidden = sql`${mileageKm} - ${motorcycles.mileageKm} between 0 and ${days} * ${MOST_KM_IN_A_DAY}`;
  const isNoCorrection = sql`(${motorcycles.mileageBookingId} = ${bookingId}) is not true`;
  const replaced = db
    .select({
      motorcycleId: motorcycles.id,
      date: sql`(${motorcycles.mileageAt} at time zone 'UTC')::date`.as('date'),
      mileageKm: motorcycles.mileageKm,
    })
    .from(motorcycles)
    .where(and(isTheBike, couldBeRidden, isNoCorrection));
  return db
    .with(db.$with('kept').as(db.insert(odometerReadings).select(replaced).onConflictDoNothing()))
    .update(motorcycles)
    .set({
      mileageKm,
      mileageBookingId: bookingId,
      mileageAt: at,
      updatedAt: sql`${sql.placeholder('now')}`,
    })
    .where(isTheBike)
    .prepare('set_motorcycle_reading');
});

/**
 * Makes this the motorcycle's current reading, as taken at `at`. The one that it replaces is kept
 * for the chart and the pace, unless no riding could lie between the two: then that was a typo.
 */
export async function recordReading(tx: Tx, reading: Reading, at: Date, now = at): Promise<void> {
  await setReading(tx).execute({ ...reading, at, now });
}

/**
 * The motorcycle follows a corrected booking that gave its latest reading, and a booking still
 * under way that shows more than it has. A correction to an older visit leaves it alone.
 */
export async function followCorrection(
  tx: Tx,
  booking: BookingRow,
  mileageKm: number,
  now: Date,
): Promise<void> {
  const bike = booking.motorcycleId && (await lockMotorcycle(tx, booking.motorcycleId));
  if (!bike) return;
  const isCurrent = isActive(booking.status);
  if (bike.mileageBookingId === booking.id || (isCurrent && mileageKm > bike.mileageKm)) {
    const reading = { motorcycleId: bike.id, bookingId: booking.id, mileageKm };
    await recordReading(tx, reading, isCurrent ? now : bike.mileageAt);
  }
}

export const correctBookingMileage: Handler<'correctBookingMileage'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const booking = await lockVisibleBooking(tx, ctx.actor, params.id);
    await followCorrection(tx, booking, body.mileageKm, ctx.now);
    await announceBooking(ctx, tx, await updateBooking(tx, booking, body));
    return readBookingDetail(tx, ctx.actor, booking.id);
  });
