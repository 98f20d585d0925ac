import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect } from 'vitest';
import type { Deployment } from './deployment';
import { type Customer, type Load, wishOf } from './load';
import type { Network } from './network';
import type { Fate } from './relay';

export interface Stage extends Deployment {
  readonly network: Network;
  readonly load: Load;
  /** Takes no part in the load, and gives up at the first 503. */
  readonly impatient: Customer;
}

export async function until(isDone: () => unknown): Promise<void> {
  await expect.poll(isDone, { timeout: 120_000, interval: 20 }).toBeTruthy();
}

/** Resolves as a transaction is about to commit. */
function nextCommit({ relay }: Stage): Promise<void> {
  return new Promise((resolve) => {
    relay.fateOf = ({ text }) => {
      if (text.includes('COMMIT')) resolve();
      return 'pass';
    };
  });
}

async function killAnInstance(stage: Stage): Promise<void> {
  await nextCommit(stage);
  await stage.replace(randomInt(stage.instances.length));
}

async function restartPostgres(stage: Stage): Promise<void> {
  await nextCommit(stage);
  await stage.cluster.stop();
  for (const { url } of stage.instances) {
    expect((await fetch(`${url}/api/v1/health`)).status).toBe(503);
  }
  await sleep(randomInt(1000));
  await stage.cluster.start();
}

/** Between two statements, before a commit arrives, and before its answer gets back. */
async function cutConnections({ relay }: Stage): Promise<void> {
  const cutsLeft = { statement: 20, commit: 20 };
  relay.fateOf = ({ text, inTransaction }): Fate => {
    const at = text.includes('COMMIT') ? 'commit' : 'statement';
    const isSpared = randomInt(at === 'commit' ? 3 : 20) > 0;
    if (!inTransaction || isSpared || cutsLeft[at] === 0) return 'pass';
    return cutsLeft[at]-- % 2 === 0 ? 'cut before' : 'cut after';
  };
  await until(() => cutsLeft.statement + cutsLeft.commit === 0);
}

/**
 * Holds a unit's lock for 11 seconds. One confirm first waits for its bike, so that its statement
 * is still within its own time limit, and could go on, when the lock comes free.
 */
async function holdALock({ cluster, impatient, load }: Stage): Promise<void> {
  const holder = new pg.Client(cluster.url);
  await holder.connect();
  await holder.query(`BEGIN; SELECT FROM units WHERE id = '${impatient.unit.id}' FOR UPDATE;
    SAVEPOINT bike; SELECT FROM motorcycles WHERE id = '${impatient.bike.id}' FOR UPDATE`);
  const key = randomUUID();
  const confirming = impatient.rider.api.createBooking({ body: wishOf(impatient, key) });
  await sleep(4000);
  await holder.query('ROLLBACK TO bike');
  const { status } = await confirming;
  await sleep(1000);
  await holder.end();
  expect(status).toBe(503);
  load.claims.push({ key, hasPhone: false, statuses: [], moves: 0 });
}

async function dropReplies({ network }: Stage): Promise<void> {
  const enough = network.counts.dropped + 80;
  network.dropsReplies = true;
  await until(() => network.counts.dropped >= enough);
  network.dropsReplies = false;
}

export const FAULTS = [killAnInstance, restartPostgres, cutConnections, holdALock, dropReplies];
