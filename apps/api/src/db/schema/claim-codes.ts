import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { motorcycles } from './motorcycles';

/** A code printed on a guest's job card. It opens nothing once its motorcycle has an owner. */
export const claimCodes = pgTable(
  'claim_codes',
  {
    codeHash: text().primaryKey(),
    motorcycleId: uuid()
      .notNull()
      .references(() => motorcycles.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (code) => [
    index('claim_codes_by_motorcycle').on(code.motorcycleId),
    index('claim_codes_by_expiry').on(code.expiresAt),
  ],
);
