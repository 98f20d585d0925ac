import { createClient, type Tokens, type User } from '@kickstand/contract';
import { DAY } from '@kickstand/domain';
import { getDefaultStore } from 'jotai';
import { isOnline } from '../../platform/connection';
import { exclusively } from '../../platform/instances';
import { storage } from '../../platform/storage';
import { tokenStore } from '../../platform/token-store';
import { NOBODY, wipeAccountData, wipeOtherCaches } from './account-data';
import { now } from './clock';
import { loadDrafts } from './drafts';
import { ApiError, isWorthRetrying, refusalOf } from './failure';
import { http } from './http';
import { currentUser, type Ending, type Session, sessionAtom } from './session';

// The life of a sign-in: begun, restored, renewed, and ended by choice or by expiry.

export const SESSION_KEY = 'session';
const REVOKE_KEY = 'revoke-pending';
const IDLE_LIFETIME = 60 * DAY;

type SavedSession = Session & { expiresAt?: number };

const auth = createClient(http);
let accessToken: string | undefined;
let expiresAt = 0;
let renewal: Promise<string> | undefined;

async function show(session: Session): Promise<void> {
  if (session.user?.id !== currentUser()?.id || !session.user) {
    accessToken = undefined;
    await loadDrafts(session.user?.id ?? NOBODY);
  }
  getDefaultStore().set(sessionAtom, session);
}

async function save(session: Session): Promise<void> {
  await storage.write(SESSION_KEY, { ...session, expiresAt } satisfies SavedSession);
  await show(session);
}

async function adopt(tokens: Tokens): Promise<string> {
  await tokenStore.write(tokens.refreshToken);
  // The person signed out while these were on their way; the token is kept only to be revoked.
  if (await storage.read(REVOKE_KEY)) throw new ApiError({ kind: 'signedOut' });
  expiresAt = now().getTime() + IDLE_LIFETIME;
  await save({ user: tokens.user });
  accessToken = tokens.accessToken;
  return accessToken;
}

async function end(ending: Ending): Promise<never> {
  if (currentUser()) await save({ user: null, ending });
  throw new ApiError({ kind: 'signedOut' });
}

async function refresh(): Promise<string> {
  if (await storage.read(REVOKE_KEY)) return end('left');
  try {
    return await adopt(await auth.refresh({ body: { refreshToken: await tokenStore.read() } }));
  } catch (error) {
    const status = refusalOf(error)?.status;
    if (status === 400 || status === 401) return end('expired');
    if (isWorthRetrying(error) && now().getTime() > expiresAt) return end('unreachable');
    throw error;
  }
}

/** A token for the next call. Pass one that was refused to get a newer; callers share a refresh. */
export async function getAccessToken(refused?: string): Promise<string> {
  if (accessToken && accessToken !== refused) return accessToken;
  renewal ??= exclusively(refresh).finally(() => {
    renewal = undefined;
  });
  return renewal;
}

/** Call with the reply of any route that signs someone in. The app then opens their home screen. */
export async function beginSession(tokens: Tokens): Promise<void> {
  await Promise.all([wipeAccountData(NOBODY), wipeOtherCaches(tokens.user.id)]);
  await exclusively(() => adopt(tokens));
}

/** Call with any newer copy of the signed-in user. */
export async function setUser(user: User): Promise<void> {
  if (user.id === currentUser()?.id) await save({ user });
}

/** Takes up the session that this device saved, which another tab may just have changed. */
export async function readSavedSession(): Promise<void> {
  const saved = await storage.read<SavedSession>(SESSION_KEY);
  expiresAt = saved?.expiresAt ?? 0;
  await show(saved ?? { user: null });
}

export async function restoreSession(): Promise<void> {
  await readSavedSession();
  // A browser may clear a site's storage and keep its cookie.
  const mayHaveCookie = !currentUser() && tokenStore.usesCookie && isOnline();
  if (mayHaveCookie) await getAccessToken().catch(() => undefined);
}

/** Ends a session that has run out, even while no request is being made to find that out. */
export async function checkExpiry(): Promise<void> {
  if (currentUser() && now().getTime() > expiresAt) await getAccessToken(accessToken);
}

/** Sends the one write that is ever deferred: the end of a sign-in that was left while offline. */
export async function revokeLeftSession(): Promise<void> {
  if (!(await storage.read(REVOKE_KEY))) return;
  await exclusively(async () => {
    if (!(await storage.read(REVOKE_KEY))) return;
    try {
      await auth.signOut({ body: { refreshToken: await tokenStore.read() } });
    } catch (error) {
      if (isWorthRetrying(error) || refusalOf(error)?.status === 429) throw error;
    }
    await tokenStore.write(undefined);
    await storage.remove(REVOKE_KEY);
  });
}

/** Wipes the account's data from the device at once, with or without a connection. */
export async function signOut(): Promise<void> {
  const user = currentUser();
  if (!user) return;
  await storage.write(REVOKE_KEY, true);
  await save({ user: null, ending: 'left' });
  await wipeAccountData(user.id);
  revokeLeftSession().catch(() => undefined);
}
