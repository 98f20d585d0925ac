import { DAY } from '@kickstand/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { tokenStore } from '../../platform/token-store';
import { fakeApi, NO_REPLY, problem, tokensFor, userWith } from '../../testing/fake-api';
import { api } from './api';
import { noteServerTime, now } from './clock';
import { openDraft } from './drafts';
import { currentUser, sessionAtom } from './session';
import { beginSession, checkExpiry, revokeLeftSession, signOut } from './sign-in';

const ana = userWith('owner');
const rui = userWith('owner', { id: 'rui-id' });
const noBookings = { items: [], nextCursor: null };
const session = () => getDefaultStore().get(sessionAtom);
const refuse = (status, code) => () => {
  throw problem(status, code);
};
const onlyWith = (token) => (call) => {
  if (call.headers.authorization !== `Bearer ${token}`) throw problem(401, 'unauthenticated');
  return noBookings;
};

beforeEach(async () => {
  noteServerTime(new Date().toUTCString());
  await beginSession(tokensFor(ana));
});

test('calls that meet an expired token share one refresh and then succeed', async () => {
  const fake = fakeApi({ listBookings: onlyWith('access-2'), refresh: tokensFor(ana, 2) });
  const replies = await Promise.all([api.listBookings(), api.listBookings(), api.listBookings()]);
  expect(replies).toEqual([noBookings, noBookings, noBookings]);
  expect(fake.callsTo('refresh').map(({ body }) => body)).toEqual([{ refreshToken: 'refresh-1' }]);
  expect(await tokenStore.read()).toBe('refresh-2');
});

test('no token is written to plain storage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).toContain(ana.email);
  expect(JSON.stringify(entries)).not.toMatch(/access-1|refresh-1/);
});

test.each([
  ['no reply', () => Promise.reject(NO_REPLY), 'unreachable'],
  ['a server error', refuse(503, 'unavailable'), 'server'],
  ['a rate limit', refuse(429, 'rate_limited'), 'refused'],
  ['a captive portal’s 401', () => Promise.reject({ status: 401 }), 'server'],
])('a refresh that meets %s keeps the session', async (_, refresh, kind) => {
  fakeApi({ listBookings: onlyWith('access-2'), refresh });
  await expect(api.listBookings()).rejects.toMatchObject({ failure: { kind } });
  expect(currentUser()).toEqual(ana);
});

test('an expired sign-in keeps its drafts for the same account, and from any other', async () => {
  openDraft('bike').write({ model: 'Street 300' });
  fakeApi({ listBookings: onlyWith('none'), refresh: refuse(401, 'unauthenticated') });
  await expect(api.listBookings()).rejects.toMatchObject({ failure: { kind: 'signedOut' } });
  expect(session()).toEqual({ user: null, ending: 'expired' });

  await beginSession(tokensFor(rui));
  expect(openDraft('bike').read()).toBeUndefined();
  await beginSession(tokensFor(ana));
  expect(openDraft('bike').read()).toEqual({ model: 'Street 300' });
});

test('with the API out of reach, the session lasts as long as its refresh token', async () => {
  fakeApi({});
  noteServerTime(new Date(Date.now() + 59 * DAY).toUTCString());
  await checkExpiry();
  expect(currentUser()).toEqual(ana);

  noteServerTime(new Date(Date.now() + 61 * DAY).toUTCString());
  await expect(checkExpiry()).rejects.toThrow();
  expect(session()).toEqual({ user: null, ending: 'unreachable' });
});

test('signing out offline wipes at once, and revokes once, before the next call', async () => {
  const draft = openDraft('bike');
  draft.write({ model: 'Street 300' });
  const offline = fakeApi({});
  await signOut();
  draft.write({ model: 'typed as the screen closed' });
  expect(currentUser()).toBeNull();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(ana.id))).toEqual([]);
  await waitFor(() => expect(offline.callsTo('signOut')).toHaveLength(1));

  const online = fakeApi({ signOut: undefined, listBookings: noBookings });
  await api.listBookings();
  await revokeLeftSession();
  expect(online.callsTo('signOut').map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-1' },
  ]);
  expect(online.callsTo('listBookings')[0].headers.authorization).toBeUndefined();
  expect(await tokenStore.read()).toBeUndefined();
});

test('a refresh that lands after a sign-out does not sign back in', async () => {
  const fake = fakeApi({
    listBookings: onlyWith('access-2'),
    signOut: undefined,
    async refresh() {
      await signOut();
      return tokensFor(ana, 2);
    },
  });
  await expect(api.listBookings()).rejects.toMatchObject({ failure: { kind: 'signedOut' } });
  await revokeLeftSession();
  expect(currentUser()).toBeNull();
  expect(fake.callsTo('signOut').map(({ body }) => body)).toEqual([{ refreshToken: 'refresh-2' }]);
});

test('a call is not repeated in the name of whoever a refresh turns out to be for', async () => {
  const fake = fakeApi({ listBookings: onlyWith('access-2'), refresh: tokensFor(rui, 2) });
  await expect(api.listBookings()).rejects.toMatchObject({ failure: { kind: 'signedOut' } });
  expect(fake.callsTo('listBookings')).toHaveLength(1);
});

test('a change of role is noticed on the next request', async () => {
  fakeApi({ listBookings: refuse(403, 'forbidden'), getMe: { ...ana, role: 'staff' } });
  await expect(api.listBookings()).rejects.toThrow('Your role does not allow this.');
  await waitFor(() => expect(currentUser().role).toBe('staff'));
});

test('the time follows the API’s clock, not the phone’s', async () => {
  const serverTime = new Date('2031-05-04T10:00:00Z');
  fakeApi({ listBookings: noBookings }, serverTime);
  await api.listBookings();
  expect(now().toISOString().slice(0, 16)).toBe('2031-05-04T10:00');
});
