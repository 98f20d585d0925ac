import { TOKEN_TRANSPORT_HEADER } from '@kickstand/contract';
import { DAY, MINUTE } from '@kickstand/domain';
import { describe, expect, onTestFinished } from 'vitest';
import { attempts, mailedCodes, sessions, signUps } from '../../db/schema/accounts';
import { devices } from '../../db/schema/notices';
import { runDueJobs } from '../../jobs/workers';
import { callerWith, NEW_PASSWORD, signIn } from '../../testing/accounts';
import { openTestApi, test } from '../../testing/api';
import { listen } from '../../testing/event-stream';
import { TEST_PASSWORD } from '../../testing/fixtures';

const refresh = (api, refreshToken) => api.nobody.refresh({ body: { refreshToken } });
const wrongTries = (api, email, count) =>
  Promise.all(Array.from({ length: count }, () => signIn(api, email, 'not the password')));

describe('signing in', () => {
  test('takes the address in any case, and gives an access token for 15 minutes', async ({
    api,
    make,
    clock,
  }) => {
    const rider = await make.rider({ email: 'rita@example.com' });
    const { body } = await signIn(api, '  Rita@Example.COM ');
    expect(body.user).toMatchObject({ id: rider.id, role: 'owner' });
    expect(JSON.stringify(body)).not.toContain('argon2');
    clock.advance(15 * MINUTE - 1000);
    expect((await callerWith(api, body).getMe()).body.id).toBe(rider.id);
    clock.advance(1000);
    expect((await callerWith(api, body).getMe()).status).toBe(401);
  });

  test('allows ten tries a quarter of an hour, even at once, and alike for an unknown address', async ({
    api,
    make,
    clock,
  }) => {
    const rider = await make.rider();
    const outcomes = async (email) =>
      (await wrongTries(api, email, 12))
        .map(({ body }) => body)
        .sort((a, b) => a.status - b.status);
    const known = await outcomes(rider.email);
    expect(known.map(({ code }) => code)).toEqual([
      ...Array(10).fill('wrong_credentials'),
      ...Array(2).fill('too_many_attempts'),
    ]);
    expect(await outcomes('nobody@example.com')).toEqual(known);

    clock.advance(14 * MINUTE);
    const refused = await signIn(api, rider.email);
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60']);
    expect((await signIn(api, (await make.rider()).email)).status).toBe(200);
    clock.advance(MINUTE);
    expect((await signIn(api, rider.email)).status).toBe(200);
  });

  test('starts counting afresh after the right password', async ({ api, make }) => {
    const { email } = await make.rider();
    for (const _ of [1, 2]) {
      await wrongTries(api, email, 9);
      expect((await signIn(api, email)).status).toBe(200);
    }
  });

  test('does not start afresh for the password of a sign-up that anyone could make', async ({
    api,
    make,
    nobody,
  }) => {
    const { email } = await make.rider();
    await nobody.signUp({ body: { name: 'Someone', email, password: NEW_PASSWORD } });
    await wrongTries(api, email, 9);
    expect((await signIn(api, email, NEW_PASSWORD)).body.code).toBe('email_unverified');
    expect((await signIn(api, email)).body.code).toBe('too_many_attempts');
  });

  test('needs a reset after a hundred wrong passwords in a row, not counting refused tries', async ({
    api,
    make,
    clock,
  }) => {
    const { email } = await make.rider();
    for (let round = 0; round < 10; round++) {
      const answers = await wrongTries(api, email, 12);
      expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
      clock.advance(15 * MINUTE);
    }
    expect((await signIn(api, email)).body.code).toBe('sign_in_locked');
  });

  test('allows one network address 600 calls a minute', async ({ api, make, nobody, clock }) => {
    const { email } = await make.rider();
    for (let call = 1; call < 600; call++) {
      await nobody.verifyEmail({ body: { email, password: 'x', code: '123456' } });
    }
    expect((await signIn(api, email)).status).toBe(200);
    expect((await signIn(api, email)).body.code).toBe('rate_limited');
    clock.advance(MINUTE);
    expect((await signIn(api, email)).status).toBe(200);
  });
});

