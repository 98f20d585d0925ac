import type { MessageCode } from './message';
import type { Role } from './person';
import { HOUR } from './time';

export const BOOKING_STATUSES = [
  'scheduled',
  'in_progress',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_SOURCES = ['online', 'phone', 'walk_in'] as const;
export type BookingSource = (typeof BOOKING_SOURCES)[number];

export const UPDATE_KINDS = ['note', 'waiting', 'resumed', 'ready_time', 'rescheduled'] as const;
export type UpdateKind = (typeof UPDATE_KINDS)[number];

const NEXT_STATUSES: Record<BookingStatus, readonly BookingStatus[]> = {
  scheduled: ['in_progress', 'cancelled', 'no_show'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
  no_show: [],
};

const CANCEL_NOTICE = 2 * HOUR;
const OVERDUE_AFTER = 24 * HOUR;

/** Instants are dates on the server and ISO strings in the app. */
export interface BookingState {
  readonly status: BookingStatus;
  readonly startsAt: Date | string;
}

function timeUntilStart(booking: Pick<BookingState, 'startsAt'>, now: Date): number {
  return new Date(booking.startsAt).getTime() - now.getTime();
}

export function isActive(status: BookingStatus): boolean {
  return status === 'scheduled' || status === 'in_progress';
}

export function canTransition(from: BookingStatus, to: BookingStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isInCancelWindow(booking: Pick<BookingState, 'startsAt'>, now: Date): boolean {
  return timeUntilStart(booking, now) >= CANCEL_NOTICE;
}

export function isOverdue(booking: BookingState, now: Date): boolean {
  return booking.status === 'scheduled' && -timeUntilStart(booking, now) >= OVERDUE_AFTER;
}

/** Why someone in this role, who may see the booking, cannot give it that status. */
export function transitionRefusal(
  booking: BookingState,
  to: BookingStatus,
  role: Role,
  now: Date,
): MessageCode | undefined {
  if (!canTransition(booking.status, to)) return 'illegal_transition';
  if (role === 'staff') return undefined;
  if (role !== 'owner' || to !== 'cancelled') return 'forbidden';
  return isInCancelWindow(booking, now) ? undefined : 'cancel_window_closed';
}

/** Whoever could cancel a booking may move it instead. */
export function rescheduleRefusal(
  booking: BookingState,
  role: Role,
  now: Date,
): MessageCode | undefined {
  if (booking.status !== 'scheduled') return 'not_reschedulable';
  return transitionRefusal(booking, 'cancelled', role, now);
}

/** `MNT-YYMMDD-NNNN`; the sequence grows a digit after 9999. */
export function formatProtocol(createdOn: string, sequence: number): string {
  return `MNT-${createdOn.slice(2).replaceAll('-', '')}-${String(sequence).padStart(4, '0')}`;
}
