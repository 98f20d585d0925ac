import { expect } from 'vitest';
import { bookings } from '../../db/schema/bookings';
import { guests } from '../../db/schema/guests';
import { motorcycles } from '../../db/schema/motorcycles';
import { test } from '../../testing/api';

const book = ({ staff, unit, service }, body, idempotencyKey) =>
  staff.api.bookAtCounter({
    params: unit,
    body: { serviceTypeId: service.id, ...body },
    idempotencyKey,
  });
const customers = async ({ staff, unit }, q) =>
  (await staff.api.findCustomers({ params: unit, query: { q } })).body.items;
const guest = { name: 'Gil Vaz', phone: '912 000 333', model: 'Monkey 125', plate: 'GV-01-AA' };

test('a phone booking obeys the slot rules, and a refused one leaves no guest behind', async ({
  make,
  db,
}) => {
  const workshop = await make.workshop();
  const { booking } = await make.booking(workshop);
  const call = async (startsAt) =>
    (await book(workshop, { ...guest, source: 'phone', startsAt })).body;

  expect((await call(booking.startsAt)).code).toBe('slot_taken');
  expect((await call(make.slot(workshop.unit, '10:00', 0))).code).toBe('slot_too_soon');
  expect((await call(make.slot(workshop.unit, '10:30'))).code).toBe('slot_not_offered');
  expect(await db.$count(guests)).toBe(0);
  expect(await call(make.slot(workshop.unit, '11:00'))).toMatchObject({
    source: 'phone',
    status: 'scheduled',
    ownerId: null,
    warning: null,
  });
});

test('what a booking lacks is named, field by field', async ({ make }) => {
  const workshop = await make.workshop();
  const fields = async (body) => (await book(workshop, body)).body.errors.map(({ field }) => field);

  expect(await fields({ source: 'phone' })).toEqual([
    'name',
    'phone',
    'model',
    'plate',
    'startsAt',
  ]);
  expect(
    await fields({ ...guest, source: 'walk_in', startsAt: make.slot(workshop.unit, '10:00') }),
  ).toEqual(['startsAt']);
});

test('a walk-in takes no slot but a lift, can start at once, and is warned rather than refused', async ({
  make,
  clock,
}) => {
  const workshop = await make.workshop({ lifts: 1 }, { durationMinutes: 180 });
  const { staff, unit, service } = workshop;
  const query = { serviceTypeId: service.id };
  const isLiftFree = async () =>
    (await staff.api.checkLifts({ params: unit, query })).body.liftFree;
  const firstFree = async () =>
    (await staff.api.listSlots({ params: unit, query: { ...query, date: '2027-03-08' } })).body
      .items[0].localTime;
  expect([await isLiftFree(), await firstFree()]).toEqual([true, '11:00']);

  const first = await book(workshop, {
    ...guest,
    source: 'walk_in',
    startNow: true,
    mileageKm: 700,
  });
  expect(first.body).toMatchObject({
    status: 'in_progress',
    startsAt: clock.now().toISOString(),
    mileageKm: 700,
    warning: null,
  });
  expect([await isLiftFree(), await firstFree()]).toEqual([false, '12:00']);

  const second = await book(workshop, { ...guest, plate: 'GV-02-BB', source: 'walk_in' });
  expect(second).toMatchObject({
    status: 201,
    body: { status: 'scheduled', warning: 'no_lift_free' },
  });
});

test('a walk-in at a slot’s very time leaves that slot free', async ({ make, clock }) => {
  const workshop = await make.workshop();
  const startsAt = make.slot(workshop.unit, '10:00');
  const today = clock.now().toISOString();
  clock.set(startsAt);
  await make.guestBooking(workshop, { source: 'walk_in' });
  clock.set(today);

  expect((await make.booking(workshop, { startsAt })).booking.status).toBe('scheduled');
});

test('staff find their own past customers by anything, and other riders only by exact e-mail', async ({
  make,
}) => {
  const [workshop, elsewhere] = [await make.workshop(), await make.workshop()];
  const regular = await make.completedBooking(workshop, { contactPhone: '912 777 888' });
  const stranger = await make.completedBooking(elsewhere, {
    rider: await make.rider({ name: 'Rita Lopes' }),
    contactPhone: '911 111 111',
  });
  const { email, id } = stranger.rider;
  await make.motorcycle(regular.rider, { plate: 'NEVER-HERE' });

  expect(await customers(workshop, 'rita')).toMatchObject([
    {
      id: regular.rider.id,
      phone: '912 777 888',
      motorcycles: [{ id: regular.bike.id, booked: false }],
    },
  ]);
  expect(await customers(workshop, email.slice(1))).toEqual([]);
  expect(await customers(workshop, workshop.staff.email)).toEqual([]);
  expect(await customers(workshop, ` ${email.toUpperCase()}`)).toMatchObject([{ id, phone: null }]);

  const request = { customerId: id, motorcycleId: stranger.bike.id, source: 'walk_in' };
  expect((await book(workshop, request)).status).toBe(404);
  expect((await book(workshop, { ...request, email, motorcycleId: regular.bike.id })).status).toBe(
    404,
  );
  expect((await book(workshop, { ...request, email })).body).toMatchObject({
    ownerId: id,
    mileageKm: 8500,
  });
  expect((await stranger.rider.api.listBookings()).body.items).toHaveLength(2);
});

test('a guest who calls again is the same guest with the same bike, and has earlier visits', async ({
  make,
  db,
}) => {
  const workshop = await make.workshop();
  const first = await make.guestBooking(workshop, { ...guest, source: 'walk_in', startNow: true });
  await make.changeStatus(workshop.staff, first, { toStatus: 'completed', workDone: 'New plug' });

  const again = await make.guestBooking(workshop, {
    ...guest,
    name: 'gil vaz',
    phone: '+351912000333',
    plate: 'GV01AA',
  });

  expect([await db.$count(guests), await db.$count(motorcycles)]).toEqual([1, 1]);
  const visits = async (params) =>
    (await workshop.staff.api.getStaffNotes({ params })).body.earlierVisits;
  expect(await visits(again)).toMatchObject([{ id: first.id, workDone: 'New plug' }]);
  expect(await visits(first)).toEqual([]);
});

test('a retry, even at the same moment, books once', async ({ make, db }) => {
  const workshop = await make.workshop();
  const tries = await Promise.all(
    [1, 2, 3].map(() => book(workshop, { ...guest, source: 'walk_in' }, 'key')),
  );

  expect(tries.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(await db.$count(bookings)).toBe(1);
});
