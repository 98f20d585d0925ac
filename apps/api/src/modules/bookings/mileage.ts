import { isActive } from '@kickstand/domain';
import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { BookingRow } from '../../db/schema/bookings';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Handler } from '../../http/context';
import { announceBooking } from '../notices/announce';
import { lockVisibleBooking } from './access';
import { readBookingDetail } from './detail';
import { lockMotorcycle } from './locks';
import { updateBooking } from './update';

interface Reading {
  readonly motorcycleId: string;
  readonly bookingId: string;
  readonly mileageKm: number;
}

const setReading = prepared((db) =>
  db
    .update(motorcycles)
    .set({
      mileageKm: sql`${sql.placeholder('mileageKm')}`,
      mileageBookingId: sql`${sql.placeholder('bookingId')}`,
      mileageAt: sql`${sql.placeholder('at')}`,
      updatedAt: sql`${sql.placeholder('at')}`,
    })
    .where(eq(motorcycles.id, sql.placeholder('motorcycleId')))
    .prepare('set_motorcycle_reading'),
);

/** Makes a booking's mileage its motorcycle's current reading, as taken at `at`. */
export async function recordReading(tx: Tx, reading: Reading, at: Date): Promise<void> {
  await setReading(tx).execute({ ...reading, at });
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
