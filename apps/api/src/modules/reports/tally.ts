import type { Figures } from '@kickstand/contract';

const COUNTS = [
  'scheduled',
  'in_progress',
  'completed',
  'cancelled',
  'no_show',
  'online',
  'phone',
  'walk_in',
  'slotsOffered',
  'slotsUsed',
  /** Bookings whose customer came, and those whose customer did not. Neither counts walk-ins. */
  'kept',
  'missed',
  'turnaroundMinutes',
  'stars1',
  'stars2',
  'stars3',
  'stars4',
  'stars5',
] as const;

/** Sums, which can be added across units and periods as ratios cannot. */
export type Tally = Record<(typeof COUNTS)[number], number>;

/** Part of what one unit counted in one of the report's periods. */
export interface Cell extends Partial<Tally> {
  readonly unitId: string;
  /** An index into the scope's periods. */
  readonly period: number;
}

export function emptyTally(): Tally {
  return Object.fromEntries(COUNTS.map((count) => [count, 0])) as Tally;
}

const isCount = (key: string): key is keyof Tally => key !== 'unitId' && key !== 'period';

/** A cell holds only some of the counts, and three years of a chain have tens of thousands. */
export function addTo(tallies: readonly Tally[], cell: Cell): void {
  for (const count of Object.keys(cell).filter(isCount)) {
    const amount = cell[count];
    if (amount) for (const tally of tallies) tally[count] += amount;
  }
}

function ratio(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

export function figuresOf(tally: Tally): Figures {
  const { scheduled, in_progress, completed, cancelled, no_show, online, phone, walk_in } = tally;
  const { slotsOffered, slotsUsed } = tally;
  const stars = [tally.stars1, tally.stars2, tally.stars3, tally.stars4, tally.stars5];
  const ratings = stars.reduce((sum, count) => sum + count);
  const starsGiven = stars.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return {
    bookings: online + phone + walk_in,
    byStatus: { scheduled, in_progress, completed, cancelled, no_show },
    bySource: { online, phone, walk_in },
    slotsOffered,
    slotsUsed,
    // Bookings outlive a cut in capacity, but cannot fill more than there is.
    slotUse: ratio(Math.min(slotsUsed, slotsOffered), slotsOffered),
    noShowRate: ratio(tally.missed, tally.missed + tally.kept),
    averageTurnaroundMinutes: ratio(tally.turnaroundMinutes, completed),
    ratings,
    averageStars: ratio(starsGiven, ratings),
    stars,
  };
}
