import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, nameKey, primaryId } from './columns';
import { phoneTail, SHORT_PENDING_LIST, trigramsOf } from './search';
import { units } from './units';

/** A customer of one unit who has no account. */
export const guests = pgTable(
  'guests',
  {
    id: primaryId(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    name: text().notNull(),
    nameKey: nameKey(),
    phone: text().notNull(),
    createdAt: instant().notNull(),
  },
  (guest) => [
    index('guests_by_phone_tail').on(guest.unitId, phoneTail(guest.phone)),
    index('guests_search').using('gin', trigramsOf(guest.nameKey)).with(SHORT_PENDING_LIST),
  ],
);
export type GuestRow = typeof guests.$inferSelect;
