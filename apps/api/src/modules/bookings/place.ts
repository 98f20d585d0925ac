import { randomUUID } from 'node:crypto';
import { type BookingSource, mileageRefusal } from '@kickstand/domain';
import { offersService } from '@kickstand/domain/scheduling/offer';
import { wallClock } from '@kickstand/domain/scheduling/zone';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { placeholders, prepared } from '../../db/prepared';
import { only } from '../../db/rows';
import { type BookingRow, bookings, isActiveStatus } from '../../db/schema/bookings';
import type { MotorcycleRow } from '../../db/schema/motorcycles';
import { type ServiceTypeRow, serviceTypes, type UnitRow } from '../../db/schema/units';
import type { Context, Handler } from '../../http/context';
import { fieldProblem, found, Problem } from '../../http/problem';
import { announceBooking } from '../notices/announce';
import { reserveSlot } from '../scheduling/reserve';
import { recordStatusEvent } from './events';
import { type Attempt, attemptOf, earlierBooking } from './idempotency';
import { lockOwnMotorcycle, lockUnit, lockUnitDay } from './locks';
import { recordReading } from './mileage';
import { nextProtocol } from './protocol';

export interface BookingRequest {
  /** Already locked, after its owner. */
  readonly motorcycle: MotorcycleRow;
  readonly unitId: string;
  readonly serviceTypeId: string;
  readonly source: BookingSource;
  /** Without one, the last reading stands and no new one is recorded. */
  readonly mileageKm?: number | null;
  readonly startsAt: Date;
  readonly problem?: string | null;
  readonly contactPhone?: string | null;
  readonly attempt?: Attempt;
}

const id = sql.placeholder('id');

const serviceTypeById = prepared((db) =>
  db.select().from(serviceTypes).where(eq(serviceTypes.id, id)).prepare('service_type_by_id'),
);

const activeBookingOfMotorcycle = prepared((db) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.motorcycleId, id), isActiveStatus(bookings.status)))
    .prepare('active_booking_of_motorcycle'),
);

const NEW_BOOKING = [
  'id',
  'protocol',
  'ownerId',
  'guestId',
  'motorcycleId',
  'unitId',
  'serviceTypeId',
  'source',
  'plate',
  'model',
  'serviceName',
  'durationMinutes',
  'timezone',
  'mileageKm',
  'startsAt',
  'localDate',
  'localTime',
  'problem',
  'contactPhone',
  'idempotencyKey',
  'requestDigest',
  'createdAt',
  'scheduledAt',
] as const;

const insertBooking = prepared((db) =>
  db.insert(bookings).values(placeholders(NEW_BOOKING)).returning().prepare('insert_booking'),
);

/** Everything but the slot. An active booking is named first: its slot may be the one asked for. */
async function checkRequest(
  tx: Tx,
  { motorcycle, unitId, serviceTypeId, mileageKm }: BookingRequest,
): Promise<{ unit: UnitRow; service: ServiceTypeRow }> {
  const [unit, [serviceRow], [active]] = await Promise.all([
    lockUnit(tx, unitId),
    serviceTypeById(tx).execute({ id: serviceTypeId }),
    activeBookingOfMotorcycle(tx).execute({ id: motorcycle.id }),
  ]);
  const service = found(serviceRow);
  if (active) throw new Problem(409, 'motorcycle_already_booked');
  if (!unit.active) throw new Problem(409, 'unit_inactive');
  if (!offersService(unit, service)) throw new Problem(409, 'service_unavailable');
  const tooLow = mileageKm != null && mileageRefusal(mileageKm, motorcycle);
  if (tooLow) throw fieldProblem('mileageKm', tooLow);
  return { unit, service };
}

/** Makes a booking, for a rider or for staff, with its event and its notices. */
export async function placeBooking(
  ctx: Context,
  tx: Tx,
  request: BookingRequest,
): Promise<BookingRow> {
  const { motorcycle, source, mileageKm, startsAt } = request;
  const { unit, service } = await checkRequest(tx, request);
  const { durationMinutes } = service;
  const local = wallClock(startsAt, unit.timezone);
  // A walk-in is never refused, but it takes a lift, so it waits its turn to change the day.
  if (source === 'walk_in') await lockUnitDay(tx, unit.id, local.localDate);
  else await reserveSlot(tx, unit, { start: startsAt.getTime(), durationMinutes }, ctx.now);

  const bookingId = randomUUID();
  const [, protocol] = await Promise.all([
    mileageKm != null &&
      recordReading(tx, { motorcycleId: motorcycle.id, bookingId, mileageKm }, ctx.now),
    nextProtocol(tx, wallClock(ctx.now, unit.timezone).localDate),
  ]);
  const values = {
    id: bookingId,
    protocol,
    ownerId: motorcycle.ownerId,
    guestId: motorcycle.guestId,
    motorcycleId: motorcycle.id,
    unitId: unit.id,
    serviceTypeId: service.id,
    source,
    plate: motorcycle.plate,
    model: motorcycle.model,
    serviceName: service.name,
    durationMinutes,
    timezone: unit.timezone,
    mileageKm: mileageKm ?? motorcycle.mileageKm,
    startsAt,
    ...local,
    problem: request.problem,
    contactPhone: request.contactPhone,
    idempotencyKey: request.attempt?.idempotencyKey,
    requestDigest: request.attempt?.requestDigest,
    status: 'scheduled' as const,
    cancelReason: null,
    createdAt: ctx.now,
    scheduledAt: ctx.now,
  };
  // The whole chain now waits for the protocol counter, so the rest takes one round trip.
  const [inserted] = await Promise.all([
    insertBooking(tx).execute(values),
    recordStatusEvent(ctx, tx, null, values),
    announceBooking(ctx, tx, values, 'booked'),
  ]);
  return only(inserted);
}

export const createBooking: Handler<'createBooking'> = (ctx, input) =>
  ctx.transaction(async (tx) => {
    const attempt = attemptOf(ctx.actor, input);
    const earlier = await earlierBooking(tx, attempt);
    if (earlier) return earlier;
    const motorcycle = await lockOwnMotorcycle(tx, ctx.actor.id, input.body.motorcycleId);
    return placeBooking(ctx, tx, { ...input.body, motorcycle, source: 'online', attempt });
  });
