import type { BookingStatus, Locale } from '@kickstand/domain';
import type { NoticeRow } from '../../../db/schema/notices';
import { createTranslator } from '../../../i18n/translator';
import { en } from './en';
import { ptBR } from './pt-BR';

export const translator = createTranslator({ en, 'pt-BR': ptBR });

type Worded = Pick<NoticeRow, 'kind' | 'facts'>;
type Topic = Exclude<NoticeRow['kind'] | BookingStatus | 'overdue', 'status' | 'scheduled'>;

// The date is already the unit's own; UTC only keeps the formatter from shifting it.
const DATE_STYLE = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
const DATES: Record<Locale, Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-GB', DATE_STYLE),
  'pt-BR': new Intl.DateTimeFormat('pt-BR', DATE_STYLE),
};

/** The words that the inbox, the push and the mail share. */
export function wordNotice(notice: Worded, locale: Locale): { headline: string; body: string } {
  const t = translator(locale);
  const { model, plate, serviceName, booking, detail } = notice.facts;
  const topic = topicOf(notice);
  const date = booking && DATES[locale].format(new Date(booking.localDate));
  const sentence = t(`${topic}.body`, {
    service: serviceName,
    bike: model && plate ? t('bike', { model, plate }) : t('bike.unknown'),
    when: booking && t('when', { date, time: booking.localTime }),
  });
  const addition = detail && topic === 'cancelled' ? t('reason', { detail }) : detail;
  return {
    headline: t(`${topic}.headline`),
    body: addition ? `${sentence}\n${addition}` : sentence,
  };
}

function topicOf({ kind, facts }: Worded): Topic {
  if (facts.overdue) return 'overdue';
  if (kind !== 'status') return kind;
  const status = facts.booking?.status ?? 'scheduled';
  return status === 'scheduled' ? 'booked' : status;
}
