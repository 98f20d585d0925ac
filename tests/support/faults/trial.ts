import { expect } from 'vitest';
import { createCaller } from '../../../apps/api/src/testing/caller';
import { queryOnce } from '../../../apps/api/src/testing/cluster';
import { listen } from '../../../apps/api/src/testing/event-stream';
import { withDatabase } from '../databases';
import { sendTo } from '../http';
import { startDeployment } from './deployment';
import { type Evidence, gatherEvidence, watchBookings } from './evidence';
import { type Stage, until } from './faults';
import { createCustomers, Load, wishOf } from './load';
import { Network } from './network';

/** Starts two instances and a mixed load on them. */
export async function startTrial(): Promise<Stage> {
  const deployment = await startDeployment();
  const network = new Network(deployment.instances);
  await watchBookings(deployment.cluster.url);
  const load = new Load(network);
  const impatient = await withDatabase(
    deployment.env,
    async ({ make }) => {
      const [spare, ...customers] = await createCustomers(make);
      if (!spare) throw new Error('There are no customers');
      load.start(customers);
      return { ...spare, slots: [make.slot(spare.unit, '10:00', 9)] };
    },
    network.send,
  );
  return { ...deployment, network, load, impatient };
}

/** Waits until riders are getting through again, and have been for a while. */
export async function recovery({ load }: Stage): Promise<void> {
  const enough = load.claims.length + 30;
  await until(() => load.claims.length >= enough);
}

/** Each instance still takes bookings and tells the other's streams of them. */
async function expectLiveInstances({ instances, impatient }: Stage): Promise<void> {
  const callers = instances.map(({ url }) =>
    createCaller(sendTo(url), impatient.rider.accessToken),
  );
  for (const caller of callers) {
    const streams = await Promise.all(callers.map((each) => listen(each)));
    const { body: booking } = await caller.createBooking({ body: wishOf(impatient, 'afterwards') });
    for (const { events } of streams) await until(() => events.length > 0);
    await caller.changeBookingStatus({ params: booking, body: { toStatus: 'cancelled' } });
    await Promise.all(streams.map((stream) => stream.close()));
  }
}

/** Ends the load, lets the notices drain, and checks that every process is still well. */
export async function endTrial(stage: Stage, hurry?: () => Promise<unknown>): Promise<Evidence> {
  const { load, cluster, instances, killed } = stage;
  await load.stop();
  expect(load.surprises).toEqual([]);
  await expectLiveInstances(stage);
  await until(async () => {
    await hurry?.();
    const waiting = await queryOnce(cluster.url, "SELECT FROM deliveries WHERE state = 'pending'");
    return waiting.length === 0;
  });
  for (const instance of instances) expect(await instance.stop()).toBe(0);
  for (const instance of [...killed, ...instances]) {
    expect(instance.output().match(/.*"level":"error".*/g) ?? []).toEqual([]);
  }
  return gatherEvidence(stage, load.claims);
}
