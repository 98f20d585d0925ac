import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNotNull } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { users } from '../../db/schema/accounts';
import { auditEntries } from '../../db/schema/audit';
import { bookings } from '../../db/schema/bookings';
import { motorcycles } from '../../db/schema/motorcycles';
import { ratings } from '../../db/schema/ratings';
import { statusEvents } from '../../db/schema/timeline';
import { MailError } from '../../gateways/mail/gateway';
import { runDueJobs } from '../../jobs/workers';
import { lastCode, NEW_PASSWORD, signIn } from '../../testing/accounts';
import { openTestApi, test } from '../../testing/api';
import { listen } from '../../testing/event-stream';
import {
  INTERNAL_NOTE,
  PERSONAL,
  riderWithHistory,
  tablesHolding,
} from '../../testing/personal-data';
import { digestOf } from '../auth/secrets';

const leave = (person, confirmation = 'DELETE') => person.api.deleteMe({ body: { confirmation } });

test('no row of any table holds anything of a deleted rider, with mail still waiting to go', async () => {
  const mail = { send: () => Promise.reject(new MailError('ECONNECTION', false)) };
  const api = await openTestApi({ env: { LOG_LEVEL: 'silent' }, overrides: { mail } });
  onTestFinished(api.close);
  const { db, make, nobody, services } = api;
  const rider = await riderWithHistory(make, await make.workshop());
  await db.delete(motorcycles).where(eq(motorcycles.plate, PERSONAL.soldPlate));
  await signIn(api, rider.email, 'a slip');
  await nobody.forgotPassword({ body: rider });
  await nobody.signUp({ body: { ...rider, password: NEW_PASSWORD } });
  await rider.api.claimMotorcycle({ body: { code: 'AAAA-BBBB-CCCC' } });
  await services.settled();
  const traces = [
    ...Object.values(PERSONAL),
    INTERNAL_NOTE,
    digestOf(rider.id),
    digestOf(rider.email),
    rider.id,
    rider.sessionId,
  ];
  for (const trace of traces) expect(await tablesHolding(db, trace), trace).not.toEqual([]);
  expect(await tablesHolding(db, 'mail')).toContain('pgboss.job');
  const hasDigests = and(isNotNull(bookings.idempotencyKey), isNotNull(bookings.requestDigest));
  expect(await db.$count(bookings, hasDigests)).toBe(1);

  expect((await leave(rider)).status).toBe(204);
  await services.settled();
  for (const trace of traces) expect(await tablesHolding(db, trace), trace).toEqual([]);
  expect(await db.select().from(bookings)).toMatchObject(
    Array(3).fill({ idempotencyKey: null, requestDigest: null }),
  );
  expect(await runDueJobs(services)).toEqual({ failed: [] });
});

test('bookings, events and stars stay, and a scheduled booking is cancelled however near', async ({
  api,
  make,
  db,
  clock,
}) => {
  const workshop = await make.workshop();
  const { unit, staff } = workshop;
  const rider = await riderWithHistory(make, workshop);
  const neighbour = await make.booking(workshop, {
    startsAt: make.slot(unit, '15:00'),
    problem: 'Squeak',
  });
  const [scheduled] = await db.select().from(bookings).where(eq(bookings.localTime, '12:00'));
  const [own, counter] = [await listen(rider.api), await listen(staff.api)];
  clock.set(make.slot(unit, '11:30'));

  expect((await leave(rider)).status).toBe(204);
  expect((await staff.api.getBooking({ params: scheduled })).body).toMatchObject({
    status: 'cancelled',
    cancelledAt: clock.now().toISOString(),
    ownerId: null,
    customerName: null,
    events: [
      { toStatus: 'scheduled', byUserId: null },
      { toStatus: 'cancelled', byUserId: null },
    ],
  });
  expect(await db.select().from(ratings)).toMatchObject([
    { stars: 4, ownerId: null, comment: null },
  ]);
  expect([await db.$count(bookings), await db.$count(statusEvents)]).toEqual([4, 8]);
  expect((await neighbour.rider.api.getBooking({ params: neighbour.booking })).body).toMatchObject({
    status: 'scheduled',
    plate: 'ABC1D23',
    problem: 'Squeak',
  });
  await expect
    .poll(() => counter.events)
    .toContainEqual({ type: 'booking', bookingId: scheduled.id, status: 'cancelled' });
  await expect.poll(() => own.ended).toBe(true);
  expect((await rider.api.getMe()).status).toBe(401);

  const account = { name: 'Back again', email: rider.email, password: NEW_PASSWORD };
  await api.services.settled();
  await api.nobody.signUp({ body: account });
  const again = await api.nobody.verifyEmail({ body: { ...account, code: await lastCode(api) } });
  expect(again.body.user.id).not.toBe(rider.id);
});

