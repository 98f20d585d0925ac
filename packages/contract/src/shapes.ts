import { invalid, wholeNumber } from '@kickstand/domain';
import * as v from 'valibot';

// Building blocks of replies. The server gives a schema's input; the app receives its output.

export const id = v.string();

export const instant = v.pipe(
  v.date(),
  v.transform((date) => date.toISOString()),
  v.string(),
);

/** The date and time on the unit's wall clock, ready-made, since phones lack some zones. */
export const wallClock = { localDate: v.string(), localTime: v.string() };

export const moment = v.object({ at: instant, ...wallClock });

type Page<Item extends v.GenericSchema> = v.ObjectSchema<
  {
    items: v.ArraySchema<Item, undefined>;
    nextCursor: v.OptionalSchema<v.NullableSchema<v.StringSchema<undefined>, undefined>, null>;
  },
  undefined
>;

/** A list. One that cannot grow leaves `nextCursor` out, and it is sent as null. */
export function page<Item extends v.GenericSchema>(item: Item): Page<Item> {
  return v.object({ items: v.array(item), nextCursor: v.optional(v.nullable(v.string()), null) });
}

export const MAX_PAGE_SIZE = 200;

/** Spread into the query of a list that can grow. */
export const paging = {
  cursor: v.optional(v.pipe(v.string(), v.maxLength(400, invalid('bad_cursor')))),
  limit: v.optional(
    v.pipe(v.union([v.string(), v.number()]), v.transform(Number), wholeNumber(1, MAX_PAGE_SIZE)),
    50,
  ),
};

/** `true` or `false` in a query string. */
export const flag = v.pipe(
  v.union([v.boolean(), v.picklist(['true', 'false'])]),
  v.transform((value) => String(value) === 'true'),
);
