import type { Db } from '../db/database';
import type { Mail } from '../gateways/mail/gateway';
import { createApp, type Limits } from '../http/app';
import { openServices, type ServiceOverrides, type Services } from '../services';
import { type Environment, readSettings } from '../settings';
import { createCaller, type Send, type TestCaller } from './caller';
import { fixedClock, type TestClock } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { Fixtures } from './fixtures';

/** The whole API in this process, on a fresh database and a clock that stands still. */
export interface TestApi {
  readonly services: Services;
  readonly db: Db;
  readonly databaseUrl?: string;
  readonly clock: TestClock;
  readonly make: Fixtures;
  /** Calls with no token. */
  readonly nobody: TestCaller;
  readonly send: Send;
  /** What the API has mailed, unless a test brought its own gateway. */
  readonly mails: Mail[];
  close(): Promise<void>;
}

export interface TestApiOptions {
  readonly env?: Environment;
  readonly overrides?: ServiceOverrides;
  readonly limits?: Limits;
  /** In place of a fresh one. */
  readonly database?: TestDatabase;
}

export async function openTestApi(options: TestApiOptions = {}): Promise<TestApi> {
  const { database, url, drop } = options.database ?? (await createTestDatabase());
  const clock = fixedClock();
  const mails: Mail[] = [];
  const services = await openServices(readSettings({ LOG_LEVEL: 'error', ...options.env }), {
    database,
    clock,
    mail: { send: async (mail) => void mails.push(mail) },
    ...options.overrides,
  });
  const app = createApp(services, options.limits);
  const send: Send = (path, init) =>
    app.fetch(new Request(`http://localhost${path}`, init), { clientAddress: '127.0.0.1' });
  return {
    services,
    db: database.db,
    databaseUrl: url,
    clock,
    make: new Fixtures(services, send),
    nobody: createCaller(send),
    send,
    mails,
    async close() {
      await services.close();
      await drop();
    },
  };
}
