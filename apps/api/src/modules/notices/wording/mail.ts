import type { UserRow } from '../../../db/schema/accounts';
import type { NoticeRow } from '../../../db/schema/notices';
import type { Mail } from '../../../gateways/mail/gateway';
import type { Services } from '../../../services';
import { calendarFile } from '../../calendar/file';
import { describeVisit, type Visit } from '../../calendar/visit';
import { translator, wordNotice } from './notice';

export function mailFor(
  { settings, clock }: Services,
  notice: NoticeRow,
  { name, email, locale }: Pick<UserRow, 'name' | 'email' | 'locale'>,
  visit?: Visit,
): Mail {
  const t = translator(locale);
  const { headline, body } = wordNotice(notice, locale);
  const path = visit ? `/bookings/${notice.bookingId}` : `/motorcycles/${notice.motorcycleId}`;
  const file = visit && changesCalendar(notice) && calendarFile(visit, locale, clock.now());
  const paragraphs = [
    t('mail.greeting', { name }),
    body,
    visit && describeVisit(visit, locale),
    file && t('mail.calendar'),
    settings.publicUrl && t('mail.open', { link: settings.publicUrl + path }),
    t('mail.footer'),
  ];
  return {
    to: email,
    subject: t('mail.subject', { headline, topic: visit?.booking.protocol ?? notice.facts.plate }),
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: file ? [file] : [],
  };
}

function changesCalendar({ kind, facts }: NoticeRow): boolean {
  return kind === 'booked' || kind === 'rescheduled' || facts.booking?.status === 'cancelled';
}
