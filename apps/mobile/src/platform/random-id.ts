import { randomUUID } from 'expo-crypto';

/** Unguessable and unique, as an idempotency key must be. Not always a UUID. */
export function randomId(): string {
  return randomUUID();
}
