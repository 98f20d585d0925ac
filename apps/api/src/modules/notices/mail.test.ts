import { HOUR, MINUTE } from '@kickstand/domain';
import { describe, expect, vi } from 'vitest';
import { test } from '../../testing/delivery';
import { deliveryHealth } from './health';

const headlines = ({ received }) => received.map(({ subject }) => subject.split(':')[0]);

describe('mail', () => {
  test('confirms a booking with where, when, a link and the calendar file', async ({ scene }) => {
    const { protocol, id } = scene.booking;
    const [mail] = scene.smtp.received;

    expect(mail.recipients).toEqual([scene.rider.email]);
    expect(mail.subject).toBe(`Booking confirmed: ${protocol}`);
    for (const fact of [
      'Monday 15 March at 10:00',
      'Alfama Workshop, Rua dos Remédios 12, Lisbon',
      '213 456 789',
      `https://book.example.com/bookings/${id}`,
    ]) {
      expect(mail.text).toContain(fact);
    }
    expect(mail.attachments).toMatchObject([
      { filename: `${protocol}.ics`, contentType: 'text/calendar' },
    ]);
    const file = await scene.rider.api.getCalendarFile({ params: { id } });
    expect(mail.attachments[0].content.toString()).toBe(file.body);
  });

  test('tells of a status change only a rider who has no phone for push', async ({ scene }) => {
    await scene.move('in_progress');
    await scene.addPhone('phone');
    await scene.move('completed');

    expect(headlines(scene.smtp)).toEqual(['Booking confirmed', 'Service in progress']);
  });

  test('brings the new calendar file after a move, whatever the devices', async ({ scene }) => {
    await scene.addPhone('phone');
    const startsAt = scene.api.make.slot(scene.workshop.unit, '15:00', 8);

    await scene.workshop.staff.api.rescheduleBooking({ params: scene.booking, body: { startsAt } });
    await scene.api.services.settled();

    const [, mail] = scene.smtp.received;
    expect(mail.text).toContain('is now on Tuesday 16 March at 15:00');
    expect(mail.attachments[0].content.toString()).toContain('SEQUENCE:1');
    expect(scene.expo.accepted).toMatchObject([{ title: 'Booking moved' }]);
  });

  test('stops, even what is waiting, when the rider turns it off', async ({ scene }) => {
    scene.smtp.refusal = () => 451;
    await scene.move('in_progress');
    scene.smtp.refusal = () => undefined;

    await scene.rider.api.updateMe({ body: { emailEnabled: false } });
    await scene.move('completed');
    await scene.wait(MINUTE);

    expect(headlines(scene.smtp)).toEqual(['Booking confirmed']);
    expect((await scene.rider.api.listNotices()).body.items).toHaveLength(3);
  });

  test('to a mailbox that does not exist is not tried again', async ({ scene }) => {
    scene.smtp.refusal = vi.fn(() => 550);

    await scene.move('in_progress');
    await scene.wait(HOUR);

    expect(scene.smtp.refusal).toHaveBeenCalledOnce();
    const health = await deliveryHealth(scene.api.services);
    expect(health.mail.problems).toMatchObject([{ reason: 'EENVELOPE 550', retrying: false }]);
    expect(JSON.stringify(health)).not.toContain(scene.rider.email);
  });
});

describe('with push and mail down', () => {
  test('a status change is answered while both still hang', async ({ scene }) => {
    const { make } = scene.api;
    const other = await make.booking(scene.workshop);
    await scene.api.services.settled();
    await scene.addPhone('phone');
    scene.expo.failure = () => 'hang';
    scene.smtp.refusal = () => 'hang';

    await make.changeStatus(scene.workshop.staff, other.booking, { toStatus: 'in_progress' });
    for (const toStatus of ['in_progress', 'completed']) {
      await make.changeStatus(scene.workshop.staff, scene.booking, { toStatus });
    }

    await vi.waitFor(() => expect(scene.expo.requests).toHaveLength(1), { timeout: 20_000 });
    // No attempt has so much as timed out yet.
    expect(await deliveryHealth(scene.api.services)).toMatchObject({
      push: { waiting: 2, problems: [] },
      mail: { waiting: 1, problems: [] },
    });
  });

  test('every notice arrives afterwards, once and in order', async ({ scene }) => {
    const { make, services } = scene.api;
    await scene.addPhone('phone');
    scene.expo.failure = () => ({ status: 500, code: 'INTERNAL_SERVER_ERROR' });
    scene.smtp.refusal = () => 421;
    await scene.move('in_progress');
    await scene.move('completed');
    await make.completedBooking(scene.workshop);
    await services.settled();
    for (let hours = 0; hours < 3; hours++) await scene.wait(HOUR);
    expect(await deliveryHealth(services)).toMatchObject({
      push: { gateway: 'live', state: 'failing', waiting: 2, sentLastDay: 0 },
      mail: { state: 'failing', waiting: 3, problems: [{ retrying: true }] },
    });

    scene.expo.failure = () => undefined;
    scene.smtp.refusal = () => undefined;
    await scene.wait(5 * MINUTE);
    await scene.wait(HOUR);

    expect(scene.expo.accepted.map(({ data }) => data.status)).toEqual([
      'in_progress',
      'completed',
    ]);
    expect(headlines(scene.smtp).slice(1)).toEqual([
      'Booking confirmed',
      'Service in progress',
      'Service completed',
    ]);
    expect(await deliveryHealth(services)).toMatchObject({
      push: { state: 'ok', waiting: 0, sentLastDay: 2, problems: [] },
      mail: { state: 'ok', waiting: 0, sentLastDay: 4, problems: [] },
    });
  });
});
