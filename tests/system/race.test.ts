import { expect, test } from 'vitest';
import { bookings } from '../../apps/api/src/db/schema/bookings';
import { createCaller } from '../../apps/api/src/testing/caller';
import { newInstallation, withDatabase } from '../support/databases';
import { sendTo } from '../support/http';
import { startApiProcess } from '../support/processes';
import { ridersReadyToBook } from '../support/riders';

const RIDERS = 50;
const ROUNDS = 20;

test('50 riders confirming one last slot through two processes make one booking, 20 rounds of 20', async () => {
  const env = await newInstallation('postgres');
  const servers = await Promise.all([startApiProcess(env), startApiProcess(env)]);

  await withDatabase(env, async ({ database, make }) => {
    const workshop = await make.workshop({ capacityPerSlot: 1 });
    // A winner's bike cannot be booked again, so a spare rider takes that place.
    let riders = await ridersReadyToBook(make, workshop, RIDERS + ROUNDS);
    for (let round = 1; round <= ROUNDS; round++) {
      const slot = make.slot(workshop.unit, '10:00', round);
      const answers = await Promise.all(
        riders
          .slice(0, RIDERS)
          .map((rider, index) =>
            rider.confirm(slot, createCaller(sendTo(servers[index % 2].url), rider.accessToken)),
          ),
      );
      const outcomes = answers.map(({ status, body }) => (status === 201 ? 'booked' : body.code));
      expect(outcomes.toSorted()).toEqual(['booked', ...Array(RIDERS - 1).fill('slot_taken')]);
      expect(await database.db.$count(bookings)).toBe(round);
      riders = riders.toSpliced(outcomes.indexOf('booked'), 1);
    }
  });
});
