import type { Role } from '@kickstand/domain';
import { eq } from 'drizzle-orm';
import { execute } from '../db/execute';
import { only } from '../db/rows';
import { motorcycles } from '../db/schema/motorcycles';
import { ratings } from '../db/schema/ratings';
import { lastCode } from './accounts';
import type { TestApi } from './api';
import type { Answer } from './caller';
import { bodyOf, type Person, TEST_PASSWORD } from './fixtures';
import { INTERNAL_NOTE, PERSONAL, riderWithHistory } from './personal-data';

function first<Item>(answer: Answer<{ items: Item[] }>): Item {
  return only(bodyOf(answer).items.slice(0, 1));
}

/** One rider at one unit, with a record of every kind that a route can name. */
export async function buildScene(api: TestApi) {
  const { make, nobody, db } = api;
  const workshop = await make.workshop({ capacityPerSlot: 3, lifts: 3 });
  const { unit, service, staff } = workshop;
  const rider = await riderWithHistory(make, workshop);
  const owned = rider.api;
  const bike = only(
    await db.select().from(motorcycles).where(eq(motorcycles.plate, PERSONAL.plate)),
  );
  const params = { id: bike.id };
  const anotherBike = (plate: string) => make.motorcycle(rider, { plate, model: PERSONAL.model });

  const bookingIn = async (status: 'scheduled' | 'completed') =>
    first(await owned.listBookings({ query: { status } }));
  const [scheduled, rated] = [await bookingIn('scheduled'), await bookingIn('completed')];
  const idleBike = await anotherBike('ZQ-22-IDLE');
  const { booking: unrated } = await make.completedBooking(workshop, { rider, bike: idleBike });
  const { booking: alsoRated } = await make.completedBooking(workshop, {
    rider,
    bike: await anotherBike('ZQ-44-DONE'),
  });
  const { booking: started } = await make.booking(workshop, {
    rider,
    bike: await anotherBike('ZQ-33-BUSY'),
  });
  await make.changeStatus(staff, started, { toStatus: 'in_progress' });

  await staff.api.addNote({ params: scheduled, body: { text: INTERNAL_NOTE } });
  const proposal = { description: PERSONAL.extraWork, priceMinor: 4500 };
  const { extraWork } = bodyOf(
    await staff.api.proposeExtraWork({ params: scheduled, body: proposal }),
  );
  const guestBooking = await make.guestBooking(workshop);

  const entry = { date: '2027-02-01', description: PERSONAL.logbook };
  const closure = { from: '2027-03-25T08:00', to: '2027-03-25T12:00', reason: PERSONAL.reason };
  const device = { platform: 'ios', pushToken: PERSONAL.pushToken } as const;
  const records = {
    unit,
    bike,
    idleBike,
    scheduled,
    started,
    rated,
    unrated,
    guestBooking,
    extraWork: only(extraWork),
    claimCode: bodyOf(await staff.api.issueClaimCode({ params: guestBooking })).code,
    entry: bodyOf(await owned.createLogbookEntry({ params, body: entry })),
    closure: bodyOf(await staff.api.createClosure({ params: unit, body: closure })),
    device: bodyOf(await owned.registerDevice({ body: device })),
    notice: first(await owned.listNotices()),
    link: bodyOf(await owned.createRecordLink({ params })),
  };

  const newcomer = { name: 'Nuno Reis', email: 'nuno@example.com', password: TEST_PASSWORD };
  await nobody.signUp({ body: newcomer });
  const signUpCode = await lastCode(api);
  await nobody.forgotPassword({ body: { email: rider.email } });
  const resetCode = await lastCode(api);

  // With two of everything, each list has a second page.
  await make.insert(ratings, {
    bookingId: alsoRated.id,
    unitId: unit.id,
    stars: 3,
    createdAt: api.clock.now(),
  });
  const admin = await make.admin();
  for (const intervalMonths of [6, 12]) {
    await admin.api.updateServiceType({ params: service, body: { intervalMonths } });
  }

  const insiders: Record<Role, Person> = { owner: rider, staff, admin };
  return {
    ...records,
    service,
    insiders,
    /** A rider with no bike and no booking. */
    bystander: await make.rider(),
    newcomer: { ...newcomer, code: signUpCode },
    resetCode,
    /** The id of everything here that is the rider's or the unit's. */
    ids: await idsInUse(api, [service.id]),
  };
}
export type Scene = Awaited<ReturnType<typeof buildScene>>;

async function idsInUse({ db }: TestApi, except: string[]): Promise<string[]> {
  const { rows: tables } = await execute(
    db,
    `SELECT format('SELECT id FROM %I', table_name) AS query FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'id' AND data_type = 'uuid'`,
  );
  const { rows } = await execute(db, tables.map(({ query }) => query).join(' UNION '));
  return rows.map(({ id }) => String(id)).filter((id) => !except.includes(id));
}
