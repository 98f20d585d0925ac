import type { Work } from '@kickstand/domain/scheduling/lifts';
import { slotRefusal } from '@kickstand/domain/scheduling/slots';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import type { Tx } from '../../db/database';
import type { UnitRow } from '../../db/schema/units';
import { refuseIf } from '../../http/problem';
import { lockUnitDay } from '../bookings/locks';
import { readDiary } from './diary';

/**
 * Refuses unless the slot is free, and keeps it so until the transaction ends.
 * `unit` must be locked, so that its hours and closures cannot change meanwhile.
 */
export async function reserveSlot(
  tx: Tx,
  unit: UnitRow,
  work: Work & { readonly movingBookingId?: string },
  now: Date,
): Promise<void> {
  const date = wallClock(new Date(work.start), unit.timezone).localDate;
  const day = { unitId: unit.id, first: date, last: date, withoutBookingId: work.movingBookingId };
  // Two statements: only one that starts after the lock sees what its last holder wrote.
  const [, diary] = await Promise.all([lockUnitDay(tx, unit.id, date), readDiary(tx, day)]);
  refuseIf(slotRefusal(diary.day(date), work, now));
}
