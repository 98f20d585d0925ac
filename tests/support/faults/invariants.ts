import { isDeepStrictEqual } from 'node:util';
import { en } from '../../../apps/api/src/modules/notices/wording/en';
import type { Evidence, Sighting, StoredBooking } from './evidence';
import { CAPACITY, type Claim, LIFTS } from './load';

// Each returns what breaks it, and shares no logic with the product.

function withRows({ claims, bookings }: Evidence): [Claim, StoredBooking[]][] {
  const byKey = new Map<string, StoredBooking[]>();
  for (const row of bookings) byKey.set(row.key, [...(byKey.get(row.key) ?? []), row]);
  return claims.map((claim) => [claim, byKey.get(claim.key) ?? []]);
}

function acknowledgedBookingsExistOnce(evidence: Evidence): unknown[] {
  return withRows(evidence).filter(([{ booking }, rows]) => {
    const stored = rows.map(({ id, startsAt }) => [id, startsAt.toISOString()]);
    return booking && !isDeepStrictEqual(stored, [[booking.id, booking.startsAt]]);
  });
}

function refusedBookingsDoNotExist(evidence: Evidence): unknown[] {
  return withRows(evidence).filter(([{ booking }, rows]) => !booking && rows.length > 0);
}

/** The versions of bookings that were saved while `count` found more than `limit` beside them. */
function beyond(
  limit: number,
  { history }: Evidence,
  count: (booking: Sighting, atItsUnit: Sighting[]) => number,
): unknown[] {
  const active = new Map<string, Sighting>();
  return history.filter((booking) => {
    if (booking.isActive) active.set(booking.id, booking);
    else active.delete(booking.id);
    const atItsUnit = [...active.values()].filter(({ unitId }) => unitId === booking.unitId);
    return count(booking, atItsUnit) > limit;
  });
}

function noSlotExceedsCapacity(evidence: Evidence, capacity = CAPACITY): unknown[] {
  return beyond(
    capacity,
    evidence,
    (booking, all) => all.filter(({ start }) => start === booking.start).length,
  );
}

function noMomentExceedsLifts(evidence: Evidence, lifts = LIFTS): unknown[] {
  return beyond(lifts, evidence, (_, all) => {
    const onLiftsAt = (time: number): number =>
      all.filter(({ start, end }) => start <= time && time < end).length;
    return Math.max(...all.map(({ start }) => onLiftsAt(start)));
  });
}

function statusesMatchTheirEvents(evidence: Evidence): unknown[] {
  return withRows(evidence).filter(([{ booking, statuses }, [row]]) => {
    const steps = statuses.map((status, index) => [statuses[index - 1] ?? null, status]);
    return booking && row && !isDeepStrictEqual([row.status, row.events], [statuses.at(-1), steps]);
  });
}

/** A rider with a phone gets status changes by push. The rest is mail. */
export function mailsDue({ booking, statuses, moves, hasPhone }: Claim): string[] {
  if (!booking) return [];
  const changes = statuses.flatMap((status) =>
    hasPhone || status === 'scheduled' ? [] : [status],
  );
  const kinds = ['booked' as const, ...Array<'rescheduled'>(moves).fill('rescheduled'), ...changes];
  return kinds.map((kind) => `${en[`${kind}.headline`]}: ${booking.protocol}`);
}

function everyNoticeWasSent(evidence: Evidence): unknown[] {
  const received = new Set(evidence.subjects);
  return withRows(evidence).filter(([claim, [row]]) => {
    if (!claim.booking || !row) return false;
    const notices = claim.statuses.length + claim.moves;
    const pushes = claim.hasPhone ? notices - 1 : 0;
    const isMailed = mailsDue(claim).every((subject) => received.has(subject));
    return !isMailed || row.notices !== notices || row.pushesSent !== pushes;
  });
}

export const INVARIANTS = {
  acknowledgedBookingsExistOnce,
  refusedBookingsDoNotExist,
  noSlotExceedsCapacity,
  noMomentExceedsLifts,
  statusesMatchTheirEvents,
  everyNoticeWasSent,
};

/** The first few breaches of each invariant that has any. */
export function breachesIn(evidence: Evidence): Record<string, unknown[]> {
  const found = Object.entries(INVARIANTS).map(
    ([name, check]) => [name, check(evidence).slice(0, 3)] as const,
  );
  return Object.fromEntries(found.filter(([, breaches]) => breaches.length > 0));
}
