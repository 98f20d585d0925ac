import { verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../apps/api/src/db/schema/accounts';
import { auditEntries } from '../../apps/api/src/db/schema/audit';
import { DATABASE_KINDS, newInstallation, withDatabase } from '../support/databases';
import { sendTo } from '../support/http';
import { kickstand, startApiProcess } from '../support/processes';

test.each(DATABASE_KINDS)('admin access is recovered while serving: %s', async (kind) => {
  const env = await newInstallation(kind);
  let server;
  const [admin, mechanic] = await withDatabase(
    env,
    async ({ make }) => [await make.admin(), (await make.workshop()).staff],
    (path, init) => sendTo(server.url)(path, init),
  );
  server = await startApiProcess(env);
  const oldSignIn = async () =>
    (await mechanic.api.getBooking({ params: { id: admin.id } })).status;
  expect(await oldSignIn()).toBe(404);

  expect(await kickstand(['recover-admin', 'nobody@example.com'], env)).toEqual({
    code: 1,
    output: `No verified account has that address. Administrators: ${admin.email}.\n`,
  });
  const { code, output } = await kickstand(['recover-admin', mechanic.email.toUpperCase()], env);
  expect(code).toBe(0);
  expect(await oldSignIn()).toBe(401);

  await server.stop();
  const [[user], entries] = await withDatabase(env, ({ database: { db } }) =>
    Promise.all([
      db.select().from(users).where(eq(users.id, mechanic.id)),
      db.select().from(auditEntries),
    ]),
  );
  expect(entries[0].changes).toContainEqual({ field: 'role', from: 'staff', to: 'admin' });
  expect(user).toMatchObject({ role: 'admin', unitId: null });
  expect(await verify(user.passwordHash, output.trim().split('\n').at(-1))).toBe(true);
});
