import { hash, verify } from '@node-rs/argon2';

// OWASP's figures for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode an accented letter, and the person cannot see which. */
const normalised = (secret: string): string => secret.normalize('NFKC');

/** For what can be guessed: passwords and mailed codes. */
export function hashSecret(secret: string): Promise<string> {
  return hash(normalised(secret), COST);
}

/** For a secret that is looked up by its hash, which must therefore always come out the same. */
export function hashWithSalt(secret: string, salt: string): Promise<string> {
  return hash(secret, { ...COST, salt: Buffer.from(salt) });
}

/** With nothing stored it does the same work, so that the time taken tells nothing. */
export async function matchesHash(secret: string, stored: string | undefined): Promise<boolean> {
  if (stored !== undefined) return verify(stored, normalised(secret));
  await hashSecret(secret);
  return false;
}
