import { expect, onTestFinished } from 'vitest';
import { users } from '../../db/schema/accounts';
import { auditEntries } from '../../db/schema/audit';
import { NEW_PASSWORD, signIn } from '../../testing/accounts';
import { openTestApi, test } from '../../testing/api';
import { pendingSetupToken } from './setup';

const setUp = (api, token, email = 'ada@example.com') =>
  api.nobody.setup({ body: { token, name: 'Ada Nunes', email, password: NEW_PASSWORD } });

test('the printed token makes one administrator, even when it is used twice at once', async ({
  api,
  nobody,
  db,
}) => {
  const token = await pendingSetupToken(api.services);
  expect((await nobody.getSite()).body).toEqual({ privacyUrl: null, needsSetup: true });
  expect((await setUp(api, 'not the token')).body.code).toBe('setup_token_wrong');

  const answers = await Promise.all(
    ['a', 'b', 'c'].map((who) => setUp(api, token, `${who}@example.com`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(await db.select().from(users)).toMatchObject([{ role: 'admin' }]);
  expect(await db.select().from(auditEntries)).toMatchObject([{ action: 'admin_set_up' }]);
  expect(await pendingSetupToken(api.services)).toBeUndefined();
  expect((await nobody.getSite()).body.needsSetup).toBe(false);
  expect((await setUp(api, token)).body.code).toBe('already_set_up');
});

test('an operator who first signed up as a rider becomes the administrator', async ({
  api,
  make,
}) => {
  const rider = await make.rider();
  const { body } = await setUp(api, await pendingSetupToken(api.services), rider.email);
  expect(body.user).toMatchObject({ id: rider.id, role: 'admin' });
  expect((await rider.api.getMe()).status).toBe(401);
  expect((await signIn(api, rider.email, NEW_PASSWORD)).status).toBe(200);
});

test('the token and the privacy notice can come from the settings', async () => {
  const env = { SETUP_TOKEN: 'from the operator', PRIVACY_URL: 'https://example.com/privacy' };
  const api = await openTestApi({ env });
  onTestFinished(api.close);
  expect((await api.nobody.getSite()).body.privacyUrl).toBe(env.PRIVACY_URL);
  expect((await setUp(api, env.SETUP_TOKEN)).status).toBe(201);
});
