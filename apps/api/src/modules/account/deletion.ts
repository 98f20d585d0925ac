import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { attempts, mailedCodes, signUps, type UserRow, users } from '../../db/schema/accounts';
import type { Handler } from '../../http/context';
import { found } from '../../http/problem';
import { lockAdministrators, refuseIfLastAdministrator } from '../auth/administrators';
import { lockUser } from '../auth/lookup';
import { digestOf } from '../auth/secrets';
import { withdrawToken } from '../auth/transport';
import { eraseFromBookings } from '../bookings/erase';
import { endStreams } from '../live/publish';
import { eraseNotices } from '../notices/erase';

/** Motorcycles, logbooks and sign-ins go with the user's row, and links to it become null. */
async function eraseUser(tx: Tx, { id, email }: UserRow): Promise<void> {
  await eraseNotices(tx, id);
  await Promise.all([
    tx.delete(users).where(eq(users.id, id)),
    tx.delete(signUps).where(eq(signUps.email, email)),
    tx.delete(mailedCodes).where(eq(mailedCodes.emailDigest, digestOf(email))),
    tx.delete(attempts).where(inArray(attempts.subject, [digestOf(email), digestOf(id)])),
    endStreams(tx, { userId: id }),
  ]);
}

export const deleteMe: Handler<'deleteMe'> = async (ctx) => {
  await ctx.transaction(async (tx) => {
    await lockAdministrators(tx);
    const user = found(await lockUser(tx, ctx.actor.id));
    await refuseIfLastAdministrator(tx, user);
    await eraseFromBookings(ctx, tx, { ownerId: user.id });
    await eraseUser(tx, user);
  });
  withdrawToken(ctx);
};
