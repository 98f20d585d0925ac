import { DAY, HOUR, MINUTE } from '@kickstand/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { ConnectionError } from '../../db/errors';
import { deliveries, devices } from '../../db/schema/notices';
import { test } from '../../testing/delivery';
import { openSecondInstance } from '../../testing/second-instance';
import { announceBooking } from './announce';
import { deliveryHealth } from './health';

const DOWN = { status: 503 };
const statusesAt = ({ accepted }, token) =>
  accepted.filter(({ to }) => to === token).map(({ data }) => data.status);

describe('push', () => {
  test('a status change reaches each of the owner’s devices straight away', async ({ scene }) => {
    const tokens = [await scene.addPhone('one'), await scene.addPhone('two')];
    await scene.addPhone('stranger', await scene.api.make.rider());

    await scene.move('in_progress');

    const { id, protocol } = scene.booking;
    expect(scene.expo.requests).toHaveLength(1);
    expect(scene.expo.accepted.map(({ to }) => to).sort()).toEqual(tokens);
    for (const { title, data } of scene.expo.accepted) {
      expect(title).toBe('Service update');
      expect(data).toEqual({ bookingId: id, protocol, status: 'in_progress' });
    }
  });

  test('is worded in the rider’s language', async ({ scene }) => {
    await scene.addPhone('phone');
    await scene.rider.api.updateMe({ body: { locale: 'pt-BR' } });

    await scene.move('cancelled');

    expect(scene.expo.accepted).toMatchObject([
      {
        title: 'Atualização do serviço',
        body: 'O serviço Oil change da sua Street 300 (ABC1D23), de segunda-feira, 15 de março às 10:00, foi cancelado.\nMotivo: The lift is broken',
      },
    ]);
  });

  test('carries the workshop’s words as typed, cut to fit a message', async ({ scene }) => {
    await scene.addPhone('phone');
    const { services } = scene.api;
    const booking = { ...scene.booking, ownerId: scene.rider.id };
    const typed = `{{bike}} $t(reason) <b>${'🏍'.repeat(2000)}`;

    await services.database.transaction((tx) =>
      announceBooking(services, tx, booking, 'update', { detail: typed }),
    );
    await services.settled();

    const [message] = scene.expo.accepted;
    expect(message.body).toContain('\n{{bike}} $t(reason) <b>🏍');
    expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(4096);
  });

  test('a retry goes only to the device that missed it, and in order', async ({ scene }) => {
    const [good, busy] = [await scene.addPhone('good'), await scene.addPhone('busy')];
    scene.expo.ticketError = ({ to }) => (to === busy ? 'MessageRateExceeded' : undefined);
    await scene.move('in_progress');
    scene.expo.ticketError = () => undefined;

    await scene.move('completed');
    expect(statusesAt(scene.expo, good)).toEqual(['in_progress', 'completed']);
    expect(statusesAt(scene.expo, busy)).toEqual([]);

    await scene.wait(MINUTE);
    await scene.wait(MINUTE);
    expect(statusesAt(scene.expo, good)).toEqual(['in_progress', 'completed']);
    expect(statusesAt(scene.expo, busy)).toEqual(['in_progress', 'completed']);
  });

  test('a later notice waits for one that another instance is still sending', async ({ scene }) => {
    const token = await scene.addPhone('phone');
    const { push } = scene.api.services;
    const held = [];
    const send = (...args) => new Promise((go) => held.push(go)).then(() => push.send(...args));
    const slow = await openSecondInstance(scene.api, { push: { ...push, send } });
    const start = { params: scene.booking, body: { toStatus: 'in_progress' } };
    await slow.as(scene.workshop.staff).changeBookingStatus(start);
    await vi.waitFor(() => expect(held).toHaveLength(1), { timeout: 20_000 });

    await scene.move('completed');
    expect(scene.expo.accepted).toEqual([]);
    held[0]();
    await slow.services.settled();
    await scene.wait(1000);

    expect(statusesAt(scene.expo, token)).toEqual(['in_progress', 'completed']);
  });

  test('backs off from 5 seconds to 5 minutes, and gives up after 24 hours', async ({ scene }) => {
    await scene.addPhone('phone');
    scene.expo.failure = () => DOWN;
    await scene.move('in_progress');
    const triesAfter = (ms) => scene.wait(ms).then(() => scene.expo.requests.length);

    expect(await triesAfter(4_999)).toBe(1);
    expect(await triesAfter(1)).toBe(2);
    expect(await triesAfter(9_999)).toBe(2);
    for (let tries = 3; tries < 10; tries++) expect(await triesAfter(5 * MINUTE)).toBe(tries);
    expect(await triesAfter(23 * HOUR)).toBe(10);
    expect(await triesAfter(HOUR)).toBe(11);
    expect(await triesAfter(HOUR)).toBe(11);
    expect((await deliveryHealth(scene.api.services)).push).toMatchObject({
      state: 'failing',
      waiting: 0,
      failedLastDay: 1,
      problems: [{ reason: 'HTTP 503', count: 1, retrying: false }],
    });
  });

  test.for([
    ['an outage', new ConnectionError(new Error('Connection terminated')), 0],
    ['a fault in the code', new TypeError('Not a function'), 1],
  ])('is retried after %s, and logged as what it is', async ([, thrown, errors], { scene }) => {
    const token = await scene.addPhone('phone');
    const { push, log } = scene.api.services;
    vi.spyOn(push, 'send').mockRejectedValueOnce(thrown);
    const logged = vi.spyOn(log, 'error').mockImplementation(() => {});

    await scene.move('in_progress');
    await scene.wait(MINUTE);

    expect(statusesAt(scene.expo, token)).toEqual(['in_progress']);
    expect(logged).toHaveBeenCalledTimes(errors);
  });

  test('what waits for a device is not sent once someone else has it', async ({ scene }) => {
    await scene.addPhone('shared');
    scene.expo.failure = () => DOWN;
    await scene.move('in_progress');
    scene.expo.failure = () => undefined;

    await scene.addPhone('shared', await scene.api.make.rider());
    await scene.wait(MINUTE);

    expect(scene.expo.accepted).toEqual([]);
  });
});

