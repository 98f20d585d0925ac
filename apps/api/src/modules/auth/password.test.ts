import { expect } from 'vitest';
import { resetAsAdmin } from '../../cli/reset-as-admin';
import { anotherCode, callerWith, lastCode, NEW_PASSWORD, signIn } from '../../testing/accounts';
import { test } from '../../testing/api';
import { TEST_PASSWORD } from '../../testing/fixtures';

async function lockOut(api, email) {
  await Promise.all(Array.from({ length: 10 }, () => signIn(api, email, 'a guess')));
  expect((await signIn(api, email)).status).toBe(429);
}

test('a reset signs out every device, lifts the limit and uses up its code', async ({
  api,
  make,
  nobody,
}) => {
  const { email, api: phone } = await make.rider({ locale: 'pt-BR' });
  await lockOut(api, email);
  await nobody.forgotPassword({ body: { email } });
  const code = await lastCode(api);
  expect(api.mails[0].subject).toContain('redefinir a senha');
  const reset = (changes) =>
    nobody.resetPassword({ body: { email, code, password: NEW_PASSWORD, ...changes } });

  expect((await reset({ code: anotherCode(code) })).body.code).toBe('code_wrong');
  for (let slip = 0; slip < 5; slip++)
    expect((await reset({ password: 'password' })).body.code).toBe('password_common');
  expect((await phone.getMe()).status).toBe(200);

  expect((await callerWith(api, (await reset()).body).getMe()).status).toBe(200);
  expect((await phone.getMe()).status).toBe(401);
  expect((await reset({ password: TEST_PASSWORD })).body.code).toBe('code_expired');
  expect((await signIn(api, email)).status).toBe(401);
  expect((await signIn(api, email, NEW_PASSWORD)).status).toBe(200);
});

test('a code works only for its own address and purpose', async ({ api, make, nobody }) => {
  const [rita, other] = [await make.rider(), await make.rider()];
  await nobody.forgotPassword({ body: rita });
  const rest = { code: await lastCode(api), password: NEW_PASSWORD };
  expect((await nobody.resetPassword({ body: { email: other.email, ...rest } })).status).toBe(400);
  expect((await nobody.verifyEmail({ body: { email: rita.email, ...rest } })).status).toBe(400);
});

test('no sign-in with the old password outlives a reset that it raced with', async ({
  api,
  make,
  nobody,
}) => {
  const { email } = await make.rider();
  await nobody.forgotPassword({ body: { email } });
  const body = { email, code: await lastCode(api), password: NEW_PASSWORD };
  let done = false;
  const reset = nobody.resetPassword({ body }).finally(() => {
    done = true;
  });
  const keepSigningIn = async () => {
    while (!done) await signIn(api, email);
  };
  await Promise.all([1, 2, 3].map(keepSigningIn));
  const { items } = (await callerWith(api, (await reset).body).listSessions()).body;
  expect(items).toMatchObject([{ current: true }]);
});

test('a change needs the current password, and keeps only this sign-in', async ({ api, make }) => {
  const rider = await make.rider();
  const laptop = callerWith(api, (await signIn(api, rider.email)).body);
  const change = (currentPassword, newPassword) =>
    rider.api.changePassword({ body: { currentPassword, newPassword } });

  expect((await change('a guess', NEW_PASSWORD)).body).toMatchObject({
    status: 400,
    errors: [{ field: 'currentPassword' }],
  });
  expect((await change(TEST_PASSWORD, 'football')).body.errors).toMatchObject([
    { field: 'newPassword', code: 'password_common' },
  ]);
  expect((await change(TEST_PASSWORD, NEW_PASSWORD)).status).toBe(204);
  expect((await rider.api.getMe()).status).toBe(200);
  expect((await laptop.getMe()).status).toBe(401);
  expect((await signIn(api, rider.email, NEW_PASSWORD)).status).toBe(200);
});

test('the change form gives no extra guesses', async ({ api, make }) => {
  const rider = await make.rider();
  await lockOut(api, rider.email);
  const body = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };
  expect((await rider.api.changePassword({ body })).status).toBe(429);
});

test('recovering admin access lifts the limit too', async ({ api, make }) => {
  const { id, email } = await make.admin();
  await lockOut(api, email);
  const password = await resetAsAdmin(
    api.services.database,
    ` ${email.toUpperCase()} `,
    api.clock.now(),
  );
  const admin = callerWith(api, (await signIn(api, email, password)).body);
  expect((await admin.listAuditEntries()).body.items).toMatchObject([
    { action: 'admin_recovered', by: null, subject: { id } },
  ]);
});
