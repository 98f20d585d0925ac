import { MINUTE } from '@kickstand/domain';
import { expect } from 'vitest';
import { sessions } from '../../db/schema/accounts';
import { callerWith, signIn } from '../../testing/accounts';
import { test } from '../../testing/api';
import { TEST_PASSWORD } from '../../testing/fixtures';
import { PERSONAL, riderWithHistory } from '../../testing/personal-data';
import { newSession } from '../auth/sessions';

test('a user changes their name, language and switches, and nothing else', async ({ make }) => {
  const rider = await make.rider();
  const changes = { name: 'Rita Lopes', locale: 'pt-BR', remindersEnabled: false };
  await rider.api.updateMe({ body: { ...changes, role: 'admin', email: 'other@example.com' } });
  const expected = { ...changes, emailEnabled: true, role: 'owner', email: rider.email };
  expect((await rider.api.getMe()).body).toMatchObject(expected);
  expect((await rider.api.updateMe({ body: {} })).body).toMatchObject(expected);
  expect((await rider.api.updateMe({ body: { name: ' ' } })).status).toBe(400);
});

test('sign-ins are listed by device, and ended one by one or all at once', async ({
  api,
  make,
  clock,
}) => {
  const [rider, stranger] = [await make.rider(), await make.rider()];
  const agents = [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    'Kickstand/1 CFNetwork/3826.500.131 Darwin/24.5.0',
    'okhttp/4.12.0',
  ];
  const devices = [];
  for (const agent of agents) {
    clock.advance(MINUTE);
    const body = { email: rider.email, password: TEST_PASSWORD };
    devices.push(
      callerWith(api, (await api.nobody.signIn({ body, headers: { 'user-agent': agent } })).body),
    );
  }
  const statuses = () =>
    Promise.all(
      [...devices, rider.api, stranger.api].map(async (device) => (await device.getMe()).status),
    );

  const { items } = (await rider.api.listSessions()).body;
  expect(items).toMatchObject([
    { browser: null, system: 'Android', current: false },
    { browser: null, system: 'iOS', current: false },
    { browser: 'Firefox', system: 'Windows', current: false },
    { id: rider.sessionId, current: true },
  ]);
  expect((await stranger.api.endSession({ params: items[0] })).status).toBe(404);
  await rider.api.endSession({ params: items[1] });
  expect(await statuses()).toEqual([200, 401, 200, 200, 200]);
  await rider.api.endOtherSessions();
  expect(await statuses()).toEqual([401, 401, 401, 200, 200]);
});

test('the hundred-and-first sign-in ends the least used one', async ({ api, make, db, clock }) => {
  const rider = await make.rider();
  clock.advance(MINUTE);
  await db
    .insert(sessions)
    .values(Array.from({ length: 99 }, () => newSession(rider.id, clock.now()).row));
  await signIn(api, rider.email);
  expect(await db.$count(sessions)).toBe(100);
  expect((await rider.api.getMe()).status).toBe(401);
});

test('the download holds all of a rider’s data, and no secret or other person', async ({
  api,
  make,
}) => {
  const workshop = await make.workshop();
  const rider = await riderWithHistory(make, workshop);
  const other = await make.booking(workshop, { startsAt: make.slot(workshop.unit, '15:00') });
  await api.services.settled();

  const { body, headers } = await rider.api.exportMyData();
  expect(headers.get('content-disposition')).toContain('kickstand-data-2027-03-08.json');
  expect(body.bookings.map(({ status, events }) => [status, events.length])).toEqual([
    ['completed', 3],
    ['cancelled', 2],
    ['scheduled', 1],
  ]);
  const text = JSON.stringify(body);
  for (const value of Object.values(PERSONAL)) expect(text).toContain(value);
  for (const value of [other.rider.id, other.booking.id, other.bike.plate, workshop.staff.id]) {
    expect(text).not.toContain(value);
  }
  expect(text).not.toMatch(/argon2|digest|rotationKey|idempotency/i);
});

test('a member of staff’s download says what they did, but nothing about the customers', async ({
  make,
}) => {
  const workshop = await make.workshop();
  await riderWithHistory(make, workshop);
  const { body } = await workshop.staff.api.exportMyData();
  expect(body.activity.statusChanges).toHaveLength(3);
  for (const value of Object.values(PERSONAL)) expect(JSON.stringify(body)).not.toContain(value);
});
