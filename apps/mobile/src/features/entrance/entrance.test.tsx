import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { currentUser } from '../../data/core/session';
import { tokenStore } from '../../platform/token-store';
import { NO_REPLY, problem, tokensFor, userWith } from '../../testing/fake-api';
import { renderApp } from '../../testing/render';

const ana = { email: 'ana@example.com', password: 'chain lube and coffee' };
const tokens = tokensFor(userWith('owner'));
const refuse = (refusal) => () => Promise.reject(refusal);
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function signIn(replies) {
  const api = await renderApp('/', { api: replies });
  await type('E-mail', ' Ana@Example.com');
  await type('Password', ana.password);
  await press('Sign in');
  return api;
}

test('signing in keeps the refresh token in the keychain and leaves Sign in', async () => {
  const api = await signIn({ signIn: tokens });
  await waitFor(() => expect(currentUser()).toEqual(tokens.user));
  expect(api.callsTo('signIn')).toMatchObject([{ body: ana }]);
  expect(await tokenStore.read()).toBe(tokens.refreshToken);
  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
});

test.each([
  [problem(401, 'wrong_credentials'), 'Wrong e-mail or password.'],
  [problem(403, 'email_unverified'), 'Your e-mail address is not verified yet.'],
  [problem(429, 'too_many_attempts', { values: { minutes: 12 } }), /Try again in 12 min/],
  [NO_REPLY, "Can't reach sign-in, try again."],
])('a failed sign-in says why, and keeps what was typed: %#', async (refusal, message) => {
  await signIn({ signIn: refuse(refusal) });
  await screen.findByText(message);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(ana.password);
});

test('an unverified rider needs only the code, and gets in even if its reply is lost', async () => {
  const api = await signIn({
    signIn: refuse(problem(403, 'email_unverified')),
    verifyEmail: refuse(NO_REPLY),
  });
  await press('Enter the code');
  await type('Six-digit code', '123 456');
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toContain(ana.password);
  await press('Verify');
  await screen.findByRole('button', { name: 'Retry' });
  expect(api.callsTo('verifyEmail')).toMatchObject([{ body: { ...ana, code: '123456' } }]);

  Object.assign(api.replies, { verifyEmail: refuse(problem(400, 'code_expired')), signIn: tokens });
  await press('Retry');
  await waitFor(() => expect(currentUser()).toEqual(tokens.user));
});
