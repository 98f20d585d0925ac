import { expect, test } from 'vitest';
import { queryOnce } from '../../apps/api/src/testing/cluster';
import { CRON_SECRET } from '../support/faults/deployment';
import { FAULTS } from '../support/faults/faults';
import { breachesIn, INVARIANTS } from '../support/faults/invariants';
import { CAPACITY, LIFTS } from '../support/faults/load';
import { endTrial, recovery, startTrial } from '../support/faults/trial';

/** Spares the minute after which a dead process's jobs are taken over. The soak run waits for it. */
async function expireClaims({ cluster, instances }) {
  await queryOnce(
    cluster.url,
    `UPDATE pgboss.job SET started_on = started_on - expire_in
     WHERE state = 'active' AND started_on < now() - interval '5 seconds'`,
  );
  const headers = { authorization: `Bearer ${CRON_SECRET}` };
  await fetch(`${instances[0].url}/api/jobs`, { headers });
}

/** Ways to spoil what a trial left behind, each with the one invariant that must notice. */
function forgeries(evidence) {
  const { claims, bookings, subjects } = evidence;
  const { key, booking } = claims.find((claim) => claim.hasPhone && claim.statuses.length > 1);
  const row = bookings.find(({ id }) => id === booking.id);
  const others = bookings.filter((each) => each !== row);
  const altered = (change) => ({ bookings: [...others, { ...row, ...change }] });
  const refused = claims.find((claim) => !claim.booking);
  return [
    ['acknowledgedBookingsExistOnce', { bookings: others }],
    ['acknowledgedBookingsExistOnce', { bookings: [...bookings, { ...row, id: 'twin', key }] }],
    ['acknowledgedBookingsExistOnce', altered({ startsAt: new Date(0) })],
    ['refusedBookingsDoNotExist', { bookings: [...bookings, { ...row, key: refused.key }] }],
    ['statusesMatchTheirEvents', altered({ status: 'scheduled' })],
    ['statusesMatchTheirEvents', altered({ events: [...row.events, row.events.at(-1)] })],
    ['everyNoticeWasSent', altered({ pushesSent: row.pushesSent - 1 })],
    ['everyNoticeWasSent', altered({ notices: row.notices + 1 })],
    ['everyNoticeWasSent', { subjects: subjects.filter((s) => !s.endsWith(booking.protocol)) }],
  ];
}

test('two instances under load come through each fault with nothing lost, doubled or overbooked', async () => {
  const stage = await startTrial();
  for (const fault of FAULTS) {
    await recovery(stage);
    await fault(stage);
  }
  await recovery(stage);
  const evidence = await endTrial(stage, () => expireClaims(stage));

  expect(breachesIn(evidence)).toEqual({});
  expect(stage.network.counts.unavailable).toBeGreaterThan(0);

  // The load reached both limits, and the checks notice when they should.
  expect(INVARIANTS.noSlotExceedsCapacity(evidence, CAPACITY - 1)).not.toEqual([]);
  expect(INVARIANTS.noMomentExceedsLifts(evidence, LIFTS - 1)).not.toEqual([]);
  for (const [invariant, forgery] of forgeries(evidence)) {
    expect(Object.keys(breachesIn({ ...evidence, ...forgery }))).toEqual([invariant]);
  }
});
