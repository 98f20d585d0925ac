import { MAX_SEARCH_RESULTS } from '@kickstand/contract';
import { desc } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Handler } from '../../http/context';
import { ownUnitId } from '../units/read';
import { selectJobs, toJob } from './jobs';
import { matchingBookings } from './matching';

export const searchJobs: Handler<'searchJobs'> = async ({ db, actor, now }, { params, query }) => {
  const limit = MAX_SEARCH_RESULTS + 1;
  const rows = await selectJobs(db)
    .where(
      await matchingBookings(db, { unitId: ownUnitId(actor, params.id), typed: query.q, limit }),
    )
    .orderBy(desc(bookings.startsAt), desc(bookings.protocol))
    .limit(limit);
  return {
    items: rows.slice(0, MAX_SEARCH_RESULTS).map((row) => toJob(row, now)),
    more: rows.length === limit,
  };
};
