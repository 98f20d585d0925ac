import type { LogbookLine } from '@kickstand/contract';
import { type Entry, MAX_ENTRIES_PER_MOTORCYCLE } from '@kickstand/domain/logbook';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { logbookEntries as entries } from '../../db/schema/logbook';
import type { Handler } from '../../http/context';
import { fieldProblem, found, Problem } from '../../http/problem';
import { lockOwnMotorcycle } from '../bookings/locks';
import { findServiceType } from './intervals';
import { ownMotorcycle } from './own-motorcycle';
import { raiseMileage } from './readings';

function asLine(entry: typeof entries.$inferSelect | undefined): LogbookLine {
  return {
    ...found(entry),
    source: 'rider',
    workDone: null,
    unitName: null,
    plate: null,
    model: null,
  };
}

function isEntry(params: { id: string; entryId: string }): SQL | undefined {
  return and(eq(entries.motorcycleId, params.id), eq(entries.id, params.entryId));
}

async function checkServiceType(db: Db, { serviceTypeId }: Entry): Promise<void> {
  if (serviceTypeId && !(await findServiceType(db, serviceTypeId)))
    throw fieldProblem('serviceTypeId', { code: 'not_found' });
}

export async function checkRoomFor(db: Db, motorcycleId: string, more: number): Promise<void> {
  const max = MAX_ENTRIES_PER_MOTORCYCLE;
  const count = await db.$count(entries, eq(entries.motorcycleId, motorcycleId));
  if (count + more > max) throw new Problem(409, 'logbook_full', { values: { max } });
}

/** A retry under the same key lands on the same entry, with whatever the rider changed meanwhile. */
export const createLogbookEntry: Handler<'createLogbookEntry'> = (
  ctx,
  { params, body, idempotencyKey },
) =>
  ctx.transaction(async (tx) => {
    const bike = await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    await checkServiceType(tx, body);
    const [entry] = await tx
      .insert(entries)
      .values({ ...body, motorcycleId: bike.id, idempotencyKey })
      .onConflictDoUpdate({
        target: [entries.motorcycleId, entries.idempotencyKey],
        targetWhere: isNotNull(entries.idempotencyKey),
        set: body,
      })
      .returning();
    await checkRoomFor(tx, bike.id, 0);
    await raiseMileage(tx, bike, [body], ctx.now);
    return asLine(entry);
  });

export const getLogbookEntry: Handler<'getLogbookEntry'> = async ({ db, actor }, { params }) => {
  await ownMotorcycle(db, actor.id, params.id);
  return asLine((await db.select().from(entries).where(isEntry(params)))[0]);
};

export const replaceLogbookEntry: Handler<'replaceLogbookEntry'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const bike = await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    const before = found((await tx.select().from(entries).where(isEntry(params)))[0]);
    await checkServiceType(tx, body);
    const [entry] = await tx.update(entries).set(body).where(isEntry(params)).returning();
    // Editing an entry's words must not undo a correction of the motorcycle's mileage.
    if (body.mileageKm !== before.mileageKm) await raiseMileage(tx, bike, [body], ctx.now);
    return asLine(entry);
  });

export const deleteLogbookEntry: Handler<'deleteLogbookEntry'> = (ctx, { params }) =>
  ctx.transaction(async (tx) => {
    await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    found((await tx.delete(entries).where(isEntry(params)).returning({ id: entries.id }))[0]);
  });
