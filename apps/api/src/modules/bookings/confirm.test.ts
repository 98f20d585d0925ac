import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { bookings, protocolCounters } from '../../db/schema/bookings';
import { motorcycles } from '../../db/schema/motorcycles';
import { serviceTypes, units } from '../../db/schema/units';
import { test } from '../../testing/api';
import { everyDay } from '../../testing/fixtures';

async function riderReadyToBook(make, { unit, service }) {
  const rider = await make.rider();
  const bike = await make.motorcycle(rider);
  const body = {
    motorcycleId: bike.id,
    unitId: unit.id,
    serviceTypeId: service.id,
    mileageKm: 8500,
    startsAt: make.slot(unit, '10:00'),
  };
  const confirm = (changes = {}, idempotencyKey = undefined) =>
    rider.api.createBooking({ body: { ...body, ...changes }, idempotencyKey });
  return { rider, bike, confirm };
}

describe('confirming a booking', () => {
  test('gives a protocol, records the first event and moves the odometer on', async ({
    make,
    db,
  }) => {
    const { rider, confirm } = await riderReadyToBook(make, await make.workshop());
    const { status, body } = await confirm({
      problem: ' Chain rattles ',
      contactPhone: '912 345 678',
    });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      protocol: 'MNT-270308-0001',
      status: 'scheduled',
      startsAt: '2027-03-09T10:00:00.000Z',
      localDate: '2027-03-09',
      localTime: '10:00',
      plate: 'ABC1D23',
    });
    expect(body).not.toHaveProperty('requestDigest');
    expect((await rider.api.getBooking({ params: body })).body).toMatchObject({
      problem: 'Chain rattles',
      contactPhone: '912 345 678',
      events: [{ fromStatus: null, toStatus: 'scheduled', byUserId: rider.id, localTime: '09:00' }],
    });
    expect(await db.select().from(motorcycles)).toMatchObject([{ mileageKm: 8500 }]);
  });

  test('numbers protocols across units by the creation date in the unit’s zone', async ({
    make,
    clock,
    db,
  }) => {
    clock.set('2027-03-08T23:30:00Z');
    const protocolAt = async (timezone) =>
      (await make.booking(await make.workshop({ timezone }))).booking.protocol;

    expect(await protocolAt('Europe/Lisbon')).toBe('MNT-270308-0001');
    expect(await protocolAt('Asia/Tokyo')).toBe('MNT-270309-0001');
    expect(await protocolAt('America/Chicago')).toBe('MNT-270308-0002');
    await db.update(protocolCounters).set({ last: 9999 });
    expect(await protocolAt('Europe/Lisbon')).toBe('MNT-270308-10000');
  });

  test('of two riders confirming the last slot at once, one gets it', async ({ make, db }) => {
    const workshop = await make.workshop();
    const riders = [await riderReadyToBook(make, workshop), await riderReadyToBook(make, workshop)];
    const answers = await Promise.all(riders.map(({ confirm }) => confirm()));

    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(answers.find(({ status }) => status === 409).body).toMatchObject({
      code: 'slot_taken',
      title: 'That time was just taken',
    });
    const readings = (await db.select().from(motorcycles)).map((bike) => bike.mileageKm);
    expect(readings.sort()).toEqual([8400, 8500]);
  });

  test('a day that is one slot with room for eight takes eight and refuses the ninth', async ({
    make,
  }) => {
    const workshop = await make.workshop({
      hours: everyDay(['09:00', '17:00']),
      slotMinutes: 480,
      capacityPerSlot: 8,
    });
    const outcomes = [];
    for (let count = 0; count < 9; count++) {
      const { confirm } = await riderReadyToBook(make, workshop);
      const { status, body } = await confirm({ startsAt: make.slot(workshop.unit, '09:00') });
      outcomes.push(body.code ?? status);
    }
    expect(outcomes).toEqual([...Array(8).fill(201), 'slot_taken']);
  });

  test('checks everything again and stores nothing when it refuses', async ({ make, db }) => {
    const workshop = await make.workshop();
    const { confirm } = await riderReadyToBook(make, workshop);
    const stranger = await make.motorcycle(await make.rider());
    const codeOf = async (changes) => (await confirm(changes)).body.code;

    expect(await codeOf({ startsAt: make.slot(workshop.unit, '10:30') })).toBe('slot_not_offered');
    expect(await codeOf({ startsAt: make.slot(workshop.unit, '17:00') })).toBe('slot_not_offered');
    expect(await codeOf({ startsAt: make.slot(workshop.unit, '10:00', 0) })).toBe('slot_too_soon');
    expect(await codeOf({ startsAt: make.slot(workshop.unit, '10:00', 31) })).toBe('slot_too_far');
    expect(await codeOf({ motorcycleId: stranger.id })).toBe('not_found');
    expect((await confirm({ mileageKm: 8000 })).body.errors).toMatchObject([
      { field: 'mileageKm', message: 'Mileage cannot be lower than last recorded (8,400 km).' },
    ]);
    await db.update(units).set({ serviceTypeIds: [(await make.serviceType()).id] });
    expect(await codeOf()).toBe('service_unavailable');
    await db.update(units).set({ serviceTypeIds: null });
    await db.update(serviceTypes).set({ active: false });
    expect(await codeOf()).toBe('service_unavailable');
    await db.update(units).set({ active: false });
    expect(await codeOf()).toBe('unit_inactive');
    expect(await db.$count(bookings)).toBe(0);
  });

  test('a motorcycle has one active booking, and its own slot is never called taken', async ({
    make,
  }) => {
    const workshop = await make.workshop();
    const { confirm } = await riderReadyToBook(make, workshop);
    const answers = await Promise.all([confirm(), confirm(), confirm()]);
    expect(answers.map(({ body }) => body.code ?? 'booked').sort()).toEqual([
      'booked',
      'motorcycle_already_booked',
      'motorcycle_already_booked',
    ]);
  });

  test('later edits do not rewrite what was booked', async ({ make, db }) => {
    const { rider, bike, booking } = await make.booking(await make.workshop());
    await db.update(serviceTypes).set({ name: 'Renamed', durationMinutes: 15 });
    await db.update(motorcycles).set({ plate: 'NEW-123' }).where(eq(motorcycles.id, bike.id));
    expect((await rider.api.getBooking({ params: booking })).body).toMatchObject({
      serviceName: 'Oil change',
      durationMinutes: 60,
      plate: 'ABC1D23',
    });
  });
});

describe('an idempotency key', () => {
  test('makes retries, even simultaneous ones, return the same booking', async ({ make, db }) => {
    const { confirm } = await riderReadyToBook(make, await make.workshop());
    const answers = await Promise.all(Array.from({ length: 5 }, () => confirm({}, 'draft-1')));

    expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(201));
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await db.$count(bookings)).toBe(1);
    expect((await confirm({ mileageKm: 9000 }, 'draft-1')).status).toBe(422);
  });

  test('is free again after a refusal, and belongs to one rider', async ({ make }) => {
    const workshop = await make.workshop({ capacityPerSlot: 2 });
    const first = await riderReadyToBook(make, workshop);
    const second = await riderReadyToBook(make, workshop);

    expect((await first.confirm({ mileageKm: 1 }, 'key')).status).toBe(400);
    expect((await first.confirm({}, 'key')).body.ownerId).toBe(first.rider.id);
    expect((await second.confirm({}, 'key')).body.ownerId).toBe(second.rider.id);
  });
});
