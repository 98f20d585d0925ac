import { DAY } from '@kickstand/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { MAX_ENTRY_LENGTH } from '../../platform/storage';
import { fakeApi, tokensFor, userWith } from '../../testing/fake-api';
import { createQueryClient, persistenceFor, transient } from './cache';
import { beginSession, signOut } from './sign-in';

const user = userWith('staff');
const save = (queryClient) => persistQueryClientSave({ queryClient, ...persistenceFor(user) });

async function restart(as = user) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...persistenceFor(as) });
  return queryClient;
}

beforeEach(() => beginSession(tokensFor(user)));

test('saved data survives a failed refetch and a restart weeks later', async () => {
  const before = createQueryClient();
  before.setQueryData(['history'], ['a visit'], { updatedAt: 1000 });
  await before.prefetchQuery({ queryKey: ['history'], queryFn: () => Promise.reject(new Error()) });
  expect(before.getQueryState(['history']).status).toBe('error');
  await save(before);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 45 * DAY);
  const after = await restart();
  clock.mockRestore();
  expect(after.getQueryState(['history'])).toMatchObject({
    data: ['a visit'],
    dataUpdatedAt: 1000,
    error: null,
  });
});

test('transient answers are not saved', async () => {
  const before = createQueryClient();
  await before.prefetchQuery({ ...transient, queryKey: ['slots'], queryFn: () => ['10:00'] });
  await save(before);
  before.clear();
  expect((await restart()).getQueryData(['slots'])).toBeUndefined();
});

test('a cache too large for Android keeps what was fetched last', async () => {
  const before = createQueryClient();
  for (const day of [3, 1, 4, 2]) {
    before.setQueryData(['day', day], 'x'.repeat(MAX_ENTRY_LENGTH / 2.5), { updatedAt: day });
  }
  await save(before);
  const kept = (await restart()).getQueriesData({}).map(([[, day]]) => day);
  expect(kept).toEqual([4, 3]);
});

test('what was saved at one unit is not shown at the next', async () => {
  const before = createQueryClient();
  before.setQueryData(['agenda'], ['a booking']);
  await save(before);
  expect((await restart({ ...user, unitId: 'another' })).getQueryData(['agenda'])).toBeUndefined();
});

test('a save that comes due after the sign-out writes nothing', async () => {
  fakeApi({ signOut: undefined });
  const before = createQueryClient();
  before.setQueryData(['agenda'], ['a booking']);
  await save(before);
  await signOut();
  await save(before);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id))).toEqual([]);
});
