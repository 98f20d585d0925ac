import type { Reading } from '@kickstand/domain/logbook';
import type { ReadEntry } from './entries';

/** Logbook apps write 0 where no reading was typed. Once the motorcycle has run, 0 can only be that. */
export function withoutBlankZeros(
  entries: readonly ReadEntry[],
  known: readonly Reading[],
): readonly ReadEntry[] {
  const [firstRun] = [...entries, ...known]
    .flatMap(({ date, mileageKm }) => (mileageKm ? date : []))
    .sort();
  if (!firstRun) return entries;
  return entries.map((entry) =>
    entry.mileageKm === 0 && entry.date > firstRun ? { ...entry, mileageKm: null } : entry,
  );
}
