import { storage } from '../../platform/storage';

// What the device keeps for an account: one saved cache, and one entry per draft.

/** Holds the drafts of forms that are filled in before signing in. */
export const NOBODY = 'nobody';

export function cacheKeyOf(accountId: string): string {
  return `cache:${accountId}`;
}

export function draftPrefixOf(accountId: string): string {
  return `draft:${accountId}:`;
}

export async function wipeAccountData(accountId: string): Promise<void> {
  await storage.remove(cacheKeyOf(accountId), ...(await storage.keys(draftPrefixOf(accountId))));
}

/** An expired sign-in leaves its cache behind. Only its drafts are worth the room. */
export async function wipeOtherCaches(accountId: string): Promise<void> {
  const caches = await storage.keys(cacheKeyOf(''));
  await storage.remove(...caches.filter((key) => key !== cacheKeyOf(accountId)));
}
