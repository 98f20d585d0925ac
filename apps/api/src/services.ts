import { join } from 'node:path';
import { type Clock, systemClock } from './clock';
import type { Database } from './db/database';
import { openDatabase } from './db/open';
import { createFolderMail } from './gateways/mail/folder';
import type { MailGateway } from './gateways/mail/gateway';
import { createSmtpMail } from './gateways/mail/smtp';
import { createExpoPush } from './gateways/push/expo';
import type { PushGateway } from './gateways/push/gateway';
import { createLocalPush } from './gateways/push/local';
import { createBackground } from './jobs/background';
import { createDrainer, type Drainer } from './jobs/drainer';
import { type JobQueue, openJobQueue } from './jobs/queue';
import { createLog, type Log } from './log';
import { createLiveHub, type LiveHub } from './modules/live/hub';
import { localPush, publish } from './modules/live/publish';
import type { Settings } from './settings';

/** Everything that the API holds for the life of a process. */
export interface Services {
  database: Database;
  clock: Clock;
  settings: Settings;
  log: Log;
  mail: MailGateway;
  push: PushGateway;
  jobs: JobQueue;
  drainer: Drainer;
  live: LiveHub;
  /** Lets work outlive its request. A failure is logged, and `close` waits for it. */
  background(work: Promise<unknown>): void;
  /** Resolves once no background work is running. */
  settled(): Promise<void>;
  /** Closes the database too, unless it was passed in. */
  close(): Promise<void>;
}

export interface ServiceOverrides
  extends Partial<Pick<Services, 'database' | 'clock' | 'log' | 'mail' | 'push'>> {
  /** A serverless platform's `waitUntil`. */
  background?(work: Promise<unknown>): void;
  /** False where a request cannot be held open. */
  streams?: boolean;
}

/** Starts no timers or workers: jobs/workers.ts does. */
export async function openServices(
  settings: Settings,
  overrides: ServiceOverrides = {},
): Promise<Services> {
  const { clock = systemClock, log = createLog(settings) } = overrides;
  const database = overrides.database ?? (await openDatabase(settings));
  const closeDatabase = async (): Promise<void> => {
    if (!overrides.database) await database.close();
  };
  const jobs = await openJobQueue(database, clock).catch(async (error: unknown) => {
    await closeDatabase();
    throw error;
  });
  const background = createBackground(log, overrides.background);
  const drainer = createDrainer();
  const live = createLiveHub(database, log, overrides.streams);

  return {
    database,
    clock,
    settings,
    log,
    mail: overrides.mail ?? mailFor(settings),
    push: overrides.push ?? pushFor(settings, database),
    jobs,
    drainer,
    live,
    background: background.run,
    settled: background.settled,
    async close() {
      drainer.stop();
      await live.close();
      await background.settled();
      await closeDatabase();
    },
  };
}

function mailFor({ smtpUrl, mailFrom, dataDir }: Settings): MailGateway {
  if (smtpUrl) return createSmtpMail(smtpUrl, mailFrom);
  return createFolderMail(join(dataDir, 'mail'), mailFrom);
}

function pushFor(settings: Settings, { db }: Database): PushGateway {
  if (settings.push === 'expo') return createExpoPush({ accessToken: settings.expoAccessToken });
  return createLocalPush((message) => publish(db, [localPush(message)]));
}
