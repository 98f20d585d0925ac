import { type BookingStatus, mileageRefusal, transitionRefusal } from '@kickstand/domain';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { only } from '../../db/rows';
import type { BookingRow } from '../../db/schema/bookings';
import { units } from '../../db/schema/units';
import type { Context, Handler, Input } from '../../http/context';
import { fieldProblem, refuseIf } from '../../http/problem';
import { announceBooking } from '../notices/announce';
import { lockVisibleBooking } from './access';
import { readBookingDetail } from './detail';
import { recordStatusEvent } from './events';
import { followCorrection } from './mileage';
import { updateBooking } from './update';

type StatusChange = Input<'changeBookingStatus'>['body'];

const REACHED_AT = {
  scheduled: 'scheduledAt',
  in_progress: 'startedAt',
  completed: 'completedAt',
  cancelled: 'cancelledAt',
  no_show: 'noShowAt',
} as const satisfies Record<BookingStatus, keyof BookingRow>;

/** Gives a locked booking its next status, with the event and the notice. The caller authorises. */
export async function applyTransition(
  ctx: Context,
  tx: Tx,
  booking: BookingRow,
  changes: Partial<BookingRow> & Pick<BookingRow, 'status'>,
): Promise<BookingRow> {
  const { status } = changes;
  const isCalledOff = status === 'cancelled' || status === 'no_show';
  const changed = await updateBooking(tx, booking, {
    ...changes,
    [REACHED_AT[status]]: ctx.now,
    waitingForParts: status === 'in_progress' && booking.waitingForParts,
    revision: booking.revision + (isCalledOff ? 1 : 0),
  });
  await Promise.all([
    recordStatusEvent(ctx, tx, booking.status, changed),
    announceBooking(ctx, tx, changed, 'status'),
  ]);
  return changed;
}

/** An amount keeps the currency that its unit had when it was named. */
export async function currencyOfUnit(tx: Tx, unitId: string, field: string): Promise<string> {
  const { currency } = only(
    await tx.select({ currency: units.currency }).from(units).where(eq(units.id, unitId)),
  );
  if (!currency) throw fieldProblem(field, { code: 'currency_not_set' }, 409);
  return currency;
}

/** A next service that lies behind the motorcycle would tell its rider that it is due already. */
function checkNextDue(
  booking: BookingRow,
  { nextDueKm, nextDueDate }: StatusChange,
  now: Date,
): void {
  const tooLow = nextDueKm != null && mileageRefusal(nextDueKm, { ...booking, distanceUnit: 'km' });
  if (tooLow) throw fieldProblem('nextDueKm', tooLow);
  if (nextDueDate && nextDueDate < wallClock(now, booking.timezone).localDate)
    throw fieldProblem('nextDueDate', { code: 'due_date_past' });
}

/** What is recorded along with each status. */
async function particularsOf(
  { actor, now }: Context,
  tx: Tx,
  booking: BookingRow,
  change: StatusChange,
): Promise<Partial<BookingRow>> {
  const { toStatus, reason, mileageKm, workDone, totalMinor, nextDueDate, nextDueKm } = change;
  if (toStatus === 'cancelled') {
    if (!reason && actor.role === 'staff')
      throw fieldProblem('reason', { code: 'reason_required' });
    return { cancelReason: reason };
  }
  if (toStatus === 'in_progress' && mileageKm !== undefined) {
    await followCorrection(tx, booking, mileageKm, now);
    return { mileageKm };
  }
  if (toStatus === 'completed') {
    checkNextDue(booking, change, now);
    const currency =
      totalMinor == null ? null : await currencyOfUnit(tx, booking.unitId, 'totalMinor');
    return { workDone, totalMinor, currency, nextDueDate, nextDueKm };
  }
  return {};
}

export const changeBookingStatus: Handler<'changeBookingStatus'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const booking = await lockVisibleBooking(tx, ctx.actor, params.id);
    refuseIf(transitionRefusal(booking, body.toStatus, ctx.actor.role, ctx.now));
    const particulars = await particularsOf(ctx, tx, booking, body);
    await applyTransition(ctx, tx, booking, { ...particulars, status: body.toStatus });
    return readBookingDetail(tx, ctx.actor, booking.id);
  });
