import { fromKilometres, toKilometres } from '@kickstand/domain';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { users } from '../../db/schema/accounts';
import * as tables from '../../db/schema/logbook';
import { test } from '../../testing/api';
import { garage } from '../../testing/logbook';
import { exportLogbooks } from './export';

test('a back-dated entry is kept and does not lower the mileage', async ({ make }) => {
  const { add, lines, summary } = await garage(make);
  await add({ date: '2027-01-11', mileageKm: 12_300 });
  await add({ date: '2027-01-10', mileageKm: 12_200 });

  expect(await lines()).toMatchObject([
    { date: '2027-01-11', mileageKm: 12_300, source: 'rider' },
    { date: '2027-01-10', mileageKm: 12_200, source: 'rider' },
  ]);
  expect((await summary()).motorcycle.mileageKm).toBe(12_300);
});

test('miles read back as they were typed, in every place', async ({ make }) => {
  const { rider, params, add, lines, summary } = await garage(make, { distanceUnit: 'mi' });
  await add({ mileageKm: toKilometres(10_001, 'mi') });
  const record = (await rider.api.getServiceRecord({ params })).body;

  for (const { mileageKm } of [(await lines())[0], (await summary()).motorcycle, record.items[0]]) {
    expect(fromKilometres(mileageKm, 'mi')).toBe(10_001);
  }
  expect((await rider.api.exportLogbook({ params })).body).toMatch(/Odometer \(mi\).*,10001,/s);
});

test('a completed visit is listed on the day it was done, and cannot be changed', async ({
  make,
  clock,
}) => {
  const { rider, bike, params, lines } = await garage(make);
  const workshop = await make.workshop({ timezone: 'Pacific/Auckland' });
  clock.set('2027-03-08T20:00Z');
  const wish = { rider, bike, startsAt: make.slot(workshop.unit, '10:00', 3) };
  const { booking } = await make.completedBooking(workshop, wish, {
    workDone: 'Oil and filter',
    totalMinor: 8900,
  });
  await make.booking(workshop, { rider, bike });

  expect(await lines()).toMatchObject([
    {
      id: booking.id,
      source: 'workshop',
      date: '2027-03-09',
      description: 'Oil change',
      workDone: 'Oil and filter',
      unitName: 'Alfama Workshop',
      costMinor: 8900,
      currency: 'EUR',
    },
  ]);
  const entry = {
    params: { ...params, entryId: booking.id },
    body: { date: '2027-01-01', description: 'x' },
  };
  expect((await rider.api.replaceLogbookEntry(entry)).status).toBe(404);
  expect((await rider.api.deleteLogbookEntry(entry)).status).toBe(404);
});

test("an entry is changed and deleted only through its owner's motorcycle", async ({ make }) => {
  const { rider, params, add, lines } = await garage(make);
  const other = await garage(make);
  const { id: entryId } = await add({ costMinor: 100, currency: 'EUR' });
  const body = { date: '2027-01-12', description: 'New chain' };

  const sideways = { params: { ...other.params, entryId }, body };
  for (const call of ['getLogbookEntry', 'replaceLogbookEntry', 'deleteLogbookEntry']) {
    expect((await other.rider.api[call](sideways)).status).toBe(404);
  }
  await rider.api.replaceLogbookEntry({ params: { ...params, entryId }, body });
  expect(await lines()).toMatchObject([{ ...body, costMinor: null, currency: null }]);
  await rider.api.deleteLogbookEntry({ params: { ...params, entryId } });
  expect(await lines()).toEqual([]);
});

test('a retried entry is saved once', async ({ make }) => {
  const { rider, params, lines } = await garage(make);
  const request = {
    params,
    body: { date: '2027-01-11', description: 'Tyres' },
    idempotencyKey: 'k',
  };
  const [first, second] = await Promise.all([
    rider.api.createLogbookEntry(request),
    rider.api.createLogbookEntry(request),
  ]);
  expect(second.body.id).toBe(first.body.id);
  expect(await lines()).toHaveLength(1);
});

