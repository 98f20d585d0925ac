import { eq, sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { sessions, users } from '../../db/schema/accounts';
import { test } from '../../testing/api';
import { onEmbedded } from '../../testing/database';
import { listen } from '../../testing/event-stream';
import { openSecondInstance } from '../../testing/second-instance';
import { announceToUnit, endStreams, inboxChanged, publish } from './publish';

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

/** Everything sent before a marker has arrived once the marker has. */
async function heard(db, person, stream) {
  await publish(db, [inboxChanged(person.id, 'marker')]);
  await eventually(() => expect(stream.events.at(-1)?.bookingId).toBe('marker'));
  return stream.events.splice(0).slice(0, -1);
}

describe('the event stream', () => {
  test('tells the owner, the unit and administrators, and nobody else', async ({ make, db }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.booking(workshop);
    const told = [rider, workshop.staff, await make.admin()];
    const untold = [await make.rider(), (await make.workshop()).staff];
    const people = [...told, ...untold];
    const streams = await Promise.all(people.map(({ api }) => listen(api)));

    await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });

    const change = { type: 'booking', bookingId: booking.id, status: 'in_progress' };
    const events = await Promise.all(people.map((person, n) => heard(db, person, streams[n])));
    expect(events).toEqual([[change], [change], [change], [], []]);
  });

  test('keeps from the rider what is announced to the unit', async ({ make, db }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.booking(workshop);
    const [riders, staffs] = await Promise.all([listen(rider.api), listen(workshop.staff.api)]);

    await announceToUnit(db, { ...booking, ownerId: rider.id });

    expect(await heard(db, rider, riders)).toEqual([]);
    expect(await heard(db, workshop.staff, staffs)).toHaveLength(1);
  });

  test('says nothing of a change that is rolled back', async ({ api, make, db }) => {
    const rider = await make.rider();
    const stream = await listen(rider.api);

    const failing = api.services.database.transaction(async (tx) => {
      await publish(tx, [inboxChanged(rider.id)]);
      throw new Error('Changed our mind');
    });

    await expect(failing).rejects.toThrow('Changed our mind');
    expect(await heard(db, rider, stream)).toEqual([]);
  });

  test('carries a change and the local push from one instance to another', async ({
    api,
    make,
  }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.booking(workshop);
    const other = await openSecondInstance(api);
    const stream = await listen(other.as(rider), '?localPush=true');

    await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });

    const data = { bookingId: booking.id, protocol: booking.protocol, status: 'in_progress' };
    await eventually(() =>
      expect(stream.events).toEqual([
        { type: 'booking', bookingId: booking.id, status: 'in_progress' },
        {
          type: 'push',
          bookingId: booking.id,
          title: 'Service update',
          body: 'Work on your Street 300 (ABC1D23) has started.',
          data,
        },
      ]),
    );
  });

  test('ends for one sign-in or for a whole account, on every instance', async ({
    api,
    make,
    db,
  }) => {
    const other = await openSecondInstance(api);
    const people = [await make.rider(), await make.rider(), await make.rider()];
    const [first, second, third] = await Promise.all(people.map((p) => listen(other.as(p))));

    await endStreams(db, { sessionId: people[0].sessionId });
    await endStreams(db, { userId: people[1].id });

    await eventually(() => expect([first.ended, second.ended]).toEqual([true, true]));
    expect(await heard(db, people[2], third)).toEqual([]);
  });

  test.for([
    ['signed out', (db, staff) => db.delete(sessions).where(eq(sessions.id, staff.sessionId))],
    [
      'changed role',
      (db, staff) =>
        db.update(users).set({ role: 'owner', unitId: null }).where(eq(users.id, staff.id)),
    ],
  ])('ends at once for someone who %s while it opened', async ([, change], { api, make, db }) => {
    const { staff } = await make.workshop();
    const { live } = api.services;
    const available = live.available;
    live.available = () => change(db, staff).then(available);

    const stream = await listen(staff.api);

    await eventually(() => expect(stream.ended).toBe(true));
  });

  test('is limited to 20 per account, and a closed one frees its place', async ({ make }) => {
    const rider = await make.rider();
    const streams = await Promise.all(Array.from({ length: 20 }, () => listen(rider.api)));

    expect(await rider.api.streamEvents()).toMatchObject({
      status: 429,
      body: { code: 'too_many_streams' },
    });
    await streams[0].close();
    await eventually(async () => expect((await listen(rider.api)).status).toBe(200));
  });

  test('lets go of a reader that has stopped reading', async ({ api, make, db }) => {
    const rider = await make.rider();
    const open = () => api.services.live.count(`user:${rider.id}`);
    await rider.api.raw('/api/v1/events');
    expect(open()).toBe(1);

    await publish(
      db,
      Array.from({ length: 600 }, (_, n) => inboxChanged(rider.id, String(n))),
    );

    await eventually(() => expect(open()).toBe(0));
  });

  test('is refused where requests cannot be held open', async ({ api, make }) => {
    const serverless = await openSecondInstance(api, { streams: false });

    const reply = await serverless.as(await make.rider()).streamEvents();

    expect(reply).toMatchObject({ status: 503, body: { code: 'stream_unavailable' } });
    expect(reply.headers.get('retry-after')).toBe('30');
  });

  test.skipIf(onEmbedded)(
    'ends when the database link is lost, and works again after',
    async ({ make, db }) => {
      const rider = await make.rider();
      const before = await listen(rider.api);

      await db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and query like 'LISTEN%'`);

      await eventually(() => expect(before.ended).toBe(true));
      const after = await eventually(async () => {
        const stream = await listen(rider.api);
        expect(stream.status).toBe(200);
        return stream;
      });
      expect(await heard(db, rider, after)).toEqual([]);
    },
  );
});
