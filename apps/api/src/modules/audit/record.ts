import { isDeepStrictEqual } from 'node:util';
import type { AuditAction, AuditChange } from '@kickstand/contract';
import type { Db } from '../../db/database';
import { auditEntries } from '../../db/schema/audit';

type Values = Readonly<Record<string, unknown>>;

interface AuditedChange {
  readonly action: AuditAction;
  readonly subject: { unitId: string } | { serviceTypeId: string } | { userId: string };
  /** Never a person's name, e-mail or free text: the log outlives their account. */
  readonly before?: Values;
  readonly after?: Values;
}

function differences(before: Values = {}, after: Values = {}): AuditChange[] {
  return Object.keys({ ...before, ...after })
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ field, from, to }) => field !== 'id' && !isDeepStrictEqual(from, to));
}

/** Call it in the change's own transaction. A save that changed nothing leaves no entry. */
export async function recordAudit(
  { now, actor }: { readonly now: Date; readonly actor?: { readonly id: string } },
  tx: Db,
  { action, subject, before, after }: AuditedChange,
): Promise<void> {
  const changes = differences(before, after);
  if (before && changes.length === 0) return;
  await tx
    .insert(auditEntries)
    .values({ at: now, byUserId: actor?.id, action, ...subject, changes });
}
