import { NO_CURRENCY } from '@kickstand/domain/logbook';
import { type ColumnMapping, IMPORT_FIELDS } from '@kickstand/domain/logbook-import';
import { desc, eq, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../../db/database';
import { logbookEntries } from '../../../db/schema/logbook';
import type { MotorcycleRow } from '../../../db/schema/motorcycles';
import { serviceTypes } from '../../../db/schema/units';
import type { Handler, Input } from '../../../http/context';
import { lockOwnMotorcycle } from '../../bookings/locks';
import { checkRoomFor } from '../entries';
import { lines } from '../lines';
import { ownMotorcycle } from '../own-motorcycle';
import { allReadings, raiseMileage } from '../readings';
import { usualCurrency } from '../summary';
import type { Background } from './conventions';
import { fingerprint, type LoggedLine, separateKnown } from './duplicates';
import type { ReadEntry } from './entries';
import { readLogbookFile } from './file';
import { refuseIncomplete, toReport } from './report';

function chosenColumns(query: Input<'importLogbook'>['query']): Partial<ColumnMapping> {
  const chosen: Partial<ColumnMapping> = {};
  for (const field of IMPORT_FIELDS) {
    const column = query[`${field}Column`];
    if (column !== undefined) chosen[field] = column < 0 ? null : column;
  }
  return chosen;
}

async function backgroundOf(db: Db, bike: MotorcycleRow, now: Date): Promise<Background> {
  const [currency, readings, types] = await Promise.all([
    usualCurrency(db, bike.id),
    allReadings(db, bike),
    db.select().from(serviceTypes).orderBy(desc(serviceTypes.active)),
  ]);
  return {
    distanceUnit: bike.distanceUnit,
    currency: currency ?? NO_CURRENCY,
    readings,
    serviceTypes: types,
    now,
  };
}

function loggedLines(db: Db, motorcycleId: string): Promise<LoggedLine[]> {
  const { source, date, mileageKm, description, costMinor, bookedOn, importedAs } = lines;
  return db
    .select({ source, date, mileageKm, description, costMinor, bookedOn, importedAs })
    .from(lines)
    .where(eq(lines.motorcycleId, motorcycleId));
}

/** One statement with one parameter: a list of values would pass Postgres's limit of 65,535. */
async function insertEntries(
  tx: Tx,
  motorcycleId: string,
  entries: readonly ReadEntry[],
): Promise<void> {
  const rows = JSON.stringify(
    entries.map((entry) => ({ ...entry, importedAs: fingerprint(entry) })),
  );
  await tx.execute(sql`
    insert into ${logbookEntries}
      (motorcycle_id, date, mileage_km, description, cost_minor, currency, notes, service_type_id, imported_as)
    select ${motorcycleId}::uuid, * from json_to_recordset(${rows}::json) as entry(
      date date, "mileageKm" integer, description text, "costMinor" bigint, currency text,
      notes text, "serviceTypeId" uuid, "importedAs" text)`);
}

export const importLogbook: Handler<'importLogbook'> = async (ctx, { params, query, body }) => {
  const { db, actor, now } = ctx;
  const bike = await ownMotorcycle(db, actor.id, params.id);
  const file = readLogbookFile(
    body,
    { ...query, columns: chosenColumns(query) },
    await backgroundOf(db, bike, now),
  );
  if (query.dryRun) {
    const sorted = separateKnown(file.entries, await loggedLines(db, bike.id));
    await checkRoomFor(db, bike.id, sorted.fresh.length);
    return toReport(file, bike, { ...sorted, imported: false });
  }

  refuseIncomplete(file);
  return ctx.transaction(async (tx) => {
    const locked = await lockOwnMotorcycle(tx, actor.id, bike.id);
    const sorted = separateKnown(file.entries, await loggedLines(tx, bike.id));
    await checkRoomFor(tx, bike.id, sorted.fresh.length);
    await insertEntries(tx, bike.id, sorted.fresh);
    await raiseMileage(tx, locked, sorted.fresh, now);
    return toReport(file, locked, { ...sorted, imported: true });
  });
};
