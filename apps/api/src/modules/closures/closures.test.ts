import { expect } from 'vitest';
import { test } from '../../testing/api';
import { onEmbedded } from '../../testing/database';

const AFTERNOON = { from: '2027-03-09T13:00', to: '2027-03-09T24:00', reason: 'Training' };

const times = ({ items }) => items.map(({ localTime }) => localTime);

test('a closure takes its times away until it is removed, and a retry adds no second one', async ({
  make,
}) => {
  const { unit, staff } = await make.workshop();
  const offered = async () =>
    times((await staff.api.listSlots({ params: unit, query: { date: '2027-03-09' } })).body);
  const { status, body } = await staff.api.createClosure({ params: unit, body: AFTERNOON });
  await staff.api.createClosure({ params: unit, body: AFTERNOON });

  expect([status, body]).toMatchObject([201, AFTERNOON]);
  expect((await staff.api.listClosures({ params: unit })).body.items).toEqual([body]);
  expect((await offered()).at(-1)).toBe('12:00');
  await staff.api.removeClosure({ params: { id: unit.id, closureId: body.id } });
  expect((await offered()).at(-1)).toBe('16:00');
});

test('the bookings that it hits stay listed until staff move or cancel each', async ({
  make,
  clock,
}) => {
  const workshop = await make.workshop();
  const { unit, staff } = workshop;
  const book = async (time) =>
    (await make.booking(workshop, { startsAt: make.slot(unit, time) })).booking;
  const [late, early] = [await book('16:00'), await book('13:00'), await book('12:00')];
  const { api } = await make.admin();
  const listed = async () =>
    (await staff.api.listClosures({ params: unit })).body.items.map((c) => times(c.bookings));

  const preview = await api.previewClosure({ params: unit, body: AFTERNOON });
  expect([times(preview.body), await listed()]).toEqual([['13:00', '16:00'], []]);
  const created = await api.createClosure({ params: unit, body: AFTERNOON });
  expect(created.body.bookings).toEqual(preview.body);
  expect(await listed()).toEqual([['13:00', '16:00']]);

  const startsAt = make.slot(unit, '09:00');
  await staff.api.rescheduleBooking({ params: early, body: { startsAt } });
  clock.set('2027-03-20T09:00:00Z');
  expect(await listed()).toEqual([['16:00']]);
  await make.changeStatus(staff, late, { toStatus: 'cancelled', reason: 'We were closed' });
  expect(await listed()).toEqual([]);
});

test('reopening early leaves the days that were closed as they were', async ({ make, clock }) => {
  const unit = await make.unit();
  const { api } = await make.admin();
  const week = { ...AFTERNOON, from: '2027-03-09T00:00', to: '2027-03-16T00:00' };
  const closureId = (await api.createClosure({ params: unit, body: week })).body.id;
  for (const now of ['2027-03-10T12:00:00Z', '2027-03-11T12:00:00Z']) {
    clock.set(now);
    await api.removeClosure({ params: { id: unit.id, closureId } });
    const { body } = await api.getReport({ query: { from: '2027-03-09', to: '2027-03-11' } });
    expect(body.periods.map(({ slotsOffered }) => slotsOffered)).toEqual([0, 5, 9]);
    expect((await api.listClosures({ params: unit })).body.items).toEqual([]);
  }
});

test('staff cannot reach another unit’s closures', async ({ make }) => {
  const { unit, staff } = await make.workshop();
  const closureId = (await staff.api.createClosure({ params: unit, body: AFTERNOON })).body.id;
  const { api, unitId } = await make.staff(await make.unit());

  const answers = [
    await api.listClosures({ params: unit }),
    await api.previewClosure({ params: unit, body: AFTERNOON }),
    await api.createClosure({ params: unit, body: AFTERNOON }),
    await api.removeClosure({ params: { id: unit.id, closureId } }),
    await api.removeClosure({ params: { id: unitId, closureId } }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test('a closure that is empty, over, endless or not a date is refused', async ({ make }) => {
  const { unit, staff } = await make.workshop();
  const cases = [
    ['2027-03-09T24:00', '2027-03-10T00:00', 'closes_before_opening'],
    ['2027-03-08T08:00', '2027-03-08T09:00', 'closure_over'],
    ['2027-03-09T00:00', '2028-03-10T00:01', 'closure_too_long'],
    ['2027-02-01T00:00', '2027-02-30T00:00', 'date_time_format'],
  ];
  for (const [from, to, code] of cases) {
    const answer = await staff.api.createClosure({
      params: unit,
      body: { ...AFTERNOON, from, to },
    });
    expect(answer.body.errors).toMatchObject([{ field: 'to', code }]);
  }
});

test.skipIf(onEmbedded)(
  'a booking confirmed at the same moment is either refused or listed',
  async ({ make }) => {
    for (let round = 0; round < 5; round++) {
      const { unit, service, staff } = await make.workshop({ capacityPerSlot: 20 });
      const riders = await Promise.all(Array.from({ length: 8 }, () => make.rider()));
      const bikes = await Promise.all(riders.map((rider) => make.motorcycle(rider)));
      const wish = { unitId: unit.id, serviceTypeId: service.id, mileageKm: 8400 };
      const confirms = riders.map(({ api }, index) =>
        api.createBooking({
          body: { ...wish, motorcycleId: bikes[index].id, startsAt: make.slot(unit, '14:00') },
        }),
      );
      await Promise.race(confirms);
      const closure = await staff.api.createClosure({ params: unit, body: AFTERNOON });

      const booked = (await Promise.all(confirms)).filter(({ status }) => status === 201);
      expect(closure.body.bookings.total).toBe(booked.length);
    }
  },
);
