import { expect, test } from 'vitest';
import { isLate, laneOf } from './board';
import { BOOKING_STATUSES } from './booking';

test('only a job in progress waits, for parts or for an answer', () => {
  const lanes = (holdUp) =>
    BOOKING_STATUSES.map((status) =>
      laneOf({ status, waitingForParts: false, awaitingAnswer: false, ...holdUp }),
    );
  const finished = ['done', 'done', 'done'];

  expect(lanes({})).toEqual(['arriving', 'inShop', ...finished]);
  expect(lanes({ waitingForParts: true })).toEqual(['arriving', 'waiting', ...finished]);
  expect(lanes({ awaitingAnswer: true })).toEqual(['arriving', 'waiting', ...finished]);
});

test('a booking is late from ten minutes after its time, unless it walked in or has started', () => {
  const booking = {
    status: 'scheduled',
    source: 'online',
    expectedReady: null,
    startsAt: '2027-03-08T10:00:00Z',
  };
  const tenPast = new Date('2027-03-08T10:10:00Z');

  expect(isLate(booking, new Date(tenPast - 1))).toBe(false);
  expect(isLate(booking, tenPast)).toBe(true);
  expect(isLate({ ...booking, source: 'walk_in' }, tenPast)).toBe(false);
  expect(isLate({ ...booking, status: 'in_progress' }, tenPast)).toBe(false);
});

test('work is late once the time that was promised has passed', () => {
  const job = { status: 'in_progress', expectedReady: { at: '2027-03-08T16:00:00Z' } };

  expect(isLate(job, new Date('2027-03-08T16:00:00Z'))).toBe(false);
  expect(isLate(job, new Date('2027-03-08T16:01:00Z'))).toBe(true);
  expect(isLate({ ...job, status: 'completed' }, new Date('2027-03-08T16:01:00Z'))).toBe(false);
});
