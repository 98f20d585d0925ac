import { expect, test } from 'vitest';
import { FAULTS } from '../support/faults/faults';
import { breachesIn, mailsDue } from '../support/faults/invariants';
import { endTrial, recovery, startTrial } from '../support/faults/trial';

const ROUNDS = Number(process.env.ROUNDS ?? 10);

test(`two instances under load come through ${ROUNDS} rounds of every fault`, async () => {
  const stage = await startTrial();
  for (let round = 0; round < ROUNDS; round++) {
    for (const fault of FAULTS.toSorted(() => Math.random() - 0.5)) {
      // In every other round, a fault strikes before the one before it has been got over.
      if (round % 2 === 0) await recovery(stage);
      await fault(stage);
    }
  }
  await recovery(stage);
  const evidence = await endTrial(stage);

  expect(breachesIn(evidence)).toEqual({});
  const due = new Set(evidence.claims.flatMap(mailsDue));
  console.table({
    ...stage.network.counts,
    booked: evidence.claims.filter((claim) => claim.booking).length,
    refused: evidence.claims.filter((claim) => !claim.booking).length,
    mails: due.size,
    'mails repeated': evidence.subjects.filter((subject) => due.has(subject)).length - due.size,
  });
});
