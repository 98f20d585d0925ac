import type { deliveryHealthSchema } from '@kickstand/contract';
import { DAY, MINUTE } from '@kickstand/domain';
import { count, eq, gte, max, min, or, sql } from 'drizzle-orm';
import type * as v from 'valibot';
import type { Db } from '../../db/database';
import {
  accountMails,
  type DeliveryRow,
  deliveries,
  isPending,
  notices,
} from '../../db/schema/notices';
import type { Services } from '../../services';

export type DeliveryHealth = v.InferInput<typeof deliveryHealthSchema>;
type ChannelHealth = DeliveryHealth['push'];

/** Deliveries that share a channel, a state and a failure. */
interface Group extends Pick<DeliveryRow, 'channel' | 'state' | 'reason'> {
  count: number;
  lastAt: Date | null;
}

const DELAYED_AFTER = 2 * MINUTE;
const NO_SUCH_MAILBOX = /^EENVELOPE 55[013]$/;
const LIKELY_TYPOS = 3;

/** Deliveries of notices, and with them the mails that carry a code. */
function groupsSince(db: Db, since: Date): Promise<Group[]> {
  const { channel, state, reason, updatedAt } = deliveries;
  const { failure, at } = accountMails;
  const all = db
    .select({ channel, state, reason, updatedAt })
    .from(deliveries)
    .where(or(isPending(state), gte(updatedAt, since)))
    .unionAll(
      db
        .select({
          channel: sql<'mail'>`'mail'`,
          state: sql<'sent' | 'failed'>`case when ${failure} is null then 'sent' else 'failed' end`,
          reason: failure,
          updatedAt: at,
        })
        .from(accountMails)
        .where(gte(at, since)),
    )
    .as('tried');
  const kind = { channel: all.channel, state: all.state, reason: all.reason };
  return db
    .select({ ...kind, count: count(), lastAt: max(all.updatedAt) })
    .from(all)
    .groupBy(...Object.values(kind));
}

/** Whether mail and push are going out. It holds counts and error codes, never an address or a token. */
export async function deliveryHealth(services: Services): Promise<DeliveryHealth> {
  const { database, clock, settings } = services;
  const now = clock.now();
  const { channel, state } = deliveries;
  const [groups, oldest] = await Promise.all([
    groupsSince(database.db, new Date(now.getTime() - DAY)),
    database.db
      .select({ channel, at: min(notices.createdAt) })
      .from(deliveries)
      .innerJoin(notices, eq(notices.id, deliveries.noticeId))
      .where(isPending(state))
      .groupBy(channel),
  ]);
  const of = (name: Group['channel'], live: boolean): ChannelHealth => {
    const own = groups.filter((group) => group.channel === name);
    const oldestWaitingAt = oldest.find((row) => row.channel === name)?.at ?? null;
    return { gateway: live ? 'live' : 'local', ...summarise(own, oldestWaitingAt, now) };
  };
  return { push: of('push', settings.push === 'expo'), mail: of('mail', !!settings.smtpUrl) };
}

function summarise(
  groups: Group[],
  oldestWaitingAt: Date | null,
  now: Date,
): Omit<ChannelHealth, 'gateway'> {
  const total = (state: Group['state']): number =>
    groups.reduce((sum, group) => sum + (group.state === state ? group.count : 0), 0);
  const lastSentAt = groups.find(({ state }) => state === 'sent')?.lastAt ?? null;
  const problems = groups
    .flatMap(({ state, reason, count, lastAt }) =>
      reason && lastAt && state !== 'dropped'
        ? [{ reason, count, lastAt, retrying: state === 'pending' }]
        : [],
    )
    .sort((a, b) => b.lastAt.getTime() - a.lastAt.getTime());

  // A few refused addresses are typing mistakes. When most are refused, the server will not relay.
  const faults = problems.filter(
    ({ reason, count }) =>
      !NO_SUCH_MAILBOX.test(reason) || count > Math.max(LIKELY_TYPOS, total('sent')),
  );
  const stateOf = (): ChannelHealth['state'] => {
    if (faults.some(({ lastAt }) => !lastSentAt || lastAt > lastSentAt)) return 'failing';
    const waited = now.getTime() - (oldestWaitingAt ?? now).getTime();
    if (waited > DELAYED_AFTER) return 'delayed';
    return lastSentAt || oldestWaitingAt ? 'ok' : 'idle';
  };
  return {
    state: stateOf(),
    waiting: total('pending'),
    oldestWaitingAt,
    sentLastDay: total('sent'),
    failedLastDay: total('failed'),
    lastSentAt,
    problems,
  };
}
