import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { only } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { bookings } from '../../db/schema/bookings';
import { type GuestRow, guests } from '../../db/schema/guests';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import { phoneTail, searchKey } from '../../db/schema/search';
import type { Input } from '../../http/context';
import { found } from '../../http/problem';
import { type Keeper, lockGarage, refuseIfGarageFull, withSamePlate } from '../bookings/keeper';
import { lockGuest, lockOwner } from '../bookings/locks';

type Request = Input<'bookAtCounter'>['body'];

/** Staff book only for a rider who has been to their unit, or whose address they were given. */
async function isKnownRider(
  tx: Tx,
  unitId: string,
  ownerId: string,
  email?: string,
): Promise<boolean> {
  const [known] = await (email
    ? tx
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, ownerId), eq(users.email, email)))
    : tx
        .select({ id: bookings.id })
        .from(bookings)
        .where(and(eq(bookings.ownerId, ownerId), eq(bookings.unitId, unitId)))
        .limit(1));
  return known !== undefined && lockOwner(tx, ownerId);
}

/** A guest who calls again under the same name and number is the same guest. */
async function guestNamed(tx: Tx, values: typeof guests.$inferInsert): Promise<GuestRow> {
  const [known] = await tx
    .select()
    .from(guests)
    .where(
      and(
        eq(guests.unitId, values.unitId),
        eq(phoneTail(guests.phone), phoneTail(sql`${values.phone}::text`)),
        eq(guests.nameKey, searchKey(sql`${values.name}::text`)),
      ),
    )
    .limit(1)
    .for('no key update');
  return known ?? only(await tx.insert(guests).values(values).returning());
}

/** Finds or makes the customer and locks them. For a guest, also gives the number to call. */
export async function lockCustomer(
  tx: Tx,
  unitId: string,
  { customerId, email, name, phone }: Request,
  now: Date,
): Promise<{ keeper: Keeper; phone?: string | null }> {
  if (customerId && (await isKnownRider(tx, unitId, customerId, email))) {
    return { keeper: { ownerId: customerId }, phone };
  }
  const guest = found(
    customerId
      ? await lockGuest(tx, customerId, unitId)
      : name && phone
        ? await guestNamed(tx, { unitId, name, phone, createdAt: now })
        : undefined,
  );
  if (phone && phone !== guest.phone)
    await tx.update(guests).set({ phone }).where(eq(guests.id, guest.id));
  return { keeper: { guestId: guest.id }, phone: phone ?? guest.phone };
}

/** The customer's motorcycle, locked: the one chosen, the one with that plate, or else a new one. */
export async function lockCustomersMotorcycle(
  tx: Tx,
  keeper: Keeper,
  request: Request,
  now: Date,
): Promise<MotorcycleRow> {
  const { motorcycleId, model, plate } = request;
  const garage = await lockGarage(tx, keeper);
  if (motorcycleId || !model || !plate) return found(garage.find(({ id }) => id === motorcycleId));
  const known = withSamePlate(garage, plate);
  if (known) return known;
  refuseIfGarageFull(garage.length);
  const values = {
    ...keeper,
    model,
    plate,
    mileageKm: 0,
    mileageAt: now,
    createdAt: now,
    updatedAt: now,
  };
  return only(await tx.insert(motorcycles).values(values).returning());
}
