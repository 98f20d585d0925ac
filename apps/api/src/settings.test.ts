import { expect, test } from 'vitest';
import { readSettings } from './settings';

const inPublic = { PUBLIC_URL: 'https://Book.Example.com/', SMTP_URL: 'smtp://127.0.0.1:25' };

test('with no settings it is a local trial on loopback', () => {
  expect(readSettings({})).toMatchObject({ host: '127.0.0.1', port: 3000, push: 'local' });
});

test('empty values count as unset, and spaces around a value are dropped', () => {
  expect(readSettings({ DATABASE_URL: '', PUSH: ' ', PORT: '3000 ' })).toEqual(readSettings({}));
});

test('a public address turns real push on and names the sender', () => {
  expect(readSettings(inPublic)).toMatchObject({
    publicUrl: 'https://book.example.com',
    push: 'expo',
    mailFrom: 'Kickstand <no-reply@book.example.com>',
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/shop'],
  ['DATABASE_POOL_SIZE', '-4'],
  ['PUBLIC_URL', 'kickstand.test'],
  ['PUBLIC_URL', 'https://kickstand.test/book'],
  ['PUSH', 'firebase'],
  ['SMTP_URL', 'mail.test:25'],
  ['MAIL_FROM', 'The workshop'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '2'],
  ['PRIVACY_URL', 'javascript:alert(1)'],
  ['LOG_LEVEL', 'loud'],
  ['JWT_SECRET', 'hunter2'],
  ['SETUP_TOKEN', 'hunter2'],
  ['CRON_SECRET', 'hunter2'],
])('%s=%s is refused in one line that does not repeat the value', (name, value) => {
  const read = () => readSettings({ ...inPublic, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\\n]+\\.$`));
  expect(read).not.toThrow(value);
});

test('a public address without a mail server is refused', () => {
  expect(() => readSettings({ ...inPublic, SMTP_URL: undefined })).toThrow('SMTP_URL must be set');
});
