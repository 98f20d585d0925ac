import type { Booking } from '@kickstand/contract';
import type { Answer, TestCaller } from '../../apps/api/src/testing/caller';
import type { Fixtures, Person, Workshop } from '../../apps/api/src/testing/fixtures';

export interface ReadyRider extends Person {
  /** Confirms a booking for this rider's bike: by default tomorrow at 10:00. */
  confirm(startsAt?: string, api?: TestCaller): Promise<Answer<Booking>>;
}

/** Riders with a bike each, who need only the API from here on. */
export function ridersReadyToBook(
  make: Fixtures,
  { unit, service }: Pick<Workshop, 'unit' | 'service'>,
  count: number,
): Promise<ReadyRider[]> {
  async function ready(): Promise<ReadyRider> {
    const rider = await make.rider();
    const { id: motorcycleId, mileageKm } = await make.motorcycle(rider);
    const wish = { motorcycleId, mileageKm, unitId: unit.id, serviceTypeId: service.id };
    return {
      ...rider,
      confirm: (startsAt = make.slot(unit, '10:00'), api = rider.api) =>
        api.createBooking({ body: { ...wish, startsAt } }),
    };
  }
  return Promise.all(Array.from({ length: count }, ready));
}
