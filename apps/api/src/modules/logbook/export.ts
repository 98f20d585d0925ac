import type { LogbookLine } from '@kickstand/contract';
import {
  amountAsDecimal,
  type DistanceUnit,
  fromKilometres,
  toKilometres,
} from '@kickstand/domain';
import { eq, inArray } from 'drizzle-orm';
import { type CsvCell, writeCsv } from '../../csv';
import type { Db } from '../../db/database';
import {
  intervalOverrides,
  logbookEntries,
  odometerReadings,
  recordLinks,
} from '../../db/schema/logbook';
import { motorcycles } from '../../db/schema/motorcycles';
import { serviceTypes } from '../../db/schema/units';
import type { Handler } from '../../http/context';
import { readLines } from './list';
import { ownMotorcycle } from './own-motorcycle';

/** Whole miles cannot hold every reading that was typed in kilometres, and the file must. */
function losslessUnit(lines: readonly LogbookLine[], preferred: DistanceUnit): DistanceUnit {
  const survives = (km: number): boolean =>
    toKilometres(fromKilometres(km, preferred), preferred) === km;
  return lines.every(({ mileageKm }) => survives(mileageKm ?? 0)) ? preferred : 'km';
}

/** Three decimals would read as thousands, so a dinar's get a fourth. */
function costCell({ costMinor, currency }: LogbookLine): CsvCell {
  if (costMinor === null || currency === null) return null;
  return amountAsDecimal(costMinor, currency).replace(/\.\d{3}$/, '$&0');
}

export const exportLogbook: Handler<'exportLogbook'> = async ({ db, actor }, { params }) => {
  const bike = await ownMotorcycle(db, actor.id, params.id);
  const [lines, types] = await Promise.all([
    readLines(db, bike.id),
    db.select().from(serviceTypes),
  ]);
  const serviceNames = new Map<string | null, string>(types.map((type) => [type.id, type.name]));
  const unit = losslessUnit(lines, bike.distanceUnit);
  const headings = [
    'Date',
    `Odometer (${unit})`,
    'Description',
    'Cost',
    'Currency',
    'Notes',
    'Service',
    'Recorded by',
    'Workshop',
  ];
  const rows = lines
    .reverse()
    .map((line) => [
      line.date,
      line.mileageKm === null ? null : fromKilometres(line.mileageKm, unit),
      line.description,
      costCell(line),
      line.costMinor === null ? null : line.currency,
      line.notes ?? line.workDone,
      serviceNames.get(line.serviceTypeId) ?? null,
      line.source,
      line.unitName,
    ]);
  return { content: writeCsv([headings, ...rows]), filename: `logbook-${bike.plate}.csv` };
};

/** What the logbooks hold about a rider, apart from visits, which are their bookings. */
export async function exportLogbooks(db: Db, userId: string): Promise<Record<string, object[]>> {
  const owned = db
    .select({ id: motorcycles.id })
    .from(motorcycles)
    .where(eq(motorcycles.ownerId, userId));
  const [entries, readings, intervals, links] = await Promise.all([
    db
      .select()
      .from(logbookEntries)
      .where(inArray(logbookEntries.motorcycleId, owned))
      .orderBy(logbookEntries.date),
    db.select().from(odometerReadings).where(inArray(odometerReadings.motorcycleId, owned)),
    db.select().from(intervalOverrides).where(inArray(intervalOverrides.motorcycleId, owned)),
    db.select().from(recordLinks).where(inArray(recordLinks.motorcycleId, owned)),
  ]);
  return {
    entries: entries.map(({ importedAs: _, idempotencyKey: __, ...entry }) => entry),
    readings,
    intervals,
    recordLinks: links.map(({ motorcycleId, createdAt }) => ({ motorcycleId, createdAt })),
  };
}
