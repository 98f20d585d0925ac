import { expect, onTestFinished, test, vi } from 'vitest';
import { createHandler } from '../../apps/api/src/serverless';
import { createCaller } from '../../apps/api/src/testing/caller';
import { queryOnce } from '../../apps/api/src/testing/cluster';
import { startSmtpService } from '../../apps/api/src/testing/smtp-service';
import { onCleanUp } from '../support/cleanup';
import { newInstallation, withDatabase } from '../support/databases';
import { startPgBouncer } from '../support/pgbouncer';
import { ridersReadyToBook } from '../support/riders';

const CRON_SECRET = 'the scheduler knows this';
const SETTINGS = {
  CRON_SECRET,
  PUBLIC_URL: 'https://kickstand.test',
  SMTP_URL: 'smtp://mail.invalid',
  PUSH: 'local',
  LOG_LEVEL: 'silent',
};

/** One instance of the function, as a platform would run it. */
function deploy(env) {
  const waiting = [];
  const platform = { waitUntil: (work) => waiting.push(work), clientAddress: () => '203.0.113.7' };
  const handler = createHandler(platform, { ...SETTINGS, ...env });
  return async (path, init) => {
    const reply = await handler(new Request(`https://kickstand.test${path}`, init));
    while (waiting.length > 0) await waiting.pop();
    return reply;
  };
}

async function behindPgBouncer() {
  const smtp = await startSmtpService();
  onCleanUp(smtp.close);
  const direct = await newInstallation('postgres');
  const DATABASE_URL = await startPgBouncer(direct.DATABASE_URL);
  return { smtp, direct, env: { ...direct, DATABASE_URL, SMTP_URL: smtp.url } };
}

test('functions behind PgBouncer migrate, settle a race and mail the winner', async () => {
  const { smtp, direct, env } = await behindPgBouncer();
  const functions = [deploy(env), deploy(env)];
  for (const reply of await Promise.all(functions.map((call) => call('/api/v1/health')))) {
    expect(reply.status).toBe(200);
  }
  await withDatabase(direct, async ({ make }) => {
    const riders = await ridersReadyToBook(make, await make.workshop(), 10);
    const callers = riders.map((rider, n) => createCaller(functions[n % 2], rider.accessToken));
    const answers = await Promise.all(
      riders.map((rider, n) => rider.confirm(undefined, callers[n])),
    );
    expect(answers.map(({ status }) => status).toSorted()).toEqual([201, ...Array(9).fill(409)]);
    const winner = riders[answers.findIndex(({ status }) => status === 201)];
    expect(smtp.received.map(({ recipients }) => recipients)).toEqual([[winner.email]]);
    expect((await callers[0].streamEvents()).status).toBe(503);
  });
  expect(await (await functions[0]('/garage')).text()).toContain('<script');
});

test('only the scheduler, with its secret, gets a failed notice sent again', async () => {
  const { smtp, direct, env } = await behindPgBouncer();
  const call = deploy(env);
  const runJobs = (secret) =>
    call('/api/jobs?t=1', { headers: { Authorization: `Bearer ${secret}` } });
  smtp.refusal = () => 451;
  const { booking } = await withDatabase(
    direct,
    async ({ make }) => make.booking(await make.workshop()),
    call,
  );

  smtp.refusal = () => undefined;
  vi.setSystemTime(Date.now() + 600_000);
  onTestFinished(() => vi.useRealTimers());
  expect((await call('/api/jobs')).status).toBe(401);
  expect((await runJobs('a guess')).status).toBe(401);
  expect(smtp.received).toEqual([]);

  expect(await (await runJobs(CRON_SECRET)).json()).toEqual({ failed: [] });
  await runJobs(CRON_SECRET);
  expect(smtp.received.map(({ text }) => text)).toEqual([
    expect.stringContaining(booking.protocol),
  ]);
});

test('a cold start that finds no database answers 503, and the next request tries again', async () => {
  const { DATABASE_URL } = await newInstallation('postgres');
  const late = `${DATABASE_URL}_late`;
  const call = deploy({ DATABASE_URL: late });
  expect((await call('/api/v1/health')).status).toBe(503);
  await queryOnce(DATABASE_URL, `CREATE DATABASE ${new URL(late).pathname.slice(1)}`);
  expect((await call('/api/v1/health')).status).toBe(200);
});

test('a function refuses to run on the embedded database, as a local trial, or with nobody to run its jobs', () => {
  expect(() => deploy({})).toThrow('DATABASE_URL must be set');
  const DATABASE_URL = 'postgres://127.0.0.1/unused';
  expect(() => deploy({ DATABASE_URL, PUBLIC_URL: '', SMTP_URL: '' })).toThrow(
    'PUBLIC_URL must be set',
  );
  expect(() => deploy({ DATABASE_URL, SMTP_URL: '' })).toThrow('SMTP_URL must be set');
  expect(() => deploy({ DATABASE_URL, CRON_SECRET: '' })).toThrow('CRON_SECRET must be set');
});
