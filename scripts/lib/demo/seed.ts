import { sessions, users } from '../../../apps/api/src/db/schema/accounts';
import { createApp } from '../../../apps/api/src/http/app';
import { openServices } from '../../../apps/api/src/services';
import type { Settings } from '../../../apps/api/src/settings';
import { fixedClock, type TestClock } from '../../../apps/api/src/testing/clock';
import { Fixtures } from '../../../apps/api/src/testing/fixtures';
import { DEMO_SIGN_INS, MAIN_UNIT, OTHER_UNIT, SERVICES } from './cast';
import { playHistory } from './history';
import { playToday } from './today';

async function buildChain(make: Fixtures, clock: TestClock): Promise<void> {
  const unit = await make.unit(MAIN_UNIT);
  await make.unit(OTHER_UNIT);
  await make.admin({ email: DEMO_SIGN_INS.admin });
  const staff = await make.staff(unit, { email: DEMO_SIGN_INS.staff });
  const services = await Promise.all(SERVICES.map(({ type }) => make.serviceType(type)));
  const stage = {
    make,
    clock,
    now: clock.now().getTime(),
    workshops: services.map((service) => ({ unit, staff, service })),
  };
  await playToday(stage, await playHistory(stage));
}

/** Fills an empty installation with a sample chain, its bookings made through the API. */
export async function seedDemo(settings: Settings, now = new Date()): Promise<void> {
  const clock = fixedClock(now);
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
    // Or the sign-ins made above would show in each person's list of devices.
    await services.database.db.delete(sessions);
  } finally {
    await services.close();
  }
}
