import { MAX_SEARCH_RESULTS } from '@kickstand/contract';
import { desc, type SQL, sql } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { bookingSearchKey, bookings } from '../../db/schema/bookings';
import { guests } from '../../db/schema/guests';
import { holds, searchKey } from '../../db/schema/search';
import type { Handler } from '../../http/context';
import { ownUnitId } from '../units/read';
import { selectJobs, toJob } from './jobs';

/**
 * The ids of a unit's bookings that match, among them the latest `limit`. Each way of matching has
 * its own branch and so its own index. Not prepared: the best plan depends on how rare the text is.
 */
export function matchingBookings(unitId: string, typed: string, limit: number): SQL {
  const latest = (join: SQL, key: SQL): SQL => sql`(
    select ${bookings.id} from ${bookings} ${join}
    where ${bookings.unitId} = ${unitId} and ${holds(key, typed)}
    order by ${bookings.localDate} desc, ${bookings.startsAt} desc limit ${limit})`;
  return sql`${bookings.id} = any(array(${latest(sql``, bookingSearchKey(bookings))}
    union ${latest(sql`join ${users} on ${users.id} = ${bookings.ownerId}`, searchKey(users.name))}
    union ${latest(sql`join ${guests} on ${guests.id} = ${bookings.guestId}`, searchKey(guests.name))}))`;
}

export const searchJobs: Handler<'searchJobs'> = async ({ db, actor, now }, { params, query }) => {
  const limit = MAX_SEARCH_RESULTS + 1;
  const rows = await selectJobs(db)
    .where(matchingBookings(ownUnitId(actor, params.id), query.q, limit))
    .orderBy(desc(bookings.startsAt), desc(bookings.protocol))
    .limit(limit);
  return {
    items: rows.slice(0, MAX_SEARCH_RESULTS).map((row) => toJob(row, now)),
    more: rows.length === limit,
  };
};
