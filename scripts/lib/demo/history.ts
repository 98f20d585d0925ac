import { DAY, MINUTE } from '@kickstand/domain';
import type { MotorcycleRow } from '../../../apps/api/src/db/schema/motorcycles';
import type { TestClock } from '../../../apps/api/src/testing/clock';
import type { Fixtures, Person, Workshop } from '../../../apps/api/src/testing/fixtures';
import { DEMO_SIGN_INS, RIDERS, SERVICES } from './cast';

export interface Stage {
  make: Fixtures;
  clock: TestClock;
  /** The real time, in epoch milliseconds. */
  now: number;
  /** The main unit, once for each of `SERVICES`. */
  workshops: Workshop[];
}

export interface Regular {
  rider: Person;
  bike: MotorcycleRow;
  mileageKm: number;
}

/** Each rider books each service, comes in, and rates it. */
export async function playHistory({ make, clock, now, workshops }: Stage): Promise<Regular[]> {
  const regulars: Regular[] = [];
  for (const [index, { name, comment, ...owns }] of RIDERS.entries()) {
    clock.set(new Date(now - 200 * DAY));
    const rider = await make.rider(index === 0 ? { name, email: DEMO_SIGN_INS.rider } : { name });
    const bike = await make.motorcycle(rider, owns.bike);
    const regular = { rider, bike, mileageKm: bike.mileageKm };
    for (const [visit, { daysAgo, workDone, totalMinor }] of SERVICES.entries()) {
      const workshop = workshops[visit] as Workshop;
      clock.set(new Date(now - (daysAgo + index) * DAY));
      regular.mileageKm += 1900 + 350 * index;
      const { booking } = await make.booking(workshop, regular);
      clock.set(booking.startsAt);
      await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
      clock.advance(booking.durationMinutes * MINUTE);
      await make.changeStatus(workshop.staff, booking, {
        toStatus: 'completed',
        workDone,
        totalMinor,
      });
      const body = { stars: 5 - ((index + visit) % 3), comment: visit === 0 ? comment : null };
      await rider.api.createRating({ params: booking, body });
    }
    const [newest] = (await rider.api.listNotices()).body.items;
    if (newest) await rider.api.markNoticesRead({ body: { throughId: newest.id } });
    regulars.push(regular);
  }
  return regulars;
}
