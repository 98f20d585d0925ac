import { Temporal } from 'temporal-polyfill';

/** `europe/lisbon` as `Europe/Lisbon`. The zone must exist. */
export function spellZone(timezone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(timezone).timeZoneId;
}
