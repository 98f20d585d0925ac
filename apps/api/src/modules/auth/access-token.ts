import { MINUTE } from '@kickstand/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { sharedSecret } from './secrets';

const LIFETIME = 15 * MINUTE;
const ALGORITHM = 'HS256';
const TYPE = 'at+jwt';
const ISSUER = 'kickstand';
const AUDIENCE = 'kickstand-api';

type KeySource = Pick<Services, 'database' | 'settings'>;

export interface AccessClaims {
  readonly userId: string;
  readonly sessionId: string;
}

const keys = new WeakMap<Database, CryptoKey>();

/** Reads the database the first time, so never call it inside a transaction. */
async function signingKey({ database, settings }: KeySource): Promise<CryptoKey> {
  const known = keys.get(database);
  if (known) return known;
  const secret = Buffer.from(settings.jwtSecret ?? (await sharedSecret(database.db, 'jwt')));
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', secret, hmac, false, ['sign', 'verify']);
  keys.set(database, key);
  return key;
}

export async function signAccessToken(
  source: KeySource,
  { userId, sessionId }: AccessClaims,
  now: Date,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM, typ: TYPE })
    .setSubject(userId)
    .setIssuer(ISSUER)
    .setAudience(AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + LIFETIME))
    .sign(await signingKey(source));
}

export async function verifyAccessToken(
  source: KeySource,
  token: string,
  now: Date,
): Promise<AccessClaims | undefined> {
  try {
    const { payload } = await jwtVerify(token, await signingKey(source), {
      algorithms: [ALGORITHM],
      typ: TYPE,
      issuer: ISSUER,
      audience: AUDIENCE,
      requiredClaims: ['sub', 'sid', 'exp'],
      currentDate: now,
    });
    return { userId: String(payload.sub), sessionId: String(payload.sid) };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
