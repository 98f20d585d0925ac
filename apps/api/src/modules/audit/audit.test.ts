import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { users } from '../../db/schema/accounts';
import { auditEntries } from '../../db/schema/audit';
import { test } from '../../testing/api';

test('the log says who changed what, from and to, newest first and in pages', async ({ make }) => {
  const { api, id } = await make.admin();
  const unit = await make.unit();
  await api.createServiceType({ body: { name: 'Tyres', durationMinutes: 90 } });
  await api.updateUnit({ params: unit, body: { name: unit.name, lifts: 3, slotMinutes: 30 } });

  const first = (await api.listAuditEntries({ query: { limit: 1 } })).body;
  expect(first.items).toMatchObject([
    {
      action: 'unit_changed',
      by: { id, name: 'Ada Nunes' },
      subject: { id: unit.id, name: 'Alfama Workshop' },
      changes: [
        { field: 'slotMinutes', from: 60, to: 30 },
        { field: 'lifts', from: null, to: 3 },
      ],
    },
  ]);
  expect((await api.listAuditEntries({ query: { cursor: first.nextCursor } })).body).toMatchObject({
    items: [{ action: 'service_type_created', subject: { name: 'Tyres' } }],
    nextCursor: null,
  });
});

test('a refused change, and a save that changes nothing, leave no entry', async ({ make }) => {
  const { api } = await make.admin();
  const unit = await make.unit();
  await api.updateUnit({ params: unit, body: { lifts: 3, timezone: 'Nowhere' } });
  await api.updateUnit({ params: unit, body: { hours: unit.hours, breaks: {} } });

  expect((await api.listAuditEntries()).body.items).toEqual([]);
});

test('an entry outlives its author and keeps nothing of them', async ({ make, db }) => {
  const { unit, staff } = await make.workshop();
  const body = { from: '2027-03-09T00:00', to: '2027-03-09T24:00', reason: 'Sam Costa is away' };
  await staff.api.createClosure({ params: unit, body });
  await db.delete(users).where(eq(users.id, staff.id));

  expect(JSON.stringify(await db.select().from(auditEntries))).not.toMatch(`Sam`);
  expect((await (await make.admin()).api.listAuditEntries()).body.items).toMatchObject([
    { action: 'closure_added', by: null, changes: [{ to: body.from }, { to: body.to }] },
  ]);
});
