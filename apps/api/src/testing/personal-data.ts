import type { Db } from '../db/database';
import { execute } from '../db/execute';
import { only } from '../db/rows';
import type { Fixtures, Person, Workshop } from './fixtures';

/** One telltale value for each place where a rider's data can end up. */
export const PERSONAL = {
  name: 'Zulmira Quaresma',
  email: 'zulmira@example.com',
  phone: '+351 912 345 678',
  plate: 'ZQ-77-XK',
  soldPlate: 'ZQ-11-OLD',
  model: 'Telltale 650',
  problem: 'telltale rattle',
  reason: 'telltale reason',
  update: 'telltale update',
  extraWork: 'telltale brake pads',
  workDone: 'telltale work done',
  comment: 'telltale comment',
  logbook: 'telltale logbook entry',
  pushToken: 'ExponentPushToken[telltale]',
};

/** Staff's note about that rider. It is erased with them, but is never theirs to read. */
export const INTERNAL_NOTE = 'telltale internal note';

/** A rider with a completed, a cancelled and a scheduled booking, who left all of `PERSONAL`. */
export async function riderWithHistory(make: Fixtures, workshop: Workshop): Promise<Person> {
  const { name, email, plate, model, problem, workDone, reason, pushToken } = PERSONAL;
  const rider = await make.rider({ name, email });
  await rider.api.registerDevice({ body: { platform: 'android', pushToken } });
  const bike = await make.motorcycle(rider, { plate, model });
  const wish = { rider, bike, problem, contactPhone: PERSONAL.phone };

  const { booking } = await make.booking(workshop, wish);
  const { staff } = workshop;
  const params = { id: booking.id };
  await make.changeStatus(staff, booking, { toStatus: 'in_progress' });
  await staff.api.postUpdate({ params, body: { text: PERSONAL.update } });
  await staff.api.addNote({ params, body: { text: INTERNAL_NOTE } });
  const proposal = { description: PERSONAL.extraWork, priceMinor: 4500 };
  const { body: detail } = await staff.api.proposeExtraWork({ params, body: proposal });
  await rider.api.answerExtraWork({
    params: { ...params, workId: only(detail.extraWork).id },
    body: { approved: true },
  });
  await make.changeStatus(staff, booking, { toStatus: 'completed', workDone, totalMinor: 9000 });
  await rider.api.createRating({ params, body: { stars: 4, comment: PERSONAL.comment } });
  await rider.api.createLogbookEntry({
    params: bike,
    body: { date: '2027-01-11', description: PERSONAL.logbook },
  });

  const sold = await make.motorcycle(rider, { plate: PERSONAL.soldPlate });
  const calledOff = await make.booking(workshop, {
    rider,
    bike: sold,
    startsAt: make.slot(workshop.unit, '11:00'),
  });
  await make.changeStatus(workshop.staff, calledOff.booking, { toStatus: 'cancelled', reason });

  await rider.api.createBooking({
    idempotencyKey: 'telltale key',
    body: {
      ...booking,
      motorcycleId: bike.id,
      startsAt: make.slot(workshop.unit, '12:00'),
      problem,
    },
  });
  return rider;
}

/** Searches every column of every table, in the job queue's schema too. */
export async function tablesHolding(db: Db, text: string): Promise<string[]> {
  const tables = await execute(
    db,
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  const searches = tables.rows.map(
    ({ name }) =>
      `SELECT '${name}' AS name FROM ${name} t WHERE strpos(lower((t.*)::text), lower($1)) > 0`,
  );
  const { rows } = await execute(db, `${searches.join(' UNION ')} ORDER BY 1`, [text]);
  return rows.map(({ name }) => String(name));
}
