import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { users } from '../../db/schema/accounts';
import { notices } from '../../db/schema/notices';
import { test } from '../../testing/api';
import { garage } from '../../testing/logbook';
import { sweepDue } from './sweep';

const dueNotices = (db) => db.select().from(notices).where(eq(notices.kind, 'due'));

test('the garage shows the nearest service, estimated from the readings, and where to book it', async ({
  make,
}) => {
  const { unit, service } = await make.workshop({}, { intervalKm: 6000 });
  const brakes = await make.serviceType({ name: 'Brake fluid', intervalMonths: 24 });
  const { rider, bike, add } = await garage(make);
  const untouched = await make.motorcycle(rider, { plate: 'NEW9Z99' });
  await add({ date: '2026-09-09', mileageKm: 3000, serviceTypeId: service.id });
  await add({ date: '2026-01-01', serviceTypeId: brakes.id });

  const { items } = (await rider.api.listMotorcycles()).body;
  const nearest = new Map(items.map(({ id, nearestDue }) => [id, nearestDue]));
  expect(nearest.get(untouched.id)).toBeNull();
  expect(nearest.get(bike.id)).toMatchObject({
    serviceName: 'Oil change',
    unitId: unit.id,
    remainingKm: 600,
    expectedDate: '2027-03-28',
    state: 'later',
  });
});

test("a rider's interval replaces the chain's until it is reset", async ({ make }) => {
  const { id: serviceTypeId } = await make.serviceType({ intervalKm: 6000, intervalMonths: 12 });
  const { rider, bike, add, summary } = await garage(make);
  const params = { id: bike.id, serviceTypeId };
  const plan = async () => (await summary()).services[0];
  expect(await plan()).toMatchObject({ intervalKm: 6000, last: null, due: null });
  await add({ mileageKm: 8000, serviceTypeId });

  await rider.api.overrideInterval({ params, body: { intervalKm: 3000, intervalMonths: null } });
  expect(await plan()).toMatchObject({ overridden: true, due: { dueKm: 11_000, dueDate: null } });
  await rider.api.overrideInterval({ params, body: { intervalKm: null, intervalMonths: null } });
  expect((await plan()).due).toBeNull();
  await rider.api.resetInterval({ params });
  expect(await plan()).toMatchObject({
    overridden: false,
    due: { dueKm: 14_000, dueDate: '2028-01-11' },
  });
});

test("the workshop's next-due wins until the service is done again", async ({ make, clock }) => {
  const workshop = await make.workshop({}, { intervalKm: 6000 });
  await make.unit({ name: 'Porto' });
  const { rider, bike, add, summary } = await garage(make);
  await make.completedBooking(workshop, { rider, bike }, { nextDueKm: 10_000 });
  const due = async () => (await summary()).services[0].due;

  expect(await due()).toMatchObject({ setBy: 'workshop', dueKm: 10_000, unitId: workshop.unit.id });
  clock.set('2027-05-01T09:00Z');
  await add({ date: '2027-05-01', mileageKm: 9900, serviceTypeId: workshop.service.id });
  expect(await due()).toMatchObject({ setBy: 'interval', dueKm: 15_900 });
});

test('one notice goes out when a service is near, and one the next time round', async ({
  api,
  make,
  db,
  clock,
}) => {
  const { id: serviceTypeId } = await make.serviceType({ intervalKm: 6000 });
  const { rider, params, add } = await garage(make);
  const countAt = async (mileageKm) => {
    await rider.api.updateOdometer({ params, body: { mileageKm } });
    await Promise.all([sweepDue(api.services), sweepDue(api.services)]);
    return (await dueNotices(db)).length;
  };
  await add({ date: '2026-01-01', mileageKm: 3000, serviceTypeId });

  expect([await countAt(8400), await countAt(8600), await countAt(9200)]).toEqual([0, 1, 1]);
  expect(await dueNotices(db)).toMatchObject([
    {
      userId: rider.id,
      motorcycleId: params.id,
      facts: { serviceName: 'Oil change', overdue: false },
    },
  ]);
  await add({ date: '2027-03-08', mileageKm: 9200, serviceTypeId });
  clock.set('2028-03-08T09:00Z');
  expect([await countAt(10_000), await countAt(15_000)]).toEqual([1, 2]);
});

test('a notice waits while reminders are off, the bike is booked, or it is night', async ({
  api,
  make,
  db,
  clock,
}) => {
  const workshop = await make.workshop({}, { intervalMonths: 6 });
  const { rider, bike, add } = await garage(make);
  await add({ date: '2026-01-01', serviceTypeId: workshop.service.id });
  const swept = () => sweepDue(api.services).then(async () => (await dueNotices(db)).length);

  await db.update(users).set({ remindersEnabled: false });
  expect(await swept()).toBe(0);
  await db.update(users).set({ remindersEnabled: true });
  const { booking } = await make.booking(workshop, { rider, bike });
  expect(await swept()).toBe(0);
  await make.changeStatus(rider, booking, { toStatus: 'cancelled' });
  clock.set('2027-03-09T03:00Z');
  expect(await swept()).toBe(0);
  clock.set('2027-03-09T09:00Z');
  expect(await swept()).toBe(1);
});

test('each run takes a bounded batch, and the runs together reach every bike', async ({
  api,
  make,
  db,
}) => {
  const { id: serviceTypeId } = await make.serviceType({ intervalMonths: 6 });
  for (let count = 0; count < 5; count++)
    await (await garage(make)).add({ date: '2026-01-01', serviceTypeId });
  const counts = [];
  for (let run = 0; run < 4; run++) {
    await sweepDue(api.services, 2);
    counts.push((await dueNotices(db)).length);
  }
  expect(counts).toEqual([2, 4, 5, 5]);
});
