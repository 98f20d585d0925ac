import { eq } from 'drizzle-orm';
import { guests } from '../../db/schema/guests';
import type { Handler } from '../../http/context';
import { found } from '../../http/problem';
import { eraseFromBookings } from '../bookings/erase';
import { lockGuest } from '../bookings/locks';
import { ownUnitId } from '../units/read';

/** Their motorcycles and codes go with their row. */
export const eraseGuest: Handler<'eraseGuest'> = (ctx, { params }) =>
  ctx.transaction(async (tx) => {
    const { id } = found(await lockGuest(tx, params.guestId, ownUnitId(ctx.actor, params.id)));
    await eraseFromBookings(ctx, tx, { guestId: id });
    await tx.delete(guests).where(eq(guests.id, id));
  });
