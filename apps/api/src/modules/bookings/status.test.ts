import { HOUR, MINUTE } from '@kickstand/domain';
import { describe, expect } from 'vitest';
import { motorcycles } from '../../db/schema/motorcycles';
import { test } from '../../testing/api';

const change = (person, booking, body) => person.api.changeBookingStatus({ params: booking, body });

describe('changing a status', () => {
  test('stamps each step, and records what was done', async ({ make, clock }) => {
    const workshop = await make.workshop();
    const { booking } = await make.booking(workshop);
    clock.set('2027-03-09T09:50:00Z');
    await change(workshop.staff, booking, { toStatus: 'in_progress', mileageKm: 8530 });
    clock.advance(70 * MINUTE);
    const done = {
      workDone: 'Oil and filter',
      totalMinor: 8990,
      nextDueDate: '2028-03-09',
      nextDueKm: 14_500,
    };
    const { body } = await change(workshop.staff, booking, { toStatus: 'completed', ...done });

    expect(body).toMatchObject({
      ...done,
      currency: 'EUR',
      mileageKm: 8530,
      startedAt: '2027-03-09T09:50:00.000Z',
      completedAt: '2027-03-09T11:00:00.000Z',
      events: [
        { fromStatus: null, toStatus: 'scheduled' },
        {
          fromStatus: 'scheduled',
          toStatus: 'in_progress',
          localTime: '09:50',
          byUserId: workshop.staff.id,
        },
        { fromStatus: 'in_progress', toStatus: 'completed', localTime: '11:00' },
      ],
    });
  });

  test('refuses a next service that lies behind the motorcycle', async ({ make }) => {
    const workshop = await make.workshop();
    const { booking } = await make.booking(workshop);
    await change(workshop.staff, booking, { toStatus: 'in_progress', mileageKm: 8530 });
    const errorsOf = async (nextDue) =>
      (await change(workshop.staff, booking, { toStatus: 'completed', ...nextDue })).body.errors;

    expect(await errorsOf({ nextDueKm: 6000 })).toMatchObject([{ field: 'nextDueKm' }]);
    expect(await errorsOf({ nextDueDate: '2026-09-01' })).toMatchObject([{ field: 'nextDueDate' }]);
  });

  test('of simultaneous transitions one wins', async ({ make }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.booking(workshop);
    const answers = await Promise.all([
      change(workshop.staff, booking, { toStatus: 'in_progress' }),
      change(workshop.staff, booking, { toStatus: 'no_show' }),
      change(rider, booking, { toStatus: 'cancelled' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await rider.api.getBooking({ params: booking })).body.events).toHaveLength(2);
  });

  test('a rider can only cancel, until 2 hours before, and the mileage stays', async ({
    make,
    clock,
    db,
  }) => {
    const { rider, booking } = await make.booking(await make.workshop());
    expect((await change(rider, booking, { toStatus: 'in_progress' })).status).toBe(403);

    clock.set(new Date(Date.parse(booking.startsAt) - 2 * HOUR + 1));
    expect((await change(rider, booking, { toStatus: 'cancelled' })).body.code).toBe(
      'cancel_window_closed',
    );
    clock.advance(-1);
    expect(
      (await change(rider, booking, { toStatus: 'cancelled', mileageKm: 1 })).body,
    ).toMatchObject({
      status: 'cancelled',
      cancelledAt: clock.now().toISOString(),
      mileageKm: 8500,
    });
    expect(await db.select().from(motorcycles)).toMatchObject([{ mileageKm: 8500 }]);
  });

  test('staff must say why they cancel', async ({ make }) => {
    const workshop = await make.workshop();
    const { booking } = await make.booking(workshop);
    const cancel = async (reason) =>
      (await change(workshop.staff, booking, { toStatus: 'cancelled', reason })).body;

    expect((await cancel('  ')).errors).toMatchObject([
      { field: 'reason', code: 'reason_required' },
    ]);
    expect(await cancel('Lift broken')).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Lift broken',
    });
  });

  test('a total is refused while the unit has no currency', async ({ make }) => {
    const workshop = await make.workshop({ currency: null });
    const { booking } = await make.booking(workshop);
    await change(workshop.staff, booking, { toStatus: 'in_progress' });
    const complete = async (totalMinor) =>
      (await change(workshop.staff, booking, { toStatus: 'completed', totalMinor })).body;

    expect((await complete(100)).code).toBe('currency_not_set');
    expect((await complete(undefined)).status).toBe('completed');
  });
});

describe('correcting the mileage', () => {
  test('corrects the motorcycle only from the booking that gave its latest reading', async ({
    make,
    db,
  }) => {
    const workshop = await make.workshop();
    const { rider, bike, booking: older } = await make.completedBooking(workshop);
    const { booking: latest } = await make.booking(workshop, { rider, bike, mileageKm: 90_000 });
    const bikeAfter = async (booking, mileageKm) => {
      const { body } = await workshop.staff.api.correctBookingMileage({
        params: booking,
        body: { mileageKm },
      });
      expect(body.mileageKm).toBe(mileageKm);
      return (await db.select().from(motorcycles))[0].mileageKm;
    };

    expect(await bikeAfter(older, 8450)).toBe(90_000);
    expect(await bikeAfter(latest, 9000)).toBe(9000);
  });

  test('starting with the booked mileage keeps a newer reading of the rider’s', async ({
    make,
    db,
  }) => {
    const workshop = await make.workshop();
    const { booking } = await make.booking(workshop);
    await db.update(motorcycles).set({ mileageKm: 8700, mileageBookingId: null });
    await change(workshop.staff, booking, { toStatus: 'in_progress', mileageKm: 8500 });
    expect(await db.select().from(motorcycles)).toMatchObject([{ mileageKm: 8700 }]);
  });
});
