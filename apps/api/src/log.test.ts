import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { users } from './db/schema/accounts';
import { createLog } from './log';
import { test } from './testing/api';

function logged(err) {
  let line = '';
  createLog({ logLevel: 'error' }, { write: (text) => (line += text) }).error({ err });
  return line;
}

test('a failed query is logged with its SQL and code, but none of its values', async ({
  db,
  make,
}) => {
  const secret = 'private@example.com';
  await make.rider({ email: secret });
  const duplicate = logged(await make.rider({ email: secret }).catch((error) => error));
  const mistyped = logged(
    await db
      .select()
      .from(users)
      .where(eq(users.id, secret))
      .catch((error) => error),
  );
  expect(JSON.parse(duplicate).err).toMatchObject({
    message: expect.stringContaining('insert into'),
    cause: { code: '23505' },
  });
  expect(JSON.parse(mistyped).err.cause.code).toBe('22P02');
  expect(duplicate + mistyped).not.toContain(secret);
});

test('credentials in an address or on an error are not logged', () => {
  const error = Object.assign(new Error('No answer from smtp://shop:hunter2@mail.test'), {
    options: { password: 'hunter2' },
  });
  expect(logged(error)).toContain('mail.test');
  expect(logged(error)).not.toContain('hunter2');
});