test('it needs the typed word, and changes nothing while a service is in progress', async ({
  make,
}) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  const bike = await make.motorcycle(rider, { plate: 'XYZ-987' });
  await make.booking(workshop, { rider, bike, startsAt: make.slot(workshop.unit, '11:00') });
  for (const word of ['', 'delete', null]) expect((await leave(rider, word)).status).toBe(400);

  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  expect((await leave(rider)).body).toMatchObject({ status: 409, code: 'service_in_progress' });
  expect((await rider.api.listBookings()).body.items).toMatchObject([
    { status: 'scheduled' },
    { status: 'in_progress' },
  ]);
});

test('staff and administrators leave no trace either, and their work stays', async ({
  make,
  db,
}) => {
  const workshop = await make.workshop();
  const [admin] = [await make.admin(), await make.admin({ name: 'Other' })];
  const rider = await riderWithHistory(make, workshop);
  await admin.api.updateUser({ params: workshop.staff, body: { unitId: (await make.unit()).id } });
  for (const person of [workshop.staff, admin]) {
    expect((await leave(person)).status).toBe(204);
    for (const trace of [person.name, person.email, person.id])
      expect(await tablesHolding(db, trace)).toEqual([]);
  }
  expect((await rider.api.listBookings()).body.items).toHaveLength(3);
  expect([await db.$count(statusEvents), await db.$count(auditEntries)]).toEqual([6, 1]);
});

test('of administrators who all leave at once, one stays', async ({ make, db }) => {
  const admins = [await make.admin(), await make.admin(), await make.admin()];
  const answers = await Promise.all(admins.map((admin) => leave(admin)));
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(['last_admin']);
  expect(await db.$count(users)).toBe(1);
});

test('a deletion that races with Start and a new booking leaves nothing half done', async ({
  make,
  db,
}) => {
  const workshop = await make.workshop({ capacityPerSlot: 50 });
  for (let round = 0; round < 10; round++) {
    const { rider, booking } = await make.booking(workshop);
    const bike = await make.motorcycle(rider, { plate: `RACE-${round}` });
    const calls = [
      () => leave(rider),
      () =>
        workshop.staff.api.changeBookingStatus({
          params: booking,
          body: { toStatus: 'in_progress' },
        }),
      () => rider.api.createBooking({ body: { ...booking, motorcycleId: bike.id } }),
    ];
    const answers = await Promise.all(
      calls.map((call, index) => sleep((round * (index + 1) * 3) % 11).then(call)),
    );
    const [left, started] = answers.map(({ status }) => status);
    expect(Math.max(...answers.map(({ status }) => status))).toBeLessThan(500);
    expect([
      [204, 409],
      [409, 200],
    ]).toContainEqual([left, started]);
    if (left === 204) expect(await tablesHolding(db, bike.plate)).toEqual([]);
  }
  const orphans = (await db.select().from(bookings)).filter(({ ownerId }) => ownerId === null);
  expect(orphans.filter(({ status }) => status !== 'cancelled')).toEqual([]);
});
