import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { BodyOf } from '@kickstand/contract';
import type { BookingStatus } from '@kickstand/domain';
import type { MotorcycleRow } from '../../../apps/api/src/db/schema/motorcycles';
import type { ServiceTypeRow, UnitRow } from '../../../apps/api/src/db/schema/units';
import type { Answer } from '../../../apps/api/src/testing/caller';
import type { Fixtures, Person } from '../../../apps/api/src/testing/fixtures';
import { anyOf, type Network } from './network';

// Few enough that riders compete for every slot, and each limit is sometimes the one that binds.
export const CAPACITY = 2;
export const LIFTS = 3;
const RIDERS_PER_UNIT = 10;
const SLOTS = [
  ['09:00', 2],
  ['10:00', 2],
  ['11:00', 2],
  ['09:00', 3],
] as const;

const ENDINGS: readonly BookingStatus[][] = [
  ['cancelled'],
  ['no_show'],
  ['in_progress', 'completed'],
  ['in_progress', 'completed'],
];

/** What one attempt to book was told. Its key is also the booking's `problem`, to be found by. */
export interface Claim {
  readonly key: string;
  readonly hasPhone: boolean;
  /** Absent if it was refused. */
  booking?: { id: string; protocol: string; startsAt: string };
  readonly statuses: BookingStatus[];
  moves: number;
}

export interface Customer {
  readonly rider: Person;
  readonly bike: MotorcycleRow;
  readonly hasPhone: boolean;
  readonly staff: Person;
  readonly unit: UnitRow;
  readonly services: readonly ServiceTypeRow[];
  readonly slots: readonly string[];
}

export async function createCustomers(make: Fixtures): Promise<Customer[]> {
  const services = [await make.serviceType(), await make.serviceType({ durationMinutes: 120 })];
  const customers: Customer[] = [];
  for (const name of ['Alfama', 'Belém']) {
    const unit = await make.unit({ name, capacityPerSlot: CAPACITY, lifts: LIFTS });
    const slots = SLOTS.map(([time, daysAhead]) => make.slot(unit, time, daysAhead));
    for (let count = 0; count < RIDERS_PER_UNIT; count++) {
      const [rider, staff] = [await make.rider(), await make.staff(unit)];
      const hasPhone = count % 2 === 0;
      if (hasPhone)
        await rider.api.registerDevice({ body: { platform: 'ios', pushToken: rider.id } });
      const bike = await make.motorcycle(rider);
      customers.push({ rider, bike, hasPhone, staff, unit, services, slots });
    }
  }
  return customers;
}

export function wishOf(
  { bike, unit, services, slots }: Customer,
  key: string,
): BodyOf<'createBooking'> {
  return {
    motorcycleId: bike.id,
    mileageKm: bike.mileageKm,
    unitId: unit.id,
    serviceTypeId: anyOf(services).id,
    startsAt: anyOf(slots),
    problem: key,
  };
}

/** Riders and staff who browse, book, move, cancel, start and complete, and note every answer. */
export class Load {
  readonly claims: Claim[] = [];
  /** Answers that no fault excuses. */
  readonly surprises: string[] = [];
  #running: Promise<void>[] = [];
  #stopping = false;

  constructor(private readonly network: Network) {}

  start(customers: readonly Customer[]): void {
    this.#running = customers.map(async (customer) => {
      while (!this.#stopping) {
        await this.#visit(customer).catch((error) => this.surprises.push(String(error)));
        await sleep(randomInt(200));
      }
    });
  }

  /** Leaves the bookings under way as they are, so that every status is there to be checked. */
  async stop(): Promise<void> {
    this.#stopping = true;
    await Promise.all(this.#running);
  }

  async #ask<Body>(call: () => Promise<Answer<Body>>, refusal?: string): Promise<Body | undefined> {
    const { status, body } = await this.network.persist(call);
    if (status < 300) return body;
    if (body.code !== refusal) throw new Error(`${status} ${body.code} from ${call}`);
    return undefined;
  }

  async #visit(customer: Customer): Promise<void> {
    const { rider, staff, unit, hasPhone } = customer;
    const claim: Claim = { key: randomUUID(), hasPhone, statuses: [], moves: 0 };
    const request = { idempotencyKey: claim.key, body: wishOf(customer, claim.key) };
    const query = { date: request.body.startsAt.slice(0, 10) };
    await this.#ask(() => rider.api.listSlots({ params: unit, query }));
    const booking = await this.#ask(() => rider.api.createBooking(request), 'slot_taken');
    this.claims.push(claim);
    if (!booking) return;
    claim.booking = booking;
    claim.statuses.push('scheduled');

    await this.#ask(() => staff.api.getAgenda({ params: unit, query }));
    if (randomInt(2) === 0) await this.#move(customer, claim, booking);
    for (const status of anyOf(ENDINGS)) {
      await sleep(randomInt(600));
      if (this.#stopping) return;
      await this.#changeStatus(status === 'cancelled' ? rider : staff, booking.id, status);
      claim.statuses.push(status);
    }
    await this.#ask(() => rider.api.listBookings({ query: { limit: 5 } }));
  }

  async #move(
    { rider, slots }: Customer,
    claim: Claim,
    from: { id: string; startsAt: string },
  ): Promise<void> {
    const body = { startsAt: anyOf(slots.filter((slot) => slot !== from.startsAt)) };
    const moved = await this.#ask(
      () => rider.api.rescheduleBooking({ params: from, body }),
      'slot_taken',
    );
    if (!moved) return;
    claim.booking = moved;
    claim.moves++;
  }

  /** A repeat of a change that went through is refused, and the booking then shows the change. */
  async #changeStatus({ api }: Person, id: string, toStatus: BookingStatus): Promise<void> {
    const change = { params: { id }, body: { toStatus } };
    const booking =
      (await this.#ask(() => api.changeBookingStatus(change), 'illegal_transition')) ??
      (await this.#ask(() => api.getBooking({ params: { id } })));
    if (booking?.status !== toStatus)
      throw new Error(`${id} is ${booking?.status}, not ${toStatus}`);
  }
}
