import { BOOKING_SOURCES, BOOKING_STATUSES, HOUR, MINUTE } from '@kickstand/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { bookings } from '../../db/schema/bookings';
import { ratings } from '../../db/schema/ratings';
import { closures } from '../../db/schema/units';
import { test } from '../../testing/api';
import { everyDay } from '../../testing/fixtures';

// The recount shares no code with the reports: it asks Intl for wall clocks and counts in arrays.

const FIRST = Date.parse('2027-03-01T00:00Z');
const HOURS = 45 * 24;

// In these weeks New York's and Lisbon's clocks go forward, and Auckland's go back.
const CHAIN = [
  { name: 'Auckland', timezone: 'Pacific/Auckland', open: [0, 24], capacityPerSlot: 1 },
  { name: 'Lisbon', timezone: 'Europe/Lisbon', open: [8, 17], capacityPerSlot: 3 },
  { name: 'New York', timezone: 'America/New_York', open: [0, 24], capacityPerSlot: 2 },
];
const CLOSED = { from: '2027-03-27T12:30', to: '2027-03-29T10:00' };

const clocks = Object.fromEntries(
  CHAIN.map(({ timezone: timeZone }) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);
const wall = (instant, { timezone }) => clocks[timezone].format(instant).replace(' ', 'T');
const hh = (hour) => `${String(hour).padStart(2, '0')}:00`;

function slotsOf(unit) {
  const everyHour = Array.from({ length: HOURS }, (_, hour) => wall(FIRST + hour * HOUR, unit));
  return [...new Set(everyHour)].filter((local) => {
    const hour = Number(local.slice(11, 13));
    const isClosed = local >= '2027-03-27T12:00' && local < CLOSED.to && unit.name === 'Lisbon';
    return hour >= unit.open[0] && hour < unit.open[1] && !isClosed;
  });
}

const anyVisit = fc.record({
  unit: fc.nat(CHAIN.length - 1),
  hour: fc.nat(HOURS),
  status: fc.constantFrom(...BOOKING_STATUSES, 'completed', 'completed'),
  source: fc.constantFrom(...BOOKING_SOURCES),
  minutes: fc.oneof(fc.nat(300), fc.nat(6000)),
  stars: fc.nat(5),
});

async function generate({ make, db }) {
  const service = await make.serviceType();
  const units = [];
  for (const { open, ...unit } of CHAIN) {
    const row = await make.unit({ ...unit, hours: everyDay(open.map(hh)) });
    units.push({ ...row, slots: slotsOf({ ...unit, open }) });
  }
  await make.insert(closures, {
    ...CLOSED,
    unitId: units[1].id,
    reason: '-',
    createdAt: new Date(0),
  });

  const drawn = fc.sample(anyVisit, { seed: 28, numRuns: 1500, unbiased: true });
  const visits = drawn.map((visit) => {
    const [unit, start] = [units[visit.unit], FIRST + visit.hour * HOUR];
    const end = visit.status === 'completed' ? start + visit.minutes * MINUTE : undefined;
    const ratedOn = end && visit.stars > 0 ? wall(end, unit).slice(0, 10) : undefined;
    return {
      ...visit,
      id: crypto.randomUUID(),
      unit,
      start,
      end,
      ratedOn,
      local: wall(start, unit),
    };
  });
  await db.insert(bookings).values(
    visits.map(({ id, unit, start, end, local, status, source }) => ({
      ...{ id, status, source, protocol: id, unitId: unit.id, timezone: unit.timezone },
      ...{ serviceTypeId: service.id, serviceName: 'Oil', durationMinutes: 60, mileageKm: 1 },
      ...{ startsAt: new Date(start), localDate: local.slice(0, 10), localTime: local.slice(11) },
      ...{ createdAt: new Date(0), scheduledAt: new Date(0) },
      startedAt: end || status === 'in_progress' ? new Date(start) : null,
      completedAt: end ? new Date(end) : null,
    })),
  );
  await db.insert(ratings).values(
    visits
      .filter(({ ratedOn }) => ratedOn)
      .map(({ id, unit, stars, end }) => ({
        bookingId: id,
        unitId: unit.id,
        stars,
        createdAt: new Date(end),
      })),
  );
  return { units, visits };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const share = (part, whole) => (whole ? part / whole : null);

function recount(allVisits, units, { from, to }) {
  const within = (local) => local?.slice(0, 10) >= from && local.slice(0, 10) <= to;
  const there = allVisits.filter(({ unit }) => units.includes(unit));
  const visits = there.filter(({ local }) => within(local));
  const stars = there.filter(({ ratedOn }) => within(ratedOn)).map((visit) => visit.stars);
  const by = (key, values) =>
    Object.fromEntries(
      values.map((value) => [value, visits.filter((v) => v[key] === value).length]),
    );
  const held = visits.filter((v) => v.source !== 'walk_in' && v.status !== 'cancelled');
  const decided = held.filter(({ status }) => status !== 'scheduled');
  const minutes = visits.filter(({ end }) => end).map((visit) => visit.minutes);
  const offered = sum(units.map((unit) => unit.slots.filter(within).length * unit.capacityPerSlot));
  const figures = {
    bookings: visits.length,
    byStatus: by('status', BOOKING_STATUSES),
    bySource: by('source', BOOKING_SOURCES),
    slotsOffered: offered,
    slotsUsed: held.length,
    slotUse: share(held.length, offered),
    noShowRate: share(decided.filter(({ status }) => status === 'no_show').length, decided.length),
    averageTurnaroundMinutes: share(sum(minutes), minutes.length),
    ratings: stars.length,
    averageStars: share(sum(stars), stars.length),
    stars: [1, 2, 3, 4, 5].map((given) => stars.filter((star) => star === given).length),
  };
  return { figures, minutes: minutes.sort((a, b) => a - b) };
}

test('every figure equals an independent count, across daylight-saving changes', async ({
  make,
  db,
}) => {
  const { units, visits } = await generate({ make, db });
  const { api } = await make.admin();
  const periods = [
    { from: '2027-03-10', to: '2027-04-06', step: 'day', count: 28 },
    { from: '2027-03-02', to: '2027-04-13', step: 'week', count: 7 },
  ];
  for (const { step, count, ...period } of periods) {
    for (const unit of [undefined, ...units]) {
      const covered = unit ? [unit] : units;
      const report = (await api.getReport({ query: { ...period, unitId: unit?.id } })).body;
      const { figures, minutes } = recount(visits, covered, period);

      expect(figures.ratings).toBeGreaterThan(50);
      expect(report.total).toEqual(figures);
      expect([report.step, report.periods.length]).toEqual([step, count]);
      for (const row of report.periods) {
        expect(row).toMatchObject(recount(visits, covered, row).figures);
      }
      expect(report.units).toMatchObject(
        covered.map((one) => ({ id: one.id, ...recount(visits, [one], period).figures })),
      );
      const middle = [(minutes.length - 1) >> 1, minutes.length >> 1];
      expect(report.turnaround.medianMinutes).toBe(sum(middle.map((at) => minutes[at])) / 2);
      let counted = 0;
      for (const { underMinutes, jobs } of report.turnaround.spread) {
        counted += jobs;
        expect(counted).toBe(minutes.filter((taken) => taken < (underMinutes ?? Infinity)).length);
      }
    }
  }
});
