import { MAX_MOTORCYCLES } from '@kickstand/contract';
import { eq, type SQL } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import type { bookings } from '../../db/schema/bookings';
import { type MotorcycleRow, motorcycles } from '../../db/schema/motorcycles';
import { Problem } from '../../http/problem';

/** Whose bookings and motorcycles: a rider's or a guest's. */
export type Keeper = { readonly ownerId: string } | { readonly guestId: string };

export function keptBy(table: typeof bookings | typeof motorcycles, keeper: Keeper): SQL {
  return 'ownerId' in keeper
    ? eq(table.ownerId, keeper.ownerId)
    : eq(table.guestId, keeper.guestId);
}

/** Locks all of a keeper's motorcycles. The keeper's own row comes first. */
export function lockGarage(tx: Tx, keeper: Keeper): Promise<MotorcycleRow[]> {
  return tx
    .select()
    .from(motorcycles)
    .where(keptBy(motorcycles, keeper))
    .orderBy(motorcycles.id)
    .for('no key update');
}

/** One person writes a plate with its hyphens and the next without. */
export function withSamePlate(
  garage: readonly MotorcycleRow[],
  plate: string,
): MotorcycleRow | undefined {
  const bare = (written: string): string => written.replaceAll('-', '');
  return (
    garage.find((bike) => bike.plate === plate) ??
    garage.find((bike) => bare(bike.plate) === bare(plate))
  );
}

export function refuseIfGarageFull(size: number): void {
  if (size >= MAX_MOTORCYCLES)
    throw new Problem(409, 'garage_full', { values: { max: MAX_MOTORCYCLES } });
}
