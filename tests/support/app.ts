import type { Db } from '../../apps/api/src/db/database';
import { createFolderMail } from '../../apps/api/src/gateways/mail/folder';
import { startServer } from '../../apps/api/src/server/start';
import type { Services } from '../../apps/api/src/services';
import { type Environment, readSettings } from '../../apps/api/src/settings';
import { createCaller, type TestCaller } from '../../apps/api/src/testing/caller';
import { fixedClock, type TestClock } from '../../apps/api/src/testing/clock';
import { Fixtures } from '../../apps/api/src/testing/fixtures';
import { onCleanUp, scratchFolder } from './cleanup';
import { freshDatabase } from './databases';
import { sendTo } from './http';
import { Mailbox } from './mail';

/** The real server in this process, on a fresh Postgres database and a clock that stands still. */
export interface TestApp {
  url: string;
  services: Services;
  db: Db;
  clock: TestClock;
  make: Fixtures;
  nobody: TestCaller;
  mailbox: Mailbox;
  /** Happens by itself after the test. */
  close(): Promise<void>;
}

export async function startTestApp(env: Environment = {}): Promise<TestApp> {
  const settings = readSettings({
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: scratchFolder(),
    DATABASE_URL: 'DATABASE_URL' in env ? undefined : await freshDatabase(),
    ...env,
  });
  const clock = fixedClock();
  const mail = createFolderMail(`${settings.dataDir}/mail`, settings.mailFrom, () => {});
  const server = await startServer(settings, { clock, mail });
  const { url, services } = server;
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= server.close());
  onCleanUp(close);
  return {
    url,
    services,
    db: services.database.db,
    clock,
    make: new Fixtures(services, sendTo(url)),
    nobody: createCaller(sendTo(url)),
    mailbox: new Mailbox(settings.dataDir),
    close,
  };
}
