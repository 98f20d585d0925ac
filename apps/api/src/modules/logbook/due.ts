import type { DueService } from '@kickstand/contract';
import { compareDue, estimateDue, type LastService, ridingPace } from '@kickstand/domain/due';
import { and, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { bookings } from '../../db/schema/bookings';
import { intervalOverrides as overrides } from '../../db/schema/logbook';
import { serviceTypes, units } from '../../db/schema/units';
import { anyOfIds, lines } from './lines';
import { currentReading, pastReadings, type Ridden } from './readings';

/** A service that has been done on a motorcycle, and when it is due again if anything says. */
export interface DoneService {
  readonly motorcycleId: string;
  readonly serviceTypeId: string;
  readonly last: LastService;
  readonly due: DueService | null;
}

function overridable(field: 'intervalKm' | 'intervalMonths'): SQL<number | null> {
  return sql`case when ${overrides.motorcycleId} is null then ${serviceTypes[field]} else ${overrides[field]} end`;
}

/** For a query that joins service types to one motorcycle's overrides. */
export const effectiveInterval = {
  intervalKm: overridable('intervalKm'),
  intervalMonths: overridable('intervalMonths'),
};

const offersService = sql`${units.active}
  and (${units.serviceTypeIds} is null or ${serviceTypes.id} = any(${units.serviceTypeIds}))`;

/** Of the units that offer the service: where the motorcycle was last booked, or the only one. */
const suggestedUnit = sql<string | null>`coalesce(
  (select ${units.id} from ${bookings} join ${units} on ${units.id} = ${bookings.unitId}
    where ${bookings.motorcycleId} = ${lines.motorcycleId} and ${offersService}
    order by ${bookings.startsAt} desc limit 1),
  (select (array_agg(${units.id}))[1] from ${units} where ${offersService} having count(*) = 1))`;

const lastOfEachService = prepared((db) => {
  const latest = db
    .selectDistinctOn([lines.motorcycleId, lines.serviceTypeId])
    .from(lines)
    .where(and(anyOfIds(lines.motorcycleId), isNotNull(lines.serviceTypeId)))
    // On the same day the workshop's line comes first, so that its next-due is kept.
    .orderBy(
      lines.motorcycleId,
      lines.serviceTypeId,
      desc(lines.date),
      desc(lines.source),
      sql`${lines.mileageKm} desc nulls last`,
    )
    .as('latest');
  return db
    .select({
      motorcycleId: latest.motorcycleId,
      serviceTypeId: serviceTypes.id,
      serviceName: serviceTypes.name,
      unitId: suggestedUnit,
      date: latest.date,
      mileageKm: latest.mileageKm,
      nextDueDate: latest.nextDueDate,
      nextDueKm: latest.nextDueKm,
      ...effectiveInterval,
    })
    .from(latest)
    .innerJoin(serviceTypes, and(eq(serviceTypes.id, latest.serviceTypeId), serviceTypes.active))
    .leftJoin(
      overrides,
      and(
        eq(overrides.motorcycleId, latest.motorcycleId),
        eq(overrides.serviceTypeId, serviceTypes.id),
      ),
    )
    .prepare('logbook_last_services');
});

/** At most two queries, however many motorcycles. */
export async function doneServices(
  db: Db,
  bikes: readonly Ridden[],
  now: Date,
): Promise<DoneService[]> {
  if (bikes.length === 0) return [];
  const rows = await lastOfEachService(db).execute({ ids: bikes.map((bike) => bike.id) });
  // Only a service that falls due by distance needs the pace, and so the readings.
  const byDistance = rows.filter((row) => (row.nextDueKm ?? row.intervalKm) !== null);
  const paced = new Set(byDistance.map((row) => row.motorcycleId));
  const readings = await pastReadings(
    db,
    bikes.filter((bike) => paced.has(bike.id)),
  );
  const ridings = new Map(
    bikes.map((bike) => {
      const current = currentReading(bike);
      return [bike.id, { current, kmPerDay: ridingPace(current, readings.get(bike.id) ?? []) }];
    }),
  );
  return rows.map(
    ({ motorcycleId, serviceTypeId, serviceName, unitId, intervalKm, intervalMonths, ...last }) => {
      const riding = ridings.get(motorcycleId);
      const due = riding && estimateDue(last, { intervalKm, intervalMonths }, riding, now);
      return {
        motorcycleId,
        serviceTypeId,
        last,
        due: due ? { ...due, serviceTypeId, serviceName, unitId } : null,
      };
    },
  );
}

/** The service that falls due first, by motorcycle id. A motorcycle with none is left out. */
export async function nearestDue(
  db: Db,
  bikes: readonly Ridden[],
  now: Date,
): Promise<Map<string, DueService>> {
  const nearest = new Map<string, DueService>();
  for (const { motorcycleId, due } of await doneServices(db, bikes, now)) {
    const other = nearest.get(motorcycleId);
    if (due && (!other || compareDue(due, other) < 0)) nearest.set(motorcycleId, due);
  }
  return nearest;
}
