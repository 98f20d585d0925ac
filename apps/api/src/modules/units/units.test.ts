import { expect } from 'vitest';
import { units } from '../../db/schema/units';
import { test } from '../../testing/api';
import { everyDay } from '../../testing/fixtures';

const PORTO = {
  name: 'Porto Workshop',
  addressText: 'Rua de Santa Catarina 4',
  city: 'Porto',
  hours: { mon: ['08:00', '17:00'], sat: ['09:00', '24:00'] },
  slotMinutes: 60,
  capacityPerSlot: 1,
  timezone: 'Europe/Lisbon',
};

const names = ({ body }) => body.items.map(({ name }) => name);

test('a unit needs only its place, hours and slots, and a change touches only what it names', async ({
  make,
}) => {
  const { api } = await make.admin();
  const created = await api.createUnit({ body: PORTO });
  expect(created.status).toBe(201);
  expect(created.body).toMatchObject({
    ...PORTO,
    hours: { ...PORTO.hours, sun: null },
    active: true,
    lifts: null,
    serviceTypeIds: null,
  });

  const params = created.body;
  await api.updateUnit({ params, body: { lifts: 4, currency: 'eur', active: false } });
  await api.updateUnit({ params, body: { phone: '+351 220 000 000' } });
  await api.updateUnit({ params, body: { lifts: null } });
  expect((await api.updateUnit({ params, body: {} })).body).toEqual({
    ...created.body,
    phone: '+351 220 000 000',
    currency: 'EUR',
    active: false,
  });
});

test('bad settings are refused by field', async ({ make }) => {
  const { api } = await make.admin();
  const cases = [
    [{ timezone: 'Mars/Olympus' }, 'timezone', 'unknown_timezone'],
    [{ timezone: '+01:00' }, 'timezone', 'unknown_timezone'],
    [{ hours: { mon: ['17:00', '08:00'] } }, 'hours.mon', 'closes_before_opening'],
    [{ breaks: { mon: [['12:00', '25:00']] } }, 'breaks.mon.0.1', 'time_format'],
    [{ slotMinutes: 0 }, 'slotMinutes', 'number_range'],
    [{ serviceTypeIds: [] }, 'serviceTypeIds', 'no_service_chosen'],
    [{ serviceTypeIds: [crypto.randomUUID()] }, 'serviceTypeIds', 'unknown_service_type'],
  ];
  for (const [change, field, code] of cases) {
    const { status, body } = await api.createUnit({ body: { ...PORTO, ...change } });
    expect([status, body.errors]).toMatchObject([400, [{ field, code }]]);
  }
  expect(names(await api.listUnits())).toEqual([]);
});

test('an inactive unit is seen only by administrators and its own staff', async ({ make }) => {
  const open = await make.unit({ name: 'Open' });
  const shut = await make.unit({ name: 'Shut', active: false });

  for (const { api } of [await make.rider(), await make.staff(open)]) {
    expect(names(await api.listUnits())).toEqual(['Open']);
    expect((await api.getUnit({ params: shut })).status).toBe(404);
  }
  for (const { api } of [await make.admin(), await make.staff(shut)]) {
    expect(names(await api.listUnits())).toEqual(['Open', 'Shut']);
    expect((await api.getUnit({ params: shut })).body.name).toBe('Shut');
  }
});

test('each unit says what day it is there', async ({ make, clock }) => {
  await make.unit({ name: 'Auckland', timezone: 'Pacific/Auckland' });
  await make.unit({ name: 'Lisbon' });
  clock.set('2027-03-08T12:00:00Z');
  const { body } = await (await make.rider()).api.listUnits();
  expect(body.items.map(({ today }) => today)).toEqual(['2027-03-09', '2027-03-08']);
});

test('a large chain is listed whole and by name, or in pages if asked', async ({ make, db }) => {
  const { id: _, ...model } = await make.unit({ name: 'Évora' });
  const numbered = Array.from({ length: 249 }, (_, index) => `Unit ${index + 1}`);
  await db.insert(units).values(numbered.map((name) => ({ ...model, name })));
  const { api } = await make.rider();

  const whole = await api.listUnits();
  expect([names(whole), whole.body.nextCursor]).toEqual([['Évora', ...numbered], null]);
  const first = await api.listUnits({ query: { limit: 200 } });
  const rest = await api.listUnits({ query: { limit: 200, cursor: first.body.nextCursor } });
  expect([...names(first), ...names(rest)]).toEqual(names(whole));
});

test('the zone cannot change while the unit has active bookings', async ({ make }) => {
  const workshop = await make.workshop();
  const { booking } = await make.booking(workshop);
  const { api } = await make.admin();
  const moveTo = (timezone) => api.updateUnit({ params: workshop.unit, body: { timezone } });

  expect((await moveTo('Europe/Madrid')).body.code).toBe('timezone_locked');
  expect((await moveTo('europe/lisbon')).body.timezone).toBe('Europe/Lisbon');
  await make.changeStatus(workshop.staff, booking, { toStatus: 'no_show' });
  expect((await moveTo('Europe/Madrid')).body.timezone).toBe('Europe/Madrid');
});

test('closing earlier shows the late booking first, and leaves it as it is', async ({ make }) => {
  const workshop = await make.workshop();
  await make.booking(workshop);
  const { booking } = await make.booking(workshop, { startsAt: make.slot(workshop.unit, '16:00') });
  const { api } = await make.admin();
  const change = { params: workshop.unit, body: { hours: everyDay(['08:00', '15:00']) } };

  expect((await api.previewUnitChange(change)).body).toEqual({
    total: 1,
    items: [{ ...booking, misfit: 'closed' }],
  });
  expect((await api.getUnit({ params: workshop.unit })).body.hours.tue).toEqual(['08:00', '17:00']);

  await api.updateUnit(change);
  const agenda = await workshop.staff.api.getAgenda({
    params: workshop.unit,
    query: { date: booking.localDate },
  });
  expect(agenda.body.items.at(-1)).toMatchObject(booking);
});

test('a preview passes over bookings that have begun or ended', async ({ make, clock }) => {
  const workshop = await make.workshop();
  const at = (time) => ({ startsAt: make.slot(workshop.unit, time) });
  await make.booking(workshop, at('09:00'));
  await make.completedBooking(workshop, at('14:00'));
  const started = await make.booking(workshop, at('15:00'));
  await make.changeStatus(workshop.staff, started.booking, { toStatus: 'in_progress' });
  await make.booking(workshop, at('16:00'));
  clock.set('2027-03-09T09:30:00Z');

  const { api } = await make.admin();
  const { body } = await api.previewUnitChange({ params: workshop.unit, body: { active: false } });
  expect(body.items).toMatchObject([{ localTime: '16:00', misfit: 'unit_inactive' }]);
});
