import { DAY } from '@kickstand/domain';
import { expect } from 'vitest';
import { test } from '../../testing/api';

test('a completed service is rated once, and can be edited for 7 days', async ({ make, clock }) => {
  const workshop = await make.workshop();
  const { rider, booking: params } = await make.completedBooking(workshop);
  const waiting = await make.booking(workshop);
  const body = { stars: 4 };

  expect((await waiting.rider.api.createRating({ params: waiting.booking, body })).body.code).toBe(
    'not_completed',
  );
  expect((await waiting.rider.api.createRating({ params, body })).status).toBe(404);
  expect((await rider.api.createRating({ params, body })).status).toBe(201);
  expect((await rider.api.createRating({ params, body })).body.code).toBe('already_rated');
  clock.advance(7 * DAY);
  expect((await rider.api.updateRating({ params, body: { stars: 5 } })).body.stars).toBe(5);
  clock.advance(1);
  expect((await rider.api.updateRating({ params, body })).body.code).toBe('rating_locked');
});
