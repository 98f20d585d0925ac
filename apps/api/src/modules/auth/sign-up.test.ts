import { DAY, HOUR, MINUTE } from '@kickstand/domain';
import { describe, expect, onTestFinished } from 'vitest';
import { mailedCodes, users } from '../../db/schema/accounts';
import { MailError } from '../../gateways/mail/gateway';
import { anotherCode, lastCode, NEW_PASSWORD, signIn } from '../../testing/accounts';
import { openTestApi, test } from '../../testing/api';

const rui = { name: 'Rui Sá', email: 'rui@example.com', password: NEW_PASSWORD };
const signUp = (api, changes = {}, headers = {}) =>
  api.nobody.signUp({ body: { ...rui, ...changes }, headers });
const verify = (api, code, changes = {}) =>
  api.nobody.verifyEmail({ body: { ...rui, code, ...changes } });
const resend = (api) => api.nobody.resendCode({ body: rui });

test('a sign-up becomes a rider’s account with the mailed code, which works once', async ({
  api,
  db,
}) => {
  expect((await signUp(api, { email: ' Rui@Example.com', role: 'admin' })).status).toBe(202);
  const code = await lastCode(api);
  expect(api.mails).toMatchObject([{ to: rui.email, subject: `${code} is your Kickstand code` }]);
  expect(await db.select().from(mailedCodes)).toMatchObject([
    { codeHash: expect.stringMatching(/^\$argon2id\$/) },
  ]);
  expect((await signIn(api, rui.email, rui.password)).body.code).toBe('email_unverified');
  expect((await signIn(api, rui.email, 'a guess')).body.code).toBe('wrong_credentials');

  const answers = await Promise.all(
    [1, 2].map(() => verify(api, `${code.slice(0, 3)} ${code.slice(3)}`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect(await db.select().from(users)).toMatchObject([
    {
      name: rui.name,
      role: 'owner',
      passwordHash: expect.stringContaining('$argon2id$v=19$m=19456,t=2,p=1$'),
    },
  ]);
  expect((await signIn(api, rui.email, rui.password)).status).toBe(200);
});

test('the mail and the account are in the language of the app', async ({ api }) => {
  await signUp(api, {}, { 'accept-language': 'pt-BR' });
  const code = await lastCode(api);
  expect(api.mails[0].subject).toBe(`${code} é o seu código do Kickstand`);
  expect((await verify(api, code)).body.user.locale).toBe('pt-BR');
});

test('nobody can claim an address in advance, or slip their password into a sign-up', async ({
  api,
}) => {
  const stranger = { name: 'Stranger', password: 'somebody else entirely' };
  await signUp(api);
  await signUp(api, stranger);
  expect((await verify(api, await lastCode(api))).body.code).toBe('wrong_credentials');
  await signUp(api);
  expect((await verify(api, await lastCode(api))).body.user.name).toBe(rui.name);
  expect((await signIn(api, rui.email, stranger.password)).status).toBe(401);
});

describe('a code', () => {
  test('has five tries', async ({ api }) => {
    for (const [wrongTries, status] of [
      [5, 400],
      [4, 200],
    ]) {
      await signUp(api);
      const code = await lastCode(api);
      await Promise.all(Array.from({ length: wrongTries }, () => verify(api, anotherCode(code))));
      expect((await verify(api, code)).status).toBe(status);
    }
  });

  test('lasts ten minutes, and can be sent again', async ({ api, clock }) => {
    await signUp(api);
    clock.advance(10 * MINUTE);
    expect((await verify(api, await lastCode(api))).body.errors).toMatchObject([
      { field: 'code', code: 'code_expired' },
    ]);
    await resend(api);
    clock.advance(10 * MINUTE - 1);
    expect((await verify(api, await lastCode(api))).status).toBe(200);
  });

  test('is sent five times an hour and ten times a day', async ({ api, clock }) => {
    for (const _ of [1, 2]) {
      for (let ask = 0; ask < 5; ask++)
        expect((await (ask % 2 ? resend : signUp)(api)).status).toBe(202);
      expect((await resend(api)).body).toMatchObject({
        code: 'too_many_codes',
        values: { minutes: 60 },
      });
      clock.advance(HOUR);
    }
    expect((await signUp(api)).body).toMatchObject({
      code: 'too_many_codes_today',
      values: { hours: 22 },
    });
    expect(api.mails).toHaveLength(10);
    clock.advance(DAY);
    expect((await resend(api)).status).toBe(202);
  });
});

describe('a password', () => {
  test('is refused when short, endless or common, without being echoed', async ({ api }) => {
    const refusals = {
      'seven 7': 'password_too_short',
      '🏍️🛵🔧🔩': 'password_too_short',
      [`${'x'.repeat(128)}y`]: 'too_long',
      Password1: 'password_common',
      iloveyou: 'password_common',
      '12345678': 'password_common',
      '0123456789': 'password_common',
      abababab: 'password_common',
    };
    for (const [password, code] of Object.entries(refusals)) {
      const { body } = await signUp(api, { password });
      expect(body.errors).toMatchObject([{ field: 'password', code }]);
      expect(JSON.stringify(body)).not.toContain(password);
    }
  });

  test('counts to its last character, however a keyboard encodes its accents', async ({ api }) => {
    const password = `${'pão '.repeat(31)}café`;
    await signUp(api, { password });
    await verify(api, await lastCode(api), { password });
    expect((await signIn(api, rui.email, password.normalize('NFD'))).status).toBe(200);
    expect((await signIn(api, rui.email, password.slice(0, -1))).status).toBe(401);
  });
});

describe('whether an address has an account', () => {
  async function everyAnswer({ nobody }, email) {
    const body = { ...rui, email, code: '000000' };
    const calls = [
      'signIn',
      'resendCode',
      'verifyEmail',
      'signUp',
      'signIn',
      'verifyEmail',
      'resendCode',
      'resetPassword',
      'forgotPassword',
      ...Array(6).fill('resetPassword'),
    ];
    const answers = [];
    for (const call of calls) {
      const { headers, ...answer } = await nobody[call]({ body });
      answers.push({ call, headers: [...headers], ...answer });
    }
    return answers;
  }

  test('is told only to its mailbox', async ({ api, make }) => {
    const rider = await make.rider();
    expect(await everyAnswer(api, rider.email)).toEqual(await everyAnswer(api, rui.email));
    const subjectsTo = (email) =>
      api.mails
        .filter(({ to }) => to === email)
        .map(({ subject }) => subject.replace(/\d{6}/, '#'));
    expect(subjectsTo(rider.email)).toEqual([
      ...Array(2).fill('You already have a Kickstand account'),
      '# is your Kickstand password reset code',
    ]);
    expect(subjectsTo(rui.email)).toEqual(Array(2).fill('# is your Kickstand code'));
    expect((await signIn(api, rider.email)).body.user.name).toBe(rider.name);
  });

  test('does not show while the mail server hangs and then fails', async () => {
    let fail;
    const outage = new Promise((_, reject) => {
      fail = () => reject(new MailError('ETIMEDOUT', false));
    });
    const api = await openTestApi({
      env: { LOG_LEVEL: 'silent' },
      overrides: { mail: { send: () => outage } },
    });
    onTestFinished(api.close);
    const whileHanging = await everyAnswer(api, (await api.make.rider()).email);
    fail();
    expect(await everyAnswer(api, (await api.make.rider()).email)).toEqual(whileHanging);
    expect(await everyAnswer(api, rui.email)).toEqual(whileHanging);
  });
});
