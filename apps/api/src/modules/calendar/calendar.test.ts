import { describe, expect } from 'vitest';
import { test } from '../../testing/api';

async function linesOf(person, booking) {
  const { body } = await person.api.getCalendarFile({ params: booking });
  return body.replaceAll('\r\n ', '').split('\r\n');
}

describe('the calendar file', () => {
  test('holds the time in UTC, the unit, its address and the protocol', async ({ make }) => {
    const workshop = await make.workshop(
      { timezone: 'America/Sao_Paulo' },
      { durationMinutes: 90 },
    );
    const { rider, booking } = await make.booking(workshop);

    const { headers } = await rider.api.getCalendarFile({ params: booking });

    expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(headers.get('content-disposition')).toContain(`${booking.protocol}.ics`);
    expect(await linesOf(rider, booking)).toEqual(
      expect.arrayContaining([
        'DTSTART:20270309T130000Z',
        'DTEND:20270309T143000Z',
        'SUMMARY:Oil change (ABC1D23)',
        'LOCATION:Alfama Workshop\\, Rua dos Remédios 12\\, Lisbon',
        expect.stringMatching(`^DESCRIPTION:Protocol: ${booking.protocol}`),
      ]),
    );
  });

  test('keeps its UID while each move and the cancellation raise SEQUENCE', async ({ make }) => {
    const workshop = await make.workshop();
    const { rider, booking } = await make.booking(workshop);
    const expectLines = async (...lines) =>
      expect(await linesOf(rider, booking)).toEqual(
        expect.arrayContaining([`UID:${booking.id}`, ...lines]),
      );
    await expectLines('SEQUENCE:0');

    for (const time of ['11:00', '12:00']) {
      const body = { startsAt: make.slot(workshop.unit, time) };
      await rider.api.rescheduleBooking({ params: booking, body });
    }
    await expectLines('SEQUENCE:2', 'DTSTART:20270309T120000Z', 'STATUS:CONFIRMED');

    await make.changeStatus(rider, booking, { toStatus: 'cancelled' });
    await expectLines('SEQUENCE:3', 'STATUS:CANCELLED');
  });

  test('keeps an administrator’s text as text', async ({ make }) => {
    const addressText = 'Yard 2; rear\r\nEND:VEVENT\r\nBEGIN:VEVENT';
    const { rider, booking } = await make.booking(await make.workshop({ addressText }));

    const lines = await linesOf(rider, booking);

    expect(lines.filter((line) => line === 'BEGIN:VEVENT')).toHaveLength(1);
    expect(lines.join('')).not.toMatch(/[\r\n]/);
  });

  test('is not found by another rider or another unit', async ({ make }) => {
    const { booking } = await make.booking(await make.workshop());

    for (const { api } of [await make.rider(), (await make.workshop()).staff]) {
      expect((await api.getCalendarFile({ params: booking })).status).toBe(404);
    }
  });
});
