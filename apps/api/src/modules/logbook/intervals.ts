import type { ServicePlan } from '@kickstand/contract';
import { compareDue } from '@kickstand/domain/due';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { intervalOverrides as overrides } from '../../db/schema/logbook';
import { serviceTypes } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { found } from '../../http/problem';
import { lockOwnMotorcycle } from '../bookings/locks';
import { doneServices, effectiveInterval } from './due';
import type { Ridden } from './readings';

const intervalsOf = prepared((db) =>
  db
    .select({
      serviceTypeId: serviceTypes.id,
      serviceName: serviceTypes.name,
      overridden: sql<boolean>`${overrides.motorcycleId} is not null`,
      ...effectiveInterval,
    })
    .from(serviceTypes)
    .leftJoin(
      overrides,
      and(
        eq(overrides.motorcycleId, sql.placeholder('id')),
        eq(overrides.serviceTypeId, serviceTypes.id),
      ),
    )
    .where(eq(serviceTypes.active, true))
    .orderBy(serviceTypes.name)
    .prepare('logbook_intervals'),
);

export async function servicePlans(db: Db, bike: Ridden, now: Date): Promise<ServicePlan[]> {
  const [intervals, done] = await Promise.all([
    intervalsOf(db).execute({ id: bike.id }),
    doneServices(db, [bike], now),
  ]);
  return intervals
    .map((interval) => {
      const service = done.find(({ serviceTypeId }) => serviceTypeId === interval.serviceTypeId);
      return { ...interval, last: service?.last ?? null, due: service?.due ?? null };
    })
    .sort((a, b) => (a.due && b.due ? compareDue(a.due, b.due) : Number(!a.due) - Number(!b.due)));
}

export async function findServiceType(db: Db, id: string): Promise<{ id: string } | undefined> {
  const [type] = await db
    .select({ id: serviceTypes.id })
    .from(serviceTypes)
    .where(eq(serviceTypes.id, id));
  return type;
}

export const overrideInterval: Handler<'overrideInterval'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    const bike = await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    const type = found(await findServiceType(tx, params.serviceTypeId));
    await tx
      .insert(overrides)
      .values({ motorcycleId: bike.id, serviceTypeId: type.id, ...body })
      .onConflictDoUpdate({ target: [overrides.motorcycleId, overrides.serviceTypeId], set: body });
  });

export const resetInterval: Handler<'resetInterval'> = (ctx, { params }) =>
  ctx.transaction(async (tx) => {
    const bike = await lockOwnMotorcycle(tx, ctx.actor.id, params.id);
    await tx
      .delete(overrides)
      .where(
        and(eq(overrides.motorcycleId, bike.id), eq(overrides.serviceTypeId, params.serviceTypeId)),
      );
  });
