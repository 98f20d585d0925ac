import type { Locale } from '@kickstand/domain';
import type { NoticeRow } from '../../../db/schema/notices';
import type { PushPayload } from '../../../gateways/push/gateway';
import { translator, wordNotice } from './notice';

/** More than a lock screen shows, and at 4 bytes each well inside the 4096 of a message. */
const MAX_BODY_CODE_POINTS = 400;

export function pushFor(notice: NoticeRow, locale: Locale): PushPayload {
  const { kind, bookingId, motorcycleId, facts } = notice;
  const { headline, body } = wordNotice(notice, locale);
  return {
    title: kind === 'status' ? translator(locale)('push.title') : headline,
    body: shorten(body),
    data:
      bookingId && facts.booking
        ? { bookingId, protocol: facts.booking.protocol, status: facts.booking.status }
        : { motorcycleId: motorcycleId as string },
  };
}

function shorten(text: string): string {
  const points = [...text];
  if (points.length <= MAX_BODY_CODE_POINTS) return text;
  return `${points.slice(0, MAX_BODY_CODE_POINTS).join('')}…`;
}
