import { request } from 'node:http';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { routes } from '@kickstand/contract';
import { Client } from 'undici';
import { expect, test, vi } from 'vitest';
import { startTestApp } from '../support/app';
import { onCleanUp } from '../support/cleanup';
import { freshDatabase } from '../support/databases';

const oversize = Buffer.alloc(400_000, ' ');

/** Outlasts the half second after which the server gives up on a body that was left unread. */
async function* slowly() {
  yield '{"email":';
  await sleep(800);
  yield '"rider@example.com"}';
}

test.for([
  ['a declared length', () => oversize],
  ['chunks', () => Readable.from([oversize])],
])('an oversize body with %s spoils no later request on a proxy’s connection', async ([, body]) => {
  const proxy = new Client((await startTestApp()).url);
  onCleanUp(() => proxy.destroy());
  const statusOf = async (body) => {
    const reply = await proxy.request({ method: 'POST', path: '/api/v1/auth/forgot', body });
    await reply.body.dump();
    return reply.statusCode;
  };
  expect(await statusOf(body())).toBe(413);
  expect(await statusOf(Readable.from(slowly()))).toBe(202);
});

test.for([
  ['a declared length', { 'content-length': '1000' }],
  ['chunks', {}],
])('an upload with %s that is cut short is the caller’s fault', async ([, framing]) => {
  const { url, services, make } = await startTestApp();
  const rider = await make.rider();
  const path = routes.importLogbook.path.replace(':id', (await make.motorcycle(rider)).id);
  const headers = { ...framing, authorization: `Bearer ${await rider.accessToken()}` };
  const logged = vi.spyOn(services.log, 'info');

  const call = request(`${url}/api/v1${path}`, { method: 'POST', headers });
  call.on('error', () => {}).write('Date,Mileage');
  await sleep(300);
  call.destroy();

  await expect.poll(() => logged.mock.calls[0], { timeout: 15_000 }).toBeDefined();
  expect(logged.mock.calls[0][0]).toMatchObject({ route: 'importLogbook', status: 400 });
});

/** Sends a request to a process with no connection free, hangs up, and frees them after `meanwhile`. */
async function hangUpOn({ url, services }, path, person, body, meanwhile) {
  const logged = vi.spyOn(services.log, 'info');
  const headers = { authorization: `Bearer ${await person.accessToken()}`, 'idempotency-key': 'k' };
  const { transaction } = services.database;
  await transaction(() =>
    transaction(async () => {
      const call = request(`${url}/api/v1${path}`, { method: 'POST', headers });
      await new Promise((hungUp) =>
        call.on('error', hungUp).end(JSON.stringify(body), () => call.destroy()),
      );
      await meanwhile();
    }),
  );
  await expect.poll(() => logged.mock.calls.flat(), { timeout: 15_000 }).toContain('request');
}

async function startTwo() {
  const DATABASE_URL = await freshDatabase();
  const busy = await startTestApp({ DATABASE_URL, DATABASE_POOL_SIZE: '2' });
  return { busy, other: await startTestApp({ DATABASE_URL }) };
}

test('a confirm that was hung up on does not book after its retry was refused', async () => {
  const { busy, other } = await startTwo();
  const { make } = other;
  const workshop = await make.workshop();
  const rival = await make.booking(workshop);
  const rider = await make.rider();
  const body = {
    motorcycleId: (await make.motorcycle(rider)).id,
    unitId: workshop.unit.id,
    serviceTypeId: workshop.service.id,
    mileageKm: 8500,
    startsAt: rival.booking.startsAt,
  };

  await hangUpOn(busy, '/bookings', rider, body, async () => {
    const retry = await rider.api.createBooking({ body, idempotencyKey: 'k' });
    expect(retry.body.code).toBe('slot_taken');
    const cancel = { params: rival.booking, body: { toStatus: 'cancelled' } };
    expect((await rival.rider.api.changeBookingStatus(cancel)).status).toBe(200);
  });

  expect((await rider.api.listBookings()).body.items).toEqual([]);
});

test('a sign-out that was hung up on still signs out', async () => {
  const { busy, other } = await startTwo();
  const rider = await other.make.rider();

  await hangUpOn(busy, '/auth/signout', rider, {}, async () => {
    expect((await rider.api.getMe()).status).toBe(200);
  });

  expect((await rider.api.getMe()).status).toBe(401);
});