describe('a dead token', () => {
  test.for(['ticket', 'receipt'])('named by a %s is removed', async (source, { scene }) => {
    const [dead, alive] = [await scene.addPhone('dead'), await scene.addPhone('alive')];
    const errorFor = ({ to }) => (to === dead ? 'DeviceNotRegistered' : undefined);
    if (source === 'ticket') scene.expo.ticketError = errorFor;
    else scene.expo.receipt = (message) => errorFor(message) ?? 'ok';

    await scene.move('in_progress');
    await scene.wait(15 * MINUTE);

    expect(await scene.api.db.select().from(devices)).toMatchObject([{ pushToken: alive }]);
    expect(scene.smtp.received).toHaveLength(1);
  });

  test('that was the rider’s last gives way to a mail', async ({ scene }) => {
    await scene.addPhone('dead');
    scene.expo.ticketError = () => 'DeviceNotRegistered';

    await scene.move('in_progress');
    // Planned while the notice's first mail job is ending, the mail waits for the recovery sweep.
    await scene.wait(2 * MINUTE);

    expect(scene.smtp.received[1].subject).toBe(`Service in progress: ${scene.booking.protocol}`);
  });
});

describe('a receipt', () => {
  test('with a passing error sends again, unless newer news has gone out', async ({ scene }) => {
    const token = await scene.addPhone('phone');
    await scene.move('in_progress');
    await scene.move('completed');
    scene.expo.receipt = () => 'InvalidCredentials';

    await scene.wait(15 * MINUTE);
    await scene.wait(MINUTE);

    expect(statusesAt(scene.expo, token)).toEqual(['in_progress', 'completed', 'completed']);
    expect(await scene.api.db.select().from(devices)).toHaveLength(1);
  });

  test('is first asked for after 15 minutes, and for no longer than a day', async ({ scene }) => {
    await scene.addPhone('phone');
    const asked = vi.fn(() => 'missing');
    scene.expo.receipt = asked;
    await scene.move('in_progress');
    const askedAfter = (ms) => scene.wait(ms).then(() => asked.mock.calls.length);

    expect(await askedAfter(14 * MINUTE)).toBe(0);
    expect(await askedAfter(MINUTE)).toBe(1);
    expect(await askedAfter(DAY)).toBe(2);
    expect(await askedAfter(HOUR)).toBe(2);
  });
});

describe('a change that was committed is still sent', () => {
  const start = (scene, instance) =>
    instance
      .as(scene.workshop.staff)
      .changeBookingStatus({ params: scene.booking, body: { toStatus: 'in_progress' } });

  /** An instance that gets as far as the commit. */
  async function startAndDie(scene) {
    const doomed = await openSecondInstance(scene.api);
    doomed.services.drainer.drain = async () => {};
    await start(scene, doomed);
  }

  test('when its process died before sending', async ({ scene }) => {
    const token = await scene.addPhone('phone');
    await startAndDie(scene);
    expect(scene.expo.accepted).toEqual([]);

    await scene.wait(0);

    expect(statusesAt(scene.expo, token)).toEqual(['in_progress']);
  });

  test('when its process died holding the job', async ({ scene }) => {
    const token = await scene.addPhone('phone');
    await startAndDie(scene);
    expect(await scene.api.services.jobs.take('push', 1)).toHaveLength(1);

    await scene.wait(59_000);
    expect(scene.expo.accepted).toEqual([]);
    await scene.wait(2_000);
    await scene.wait(2_000);

    expect(statusesAt(scene.expo, token)).toEqual(['in_progress']);
  });

  test('when the queue was lost, as in a restore', async ({ scene }) => {
    const token = await scene.addPhone('phone');
    await startAndDie(scene);
    await scene.api.db.execute(sql`delete from pgboss.job`);

    await scene.wait(MINUTE);

    expect(statusesAt(scene.expo, token)).toEqual(['in_progress']);
  });
});

test('finished deliveries go after a week, and notices after 180 days', async ({ scene }) => {
  const unread = async () => (await scene.rider.api.countUnreadNotices()).body.count;
  await scene.move('cancelled');

  await scene.wait(7 * DAY);
  expect(await scene.api.db.select().from(deliveries)).toHaveLength(2);
  await scene.wait(1);
  expect(await scene.api.db.select().from(deliveries)).toEqual([]);
  expect(await unread()).toBe(2);
  await scene.wait(173 * DAY);
  expect(await unread()).toBe(0);
});
