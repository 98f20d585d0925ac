import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES, MINUTE } from '@kickstand/domain';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { mailedCodes } from '../../db/schema/accounts';
import type { PublicContext } from '../../http/context';
import { fieldProblem, type Problem } from '../../http/problem';
import { hashSecret, matchesHash } from './hashing';
import { limitCodeRequests, limitNetwork } from './limits';
import { digestOf } from './secrets';

const TRIES = 5;

type StoredCode = typeof mailedCodes.$inferSelect;
type Purpose = StoredCode['purpose'];

function codeFor(emailDigest: string, purpose: Purpose): SQL | undefined {
  return and(eq(mailedCodes.emailDigest, emailDigest), eq(mailedCodes.purpose, purpose));
}

export function codeExpired(): Problem {
  return fieldProblem('code', { code: 'code_expired' });
}

/**
 * Replaces the address's code. Callers issue one even when they will mail nothing, so that neither
 * the time taken nor the answer to a guess tells whether the address has an account.
 */
export async function issueCode(
  ctx: PublicContext,
  email: string,
  purpose: Purpose,
): Promise<string> {
  await limitCodeRequests(ctx, email, purpose);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: await hashSecret(code),
    triesLeft: TRIES,
    expiresAt: new Date(+ctx.now + CODE_MINUTES * MINUTE),
  };
  await ctx.transaction((tx) =>
    tx
      .insert(mailedCodes)
      .values({ emailDigest: digestOf(email), purpose, ...fresh })
      .onConflictDoUpdate({ target: [mailedCodes.emailDigest, mailedCodes.purpose], set: fresh }),
  );
  return code;
}

/** Takes one of the code's tries. Call it outside a transaction, whose failure would give it back. */
export async function checkCode(
  ctx: PublicContext,
  { email, code }: { email: string; code: string },
  purpose: Purpose,
): Promise<StoredCode> {
  await limitNetwork(ctx);
  const isLive = and(gt(mailedCodes.triesLeft, 0), gt(mailedCodes.expiresAt, ctx.now));
  const [stored] = await ctx.db
    .update(mailedCodes)
    .set({ triesLeft: sql`${mailedCodes.triesLeft} - 1` })
    .where(and(codeFor(digestOf(email), purpose), isLive))
    .returning();
  if (!stored) throw codeExpired();
  if (await matchesHash(code, stored.codeHash)) return stored;
  throw stored.triesLeft > 0 ? fieldProblem('code', { code: 'code_wrong' }) : codeExpired();
}

/** Of two requests that checked the same code, only one gets past this. */
export async function useUpCode(tx: Tx, checked: StoredCode): Promise<void> {
  const { emailDigest, purpose, codeHash } = checked;
  const { rowCount } = await tx
    .delete(mailedCodes)
    .where(and(codeFor(emailDigest, purpose), eq(mailedCodes.codeHash, codeHash)));
  if (!rowCount) throw codeExpired();
}
