import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { sessions } from '../../db/schema/accounts';
import { devices } from '../../db/schema/notices';
import { test } from '../../testing/api';
import { listen } from '../../testing/event-stream';

const pushToken = 'ExponentPushToken[phone]';
const register = (person, token = pushToken) =>
  person.api.registerDevice({ body: { platform: 'ios', pushToken: token } });

describe('a device', () => {
  test('is stored once, with its token as the endpoint', async ({ make, db }) => {
    const rider = await make.rider();

    const first = await register(rider);
    const again = await register(rider);

    expect(first.status).toBe(201);
    expect(first.body).toEqual({
      id: again.body.id,
      userId: rider.id,
      platform: 'ios',
      pushToken,
      endpointId: pushToken,
      updatedAt: '2027-03-08T09:00:00.000Z',
    });
    expect(await db.$count(devices)).toBe(1);
  });

  test('belongs to whoever signed in last, until that sign-in ends', async ({ make, db }) => {
    const [earlier, later] = [await make.rider(), await make.rider()];
    await register(earlier);
    await register(later);

    await db.delete(sessions).where(eq(sessions.id, earlier.sessionId));
    expect(await db.select().from(devices)).toMatchObject([{ userId: later.id }]);

    await db.delete(sessions).where(eq(sessions.id, later.sessionId));
    expect(await db.$count(devices)).toBe(0);
  });

  test('can be removed by its owner alone', async ({ make, db }) => {
    const rider = await make.rider();
    const params = (await register(rider)).body;

    expect((await (await make.admin()).api.removeDevice({ params })).status).toBe(404);
    expect((await rider.api.removeDevice({ params })).status).toBe(204);
    expect(await db.$count(devices)).toBe(0);
  });

  test('past an account’s twentieth pushes out the stalest', async ({ make, db, clock }) => {
    const rider = await make.rider();
    for (let n = 0; n <= 20; n++) {
      clock.advance(1000);
      await register(rider, `token-${n}`);
    }

    expect(await db.$count(devices)).toBe(20);
    expect(await db.$count(devices, eq(devices.pushToken, 'token-0'))).toBe(0);
  });

  test('needs a known platform and a token of sensible length', async ({ make }) => {
    const rider = await make.rider();

    const { status, body } = await rider.api.registerDevice({
      body: { platform: 'local', pushToken: 'x'.repeat(256) },
    });

    expect(status).toBe(400);
    expect(body.errors.map(({ field }) => field)).toEqual(['platform', 'pushToken']);
  });
});

describe('the local push stand-in', () => {
  test('reaches an app with no token, which still gets its mail', async ({ api, make }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.booking(workshop);
    await listen(rider.api, '?localPush=true');
    await listen(rider.api, '?localPush=true');

    await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
    await api.services.settled();

    expect(api.services.push.sent).toMatchObject([{ userId: rider.id }]);
    expect(api.mails).toHaveLength(2);
  });

  test('gives way to a real token, so nothing is shown twice', async ({ make, db }) => {
    const rider = await make.rider();
    await listen(rider.api, '?localPush=true');
    await register(rider);
    await listen(rider.api, '?localPush=true');

    expect(await db.select().from(devices)).toMatchObject([{ pushToken }]);
  });

  test('registers nothing where push is real', async ({ api, make, db }) => {
    api.services.settings.push = 'expo';

    await listen((await make.rider()).api, '?localPush=true');

    expect(await db.$count(devices)).toBe(0);
  });
});
