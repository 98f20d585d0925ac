import { MAX_CLOSURES_AHEAD, wallTime } from '@kickstand/domain/closure';
import type { Closure } from '@kickstand/domain/scheduling/day-plan';
import { hitsOfClosures } from '@kickstand/domain/scheduling/misfits';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import { and, between, eq, gt, or, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { only } from '../../db/rows';
import { bookings, isActiveStatus } from '../../db/schema/bookings';
import { type ClosureRow, closures, type UnitRow } from '../../db/schema/units';
import type { Context, Handler, Input } from '../../http/context';
import { fieldProblem, found, Problem } from '../../http/problem';
import { recordAudit } from '../audit/record';
import { listMisfits, readJobs } from '../units/misfits';
import { ownUnitId, readUnit } from '../units/read';
import { lockUnitForChange } from '../units/write';
import { readHits } from './hits';

function localNow(unit: UnitRow, now: Date): string {
  const { localDate, localTime } = wallClock(now, unit.timezone);
  return `${localDate}T${localTime}`;
}

function isOver(closure: Closure, unit: UnitRow, now: Date): boolean {
  return wallTime(closure.to) <= wallTime(localNow(unit, now));
}

function refuseIfOver(closure: Closure, unit: UnitRow, now: Date): void {
  if (isOver(closure, unit, now)) throw fieldProblem('to', { code: 'closure_over' });
}

/** The reason stays out of the log: it is free text, and may well name someone. */
function audited({ from, to }: Closure): Record<string, string> {
  return { closedFrom: from, closedTo: to };
}

export const listClosures: Handler<'listClosures'> = async ({ db, actor, now }, { params }) => {
  const unit = await readUnit(db, ownUnitId(actor, params.id));
  const firstOpenDay = sql`least(${wallClock(now, unit.timezone).localDate}::date, (
    select min(${bookings.localDate}) from ${bookings}
    where ${bookings.unitId} = ${unit.id} and ${isActiveStatus(bookings.status)}))`;
  const rows = await db
    .select()
    .from(closures)
    .where(
      and(
        eq(closures.unitId, unit.id),
        gt(closures.to, sql`to_char(${firstOpenDay}, 'YYYY-MM-DD')`),
      ),
    )
    .orderBy(closures.from, closures.id);
  const days = rows.map(({ from, to }) =>
    between(bookings.localDate, from.slice(0, 10), to.slice(0, 10)),
  );
  const jobs = rows.length > 0 ? await readJobs(db, unit.id, or(...days)) : [];
  const hits = hitsOfClosures(unit, rows, jobs);
  const items = rows.map((closure) => ({ ...closure, bookings: listMisfits(hits.get(closure)) }));
  return { items: items.filter((item) => item.bookings.total > 0 || !isOver(item, unit, now)) };
};

export const previewClosure: Handler<'previewClosure'> = async (ctx, { params, body }) => {
  const unit = await readUnit(ctx.db, ownUnitId(ctx.actor, params.id));
  refuseIfOver(body, unit, ctx.now);
  return readHits(ctx.db, unit, body);
};

/** A retry after a lost reply finds its closure already there. */
async function addClosure(
  ctx: Context,
  tx: Tx,
  unit: UnitRow,
  wanted: Input<'createClosure'>['body'],
): Promise<ClosureRow> {
  const ahead = await tx
    .select()
    .from(closures)
    .where(and(eq(closures.unitId, unit.id), gt(closures.to, localNow(unit, ctx.now))));
  const same = ahead.find(
    ({ from, to, reason }) => from === wanted.from && to === wanted.to && reason === wanted.reason,
  );
  if (same) return same;
  if (ahead.length >= MAX_CLOSURES_AHEAD) {
    throw new Problem(409, 'too_many_closures', { values: { max: MAX_CLOSURES_AHEAD } });
  }
  const subject = { unitId: unit.id };
  await recordAudit(ctx, tx, { action: 'closure_added', subject, after: audited(wanted) });
  const values = { ...wanted, unitId: unit.id, createdAt: ctx.now };
  return only(await tx.insert(closures).values(values).returning());
}

export const createClosure: Handler<'createClosure'> = (ctx, { params, body }) =>
  ctx.transaction(async (tx) => {
    // Under this lock, a confirm has either committed and is listed, or waits and is refused.
    const unit = await lockUnitForChange(tx, ownUnitId(ctx.actor, params.id));
    refuseIfOver(body, unit, ctx.now);
    const closure = await addClosure(ctx, tx, unit, body);
    return { ...closure, bookings: await readHits(tx, unit, closure) };
  });

export const removeClosure: Handler<'removeClosure'> = (ctx, { params }) =>
  ctx.transaction(async (tx) => {
    const unitId = ownUnitId(ctx.actor, params.id);
    const unit = await lockUnitForChange(tx, unitId);
    const isIt = and(eq(closures.id, params.closureId), eq(closures.unitId, unitId));
    const closure = found((await tx.select().from(closures).where(isIt))[0]);
    // The time that has passed stays closed, or reports would count its slots as offered.
    if (isOver(closure, unit, ctx.now)) return;
    const now = localNow(unit, ctx.now);
    if (wallTime(closure.from) < wallTime(now))
      await tx.update(closures).set({ to: now }).where(isIt);
    else await tx.delete(closures).where(isIt);
    const before = audited(closure);
    await recordAudit(ctx, tx, { action: 'closure_removed', subject: { unitId }, before });
  });
