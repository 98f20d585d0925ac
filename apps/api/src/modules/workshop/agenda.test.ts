import { expect } from 'vitest';
import { test } from '../../testing/api';
import { everyDay } from '../../testing/fixtures';

const agenda = async ({ staff, unit }, query) =>
  (await staff.api.getAgenda({ params: unit, query })).body;

test('the agenda carries unfinished bookings over, marked late or overdue', async ({
  make,
  clock,
}) => {
  const workshop = await make.workshop();
  const at = (time, days) => ({ startsAt: make.slot(workshop.unit, time, days) });
  await make.completedBooking(workshop);
  const forgotten = await make.booking(workshop);
  const late = await make.booking(workshop, at('11:00', 2));
  const due = await make.booking(workshop, at('15:00', 2));

  clock.set('2027-03-10T11:10:00Z');

  expect(await agenda(workshop)).toMatchObject({
    date: '2027-03-10',
    items: [
      { id: forgotten.booking.id, overdue: true },
      { id: late.booking.id, late: true, overdue: false, customerName: 'Rita Moreira' },
      { id: due.booking.id, late: false, overdue: false },
    ],
  });
  expect((await agenda(workshop, { status: 'completed' })).items).toEqual([]);
});

test('today shows whatever is on a lift or came off one, whichever day it was booked for', async ({
  make,
  clock,
}) => {
  const workshop = await make.workshop();
  const { staff, unit } = workshop;
  const carried = await make.booking(workshop);
  const early = await make.booking(workshop, { startsAt: make.slot(unit, '10:00', 5) });
  await make.changeStatus(staff, carried.booking, { toStatus: 'in_progress' });
  clock.set('2027-03-10T11:00:00Z');
  await make.changeStatus(staff, carried.booking, { toStatus: 'completed' });
  await make.changeStatus(staff, early.booking, { toStatus: 'in_progress' });

  expect((await agenda(workshop)).items).toMatchObject([
    { id: carried.booking.id, status: 'completed' },
    { id: early.booking.id, status: 'in_progress' },
  ]);
  expect((await agenda(workshop, { date: '2027-03-11' })).items).toEqual([]);
});

test('the week counts places, or lift time where that runs out first', async ({ make }) => {
  const hours = { ...everyDay(['08:00', '13:00']), sun: null };
  const workshop = await make.workshop(
    { hours, breaks: { tue: [['12:00', '13:00']] }, capacityPerSlot: 2, lifts: 2 },
    { durationMinutes: 120 },
  );
  const { staff, unit } = workshop;
  await make.booking(workshop);
  await make.booking(workshop, { startsAt: make.slot(unit, '08:00') });
  const calledOff = await make.booking(workshop);
  await make.changeStatus(calledOff.rider, calledOff.booking, { toStatus: 'cancelled' });
  await staff.api.createClosure({
    params: unit,
    body: { from: '2027-03-11T00:00', to: '2027-03-11T24:00', reason: 'Stock take' },
  });

  const { items } = (await staff.api.getWeek({ params: unit })).body;

  expect(items.map(({ load }) => load)).toEqual([0, 0.5, 0, null, 0, 0, null]);
  expect(items[1]).toMatchObject({ date: '2027-03-09', jobs: 2, workMinutes: 240 });
  expect(items[1].jobsByHour.slice(7, 12)).toEqual([0, 1, 0, 1, 0]);
  expect(items[3].closures).toEqual(['Stock take']);
});
