import type { BodyOf, Session } from '@kickstand/contract';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { deviceDate } from '../i18n/calendar';
import { saveFile } from '../platform/files';
import { api } from './core/api';
import { transient } from './core/cache';
import { now } from './core/clock';
import { throwUnlessGone } from './core/failure';
import { setUser, signOut } from './core/sign-in';

const signInsKey = ['sign-ins'] as const;

export async function updateProfile(body: BodyOf<'updateMe'>): Promise<void> {
  await setUser(await api.updateMe({ body }));
}

export function changePassword(body: BodyOf<'changePassword'>): Promise<void> {
  return api.changePassword({ body });
}

export async function downloadMyData(): Promise<void> {
  const name = `kickstand-data-${deviceDate(now())}.json`;
  await saveFile({ name, mimeType: 'application/json', text: await api.exportMyData() });
}

export async function deleteAccount(body: BodyOf<'deleteMe'>): Promise<void> {
  await api.deleteMe({ body });
  await signOut();
}

export function useSignIns(): UseQueryResult<Session[]> {
  return useQuery({
    ...transient,
    queryKey: signInsKey,
    queryFn: async ({ signal }) => (await api.listSessions({ signal })).items,
  });
}

/** Ends the sign-in with that id or, given none, every one but this device's. */
export function useEndSignIns(): (id?: string) => Promise<void> {
  const cache = useQueryClient();
  return async (id) => {
    await (id ? api.endSession({ params: { id } }) : api.endOtherSessions()).catch(throwUnlessGone);
    cache.setQueryData<Session[]>(signInsKey, (all) =>
      all?.filter((each) => (id ? each.id !== id : each.current)),
    );
  };
}
