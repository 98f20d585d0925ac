import { expect } from 'vitest';
import { closures, units } from '../../db/schema/units';
import { test } from '../../testing/api';
import { everyDay } from '../../testing/fixtures';

async function freeTimes(person, unit, query = {}) {
  const { body } = await person.api.listSlots({
    params: unit,
    query: { date: '2027-03-09', ...query },
  });
  return body.items.map((slot) => slot.localTime).join(' ');
}

const morning = everyDay(['09:00', '13:00']);

test('a slot is withheld while it is full and comes back when its booking ends', async ({
  make,
}) => {
  const workshop = await make.workshop({ hours: morning });
  const { rider, booking } = await make.booking(workshop);
  expect(await freeTimes(rider, workshop.unit)).toBe('09:00 11:00 12:00');

  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  expect(await freeTimes(rider, workshop.unit)).toBe('09:00 11:00 12:00');
  await make.changeStatus(workshop.staff, booking, { toStatus: 'completed' });
  expect(await freeTimes(rider, workshop.unit)).toBe('09:00 10:00 11:00 12:00');
});

test('a booking across the end of daylight saving starts at the unit’s 10:00', async ({
  make,
  clock,
}) => {
  clock.set('2027-11-01T12:00:00Z');
  const workshop = await make.workshop({ timezone: 'America/New_York' });
  const { body } = await workshop.staff.api.listSlots({
    params: workshop.unit,
    query: { date: '2027-11-08' },
  });
  const { startsAt } = body.items.find((slot) => slot.localTime === '10:00');

  expect((await make.booking(workshop, { startsAt })).booking).toMatchObject({
    startsAt: '2027-11-08T15:00:00.000Z',
    localDate: '2027-11-08',
    localTime: '10:00',
  });
});

test('the calendar runs from the unit’s today, and tells closed days from full ones', async ({
  make,
  clock,
}) => {
  clock.set('2027-03-07T20:00:00Z');
  const hours = { ...everyDay(['10:00', '11:00']), sun: null };
  const workshop = await make.workshop({ timezone: 'Pacific/Auckland', hours });
  const { rider } = await make.booking(workshop);
  const { items } = (await rider.api.getAvailability({ params: workshop.unit })).body;

  expect(items.slice(0, 3)).toEqual([
    { date: '2027-03-08', freeSlots: 0, closed: true },
    { date: '2027-03-09', freeSlots: 0, closed: false },
    { date: '2027-03-10', freeSlots: 1, closed: false },
  ]);
  expect(items[6]).toEqual({ date: '2027-03-14', freeSlots: 0, closed: true });
  expect(items.at(-1).date).toBe('2027-04-07');
});

test('a change of hours, a closure and deactivation count at once', async ({ make, db, clock }) => {
  const unit = await make.unit({ hours: morning });
  const rider = await make.rider();
  expect(await freeTimes(rider, unit)).toBe('09:00 10:00 11:00 12:00');

  await db.update(units).set({ breaks: { tue: [['10:15', '10:30']] } });
  expect(await freeTimes(rider, unit)).toBe('09:00 11:00 12:00');
  const shut = { from: '2027-03-09T12:00', to: '2027-03-10T09:00', reason: 'Training' };
  await make.insert(closures, { ...shut, unitId: unit.id, createdAt: clock.now() });
  expect(await freeTimes(rider, unit)).toBe('09:00 11:00');
  await db.update(units).set({ active: false });
  expect(await freeTimes(rider, unit)).toBe('');
});

test('with lifts the service decides, and a booking being moved is not in its own way', async ({
  make,
}) => {
  const workshop = await make.workshop({ hours: morning, lifts: 1 }, { durationMinutes: 120 });
  const { unit, service } = workshop;
  const { rider, booking } = await make.booking(workshop);

  expect(await freeTimes(rider, unit)).toBe('09:00 12:00');
  expect(await freeTimes(rider, unit, { serviceTypeId: service.id })).toBe('');
  expect(await freeTimes(rider, unit, { bookingId: booking.id })).toBe('09:00 10:00 11:00');
  const peek = { params: unit, query: { bookingId: booking.id } };
  expect((await (await make.rider()).api.getAvailability(peek)).status).toBe(404);
});
