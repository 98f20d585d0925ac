import { isSearchable, readProtocol } from '@kickstand/domain/search';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { bookingSearchKey, bookings } from '../../db/schema/bookings';
import { guests } from '../../db/schema/guests';
import { holds } from '../../db/schema/search';

/** A name that more riders have is soon met among the unit's latest bookings. */
export const FEW_RIDERS = 1000;

interface Search {
  readonly unitId: string;
  readonly typed: string;
  readonly limit: number;
}

/** Each word counts by itself, since people leave out middle names and put surnames first. */
function isNamed(nameKey: PgColumn, { typed }: Search): SQL {
  const words = typed.split(/[\s,]+/);
  // The index needs one word that could be searched for alone.
  const parts = words.some(isSearchable) ? words : [typed];
  return sql.join(
    parts.map((part) => holds(nameKey, part)),
    sql` and `,
  );
}

function latest({ unitId, limit }: Search, matches: SQL, order: SQL): SQL {
  return sql`(select ${bookings.id} from ${bookings}
    where ${bookings.unitId} = ${unitId} and ${matches} order by ${order} limit ${limit})`;
}

/** In an order that lets Postgres walk back through the unit's days until it has enough. */
function latestMatching(search: Search, matches: SQL): SQL {
  return latest(search, matches, sql`${bookings.localDate} desc, ${bookings.startsAt} desc`);
}

/** In an order that makes Postgres look up each customer's bookings instead. */
function latestKeptBy(search: Search, keeper: PgColumn, ids: SQL): SQL {
  return latest(search, sql`${keeper} = any(${ids})`, sql`${bookings.startsAt} desc`);
}

/** Postgres cannot tell how common a name is, and its wrong guess is ten times slower. */
async function latestOfRiders(db: Db, search: Search): Promise<SQL> {
  const named = sql`select ${users.id} from ${users} where ${isNamed(users.nameKey, search)}`;
  // Materialised, or the limit would tempt it to read every rider.
  const { rows } = await db.execute<{ ids: string }>(sql`with named as materialized (${named})
    select coalesce(array_agg(id), '{}')::text as ids
    from (select id from named limit ${FEW_RIDERS + 1}) as first having count(*) <= ${FEW_RIDERS}`);
  const [few] = rows;
  return few
    ? latestKeptBy(search, bookings.ownerId, sql`array(select unnest(${few.ids}::uuid[]))`)
    : latestMatching(search, sql`${bookings.ownerId} in (${named})`);
}

function latestOfGuests(search: Search): SQL {
  const named = sql`array(select ${guests.id} from ${guests}
    where ${guests.unitId} = ${search.unitId} and ${isNamed(guests.nameKey, search)})`;
  return latestKeptBy(search, bookings.guestId, named);
}

/**
 * A condition for a unit's bookings that match, among them the latest `limit`. Each way of matching
 * has its own branch and index. Not prepared: the best plan depends on how rare the text is.
 */
export async function matchingBookings(db: Db, search: Search): Promise<SQL> {
  const { unitId, typed } = search;
  // Every protocol begins alike, which makes a whole one the slowest text to find by its trigrams.
  const protocol = readProtocol(typed);
  if (protocol) return sql`${bookings.unitId} = ${unitId} and ${bookings.protocol} = ${protocol}`;

  const branches = [
    latestMatching(search, holds(bookingSearchKey(bookings), typed)),
    await latestOfRiders(db, search),
    latestOfGuests(search),
  ];
  return sql`${bookings.id} = any(array(${sql.join(branches, sql` union `)}))`;
}
