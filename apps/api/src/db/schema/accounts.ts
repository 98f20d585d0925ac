import { LOCALES, ROLES } from '@kickstand/domain';
import { type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  type PgColumn,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, nameKey, primaryId } from './columns';
import { SHORT_PENDING_LIST, trigramsOf } from './search';
import { units } from './units';

export const role = pgEnum('role', ROLES);

/** Staff and administrators. Literal, not bound, so that queries can use the partial index. */
export function isOnTeam(role: PgColumn): SQL {
  return sql`${role} <> 'owner'`;
}

/** What the staff list is ordered by: blind to case, and short enough for a cursor. */
export function sortName(name: PgColumn): SQL<string> {
  return sql`lower(left(${name}, 40))`;
}

/** Every row has a verified address: until then it is one of `signUps`. */
export const users = pgTable(
  'user_profiles',
  {
    id: primaryId(),
    name: text().notNull(),
    nameKey: nameKey(),
    email: text().notNull().unique('user_profiles_email'),
    passwordHash: text().notNull(),
    role: role().notNull().default('owner'),
    unitId: uuid().references(() => units.id),
    locale: text({ enum: LOCALES }).notNull().default('en'),
    remindersEnabled: boolean().notNull().default(true),
    emailEnabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (user) => [
    check('user_profiles_staff_unit', sql`(${user.role} = 'staff') = (${user.unitId} is not null)`),
    index('user_profiles_team').on(sortName(user.name), user.id).where(isOnTeam(user.role)),
    index('user_profiles_search').using('gin', trigramsOf(user.nameKey)).with(SHORT_PENDING_LIST),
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
    /** Digests of the refresh token's lasting first half, and of the whole token as it is now. */
    familyDigest: text().notNull().unique('sessions_family'),
    tokenDigest: text().notNull(),
    /** With the token before it, this gives the present one: see modules/auth/refresh-token.ts. */
    rotationKey: text(),
    browser: text(),
    system: text(),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (session) => [
    index('sessions_by_user').on(session.userId),
    index('sessions_by_expiry').on(session.expiresAt),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

/** A sign-up waiting for its code. One is kept for a taken address too, so that both act alike. */
export const signUps = pgTable('sign_ups', {
  email: text().primaryKey(),
  name: text().notNull(),
  passwordHash: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  expiresAt: instant().notNull(),
});

/** The newest code of each kind that was asked for an address. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    emailDigest: text().notNull(),
    purpose: text({ enum: ['verify', 'reset'] }).notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (code) => [primaryKey({ columns: [code.emailDigest, code.purpose] })],
);

/** How often something was tried, in a window that opened with the first try. */
export const attempts = pgTable(
  'attempts',
  {
    /** A digest of the e-mail or network address. */
    subject: text().notNull(),
    rule: text().notNull(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (attempt) => [
    primaryKey({ columns: [attempt.subject, attempt.rule] }),
    index('attempts_by_expiry').on(attempt.expiresAt),
  ],
);

/** Keys that are generated once and must be the same on every instance. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});
