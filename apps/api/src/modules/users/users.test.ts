import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { users } from '../../db/schema/accounts';
import { test } from '../../testing/api';
import { listen } from '../../testing/event-stream';

const assign = (admin, person, body) => admin.api.updateUser({ params: person, body });

test('a rider is found only by their whole address', async ({ make }) => {
  const admin = await make.admin();
  const rider = await make.rider({ email: 'rita@example.com' });
  const find = async (email) => (await admin.api.listUsers({ query: { email } })).body.items;
  expect(await find(' Rita@Example.com')).toMatchObject([
    { id: rider.id, role: 'owner', unitName: null },
  ]);
  expect(await find('%@example.com')).toEqual([]);
  expect(await find(undefined)).toMatchObject([{ id: admin.id }]);
});

test('the staff list pages by name, whatever the names are, and narrows to a unit', async ({
  make,
}) => {
  const [admin, unit, other] = [
    await make.admin(),
    await make.unit(),
    await make.unit({ name: 'Porto' }),
  ];
  for (const name of ['Zé', 'bruno', 'Carla', 'Carla', `Dino ${'🏍️'.repeat(90)}`])
    await make.staff(unit, { name });
  await make.staff(other, { name: 'Eva' });

  const names = [];
  let cursor;
  do {
    const { body } = await admin.api.listUsers({ query: { limit: 1, cursor } });
    names.push(body.items[0].name.split(' ')[0]);
    cursor = body.nextCursor;
  } while (cursor);
  expect(names).toEqual(['Ada', 'bruno', 'Carla', 'Carla', 'Dino', 'Eva', 'Zé']);
  expect((await admin.api.listUsers({ query: { unitId: other.id } })).body.items).toMatchObject([
    { name: 'Eva', unitName: 'Porto' },
  ]);
  const withNul = Buffer.from(JSON.stringify(['\u0000', admin.id])).toString('base64url');
  for (const broken of ['nonsense', withNul]) {
    expect((await admin.api.listUsers({ query: { cursor: broken } })).body.code).toBe('bad_cursor');
  }
});

test('hiring, moving and removing count from the next request, and end the live stream', async ({
  make,
}) => {
  const [admin, person, workshop] = [await make.admin(), await make.rider(), await make.workshop()];
  const { booking } = await make.booking(workshop);
  const elsewhere = await make.unit({ name: 'Porto' });
  const steps = [
    [
      { role: 'staff', unitId: workshop.unit.id },
      { role: 'staff', unitName: 'Alfama Workshop' },
      200,
    ],
    [{ unitId: elsewhere.id }, { role: 'staff', unitName: 'Porto' }, 404],
    [{ role: 'admin' }, { role: 'admin', unitId: null }, 200],
    [{ role: 'owner', unitId: workshop.unit.id }, { role: 'owner', unitId: null }, 404],
  ];
  for (const [change, expected, status] of steps) {
    const stream = await listen(person.api);
    expect((await assign(admin, person, change)).body).toMatchObject(expected);
    expect((await person.api.getBooking({ params: booking })).status).toBe(status);
    await expect.poll(() => stream.ended).toBe(true);
  }
});

test('a change is in the audit log and in the person’s download, and a repeat of it is not', async ({
  make,
}) => {
  const [admin, rider, unit] = [await make.admin(), await make.rider(), await make.unit()];
  for (const _ of [1, 2]) await assign(admin, rider, { role: 'staff', unitId: unit.id });
  const changes = [
    { field: 'role', from: 'owner', to: 'staff' },
    { field: 'unitId', from: null, to: unit.id },
  ];
  expect((await admin.api.listAuditEntries()).body.items).toMatchObject([
    { action: 'user_changed', by: { id: admin.id }, subject: { id: rider.id }, changes },
  ]);
  expect((await rider.api.exportMyData()).body.auditLog).toMatchObject({
    aboutMe: [{ changes }],
    byMe: [],
  });
});

test('staff need a unit that exists', async ({ make }) => {
  const [admin, rider] = [await make.admin(), await make.rider()];
  for (const unitId of [undefined, null, randomUUID()]) {
    expect((await assign(admin, rider, { role: 'staff', unitId })).body).toMatchObject({
      status: 400,
      errors: [{ field: 'unitId' }],
    });
  }
  expect((await assign(admin, { id: randomUUID() }, { role: 'admin' })).status).toBe(404);
});

test('a rider with an active booking keeps their role until it ends', async ({ make }) => {
  const [admin, workshop] = [await make.admin(), await make.workshop()];
  const { rider, booking } = await make.booking(workshop);
  const hire = { role: 'staff', unitId: workshop.unit.id };
  for (const change of [hire, { role: 'admin' }])
    expect((await assign(admin, rider, change)).body.code).toBe('has_active_booking');
  await make.changeStatus(rider, booking, { toStatus: 'cancelled' });
  expect((await assign(admin, rider, hire)).status).toBe(200);
});

test('the last administrator stays, also when all step down at once', async ({ make, db }) => {
  const admins = [await make.admin(), await make.admin(), await make.admin()];
  const answers = await Promise.all(admins.map((admin) => assign(admin, admin, { role: 'owner' })));
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(['last_admin']);
  expect(await db.$count(users, eq(users.role, 'admin'))).toBe(1);
});
