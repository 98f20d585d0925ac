import type { AuditAction, AuditChange } from '@kickstand/contract';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';
import { serviceTypes, units } from './units';

const person = () => uuid().references(() => users.id, { onDelete: 'set null' });

/** People appear only as links, which deleting their account clears. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    /** Also the log's order, which instants cannot give when instances' clocks differ. */
    id: bigserial({ mode: 'number' }).primaryKey(),
    at: instant().notNull(),
    byUserId: person(),
    action: text().$type<AuditAction>().notNull(),
    unitId: uuid().references(() => units.id),
    serviceTypeId: uuid().references(() => serviceTypes.id),
    userId: person(),
    changes: jsonb().$type<AuditChange[]>().notNull(),
  },
  (entry) => [
    index('audit_entries_by_author').on(entry.byUserId),
    index('audit_entries_by_user').on(entry.userId),
  ],
);
