import { DISTANCE_UNITS, FIRST_MODEL_YEAR, MAX_MILEAGE_KM } from '@kickstand/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, primaryId, within } from './columns';
import { guests } from './guests';

export const motorcycles = pgTable(
  'motorcycles',
  {
    id: primaryId(),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    guestId: uuid().references(() => guests.id, { onDelete: 'cascade' }),
    model: text().notNull(),
    plate: text().notNull(),
    /** Colour and year are unknown only for a bike that staff entered. */
    colour: text(),
    year: integer(),
    mileageKm: integer().notNull(),
    /** When the current reading was taken, and the booking that gave it, if one did. */
    mileageAt: instant().notNull(),
    mileageBookingId: uuid(),
    distanceUnit: text({ enum: DISTANCE_UNITS }).notNull().default('km'),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (bike) => [
    unique('motorcycles_plate_per_owner').on(bike.ownerId, bike.plate),
    index('motorcycles_by_guest').on(bike.guestId).where(sql`${bike.guestId} is not null`),
    check('motorcycles_one_keeper', sql`num_nonnulls(${bike.ownerId}, ${bike.guestId}) = 1`),
    check('motorcycles_plate', sql`${bike.plate} ~ '^[A-Z0-9-]{5,10}$'`),
    check('motorcycles_year', within(bike.year, FIRST_MODEL_YEAR, 9999)),
    check('motorcycles_mileage', within(bike.mileageKm, 0, MAX_MILEAGE_KM)),
  ],
);
export type MotorcycleRow = typeof motorcycles.$inferSelect;
