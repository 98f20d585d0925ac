import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { bookings } from './bookings';
import { instant, primaryId, within } from './columns';
import { units } from './units';

export const ratings = pgTable(
  'ratings',
  {
    id: primaryId(),
    bookingId: uuid()
      .notNull()
      .unique('ratings_one_per_booking')
      .references(() => bookings.id),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The booking's unit, repeated so that a unit's ratings are read without its bookings. */
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    stars: integer().notNull(),
    comment: text(),
    createdAt: instant().notNull(),
  },
  (rating) => [
    index('ratings_by_unit').on(rating.unitId, rating.createdAt, rating.id),
    index('ratings_by_owner').on(rating.ownerId),
    check('ratings_stars', within(rating.stars, 1, 5)),
  ],
);
export type RatingRow = typeof ratings.$inferSelect;
