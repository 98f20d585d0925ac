import { expect } from 'vitest';
import { test } from '../../testing/api';

const move = (person, booking, startsAt) =>
  person.api.rescheduleBooking({ params: booking, body: { startsAt } });

test('a move keeps the protocol, frees the old time and shows on the timeline, once', async ({
  make,
}) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  const thursday = make.slot(workshop.unit, '15:00', 3);
  await move(rider, booking, thursday);

  expect((await move(rider, booking, thursday)).body).toMatchObject({
    protocol: booking.protocol,
    localDate: '2027-03-11',
    localTime: '15:00',
    updates: [{ kind: 'rescheduled', announced: { at: thursday, localTime: '15:00' } }],
  });
  expect((await make.booking(workshop)).booking.startsAt).toBe(booking.startsAt);
});

test('if the new time is gone, the old one stays', async ({ make }) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  const other = await make.booking(workshop, { startsAt: make.slot(workshop.unit, '11:00') });

  expect((await move(rider, booking, other.booking.startsAt)).body.code).toBe('slot_taken');
  expect((await rider.api.getBooking({ params: booking })).body).toMatchObject({
    startsAt: booking.startsAt,
    updates: [],
  });
});

test('riders move within the cancel rule, and staff while it is Scheduled', async ({
  make,
  clock,
}) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  clock.set('2027-03-09T08:30:00Z');
  const later = (time) => make.slot(workshop.unit, time, 0);

  expect((await move(rider, booking, later('15:00'))).body.code).toBe('cancel_window_closed');
  expect((await move(workshop.staff, booking, later('15:00'))).status).toBe(200);
  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  expect((await move(workshop.staff, booking, later('16:00'))).body.code).toBe('not_reschedulable');
});
