import type { UpdateKind } from '@kickstand/domain';
import { instantAt, wallClock } from '@kickstand/domain/scheduling/zone';
import type { BookingRow } from '../../db/schema/bookings';
import { bookingUpdates } from '../../db/schema/timeline';
import type { Handler, Input } from '../../http/context';
import { fieldProblem } from '../../http/problem';
import { readBookingDetail } from '../bookings/detail';
import { updateBooking } from '../bookings/update';
import { announceBooking } from '../notices/announce';
import { addOnce, refuseIfFinished } from './entries';

type Update = Input<'postUpdate'>['body'];

/** Only what differs from the booking as it stands is news. */
function changesOf(
  booking: BookingRow,
  update: Update,
  now: Date,
): { waitingForParts?: boolean; expectedReadyAt?: Date | null } {
  const [date, time] = update.expectedReady?.split('T') ?? [];
  const ready = date && time ? instantAt(date, time, booking.timezone) : null;
  const isNewTime =
    update.expectedReady !== undefined && ready?.getTime() !== booking.expectedReadyAt?.getTime();
  if (isNewTime && ready && ready <= now)
    throw fieldProblem('expectedReady', { code: 'ready_time_past' });
  return {
    waitingForParts:
      update.waitingForParts === booking.waitingForParts ? undefined : update.waitingForParts,
    expectedReadyAt: isNewTime ? ready : undefined,
  };
}

function kindOf({ waitingForParts, expectedReadyAt }: ReturnType<typeof changesOf>): UpdateKind {
  if (waitingForParts !== undefined) return waitingForParts ? 'waiting' : 'resumed';
  return expectedReadyAt === undefined ? 'note' : 'ready_time';
}

export const postUpdate: Handler<'postUpdate'> = (ctx, input) =>
  ctx.transaction(async (tx) => {
    const { actor, now } = ctx;
    const detail = input.body.text;
    await addOnce(ctx, tx, bookingUpdates, input, async (booking, entry) => {
      refuseIfFinished(booking);
      const changes = changesOf(booking, input.body, now);
      const kind = kindOf(changes);
      if (kind === 'note' && !detail) throw fieldProblem('text', { code: 'update_empty' });
      const { waitingForParts, expectedReadyAt: announcedAt } = changes;
      await tx
        .insert(bookingUpdates)
        .values({ ...entry, kind, text: detail, announcedAt, byUserId: actor.id, at: now });
      const changed = kind === 'note' ? booking : await updateBooking(tx, booking, changes);
      const expectedReady = announcedAt && wallClock(announcedAt, booking.timezone);
      await announceBooking(ctx, tx, changed, 'update', { detail, waitingForParts, expectedReady });
    });
    return readBookingDetail(tx, actor, input.params.id);
  });
