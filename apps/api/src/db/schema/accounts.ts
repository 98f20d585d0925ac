import { LOCALES, ROLES } from '@kickstand/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { units } from './units';

export const role = pgEnum('role', ROLES);

export const users = pgTable(
  'user_profiles',
  {
    id: primaryId(),
    name: text().notNull(),
    email: text().notNull().unique('user_profiles_email'),
    passwordHash: text().notNull(),
    verifiedAt: instant(),
    role: role().notNull().default('owner'),
    unitId: uuid().references(() => units.id),
    locale: text({ enum: LOCALES }).notNull().default('en'),
    remindersEnabled: boolean().notNull().default(true),
    emailEnabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (user) => [
    check('user_profiles_staff_unit', sql`(${user.role} = 'staff') = (${user.unitId} is not null)`),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** One sign-in on one device. Deleting the row ends it. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (session) => [index('sessions_by_user').on(session.userId)],
);

/** Keys that are generated once and must be the same on every instance. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});
