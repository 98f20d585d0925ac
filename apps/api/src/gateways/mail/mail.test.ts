import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { type SmtpService, startSmtpService } from '../../testing/smtp-service';
import { createFolderMail } from './folder';
import { createSmtpMail } from './smtp';

const FROM = 'Kickstand <workshop@example.com>';
const mail = {
  to: 'ana@example.com',
  subject: 'Revisão agendada',
  text: 'Até amanhã.',
  attachments: [
    { filename: 'visit.ics', content: 'BEGIN:VCALENDAR', contentType: 'text/calendar' },
  ],
};

describe('through SMTP', () => {
  let smtp: SmtpService;
  beforeEach(async () => {
    smtp = await startSmtpService();
  });
  afterEach(() => smtp.close());

  test('accents and attachments arrive intact', async () => {
    await createSmtpMail(smtp.url, FROM).send(mail);

    const [received] = smtp.received;
    expect(received).toMatchObject({ recipients: [mail.to], subject: mail.subject });
    expect(received.text.trim()).toBe(mail.text);
    expect(received.attachments[0].content.toString().trim()).toBe('BEGIN:VCALENDAR');
  });

  test('a line break in the subject adds no header', async () => {
    await createSmtpMail(smtp.url, FROM).send({ ...mail, subject: 'Hi\r\nBcc: bo@example.com' });

    expect(smtp.received[0].recipients).toEqual([mail.to]);
    expect(smtp.received[0].headers.has('bcc')).toBe(false);
  });

  test('a password is never sent without TLS', async () => {
    const sending = createSmtpMail(smtp.url.replace('//', '//shop:hunter2@'), FROM).send(mail);
    await expect(sending).rejects.toThrow(/^ETLS/);
  });

  test('a failed handshake and a refused sender have codes of their own', async () => {
    const onWrongPort = createSmtpMail(smtp.url.replace('smtp:', 'smtps:'), FROM);
    await expect(onWrongPort.send(mail)).rejects.toThrow(/^ETLS ERR_SSL_/);
    smtp.senderRefusal = 550;
    await expect(createSmtpMail(smtp.url, FROM).send(mail)).rejects.toMatchObject({
      message: 'ESENDER 550',
      permanent: false,
    });
  });

  test.each([
    [550, 'EENVELOPE 550', true],
    [451, 'EENVELOPE 451', false],
    ['hang', 'ETIMEDOUT', false],
  ])('a reply of %s is reported by its code alone', async (refusal, message, permanent) => {
    smtp.refusal = () => refusal;
    const sending = createSmtpMail(smtp.url, FROM, refusal === 'hang' ? 300 : undefined).send(mail);

    await expect(sending).rejects.toMatchObject({ message, permanent });
  });
});

test('without a mail server each mail is a private .eml file and its subject is printed', async () => {
  const root = await mkdtemp(join(tmpdir(), 'kickstand-mail-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const folder = join(root, 'mail');
  const printed = [];

  await createFolderMail(folder, FROM, (line) => printed.push(line)).send(mail);

  const files = await readdir(folder);
  expect(files).toEqual([expect.stringMatching(/\.eml$/)]);
  const file = join(folder, files[0]);
  expect((await simpleParser(await readFile(file))).subject).toBe(mail.subject);
  expect((await stat(file)).mode & 0o077).toBe(0);
  expect(printed).toEqual(['Mail to ana@example.com: Revisão agendada']);
});
