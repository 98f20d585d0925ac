import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { secrets } from '../../db/schema/accounts';

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Takes as long however much of a guess is right. */
export function isSameSecret(given: string, secret: string): boolean {
  return timingSafeEqual(Buffer.from(digestOf(given)), Buffer.from(digestOf(secret)));
}

/** A random value that the first instance to ask makes, and every instance then shares. */
export async function sharedSecret(db: Db, name: string): Promise<string> {
  const value = randomSecret();
  const [stored] = await db
    .insert(secrets)
    .values({ name, value })
    .onConflictDoUpdate({ target: secrets.name, set: { value: sql`${secrets.value}` } })
    .returning();
  return stored?.value ?? value;
}
