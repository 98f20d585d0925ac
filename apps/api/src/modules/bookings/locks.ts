import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { prepared } from '../../db/prepared';
import { users } from '../../db/schema/accounts';
import { type BookingRow, bookings, unitDays } from '../../db/schema/bookings';
import { type GuestRow, guests } from '../../db/schema/guests';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import { type UnitRow, units } from '../../db/schema/units';
import { found } from '../../http/problem';

// Every transaction takes its locks in this file's order, so none can wait on another in a circle:
// owner, motorcycle, unit, unit-day, booking, and last the protocol counter.

const id = sql.placeholder('id');

const ownerForShare = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, 'owner')))
    .for('share')
    .prepare('owner_for_share'),
);

/** Keeps a rider's account from being deleted or made staff. False if that has already happened. */
export async function lockOwner(tx: Tx, ownerId: string): Promise<boolean> {
  return (await ownerForShare(tx).execute({ id: ownerId })).length > 0;
}

/** A guest stands where an owner would. Undefined if they are another unit's, or are gone. */
export async function lockGuest(
  tx: Tx,
  guestId: string,
  unitId?: string,
): Promise<GuestRow | undefined> {
  const [guest] = await tx.select().from(guests).where(eq(guests.id, guestId)).for('no key update');
  return unitId === undefined || guest?.unitId === unitId ? guest : undefined;
}

const motorcycleForUpdate = prepared((db) =>
  db
    .select()
    .from(motorcycles)
    .where(eq(motorcycles.id, id))
    .for('no key update')
    .prepare('motorcycle_for_update'),
);

export async function lockMotorcycle(tx: Tx, bikeId: string): Promise<MotorcycleRow | undefined> {
  return (await motorcycleForUpdate(tx).execute({ id: bikeId }))[0];
}

/** Locks a rider and one of their motorcycles. Anyone else's is not found. */
export async function lockOwnMotorcycle(
  tx: Tx,
  ownerId: string,
  bikeId: string,
): Promise<MotorcycleRow> {
  const [isOwner, bike] = await Promise.all([lockOwner(tx, ownerId), lockMotorcycle(tx, bikeId)]);
  return found(isOwner && bike?.ownerId === ownerId ? bike : undefined);
}

const unitForShare = prepared((db) =>
  db.select().from(units).where(eq(units.id, id)).for('share').prepare('unit_for_share'),
);

/** Bookings share this lock; a change to the unit's hours or closures waits for all of them. */
export async function lockUnit(tx: Tx, unitId: string): Promise<UnitRow> {
  return found((await unitForShare(tx).execute({ id: unitId }))[0]);
}

// Creates the row or, finding it there, locks it: an upsert locks even a row that it leaves alone.
const unitDayForUpdate = prepared((db) =>
  db
    .insert(unitDays)
    .values({ unitId: id, date: sql.placeholder('date') })
    .onConflictDoUpdate({
      target: [unitDays.unitId, unitDays.date],
      set: { date: sql`excluded.date` },
      setWhere: sql`false`,
    })
    .prepare('unit_day_for_update'),
);

export async function lockUnitDay(tx: Tx, unitId: string, date: string): Promise<void> {
  await unitDayForUpdate(tx).execute({ id: unitId, date });
}

const bookingForUpdate = prepared((db) =>
  db
    .select()
    .from(bookings)
    .where(eq(bookings.id, id))
    .for('no key update')
    .prepare('booking_for_update'),
);

export async function lockBookingRow(tx: Tx, bookingId: string): Promise<BookingRow> {
  return found((await bookingForUpdate(tx).execute({ id: bookingId }))[0]);
}

/** The locks that come before a booking's own: those of its owner and motorcycle, if it has them. */
export async function lockKeepers(
  tx: Tx,
  { ownerId, motorcycleId }: Pick<BookingRow, 'ownerId' | 'motorcycleId'>,
): Promise<void> {
  await Promise.all([
    ownerId && lockOwner(tx, ownerId),
    motorcycleId && lockMotorcycle(tx, motorcycleId),
  ]);
}
