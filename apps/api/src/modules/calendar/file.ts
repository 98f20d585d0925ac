import { type Locale, MINUTE } from '@kickstand/domain';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { MailAttachment } from '../../gateways/mail/gateway';
import { describeVisit, placeOf, type Visit } from './visit';

/** The UID never changes and SEQUENCE rises, so a newer file replaces the event it follows. */
export function calendarFile(visit: Visit, locale: Locale, now: Date): MailAttachment {
  const { booking, unit } = visit;
  const calledOff = booking.status === 'cancelled' || booking.status === 'no_show';
  const calendar = ical({
    prodId: { company: 'Kickstand', product: 'Kickstand' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: booking.id,
    sequence: booking.revision,
    stamp: now,
    start: booking.startsAt,
    end: new Date(booking.startsAt.getTime() + booking.durationMinutes * MINUTE),
    summary: booking.plate ? `${booking.serviceName} (${booking.plate})` : booking.serviceName,
    location: placeOf(unit),
    description: describeVisit(visit, locale),
    status: calledOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return {
    filename: `${booking.protocol}.ics`,
    contentType: 'text/calendar; charset=utf-8',
    content: `${calendar.toString()}\r\n`,
  };
}