describe('a refresh token', () => {
  test('rotates, and is stored nowhere', async ({ api, make, db }) => {
    const first = (await make.rider()).refreshToken;
    const { body } = await refresh(api, first);
    expect(body.refreshToken).not.toBe(first);
    expect((await callerWith(api, body).getMe()).status).toBe(200);
    const stored = JSON.stringify(await db.select().from(sessions));
    for (const half of `${first}.${body.refreshToken}`.split('.'))
      expect(stored).not.toContain(half);
  });

  test('whose reply was lost gives the same token again, at once or weeks later', async ({
    api,
    make,
    clock,
  }) => {
    const { refreshToken } = await make.rider();
    const answers = await Promise.all([1, 2, 3].map(() => refresh(api, refreshToken)));
    clock.advance(30 * DAY);
    answers.push(await refresh(api, refreshToken));
    expect(new Set(answers.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect((await refresh(api, answers[0].body.refreshToken)).status).toBe(200);
  });

  test('that is used again after its successor ends that sign-in and no other', async ({
    api,
    make,
  }) => {
    const rider = await make.rider();
    const first = (await signIn(api, rider.email)).body;
    const second = (await refresh(api, first.refreshToken)).body;
    const third = (await refresh(api, second.refreshToken)).body;
    expect((await refresh(api, first.refreshToken)).status).toBe(401);
    expect((await refresh(api, third.refreshToken)).status).toBe(401);
    expect((await callerWith(api, third).getMe()).status).toBe(401);
    expect((await refresh(api, rider.refreshToken)).status).toBe(200);
  });

  test('lasts 60 idle days, and a year however often it is used', async ({ api, make, clock }) => {
    const { email } = await make.rider();
    const idle = (await signIn(api, email)).body;
    let busy = await signIn(api, email);
    const useAfter = async (days) => {
      clock.advance(days * DAY);
      busy = await refresh(api, busy.body.refreshToken);
      return busy.status;
    };
    expect([await useAfter(59), await useAfter(1)]).toEqual([200, 200]);
    expect((await refresh(api, idle.refreshToken)).status).toBe(401);
    for (const days of [59, 59, 59, 59, 59, 9]) expect(await useAfter(days)).toBe(200);
    expect(await useAfter(1)).toBe(401);
  });

  test('that is missing or malformed is refused', async ({ api }) => {
    for (const token of [undefined, '', '.', 'a.b', '\u0000']) {
      expect((await refresh(api, token)).body.code).toBe('unauthenticated');
    }
  });
});

describe('signing out', () => {
  test('ends access, refresh, push and the stream at once, and can be repeated', async ({
    api,
    make,
    nobody,
    db,
  }) => {
    const { api: phone, refreshToken } = await make.rider();
    await phone.registerDevice({ body: { platform: 'ios', pushToken: 'ExponentPushToken[a]' } });
    const stream = await listen(phone);
    expect(stream.status).toBe(200);
    await refresh(api, refreshToken);
    for (const _ of [1, 2])
      expect((await nobody.signOut({ body: { refreshToken } })).status).toBe(204);
    expect((await phone.getMe()).status).toBe(401);
    expect(await db.select().from(devices)).toEqual([]);
    await expect.poll(() => stream.ended).toBe(true);
  });

  test('works with only the access token', async ({ api, make }) => {
    const rider = await make.rider();
    await rider.api.signOut();
    expect((await refresh(api, rider.refreshToken)).status).toBe(401);
  });
});

describe('the web app’s cookie', () => {
  const web = { [TOKEN_TRANSPORT_HEADER]: 'cookie' };

  test.for([
    [{}, 'kickstand=…; Max-Age=5184000; Path=/; HttpOnly; SameSite=Strict'],
    [
      { PUBLIC_URL: 'https://book.example.com', SMTP_URL: 'smtp://127.0.0.1', PUSH: 'local' },
      '__Host-kickstand=…; Max-Age=5184000; Path=/; HttpOnly; Secure; SameSite=Strict',
    ],
  ])('stands in for the token, and counts only with our header: %o', async ([env, expected]) => {
    const api = await openTestApi({ env });
    onTestFinished(api.close);
    const { email } = await api.make.rider();
    const signedIn = await api.nobody.signIn({
      body: { email, password: TEST_PASSWORD },
      headers: web,
    });
    const setCookie = signedIn.headers.get('set-cookie');
    expect(setCookie.replace(/=[^;]+/, '=…')).toBe(expected);
    expect(signedIn.body).not.toHaveProperty('refreshToken');

    const cookie = setCookie.split(';')[0];
    expect((await api.nobody.refresh({ headers: { cookie } })).status).toBe(401);
    const renewed = await api.nobody.refresh({ headers: { cookie, ...web } });
    expect(renewed.status).toBe(200);
    expect(renewed.body).not.toHaveProperty('refreshToken');
    const left = await api.nobody.signOut({ headers: { cookie, ...web } });
    expect(left.headers.get('set-cookie')).toContain('Max-Age=0');
    expect((await callerWith(api, renewed.body).getMe()).status).toBe(401);
  });
});

test('the sweep removes sign-ins, sign-ups, codes and counts once they have expired', async ({
  api,
  make,
  nobody,
  db,
  clock,
}) => {
  await signIn(api, (await make.rider()).email);
  await nobody.signUp({ body: { name: 'Rui', email: 'rui@example.com', password: NEW_PASSWORD } });
  const countsAfterSweep = async () => {
    expect(await runDueJobs(api.services)).toEqual({ failed: [] });
    return Promise.all([sessions, signUps, mailedCodes, attempts].map((table) => db.$count(table)));
  };
  expect(await countsAfterSweep()).toEqual([2, 1, 1, 3]);
  clock.advance(60 * DAY);
  expect(await countsAfterSweep()).toEqual([1, 0, 0, 0]);
});
