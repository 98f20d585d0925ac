import type { Role } from '@kickstand/domain';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { units } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { fieldProblem, found, Problem } from '../../http/problem';
import { recordAudit } from '../audit/record';
import { lockAdministrators, refuseIfLastAdministrator } from '../auth/administrators';
import { lockUser } from '../auth/lookup';
import { endStreams } from '../live/publish';

interface Posting {
  readonly unitId: string | null;
  readonly unitName: string | null;
}

async function postingFor(tx: Tx, role: Role, unitId: string | null): Promise<Posting> {
  if (role !== 'staff') return { unitId: null, unitName: null };
  if (unitId === null) throw fieldProblem('unitId', { code: 'staff_needs_unit' });
  const [unit] = await tx.select({ name: units.name }).from(units).where(eq(units.id, unitId));
  if (!unit) throw fieldProblem('unitId', { code: 'not_found' });
  return { unitId, unitName: unit.name };
}

/** In another role they would have no screen on which to follow or cancel it. */
async function refuseIfBooked(tx: Tx, ownerId: string): Promise<void> {
  const isActive = and(eq(bookings.ownerId, ownerId), isActiveStatus(bookings.status));
  if ((await tx.$count(bookings, isActive)) > 0) throw new Problem(409, 'has_active_booking');
}

export const updateUser: Handler<'updateUser'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    await lockAdministrators(tx);
    const user = found(await lockUser(tx, params.id));
    const { role = user.role, unitId: wantedUnitId = user.unitId } = body;
    const { unitId, unitName } = await postingFor(tx, role, wantedUnitId);
    if (role === user.role && unitId === user.unitId) return { ...user, unitName };

    await refuseIfLastAdministrator(tx, user);
    if (user.role === 'owner') await refuseIfBooked(tx, user.id);
    await tx.update(users).set({ role, unitId }).where(eq(users.id, user.id));
    await recordAudit(ctx, tx, {
      action: 'user_changed',
      subject: { userId: user.id },
      before: { role: user.role, unitId: user.unitId },
      after: { role, unitId },
    });
    await endStreams(tx, { userId: user.id });
    return { ...user, role, unitId, unitName };
  });
