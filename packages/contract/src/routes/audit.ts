import * as v from 'valibot';
import { defineRoutes } from '../route';
import { id, instant, page, paging } from '../shapes';

const AUDIT_ACTIONS = [
  'unit_created',
  'unit_changed',
  'service_type_created',
  'service_type_changed',
  'closure_added',
  'closure_removed',
  'user_changed',
  'admin_set_up',
  'admin_recovered',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** A value has the shape of the field that it belongs to, and is null where there was none. */
const auditChangeSchema = v.object({ field: v.string(), from: v.unknown(), to: v.unknown() });
export type AuditChange = v.InferOutput<typeof auditChangeSchema>;

const named = v.nullable(v.object({ id, name: v.string() }));

const auditEntrySchema = v.object({
  id: v.number(),
  at: instant,
  action: v.picklist(AUDIT_ACTIONS),
  /** Null for the command line, and once that account has been deleted. */
  by: named,
  /** The unit, service type or person that was changed, by today's name. */
  subject: named,
  changes: v.array(auditChangeSchema),
});
export type AuditEntry = v.InferOutput<typeof auditEntrySchema>;

export const auditRoutes = defineRoutes({
  listAuditEntries: {
    method: 'GET',
    path: '/audit',
    summary: 'Who changed what in the chain, newest first',
    access: ['admin'],
    query: v.object(paging),
    reply: page(auditEntrySchema),
  },
});
