import type { BookingSource, BookingState, BookingStatus } from './booking';
import { MINUTE } from './time';

export const LANES = ['arriving', 'inShop', 'waiting', 'done'] as const;
export type Lane = (typeof LANES)[number];

export const LATE_AFTER_MINUTES = 10;

interface Progress {
  readonly status: BookingStatus;
  readonly waitingForParts: boolean;
  /** Extra work has been proposed and not answered. */
  readonly awaitingAnswer: boolean;
}

/** Waiting is no status of its own: it is a job in progress that the workshop cannot move on. */
export function laneOf({ status, waitingForParts, awaitingAnswer }: Progress): Lane {
  if (status === 'scheduled') return 'arriving';
  if (status !== 'in_progress') return 'done';
  return waitingForParts || awaitingAnswer ? 'waiting' : 'inShop';
}

/** A walk-in is already here, so it is never late. */
export function isLate(booking: BookingState & { source: BookingSource }, now: Date): boolean {
  if (booking.status !== 'scheduled' || booking.source === 'walk_in') return false;
  return now.getTime() - new Date(booking.startsAt).getTime() >= LATE_AFTER_MINUTES * MINUTE;
}
