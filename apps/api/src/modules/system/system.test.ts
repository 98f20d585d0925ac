import { expect } from 'vitest';
import { accountMails } from '../../db/schema/notices';
import { MailError } from '../../gateways/mail/gateway';
import { test } from '../../testing/api';

test('the system page counts the mail that went out', async ({ make, api }) => {
  const admin = await make.admin();
  expect((await admin.api.getSystemHealth()).body.mail.state).toBe('idle');

  await make.booking(await make.workshop());
  await api.services.settled();
  expect((await admin.api.getSystemHealth()).body).toMatchObject({
    mail: { state: 'ok', sentLastDay: 1, problems: [] },
    push: { state: 'idle', gateway: 'local' },
  });
});

test('it shows that nobody can sign up, before there is any booking to mail about', async ({
  make,
  api,
  nobody,
  clock,
}) => {
  const admin = await make.admin();
  async function mailAfterAskingForACode(send) {
    api.services.mail.send = send;
    clock.advance(1000);
    await nobody.forgotPassword({ body: { email: admin.email } });
    await api.services.settled();
    return (await admin.api.getSystemHealth()).body.mail;
  }

  expect(
    await mailAfterAskingForACode(() => Promise.reject(new MailError('EAUTH 535', false))),
  ).toMatchObject({
    state: 'failing',
    failedLastDay: 1,
    problems: [{ reason: 'EAUTH 535', count: 1, retrying: false }],
  });
  expect(await mailAfterAskingForACode(async () => {})).toMatchObject({
    state: 'ok',
    sentLastDay: 1,
  });
});

test('a mistyped address is listed, but mail is failing only when most are refused', async ({
  make,
  db,
  clock,
}) => {
  const { api } = await make.admin();
  const refused = { at: clock.now(), failure: 'EENVELOPE 550' };
  await db.insert(accountMails).values(refused);
  expect((await api.getSystemHealth()).body.mail).toMatchObject({
    state: 'idle',
    problems: [{ count: 1 }],
  });
  await db.insert(accountMails).values([refused, refused, refused]);
  expect((await api.getSystemHealth()).body.mail.state).toBe('failing');
});
