import { DAY, HOUR, type MessageCode, MINUTE } from '@kickstand/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { only } from '../../db/rows';
import { attempts } from '../../db/schema/accounts';
import type { PublicContext } from '../../http/context';
import { Problem } from '../../http/problem';
import { digestOf } from './secrets';

// Counted in the database, so that they hold across instances, and by address rather than by
// account, so that an address with no account is refused in just the same way.

interface Limit {
  readonly rule: string;
  readonly max: number;
  readonly windowMs: number;
  readonly refusal: MessageCode;
}

/** Generous, since a workshop or a mobile carrier shares one network address. */
const NETWORK: Limit = { rule: 'network', max: 600, windowMs: MINUTE, refusal: 'rate_limited' };

const PASSWORD_TRIES: Limit[] = [
  { rule: 'password burst', max: 10, windowMs: 15 * MINUTE, refusal: 'too_many_attempts' },
  { rule: 'password run', max: 100, windowMs: 30 * DAY, refusal: 'sign_in_locked' },
];

const CLAIM_TRIES: Limit = { rule: 'claims', max: 20, windowMs: HOUR, refusal: 'too_many_claims' };
const codeRequests = (purpose: string): Limit[] => [
  { rule: `${purpose} codes hourly`, max: 5, windowMs: HOUR, refusal: 'too_many_codes' },
  { rule: `${purpose} codes daily`, max: 10, windowMs: DAY, refusal: 'too_many_codes_today' },
];

/** Counts before the attempt is judged, so that many at once get no more tries than one by one. */
async function spend({ db, now }: PublicContext, address: string, limit: Limit): Promise<void> {
  const { rule, max, windowMs, refusal } = limit;
  const isOver = sql`${attempts.expiresAt} <= ${now.toISOString()}`;
  const { count, expiresAt } = only(
    await db
      .insert(attempts)
      .values({ subject: digestOf(address), rule, count: 1, expiresAt: new Date(+now + windowMs) })
      .onConflictDoUpdate({
        target: [attempts.subject, attempts.rule],
        set: {
          count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
          expiresAt: sql`case when ${isOver} then excluded.expires_at else ${attempts.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (count <= max) return;
  const waitIn = (unitMs: number): number => Math.ceil((+expiresAt - +now) / unitMs);
  throw new Problem(429, refusal, {
    retryAfterSeconds: waitIn(1000),
    values: { minutes: waitIn(MINUTE), hours: waitIn(HOUR) },
  });
}

/** In turn, so that what a short limit refuses does not use up a long one. */
async function spendEach(ctx: PublicContext, email: string, limits: Limit[]): Promise<void> {
  await limitNetwork(ctx);
  for (const limit of limits) await spend(ctx, email, limit);
}

export function limitNetwork(ctx: PublicContext): Promise<void> {
  return spend(ctx, ctx.clientAddress, NETWORK);
}

export function limitPasswordTries(ctx: PublicContext, email: string): Promise<void> {
  return spendEach(ctx, email, PASSWORD_TRIES);
}

export function limitCodeRequests(
  ctx: PublicContext,
  email: string,
  purpose: string,
): Promise<void> {
  return spendEach(ctx, email, codeRequests(purpose));
}

export function limitClaimTries(ctx: PublicContext, userId: string): Promise<void> {
  return spendEach(ctx, userId, [CLAIM_TRIES]);
}

/** Only for someone who has proved that the account is theirs. */
export async function forgivePasswordTries(db: Db, email: string): Promise<void> {
  const rules = PASSWORD_TRIES.map(({ rule }) => rule);
  await db
    .delete(attempts)
    .where(and(eq(attempts.subject, digestOf(email)), inArray(attempts.rule, rules)));
}
