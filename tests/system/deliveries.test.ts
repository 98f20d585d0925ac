import { MINUTE } from '@kickstand/domain';
import { expect, test, vi } from 'vitest';
import { MailError } from '../../apps/api/src/gateways/mail/gateway';
import { deliveryHealth } from '../../apps/api/src/modules/notices/health';
import { startCluster } from '../../apps/api/src/testing/cluster';
import { startTestApp } from '../support/app';
import { onCleanUp } from '../support/cleanup';
import { freshDatabase } from '../support/databases';
import { startPgBouncer } from '../support/pgbouncer';

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 100 });

/** Books and completes a service while mail is down. Returns the subjects sent from then on. */
async function queueMail({ make, services }) {
  services.mail.send = () => Promise.reject(new MailError('ECONNECTION', false));
  await make.completedBooking(await make.workshop());
  await services.settled();
  expect((await deliveryHealth(services)).mail).toMatchObject({ state: 'failing', waiting: 3 });
  const headlines = [];
  services.mail.send = async ({ subject }) => void headlines.push(subject.split(':')[0]);
  return headlines;
}

const IN_ORDER = ['Booking confirmed', 'Service in progress', 'Service completed'];

test('a mail that left as Postgres crashed is recorded when it is back, and not sent again', async () => {
  const cluster = await startCluster();
  onCleanUp(cluster.remove);
  const { make, services } = await startTestApp({ DATABASE_URL: cluster.url, LOG_LEVEL: 'silent' });
  const workshop = await make.workshop();
  const send = vi.spyOn(services.mail, 'send').mockImplementationOnce(() => cluster.stop());
  await make.booking(workshop);
  await eventually(() => expect(send).toHaveResolved());

  await cluster.start();

  // The clock stands still, so the job's claim never runs out: only its holder can finish it.
  await eventually(async () =>
    expect((await deliveryHealth(services)).mail).toMatchObject({ waiting: 0, sentLastDay: 1 }),
  );
  expect(send).toHaveBeenCalledOnce();
});

test('behind PgBouncer notices are retried, and the stream says that it is unavailable', async () => {
  const DATABASE_URL = await startPgBouncer(await freshDatabase());
  const app = await startTestApp({ DATABASE_URL, LOG_LEVEL: 'silent' });
  const headlines = await queueMail(app);

  app.clock.advance(MINUTE);

  await eventually(() => expect(headlines).toEqual(IN_ORDER));
  const { api } = await app.make.rider();
  expect((await api.streamEvents()).body.code).toBe('stream_unavailable');
});
