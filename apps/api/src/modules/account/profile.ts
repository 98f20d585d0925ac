import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import type { Handler } from '../../http/context';
import { found } from '../../http/problem';
import { signedInUser } from '../auth/lookup';

export const getMe: Handler<'getMe'> = signedInUser;

export const updateMe: Handler<'updateMe'> = async (ctx, { body }) => {
  if (Object.keys(body).length === 0) return signedInUser(ctx);
  const [user] = await ctx.transaction((tx) =>
    tx.update(users).set(body).where(eq(users.id, ctx.actor.id)).returning(),
  );
  return found(user);
};
