import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { attempts, mailedCodes, signUps, type UserRow, users } from '../../db/schema/accounts';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Context, Handler } from '../../http/context';
import { found, Problem } from '../../http/problem';
import { lockAdministrators, refuseIfLastAdministrator } from '../auth/administrators';
import { lockUser } from '../auth/lookup';
import { digestOf } from '../auth/secrets';
import { withdrawToken } from '../auth/transport';
import { applyTransition } from '../bookings/status';
import { endStreams } from '../live/publish';
import { eraseNotices } from '../notices/erase';
import { anonymiseBookings } from './anonymise';

/** However soon they start: nobody would come for them. */
async function cancelActiveBookings(ctx: Context, tx: Tx, ownerId: string): Promise<void> {
  await tx
    .select({ id: motorcycles.id })
    .from(motorcycles)
    .where(eq(motorcycles.ownerId, ownerId))
    .for('no key update');
  const active = await tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.ownerId, ownerId), isActiveStatus(bookings.status)))
    .for('no key update');
  if (active.some(({ status }) => status === 'in_progress')) {
    throw new Problem(409, 'service_in_progress');
  }
  for (const booking of active) await applyTransition(ctx, tx, booking, { status: 'cancelled' });
}

/** Motorcycles, logbooks and sign-ins go with the user's row, and links to it become null. */
async function eraseUser(tx: Tx, { id, email }: UserRow): Promise<void> {
  await eraseNotices(tx, id);
  await Promise.all([
    tx.delete(users).where(eq(users.id, id)),
    tx.delete(signUps).where(eq(signUps.email, email)),
    tx.delete(mailedCodes).where(eq(mailedCodes.emailDigest, digestOf(email))),
    tx.delete(attempts).where(eq(attempts.subject, digestOf(email))),
    endStreams(tx, { userId: id }),
  ]);
}

export const deleteMe: Handler<'deleteMe'> = async (ctx) => {
  await ctx.transaction(async (tx) => {
    await lockAdministrators(tx);
    const user = found(await lockUser(tx, ctx.actor.id));
    await refuseIfLastAdministrator(tx, user);
    await cancelActiveBookings(ctx, tx, user.id);
    await anonymiseBookings(tx, eq(bookings.ownerId, user.id));
    await eraseUser(tx, user);
  });
  withdrawToken(ctx);
};
