import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { units } from './units';

/** A customer of one unit who has no account. */
export const guests = pgTable('guests', {
  id: primaryId(),
  unitId: uuid()
    .notNull()
    .references(() => units.id),
  name: text().notNull(),
  phone: text().notNull(),
  createdAt: instant().notNull(),
});
export type GuestRow = typeof guests.$inferSelect;
