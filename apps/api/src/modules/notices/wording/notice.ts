import type { BookingStatus, Locale } from '@kickstand/domain';
import { currencyDecimals } from '@kickstand/domain';
import type { WallClock } from '@kickstand/domain/scheduling/zone';
import type { NoticeFacts, NoticeRow } from '../../../db/schema/notices';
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

function wordTime({ localDate, localTime }: WallClock, locale: Locale): string {
  const date = DATES[locale].format(new Date(localDate));
  return translator(locale)('when', { date, time: localTime });
}

function wordPrice({ minor, currency }: NonNullable<NoticeFacts['price']>, locale: Locale): string {
  const decimals = currencyDecimals(currency);
  const style = { style: 'currency', currency, minimumFractionDigits: decimals } as const;
  return new Intl.NumberFormat(locale, style).format(minor / 10 ** decimals);
}

/** The lines after the first sentence. */
function particulars(facts: NoticeFacts, topic: Topic, locale: Locale): string[] {
  const t = translator(locale);
  const { detail, price, waitingForParts, expectedReady } = facts;
  if (price) return [t('extra_work.offer', { detail, price: wordPrice(price, locale) })];
  if (facts.withdrawn) return [t('update.withdrawn', { detail })];
  if (detail && topic === 'cancelled') return [t('reason', { detail })];
  return [
    waitingForParts === undefined ? '' : t(waitingForParts ? 'update.waiting' : 'update.resumed'),
    expectedReady ? t('update.ready', { when: wordTime(expectedReady, locale) }) : '',
    expectedReady === null ? t('update.notReady') : '',
    detail ?? '',
  ].filter(Boolean);
}

/** The words that the inbox, the push and the mail share. */
export function wordNotice(notice: Worded, locale: Locale): { headline: string; body: string } {
  const t = translator(locale);
  const { model, plate, serviceName, booking } = notice.facts;
  const topic = topicOf(notice);
  const sentence = t(`${topic}.body`, {
    service: serviceName,
    bike: model && plate ? t('bike', { model, plate }) : t('bike.unknown'),
    when: booking && wordTime(booking, locale),
  });
  return {
    headline: t(`${topic}.headline`),
    body: [sentence, ...particulars(notice.facts, topic, locale)].join('\n'),
  };
}

function topicOf({ kind, facts }: Worded): Topic {
  if (facts.overdue) return 'overdue';
  if (kind !== 'status') return kind;
  const status = facts.booking?.status ?? 'scheduled';
  return status === 'scheduled' ? 'booked' : status;
}
