import type { Closure } from '@kickstand/domain/scheduling/day-plan';
import { hitsOfClosures } from '@kickstand/domain/scheduling/misfits';
import { and, between, eq, gt, lt } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { bookings } from '../../db/schema/bookings';
import { closures, type UnitRow } from '../../db/schema/units';
import type { Reply } from '../../http/context';
import { listMisfits, readJobs } from '../units/misfits';

/** What a closure hits, whether or not it has been saved. Others on its days count too. */
export async function readHits(
  db: Db,
  unit: UnitRow,
  closure: Closure,
): Promise<Reply<'previewClosure'>> {
  const [first, last] = [closure.from.slice(0, 10), closure.to.slice(0, 10)];
  const isOnThoseDays = and(gt(closures.to, first), lt(closures.from, `${last}T24:00`));
  const [jobs, others] = await Promise.all([
    readJobs(db, unit.id, between(bookings.localDate, first, last)),
    db
      .select({ from: closures.from, to: closures.to })
      .from(closures)
      .where(and(eq(closures.unitId, unit.id), isOnThoseDays)),
  ]);
  return listMisfits(hitsOfClosures(unit, [...others, closure], jobs).get(closure));
}
