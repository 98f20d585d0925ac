import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BOOKING_STATUSES,
  canTransition,
  isOverdue,
  rescheduleRefusal,
  transitionRefusal,
} from './booking';
import { ROLES } from './person';
import { canEditRating } from './rating';
import { DAY, HOUR } from './time';

const now = new Date('2027-03-08T09:00:00Z');
const startingIn = (ms, status = 'scheduled') => ({
  status,
  startsAt: new Date(now.getTime() + ms),
});

test('four transitions exist', () => {
  const allowed = BOOKING_STATUSES.flatMap((from) =>
    BOOKING_STATUSES.filter((to) => canTransition(from, to)).map((to) => `${from}>${to}`),
  );
  expect(allowed).toEqual([
    'scheduled>in_progress',
    'scheduled>cancelled',
    'scheduled>no_show',
    'in_progress>completed',
  ]);
});

test('whatever anyone tries, a booking only moves forward, and riders only cancel in time', () => {
  const attempt = fc.record({
    to: fc.constantFrom(...BOOKING_STATUSES),
    role: fc.constantFrom(...ROLES),
    notice: fc.integer({ min: -4 * HOUR, max: 4 * HOUR }),
  });
  const stories = [
    'scheduled',
    'scheduled cancelled',
    'scheduled no_show',
    'scheduled in_progress',
    'scheduled in_progress completed',
  ];
  fc.assert(
    fc.property(fc.array(attempt, { maxLength: 40, size: 'max' }), (attempts) => {
      const story = ['scheduled'];
      for (const { to, role, notice } of attempts) {
        if (transitionRefusal(startingIn(notice, story.at(-1)), to, role, now)) continue;
        story.push(to);
        if (role !== 'staff')
          expect([role, to, notice >= 2 * HOUR]).toEqual(['owner', 'cancelled', true]);
      }
      expect(stories).toContain(story.join(' '));
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a rider may cancel or move at exactly 2 hours, and staff at any time', () => {
  expect(transitionRefusal(startingIn(2 * HOUR), 'cancelled', 'owner', now)).toBeUndefined();
  expect(rescheduleRefusal(startingIn(2 * HOUR), 'owner', now)).toBeUndefined();
  expect(rescheduleRefusal(startingIn(2 * HOUR - 1), 'owner', now)).toBe('cancel_window_closed');
  expect(rescheduleRefusal(startingIn(-DAY), 'staff', now)).toBeUndefined();
  expect(rescheduleRefusal(startingIn(DAY, 'in_progress'), 'staff', now)).toBe('not_reschedulable');
});

test('a booking is overdue when still Scheduled 24 hours after its start', () => {
  expect(isOverdue(startingIn(-DAY + 1), now)).toBe(false);
  expect(isOverdue(startingIn(-DAY), now)).toBe(true);
  expect(isOverdue(startingIn(-DAY, 'in_progress'), now)).toBe(false);
});

test('a rating can be edited for 7 days', () => {
  const ratedAgo = (ms) => ({ createdAt: new Date(now.getTime() - ms) });
  expect(canEditRating(ratedAgo(7 * DAY), now)).toBe(true);
  expect(canEditRating(ratedAgo(7 * DAY + 1), now)).toBe(false);
});
