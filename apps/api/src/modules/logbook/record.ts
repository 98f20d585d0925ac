import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { ServiceRecord } from '@kickstand/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { recordLinks } from '../../db/schema/logbook';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import type { Handler, Reply } from '../../http/context';
import { found } from '../../http/problem';
import type { Settings } from '../../settings';
import { lockOwnMotorcycle } from '../bookings/locks';
import { readLines } from './list';
import { maskingFor } from './masking';
import { ownMotorcycle } from './own-motorcycle';

const TOKEN_BYTES = 18;
/** Masking a full logbook of long texts takes seconds, which other requests must not wait for. */
const ROWS_PER_TURN = 100;

/** A local trial has no public address, and the app then uses the one that it reaches the API at. */
function linkTo(token: string, { publicUrl }: Settings): Reply<'createRecordLink'> {
  return { token, url: publicUrl ? `${publicUrl}/records/${token}` : null };
}

/** The reply's schema leaves out ids, notes, costs and what staff wrote. The rider's words are masked. */
async function recordOf(db: Db, bike: MotorcycleRow): Promise<ServiceRecord> {
  const [lines, [owner]] = await Promise.all([
    readLines(db, bike.id),
    db
      .select({ name: users.name })
      .from(users)
      .where(eq(users.id, found(bike.ownerId ?? undefined))),
  ]);
  const mask = maskingFor(found(owner).name);
  const items: ServiceRecord['items'] = [];
  for (const line of lines) {
    const description =
      line.source === 'rider' ? mask.description(line.description) : line.description;
    items.push({ ...line, description, model: line.model && mask.model(line.model) });
    if (items.length % ROWS_PER_TURN === 0) await setImmediate();
  }
  // The owner can lower the motorcycle's mileage, but not what a workshop saw.
  const mileageKm = lines.reduce(
    (most, line) => (line.source === 'workshop' ? Math.max(most, line.mileageKm ?? 0) : most),
    bike.mileageKm,
  );
  const colour = bike.colour && mask.description(bike.colour);
  return { motorcycle: { ...bike, model: mask.model(bike.model), colour, mileageKm }, items };
}

export const getServiceRecord: Handler<'getServiceRecord'> = async (
  { db, actor, settings },
  { params },
) => {
  const motorcycle = await ownMotorcycle(db, actor.id, params.id);
  const [record, [link]] = await Promise.all([
    recordOf(db, motorcycle),
    db.select().from(recordLinks).where(eq(recordLinks.motorcycleId, motorcycle.id)),
  ]);
  return { ...record, link: link ? linkTo(link.token, settings) : null };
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
  return recordOf(db, found(shared).motorcycle);
};
