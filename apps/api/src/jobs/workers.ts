import { MINUTE } from '@kickstand/domain';
import { logFailure } from '../log';
import { sweepAccounts } from '../modules/auth/sweep';
import { sweepDue } from '../modules/logbook/sweep';
import { sweepReceipts } from '../modules/notices/delivery/receipts';
import { recoverDeliveries } from '../modules/notices/delivery/recover';
import { deliverDue } from '../modules/notices/delivery/run';
import { pruneNotices } from '../modules/notices/prune';
import { sweepReminders } from '../modules/notices/reminders';
import type { Services } from '../services';

/** Every task may be repeated, skipped, or run by several instances at once. */
interface Task {
  name: string;
  everyMs: number;
  run(services: Services): Promise<unknown>;
}

const TASKS: Task[] = [
  { name: 'recovery', everyMs: 15_000, run: recoverDeliveries },
  { name: 'reminders', everyMs: MINUTE, run: sweepReminders },
  { name: 'due services', everyMs: MINUTE, run: sweepDue },
  { name: 'receipts', everyMs: MINUTE, run: sweepReceipts },
  { name: 'pruning', everyMs: MINUTE, run: pruneNotices },
  { name: 'accounts', everyMs: MINUTE, run: sweepAccounts },
  // A first attempt follows its commit at once; these pick up the retries.
  { name: 'push', everyMs: 2_000, run: (services) => deliverDue(services, 'push') },
  { name: 'mail', everyMs: 2_000, run: (services) => deliverDue(services, 'mail') },
];

/** Runs every task once, for a scheduler that stands in for the workers. Names those that failed. */
export async function runDueJobs(services: Services): Promise<{ failed: string[] }> {
  const failed: string[] = [];
  for (const task of TASKS) {
    if (!(await runTask(services, task))) failed.push(task.name);
  }
  return { failed };
}

/** Repeats each task until the returned function is called. `services.close` waits for a running one. */
export function startWorkers(services: Services): () => Promise<void> {
  const timers = new Map<Task, NodeJS.Timeout>();
  let stopped = false;

  async function repeat(task: Task): Promise<void> {
    await runTask(services, task);
    if (stopped) return;
    timers.set(
      task,
      setTimeout(() => services.background(repeat(task)), task.everyMs),
    );
  }

  for (const task of TASKS) services.background(repeat(task));
  return async () => {
    stopped = true;
    for (const timer of timers.values()) clearTimeout(timer);
  };
}

async function runTask(services: Services, task: Task): Promise<boolean> {
  try {
    await task.run(services);
    return true;
  } catch (err) {
    logFailure(services.log, err, 'A background task failed and will run again', {
      task: task.name,
    });
    return false;
  }
}
