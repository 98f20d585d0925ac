import { MINUTE } from '@kickstand/domain';
import { describe, expect } from 'vitest';
import { MailError } from '../../gateways/mail/gateway';
import { runDueJobs } from '../../jobs/workers';
import { test } from '../../testing/api';
import { openSecondInstance } from '../../testing/second-instance';
import { sweepReminders } from './reminders';

async function remindersAt(api, instant, rider) {
  api.clock.set(instant);
  await sweepReminders(api.services);
  const { items } = (await rider.api.listNotices()).body;
  return items.filter(({ kind }) => kind === 'reminder').map(({ body }) => body);
}

const TOMORROW = 'Bring your Street 300 (ABC1D23) in on Tuesday 9 March at 10:00 for Oil change.';

describe('a reminder', () => {
  test('goes once, however often and wherever the sweep runs', async ({ api, make, clock }) => {
    const { rider } = await make.booking(await make.workshop());
    const other = await openSecondInstance(api);
    expect(await remindersAt(api, '2027-03-08T09:59Z', rider)).toEqual([]);

    clock.set('2027-03-08T10:00Z');
    await Promise.all([runDueJobs(api.services), runDueJobs(other.services)]);

    expect(await remindersAt(api, '2027-03-08T10:01Z', rider)).toEqual([TOMORROW]);
    await Promise.all([api.services.settled(), other.services.settled()]);
    expect(api.mails.filter(({ text }) => text.includes(TOMORROW))).toHaveLength(1);
  });

  test('does not go for a cancelled booking', async ({ api, make }) => {
    const { rider, booking } = await make.booking(await make.workshop());
    await make.changeStatus(rider, booking, { toStatus: 'cancelled' });

    expect(await remindersAt(api, '2027-03-08T10:00Z', rider)).toEqual([]);
  });

  test('does not go for a booking made after its time', async ({ api, make, clock }) => {
    clock.set('2027-03-08T10:01Z');
    const { rider } = await make.booking(await make.workshop());

    expect(await remindersAt(api, '2027-03-08T10:02Z', rider)).toEqual([]);
  });

  test('does not go to a rider who has turned reminders off', async ({ api, make }) => {
    const rider = await make.rider({ remindersEnabled: false });
    await make.booking(await make.workshop(), { rider });

    expect(await remindersAt(api, '2027-03-08T10:00Z', rider)).toEqual([]);
  });

  test('keeps to the unit’s daytime, on the day its clocks change too', async ({ api, make }) => {
    const workshop = await make.workshop({ timezone: 'America/New_York' });
    const { rider } = await make.booking(workshop, { startsAt: '2027-03-15T12:00:00Z' });

    expect(await remindersAt(api, '2027-03-13T16:00Z', rider)).toEqual([]);
    expect(await remindersAt(api, '2027-03-14T13:59Z', rider)).toEqual([]);
    expect(await remindersAt(api, '2027-03-14T14:00Z', rider)).toEqual([
      expect.stringContaining('Monday 15 March at 08:00'),
    ]);
  });

  test('that was missed all day is not sent at night', async ({ api, make }) => {
    const { rider } = await make.booking(await make.workshop());

    expect(await remindersAt(api, '2027-03-08T20:00Z', rider)).toEqual([]);
  });

  test('follows a booking to its new day', async ({ api, make }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.booking(workshop);
    await remindersAt(api, '2027-03-08T10:00Z', rider);

    const startsAt = make.slot(workshop.unit, '14:00', 3);
    await rider.api.rescheduleBooking({ params: booking, body: { startsAt } });

    expect(await remindersAt(api, '2027-03-10T10:00Z', rider)).toEqual([
      expect.stringContaining('Thursday 11 March at 14:00'),
      TOMORROW,
    ]);
  });

  test('held up by an outage is dropped if the booking is cancelled', async ({ api, make }) => {
    const { rider, booking } = await make.booking(await make.workshop());
    const { mail, settled } = api.services;
    const { send } = mail;
    await settled();
    mail.send = () => Promise.reject(new MailError('ETIMEDOUT', false));
    await remindersAt(api, '2027-03-08T10:00Z', rider);
    await make.changeStatus(rider, booking, { toStatus: 'cancelled' });
    await settled();

    mail.send = send;
    api.clock.advance(MINUTE);
    await runDueJobs(api.services);

    expect(api.mails.map(({ subject }) => subject)).toEqual([
      `Booking confirmed: ${booking.protocol}`,
      `Booking cancelled: ${booking.protocol}`,
    ]);
  });
});
