import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { ratings } from '../../db/schema/ratings';
import { test } from '../../testing/api';
import { everyDay } from '../../testing/fixtures';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

test('a chain with no units has an empty report', async ({ make }) => {
  const { api } = await make.admin();
  const { body } = await api.getReport({ query: { from: '2026-01-15', to: '2027-01-14' } });
  expect(body).toMatchObject({
    step: 'month',
    total: { bookings: 0, slotUse: null, noShowRate: null, averageStars: null },
    turnaround: { medianMinutes: null },
    units: [],
  });
  expect([body.periods[0], body.periods[12]]).toMatchObject([
    { from: '2026-01-15', to: '2026-01-31' },
    { from: '2027-01-01', to: '2027-01-14' },
  ]);
});

test('slots are counted by the settings that a unit had on each day', async ({ make, clock }) => {
  const { api } = await make.admin();
  const place = { name: 'Porto', addressText: 'Rua 1', city: 'Porto', timezone: 'Europe/Lisbon' };
  const slots = { hours: everyDay(['08:00', '12:00']), slotMinutes: 60, capacityPerSlot: 1 };
  const params = (await api.createUnit({ body: { ...place, ...slots } })).body;
  clock.set('2027-03-10T09:00:00Z');
  await api.updateUnit({ params, body: { capacityPerSlot: 9 } });
  await api.updateUnit({ params, body: { capacityPerSlot: 2 } });
  clock.set('2027-03-12T09:00:00Z');
  await api.updateUnit({ params, body: { active: false } });

  const { body } = await api.getReport({ query: { from: '2027-03-07', to: '2027-03-13' } });
  expect(body.periods.map(({ slotsOffered }) => slotsOffered)).toEqual([0, 4, 4, 8, 8, 0, 0]);
});

test('a cut in capacity spares a day that is over, and never shows more than full', async ({
  make,
  clock,
}) => {
  const workshop = await make.workshop({ capacityPerSlot: 2 });
  for (const day of ['09', '09', '10', '10']) {
    await make.booking(workshop, { startsAt: `2027-03-${day}T10:00:00Z` });
  }
  const { api } = await make.admin();
  clock.set('2027-03-09T20:00:00Z');
  await api.updateUnit({
    params: workshop.unit,
    body: { hours: everyDay(['08:00', '09:00']), capacityPerSlot: 1 },
  });

  const { body } = await api.getReport({ query: { from: '2027-03-09', to: '2027-03-10' } });
  expect(body.periods).toMatchObject([
    { slotsUsed: 2, slotsOffered: 18 },
    { slotsUsed: 2, slotsOffered: 1, slotUse: 1 },
  ]);
});

test('exports hold the figures and comments, and no formula', async ({ make, clock }) => {
  const workshop = await make.workshop({ name: '=Alfama' });
  const { booking } = await make.completedBooking(workshop);
  const comment = '@home, "quick"\nand tidy';
  const rating = { bookingId: booking.id, unitId: workshop.unit.id, stars: 4, comment };
  await make.insert(ratings, { ...rating, createdAt: clock.now() });
  const { api } = await make.admin();
  const exported = async (table) =>
    parse((await api.exportReport({ query: { ...MARCH, table } })).body, {
      bom: true,
      columns: true,
    });

  expect((await exported('periods'))[8]).toMatchObject({
    Unit: 'All units',
    From: '2027-03-09',
    Completed: '1',
    'Slots used (%)': '11.1',
    'Average stars': '',
  });
  expect(await exported('units')).toMatchObject([
    { Unit: "'=Alfama", Bookings: '1', 'Slots offered': '279', '4 stars': '1' },
  ]);
  expect(await exported('comments')).toMatchObject([
    { Date: '2027-03-08', Protocol: booking.protocol, Stars: '4', Comment: `'${comment}` },
  ]);
  expect((await api.getReport({ query: MARCH })).body.latestComments).toMatchObject([{ comment }]);
});

test('a period that is reversed or too long is refused, and the calendar’s ends are not', async ({
  make,
}) => {
  await make.unit();
  const { api } = await make.admin();
  const ask = (from, to) => api.getReport({ query: { from, to } });

  expect((await ask('2027-03-02', '2027-03-01')).body.code).toBe('period_reversed');
  expect((await ask('2024-01-01', '2027-01-01')).body.code).toBe('period_too_long');
  expect((await ask('2024-01-01', '2026-12-31')).status).toBe(200);
  expect((await ask('1000-01-01', '1000-01-02')).status).toBe(200);
  expect((await ask('2999-12-30', '2999-12-31')).status).toBe(200);
});

test('each unit has its average, and its ratings come newest first in pages', async ({ make }) => {
  const workshop = await make.workshop();
  await make.unit({ name: 'Braga' });
  for (const stars of [2, 5]) {
    const { booking } = await make.completedBooking(workshop);
    const createdAt = new Date(`2027-03-1${stars}T23:30Z`);
    await make.insert(ratings, {
      bookingId: booking.id,
      unitId: workshop.unit.id,
      stars,
      createdAt,
    });
  }
  const { api } = await make.admin();
  const list = async (query) => (await api.listUnitRatings({ params: workshop.unit, query })).body;

  expect((await api.listRatingAverages()).body.items).toMatchObject([
    { ratings: 2, averageStars: 3.5 },
    { name: 'Braga', ratings: 0, averageStars: null },
  ]);
  expect((await list({})).items).toMatchObject([
    { localDate: '2027-03-15' },
    { localDate: '2027-03-12' },
  ]);
  const { nextCursor: cursor } = await list({ limit: 1 });
  expect((await list({ cursor })).items).toMatchObject([{ stars: 2 }]);
});
