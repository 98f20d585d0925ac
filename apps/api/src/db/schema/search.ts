import { PHONE_TAIL_DIGITS } from '@kickstand/domain/search';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { sql } from 'drizzle-orm';

/**
 * Text as a search compares it: without case, accents, spaces or the marks that people put into
 * plates and phone numbers. It also drops LIKE's wildcards, so typed text matches only itself.
 */
export function searchKey(value: SQLWrapper): SQL<string> {
  return sql`regexp_replace(lower(normalize(${value}, NFD)), '[\\u0300-\\u036f\\u2010-\\u2015\\u2019[:space:]''().+/%_\\\\-]', '', 'g')`;
}

export function phoneTail(phone: SQLWrapper): SQL<string> {
  return sql`right(${searchKey(phone)}, ${sql.raw(String(PHONE_TAIL_DIGITS))})`;
}

export function holds(key: SQLWrapper, typed: string): SQL {
  return sql`${key} like '%' || ${searchKey(sql`${typed}::text`)} || '%'`;
}

export function trigramsOf(key: SQLWrapper): SQL {
  return sql`(${key}) gin_trgm_ops`;
}

/** Every search reads the entries that wait to be merged into the index, so they are kept few. */
export const SHORT_PENDING_LIST = { gin_pending_list_limit: 128 };
