import { randomInt } from 'node:crypto';
import { addDays } from '@kickstand/domain';
import {
  CLAIM_ALPHABET,
  CLAIM_CODE_DAYS,
  CLAIM_CODE_LENGTH,
  claimCodeInGroups,
} from '@kickstand/domain/claim-code';
import { instantAt, wallClock } from '@kickstand/domain/scheduling/zone';
import { lte } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { claimCodes } from '../../db/schema/claim-codes';
import type { Handler } from '../../http/context';
import { Problem } from '../../http/problem';
import { hashWithSalt } from '../auth/hashing';
import { sharedSecret } from '../auth/secrets';
import { lockVisibleBooking } from '../bookings/access';

/** 60 bits are too few for a quick hash, should the database leak. Slow: call it before a transaction. */
export async function hashClaimCode(db: Db, code: string): Promise<string> {
  return hashWithSalt(code, await sharedSecret(db, 'claim code salt'));
}

/** Earlier codes stay good: a card printed again must not spoil the one that the guest took home. */
export const issueClaimCode: Handler<'issueClaimCode'> = async (ctx, { params }) => {
  const { db, actor, now } = ctx;
  const code = Array.from(
    { length: CLAIM_CODE_LENGTH },
    () => CLAIM_ALPHABET[randomInt(CLAIM_ALPHABET.length)],
  ).join('');
  const codeHash = await hashClaimCode(db, code);
  return ctx.transaction(async (tx) => {
    const { guestId, motorcycleId, timezone } = await lockVisibleBooking(tx, actor, params.id);
    if (!guestId || !motorcycleId) throw new Problem(409, 'not_a_guest');
    const validUntil = addDays(wallClock(now, timezone).localDate, CLAIM_CODE_DAYS);
    const expiresAt = instantAt(validUntil, '24:00', timezone);
    await tx.insert(claimCodes).values({ codeHash, motorcycleId, expiresAt });
    await tx.delete(claimCodes).where(lte(claimCodes.expiresAt, now));
    return { code: claimCodeInGroups(code), validUntil };
  });
};
