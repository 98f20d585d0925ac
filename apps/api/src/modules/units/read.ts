import { wallClock } from '@kickstand/domain/scheduling/zone';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { type UnitRow, units } from '../../db/schema/units';
import type { Actor, Handler, Reply } from '../../http/context';
import { found } from '../../http/problem';
import { pageByName } from './by-name';

const allUnits = prepared((db) => db.select().from(units).prepare('all_units'));

const unitById = prepared((db) =>
  db
    .select()
    .from(units)
    .where(eq(units.id, sql.placeholder('id')))
    .prepare('unit_by_id'),
);

export async function readUnit(db: Db, id: string): Promise<UnitRow> {
  return found((await unitById(db).execute({ id }))[0]);
}

/** Administrators run every unit, and staff their own. */
export function runsUnit(actor: Actor, unitId: string): boolean {
  return actor.role === 'admin' || actor.unitId === unitId;
}

/** The unit's id, if it is the caller's to run. Another unit is not found. */
export function ownUnitId(actor: Actor, id: string): string {
  return found(runsUnit(actor, id) ? id : undefined);
}

function canSee(actor: Actor, unit: UnitRow): boolean {
  return unit.active || runsUnit(actor, unit.id);
}

export function withToday(unit: UnitRow, now: Date): Reply<'getUnit'> {
  return { ...unit, today: wallClock(now, unit.timezone).localDate };
}

export const listUnits: Handler<'listUnits'> = async ({ db, actor, now }, { query }) => {
  const page = pageByName(await allUnits(db).execute(), (unit) => canSee(actor, unit), query);
  // A chain has many units in few zones.
  const todayIn: Record<string, string> = {};
  const items = page.items.map((unit) => {
    const today = todayIn[unit.timezone] ?? withToday(unit, now).today;
    todayIn[unit.timezone] = today;
    return { ...unit, today };
  });
  return { ...page, items };
};

export const getUnit: Handler<'getUnit'> = async ({ db, actor, now }, { params }) => {
  const unit = await readUnit(db, params.id);
  return withToday(found(canSee(actor, unit) ? unit : undefined), now);
};