test('a bad entry is refused by field', async ({ make }) => {
  const { rider, params } = await garage(make);
  const refusal = async (values) => {
    const body = { date: '2027-01-11', description: 'Tyres', ...values };
    const [{ field, code }] = (await rider.api.createLogbookEntry({ params, body })).body.errors;
    return `${field} ${code}`;
  };
  expect(await refusal({ date: '2027-03-09' })).toBe('date entry_in_future');
  expect(await refusal({ date: '1949-12-31' })).toBe('date entry_too_old');
  expect(await refusal({ description: ' ' })).toBe('description required');
  expect(await refusal({ costMinor: 100 })).toBe('currency required');
  expect(await refusal({ serviceTypeId: params.id })).toBe('serviceTypeId not_found');
});

test('pages follow on without a gap, also through entries of one day', async ({ make }) => {
  const { rider, params, add, lines } = await garage(make);
  for (const mileageKm of [null, 100, 100, null, 50]) await add({ mileageKm });
  const seen = [];
  let cursor: string | undefined;
  do {
    const { body } = await rider.api.listLogbook({ params, query: { limit: 2, cursor } });
    seen.push(...body.items);
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  expect(seen).toHaveLength(5);
  expect(seen).toEqual(await lines());
});

test('costs are summed by year and never across currencies', async ({ make }) => {
  const { add, summary } = await garage(make);
  await add({ date: '2026-02-01', costMinor: 1010, currency: 'EUR' });
  await add({ date: '2026-12-31', costMinor: 2020, currency: 'EUR' });
  await add({ date: '2026-06-01', costMinor: 5000, currency: 'BRL' });
  await add({ date: '2027-01-01', costMinor: 700, currency: 'GBP' });

  expect(await summary()).toMatchObject({
    currency: 'GBP',
    costs: [
      { year: 2027, currency: 'GBP', totalMinor: 700 },
      { year: 2026, currency: 'BRL', totalMinor: 5000 },
      { year: 2026, currency: 'EUR', totalMinor: 3030 },
    ],
  });
});

test('the odometer goes up only, and its old reading stays on the chart', async ({
  make,
  clock,
}) => {
  const { rider, params, summary } = await garage(make);
  clock.set('2027-04-01T09:00Z');
  const lower = await rider.api.updateOdometer({ params, body: { mileageKm: 8000 } });
  await rider.api.updateOdometer({ params, body: { mileageKm: 9000 } });

  expect(lower.body).toMatchObject({ code: 'mileage_below_last', values: { last: 8400 } });
  expect((await summary()).readings).toEqual([
    { date: '2027-03-08', mileageKm: 8400 },
    { date: '2027-04-01', mileageKm: 9000 },
  ]);
});

test('a booking and an edit keep the reading that they replace, unless it was a typo', async ({
  make,
  clock,
}) => {
  const { rider, bike, params, summary } = await garage(make, { mileageKm: 840 });
  await rider.api.updateMotorcycle({ params, body: { mileageKm: 8400 } });
  clock.set('2027-04-05T09:00Z');
  await make.booking(await make.workshop(), { rider, bike, mileageKm: 9000 });
  clock.set('2027-05-03T09:00Z');
  await rider.api.updateMotorcycle({ params, body: { mileageKm: 9700 } });

  expect((await summary()).readings).toEqual([
    { date: '2027-03-08', mileageKm: 8400 },
    { date: '2027-04-05', mileageKm: 9000 },
    { date: '2027-05-03', mileageKm: 9700 },
  ]);
});

test('the chart does not run backwards after a back-dated entry raises the mileage', async ({
  make,
}) => {
  const { add, summary } = await garage(make);
  await add({ date: '2026-11-30', mileageKm: 8750 });
  expect((await summary()).readings.map((reading) => reading.mileageKm)).toEqual([8750, 8750]);
});

test("a rider's logbook is in their data, and goes with their account", async ({ make, db }) => {
  const { rider, params, add } = await garage(make);
  const { id: serviceTypeId } = await make.serviceType();
  await add({ mileageKm: 9000, notes: 'Private' });
  await rider.api.overrideInterval({
    params: { ...params, serviceTypeId },
    body: { intervalKm: 100, intervalMonths: null },
  });
  await rider.api.createRecordLink({ params });

  expect(await exportLogbooks(db, rider.id)).toMatchObject({
    entries: [{ notes: 'Private' }],
    readings: [{}],
    intervals: [{}],
    recordLinks: [{}],
  });
  expect((await exportLogbooks(db, (await make.rider()).id)).entries).toEqual([]);
  await db.delete(users).where(eq(users.id, rider.id));
  for (const table of Object.values(tables)) expect(await db.$count(table)).toBe(0);
});
