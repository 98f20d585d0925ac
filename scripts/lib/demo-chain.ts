import { DAY, MINUTE } from '@kickstand/domain';
import { users } from '../../apps/api/src/db/schema/accounts';
import type { MotorcycleRow } from '../../apps/api/src/db/schema/motorcycles';
import { createApp } from '../../apps/api/src/http/app';
import { openServices } from '../../apps/api/src/services';
import type { Settings } from '../../apps/api/src/settings';
import { fixedClock, type TestClock } from '../../apps/api/src/testing/clock';
import {
  Fixtures,
  type Person,
  TEST_PASSWORD,
  type Workshop,
} from '../../apps/api/src/testing/fixtures';

export const DEMO_PASSWORD = TEST_PASSWORD;
export const DEMO_SIGN_INS = {
  rider: 'rider@example.com',
  staff: 'staff@example.com',
  admin: 'admin@example.com',
};

const RIDERS = [
  ['Rita Moreira', 'Yamaha MT-07', 'AB-12-CD'],
  ['Tiago Lopes', 'Honda CB500X', 'BF-48-QR'],
  ['Inês Faria', 'Vespa GTS 300', 'AZ-07-LM'],
  ['Omar Haddad', 'BMW R 1250 GS', 'CD-93-TV'],
] as const;
const SERVICES = [
  ['Oil change', 60],
  ['Brake service', 90],
  ['Full service', 180],
] as const;
const DAYS_SINCE_VISITS = [150, 75, 12];

interface Customer {
  rider: Person;
  bike: MotorcycleRow;
}

/** Books for the next day, then lets that day come and the work be done and rated. */
async function playVisit(
  make: Fixtures,
  clock: TestClock,
  workshop: Workshop,
  wish: Customer & { mileageKm: number },
  stars: number,
): Promise<void> {
  const { booking } = await make.booking(workshop, wish);
  clock.set(booking.startsAt);
  await make.changeStatus(workshop.staff, booking, { toStatus: 'in_progress' });
  clock.advance(booking.durationMinutes * MINUTE);
  await make.changeStatus(workshop.staff, booking, { toStatus: 'completed' });
  await wish.rider.api.createRating({ params: booking, body: { stars } });
}

async function buildChain(make: Fixtures, clock: TestClock): Promise<void> {
  const today = clock.now().getTime();
  const unit = await make.unit({ capacityPerSlot: 2 });
  await make.unit({ name: 'Ribeira Workshop', addressText: 'Rua das Flores 88', city: 'Porto' });
  await make.admin({ email: DEMO_SIGN_INS.admin });
  const staff = await make.staff(unit, { email: DEMO_SIGN_INS.staff });
  const services = await Promise.all(
    SERVICES.map(([name, durationMinutes]) => make.serviceType({ name, durationMinutes })),
  );

  for (const [index, [name, model, plate]] of RIDERS.entries()) {
    const rider = await make.rider(index === 0 ? { name, email: DEMO_SIGN_INS.rider } : { name });
    const bike = await make.motorcycle(rider, { model, plate });
    let mileageKm = bike.mileageKm;
    for (const [visit, service] of services.entries()) {
      clock.set(new Date(today - ((DAYS_SINCE_VISITS[visit] ?? 0) + index) * DAY));
      mileageKm += 1900 + 350 * index;
      await playVisit(
        make,
        clock,
        { unit, staff, service },
        { rider, bike, mileageKm },
        5 - ((index + visit) % 3),
      );
    }
    // The sample rider is left free to book; the others fill today's agenda.
    const service = services[index - 1];
    if (!service) continue;
    clock.set(new Date(today - DAY));
    await make.booking(
      { unit, staff, service },
      { rider, bike, mileageKm, startsAt: make.slot(unit, `1${2 * index}:00`) },
    );
  }
}

/** Fills an empty installation with a sample chain, its bookings made through the API. */
export async function seedDemo(settings: Settings): Promise<void> {
  const clock = fixedClock(new Date());
  const services = await openServices(
    { ...settings, logLevel: 'error' },
    { clock, mail: { send: async () => {} } },
  );
  try {
    if ((await services.database.db.$count(users)) > 0) return;
    const app = createApp(services);
    const make = new Fixtures(services, (path, init) =>
      app.fetch(new Request(`http://localhost${path}`, init), { clientAddress: '127.0.0.1' }),
    );
    await buildChain(make, clock);
  } finally {
    await services.close();
  }
}
