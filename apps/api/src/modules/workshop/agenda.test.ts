import { expect } from 'vitest';
import { test } from '../../testing/api';

test('the agenda carries unfinished bookings over, and is the unit’s own', async ({
  make,
  clock,
}) => {
  const workshop = await make.workshop();
  await make.completedBooking(workshop);
  const forgotten = await make.booking(workshop);
  const due = await make.booking(workshop, { startsAt: make.slot(workshop.unit, '15:00', 2) });
  clock.set('2027-03-10T11:00:00Z');
  const request = { params: workshop.unit, query: { date: '2027-03-10' } };

  expect((await workshop.staff.api.getAgenda(request)).body.items).toMatchObject([
    { id: forgotten.booking.id, overdue: true },
    { id: due.booking.id, overdue: false },
  ]);
  expect((await (await make.workshop()).staff.api.getAgenda(request)).status).toBe(404);
});
