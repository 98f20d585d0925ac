import PgBoss from 'pg-boss';
import type { Clock } from '../clock';
import type { Database, Db } from '../db/database';
import { execute } from '../db/execute';
import { lockSchema } from '../db/migrate';

export const QUEUES = ['push', 'mail'] as const;
export type QueueName = (typeof QUEUES)[number];

/** A job is nothing but the id of what it concerns, so the queue holds no personal data. */
export interface Job {
  queue: QueueName;
  id: string;
  dueAt: Date;
}

export interface JobQueue {
  /** A job that is already in its queue is left as it is. */
  add(db: Db, jobs: Job[]): Promise<void>;
  /** Claims due jobs. One that is not removed within a minute is offered again after `recover`. */
  take(queue: QueueName, count: number): Promise<string[]>;
  remove(db: Db, queue: QueueName, ids: string[]): Promise<void>;
  /** Frees the jobs of a process that died while it held them. */
  recover(): Promise<void>;
}

const CLAIM_SECONDS = 60;
/** Whoever adds a job decides when to give up on it, so the queue itself never does. */
const RECOVERY_LIMIT = 100_000;

/** pg-boss without its timers, so that it also serves a process that only answers requests. */
export async function openJobQueue(database: Database, clock: Clock): Promise<JobQueue> {
  // pg-boss asks the database for the time; here the API's clock decides, as for every other rule.
  const onOurClock = (text: string): string =>
    text.replaceAll('now()', `'${clock.now().toISOString()}'::timestamptz`);
  await install(database);
  const boss = new PgBoss({
    db: { executeSql: (text, values) => execute(database.db, onOurClock(text), values) },
  });

  return {
    async add(db, jobs) {
      if (jobs.length === 0) return;
      const rows = jobs.map(({ queue, id, dueAt }) => ({
        id,
        name: queue,
        // pg-boss takes a job only once this instant has passed.
        startAfter: new Date(dueAt.getTime() - 1),
        expireInSeconds: CLAIM_SECONDS,
        retryLimit: RECOVERY_LIMIT,
      }));
      await boss.insert(rows, { db: preparedAs('add_jobs', db) });
    },
    async take(queue, batchSize) {
      const jobs = await boss.fetch(queue, { batchSize, priority: false });
      return jobs.map(({ id }) => id);
    },
    remove: (db, queue, ids) => boss.deleteJob(queue, ids, { db: preparedAs('remove_jobs', db) }),
    recover: () => boss.expire(),
  };
}

function preparedAs(name: string, db: Db): PgBoss.Db {
  return { executeSql: (text, values) => db.$client.query({ name, text }, values) };
}

async function install(database: Database): Promise<void> {
  const bossOn = (db: Db): PgBoss =>
    new PgBoss({
      db: { executeSql: (text, values) => execute(db, text, values) },
      supervise: false,
      schedule: false,
    });
  // Of two processes that create pg-boss's schema at the same time, one fails.
  await database.longTransaction(async (tx) => {
    await lockSchema(tx);
    await bossOn(tx).start();
  });
  const existing = (await bossOn(database.db).getQueues()).map(({ name }) => name);
  if (QUEUES.every((name) => existing.includes(name))) return;
  // A queue is a table partition, and two processes that attach one at the same time deadlock.
  await database.longTransaction(async (tx) => {
    await lockSchema(tx);
    for (const name of QUEUES) await bossOn(tx).createQueue(name);
  });
}
