import { createHash } from 'node:crypto';
import type { Entry } from '@kickstand/domain/logbook';
import type { SkipReason } from '@kickstand/domain/logbook-import';
import { plainWords } from '../words';
import type { ReadEntry } from './entries';

type Facts = Pick<Entry, 'date' | 'mileageKm' | 'description' | 'costMinor'>;

export interface LoggedLine extends Facts {
  readonly source: 'workshop' | 'rider';
  /** The day that a visit was booked for, which may be before the day it was completed. */
  readonly bookedOn: string | null;
  /** The fingerprint that an entry had when it was imported, before any edit. */
  readonly importedAs: string | null;
}

export interface Skipped {
  readonly line: number;
  readonly reason: SkipReason;
  readonly text: string;
}

export function fingerprint({ date, mileageKm, description, costMinor }: Facts): string {
  const facts = JSON.stringify([date, mileageKm, description.normalize().toLowerCase(), costMinor]);
  return createHash('sha256').update(facts).digest('base64url').slice(0, 22);
}

function append<Value>(groups: Map<string, Value[]>, key: string | null, value: Value): void {
  if (key === null) return;
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

function isSameVisit(entry: Facts, visit: Facts): boolean {
  // Rounding between miles and kilometres can move a reading by one.
  const sameMileage =
    entry.mileageKm !== null && Math.abs(entry.mileageKm - (visit.mileageKm ?? 0)) <= 1;
  return sameMileage || plainWords(entry.description) === plainWords(visit.description);
}

/**
 * Leaves out what the logbook already holds. Each logged entry accounts for one row only, so two
 * like rows, such as a pair of tyres, are both added the first time and neither the second.
 */
export function separateKnown(
  entries: readonly ReadEntry[],
  logged: readonly LoggedLine[],
): { fresh: ReadEntry[]; skipped: Skipped[] } {
  const own = new Map<string, LoggedLine[]>();
  const visits = new Map<string, LoggedLine[]>();
  for (const line of logged) {
    const isVisit = line.source === 'workshop';
    const keys = isVisit ? [line.date, line.bookedOn] : [fingerprint(line), line.importedAs];
    for (const key of new Set(keys)) append(isVisit ? visits : own, key, line);
  }

  const fresh: ReadEntry[] = [];
  const skipped: Skipped[] = [];
  for (const entry of entries) {
    const row = { line: entry.line, text: entry.description };
    if (own.get(fingerprint(entry))?.pop()) skipped.push({ ...row, reason: 'alreadyLogged' });
    else if (visits.get(entry.date)?.some((visit) => isSameVisit(entry, visit)))
      skipped.push({ ...row, reason: 'workshopVisit' });
    else fresh.push(entry);
  }
  return { fresh, skipped };
}
