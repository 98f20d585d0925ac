import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { recordLinks } from '../../db/schema/logbook';
import { motorcycles } from '../../db/schema/motorcycles';
import type { Handler, Reply } from '../../http/context';
import { found } from '../../http/problem';
import type { Settings } from '../../settings';
import { lockOwnMotorcycle } from '../bookings/locks';
import { readLines } from './list';
import { ownMotorcycle } from './own-motorcycle';

// What a buyer may see is decided by the reply's schema, which leaves out ids, notes and costs.

const TOKEN_BYTES = 18;

/** A local trial has no public address, and the app then uses the one that it reaches the API at. */
function linkTo(token: string, { publicUrl }: Settings): Reply<'createRecordLink'> {
  return { token, url: publicUrl ? `${publicUrl}/records/${token}` : null };
}

export const getServiceRecord: Handler<'getServiceRecord'> = async (
  { db, actor, settings },
  { params },
) => {
  const motorcycle = await ownMotorcycle(db, actor.id, params.id);
  const [items, [link]] = await Promise.all([
    readLines(db, motorcycle.id),
    db.select().from(recordLinks).where(eq(recordLinks.motorcycleId, motorcycle.id)),
  ]);
  return { motorcycle, items, link: link ? linkTo(link.token, settings) : null };
};

export const createRecordLink: Handler<'createRecordLink'> = (ctx, { params }) =>
  ctx.transaction(async (tx) => {
    const { id: motorcycleId } = await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    const [link] = await tx
      .insert(recordLinks)
      .values({
        motorcycleId,
        token: randomBytes(TOKEN_BYTES).toString('base64url'),
        createdAt: ctx.now,
      })
      .onConflictDoUpdate({ target: recordLinks.motorcycleId, set: { motorcycleId } })
      .returning();
    return linkTo(found(link).token, ctx.settings);
  });

export const revokeRecordLink: Handler<'revokeRecordLink'> = (ctx, { params }) =>
  ctx.transaction(async (tx) => {
    const bike = await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    await tx.delete(recordLinks).where(eq(recordLinks.motorcycleId, bike.id));
  });

export const getSharedRecord: Handler<'getSharedRecord'> = async (
  { db, replyHeaders },
  { params },
) => {
  replyHeaders['x-robots-tag'] = 'noindex';
  const [shared] = await db
    .select({ motorcycle: motorcycles })
    .from(recordLinks)
    .innerJoin(motorcycles, eq(motorcycles.id, recordLinks.motorcycleId))
    .where(eq(recordLinks.token, params.token));
  const { motorcycle } = found(shared);
  return { motorcycle, items: await readLines(db, motorcycle.id) };
};
