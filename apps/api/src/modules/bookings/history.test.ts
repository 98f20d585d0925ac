import { expect } from 'vitest';
import { test } from '../../testing/api';

test('history is the rider’s own, newest first, filtered, and paged without gaps', async ({
  make,
}) => {
  const workshop = await make.workshop({ capacityPerSlot: 5 });
  const rider = await make.rider();
  const bike = await make.motorcycle(rider);
  const other = await make.motorcycle(rider, { plate: 'XYZ-987' });
  await make.booking(workshop);
  for (const daysAhead of [2, 1, 2, 2]) {
    const startsAt = make.slot(workshop.unit, '10:00', daysAhead);
    await make.completedBooking(workshop, { rider, bike, startsAt });
  }
  await make.booking(workshop, {
    rider,
    bike: other,
    startsAt: make.slot(workshop.unit, '10:00', 3),
  });
  const list = async (query) => (await rider.api.listBookings({ query })).body;

  const first = await list({ limit: 2 });
  const second = await list({ limit: 3, cursor: first.nextCursor });
  const all = [...first.items, ...second.items];
  expect(all.map((booking) => booking.localDate.slice(8))).toEqual(['11', '10', '10', '10', '09']);
  expect(new Set(all.map((booking) => booking.id)).size).toBe(5);
  expect(second.nextCursor).toBeNull();
  expect((await list({ motorcycleId: other.id })).items).toMatchObject([{ plate: 'XYZ-987' }]);
  expect((await list({ status: 'completed' })).items).toHaveLength(4);
  expect((await list({ cursor: 'nonsense' })).code).toBe('bad_cursor');
});
