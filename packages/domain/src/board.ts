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

interface Timing extends BookingState {
  readonly source: BookingSource;
  readonly expectedReady: { readonly at: Date | string } | null;
}

/** The rider has not come, or the work has missed its promised time. A walk-in is already here. */
export function isLate({ status, source, startsAt, expectedReady }: Timing, now: Date): boolean {
  const since = (instant: Date | string): number => now.getTime() - new Date(instant).getTime();
  if (status === 'in_progress') return expectedReady !== null && since(expectedReady.at) > 0;
  return (
    status === 'scheduled' && source !== 'walk_in' && since(startsAt) >= LATE_AFTER_MINUTES * MINUTE
  );
}
