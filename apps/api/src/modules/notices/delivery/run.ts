import type { Tx } from '../../../db/database';
import { throughOutage } from '../../../db/outage';
import type { Services } from '../../../services';
import { attempt } from './attempt';
import { loadParcels, type Parcel } from './load';
import type { Channel } from './plan';
import { progress } from './progress';
import { type Result, record } from './record';

/** Expo takes 100 messages in a request; each mail of a batch opens a connection of its own. */
const BATCH_SIZES: Record<Channel, number> = { push: 100, mail: 10 };
/** How long to give another instance that is sending an earlier notice right now. */
const TURN_PAUSE = 1_000;

/** Tries straight after the commit, without holding up the reply. */
export function deliverSoon(services: Services, tx: Tx, channels: Channel[]): void {
  tx.afterCommit(() => {
    for (const channel of channels) services.background(deliverDue(services, channel));
  });
}

/** Each channel has a loop of its own, so a mail server that hangs delays no push. */
export function deliverDue(services: Services, channel: Channel): Promise<void> {
  return services.drainer.drain(channel, () => deliverBatch(services, channel));
}

/** Returns whether more may be due. */
async function deliverBatch(services: Services, channel: Channel): Promise<boolean> {
  const { database, jobs } = services;
  const noticeIds = await jobs.take(channel, BATCH_SIZES[channel]);
  if (noticeIds.length === 0) return false;
  const parcels = await throughOutage(() => loadParcels(database.db, channel, noticeIds));
  const results = await Promise.all(lanesOf(parcels).map((lane) => sendInOrder(services, lane)));
  // What was sent but not recorded would be sent again.
  await throughOutage(() =>
    database.transaction(async (tx) => {
      await jobs.remove(tx, channel, noticeIds);
      await record(services, tx, results.flat());
    }),
  );
  return noticeIds.length === BATCH_SIZES[channel];
}

/** A lane is one booking's notices to one recipient. */
function lanesOf(parcels: Parcel[]): Parcel[][] {
  const lanes = new Map<string, Parcel[]>();
  for (const parcel of parcels) {
    const key = `${parcel.delivery.recipientId} ${parcel.notice.bookingId ?? parcel.notice.id}`;
    lanes.set(key, [...(lanes.get(key) ?? []), parcel]);
  }
  return [...lanes.values()];
}

/** Once one parcel has to wait, all behind it wait with it. */
async function sendInOrder(services: Services, lane: Parcel[]): Promise<Result[]> {
  const results: Result[] = [];
  let waitUntil: Date | undefined;
  for (const parcel of lane) {
    const { delivery, notice, blockedUntil } = parcel;
    const soon = services.clock.now().getTime() + TURN_PAUSE;
    if (blockedUntil) waitUntil ??= new Date(Math.max(blockedUntil.getTime(), soon));
    if (waitUntil) {
      results.push({ notice, delivery: { ...delivery, dueAt: waitUntil } });
      continue;
    }
    const outcome = await attempt(services, parcel);
    const next = progress(delivery, outcome, notice.createdAt, services.clock.now());
    if (next.state === 'pending') waitUntil = next.dueAt;
    results.push({ notice, delivery: next, outcome });
  }
  return results;
}
