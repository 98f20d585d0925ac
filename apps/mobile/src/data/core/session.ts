import type { User } from '@kickstand/contract';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** `left` is a sign-out; the other two keep the account's drafts for its return. */
export type Ending = 'left' | 'expired' | 'unreachable';

export type Session = { user: User } | { user: null; ending?: Ending };

export const sessionAtom = atom<Session>({ user: null });
export const userAtom = atom((get) => get(sessionAtom).user);
export const roleAtom = atom((get) => get(userAtom)?.role);
export const atWorkshopAtom = atom((get) => (get(roleAtom) ?? 'owner') !== 'owner');

export function currentUser(): User | null {
  return getDefaultStore().get(userAtom);
}

/** The signed-in user, for screens that only exist while there is one. */
export function useUser(): User {
  // A screen may draw once more on its way out, after the sign-out.
  const last = useRef<User | null>(null);
  last.current = useAtomValue(userAtom) ?? last.current;
  if (!last.current) throw new Error('useUser was called on a screen that is open to everyone');
  return last.current;
}

/** Why the person is back at Sign in without having asked to be. */
export function useSignInNotice(): string | undefined {
  const { t } = useTranslation();
  const session = useAtomValue(sessionAtom);
  if (session.user) return undefined;
  if (session.ending === 'unreachable') return t('failure.signInUnreachable');
  return session.ending === 'expired' ? t('failure.signInExpired') : undefined;
}
