import { wallClock } from '@kickstand/domain/scheduling/zone';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { dueNotices, dueSweep } from '../../db/schema/logbook';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import type { Services } from '../../services';
import { type DueService, notifyDue } from '../notices/announce';
import { doneServices } from './due';

const MOTORCYCLES_PER_RUN = 1000;
const WAKING_HOURS = { from: '08:00', until: '21:00' };

interface Candidate {
  readonly bike: MotorcycleRow;
  readonly userId: string;
  readonly wantsReminders: boolean;
  readonly isBooked: boolean;
  /** Of the rider's latest booking, which is all that is known of where they live. */
  readonly timezone: string | null;
}

/** Moves the round on by one batch. Its row's lock makes other instances take the next. */
async function nextBatch(tx: Tx, size: number): Promise<Candidate[]> {
  const [round] = await tx
    .insert(dueSweep)
    .values({})
    .onConflictDoUpdate({ target: dueSweep.id, set: { id: true } })
    .returning();
  const batch = await tx
    .select({
      bike: motorcycles,
      userId: users.id,
      wantsReminders: users.remindersEnabled,
      isBooked: sql<boolean>`exists (select from ${bookings}
        where ${bookings.motorcycleId} = ${motorcycles.id} and ${isActiveStatus(bookings.status)})`,
      timezone: sql<string | null>`(select ${bookings.timezone} from ${bookings}
        where ${bookings.ownerId} = ${users.id} order by ${bookings.startsAt} desc limit 1)`,
    })
    .from(motorcycles)
    .innerJoin(users, and(eq(users.id, motorcycles.ownerId), eq(users.role, 'owner')))
    .where(round?.afterId ? gt(motorcycles.id, round.afterId) : undefined)
    .orderBy(motorcycles.id)
    .limit(size);
  await tx.update(dueSweep).set({ afterId: batch[size - 1]?.bike.id ?? null });
  return batch;
}

function canBeTold({ wantsReminders, isBooked, timezone }: Candidate, now: Date): boolean {
  if (!wantsReminders || isBooked) return false;
  if (!timezone) return true;
  const { localTime } = wallClock(now, timezone);
  return localTime >= WAKING_HOURS.from && localTime < WAKING_HOURS.until;
}

/** Marks what has come near as told, and returns whatever was not marked before. */
async function claimNear(
  tx: Tx,
  candidates: readonly Candidate[],
  now: Date,
): Promise<DueService[]> {
  const byId = new Map(candidates.map((candidate) => [candidate.bike.id, candidate]));
  const done = await doneServices(
    tx,
    candidates.map(({ bike }) => bike),
    now,
  );
  const near = done.filter(({ due }) => due && due.state !== 'later');
  if (near.length === 0) return [];

  const marks = near.map(({ motorcycleId, serviceTypeId, last }) => ({
    motorcycleId,
    serviceTypeId,
    lastDoneOn: last.date,
  }));
  const marked = await tx
    .insert(dueNotices)
    .select(sql`select * from json_to_recordset(${JSON.stringify(marks)}::json)
      as mark("motorcycleId" uuid, "serviceTypeId" uuid, "lastDoneOn" date)`)
    .onConflictDoNothing()
    .returning();
  const claimed = new Set(marked.map((mark) => mark.motorcycleId + mark.serviceTypeId));
  return near.flatMap(({ motorcycleId, serviceTypeId, due }) => {
    const candidate = byId.get(motorcycleId);
    if (!candidate || !due || !claimed.has(motorcycleId + serviceTypeId)) return [];
    const {
      userId,
      bike: { model, plate },
    } = candidate;
    return {
      userId,
      motorcycleId,
      model,
      plate,
      serviceName: due.serviceName,
      overdue: due.state === 'due',
    };
  });
}

/**
 * Tells riders, once, of each service that has come near. Each run looks at the next batch of
 * motorcycles, so its work is bounded; one that is passed over is met again on the next round.
 */
export function sweepDue(services: Services, batchSize = MOTORCYCLES_PER_RUN): Promise<void> {
  const now = services.clock.now();
  return services.database.transaction(async (tx) => {
    const batch = await nextBatch(tx, batchSize);
    const near = await claimNear(
      tx,
      batch.filter((candidate) => canBeTold(candidate, now)),
      now,
    );
    if (near.length > 0) await notifyDue(services, tx, near);
  });
}
