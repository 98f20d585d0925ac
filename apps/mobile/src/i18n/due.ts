import type { DueService } from '@kickstand/contract';
import { type DistanceUnit, daysBetween, fromKilometres } from '@kickstand/domain';
import type { Format } from './format';
import { i18n } from './i18n';

/** Nearer than this, a day and month can only mean one date. */
const YEAR_GOES_UNSAID_DAYS = 300;

/** "Oil change in about 600 km, around 12 March". Two figures are all that an estimate is good for. */
export function describeDue(
  due: DueService,
  unit: DistanceUnit,
  today: string,
  format: Format,
): string {
  const t = i18n.getFixedT(null, 'logbook');
  const { serviceName: service, remainingKm, expectedDate, dueDate } = due;
  if (due.state === 'due') return t('due.now', { service });
  const rounded = Number(fromKilometres(remainingKm ?? 0, unit).toPrecision(2));
  const distance = `${format.number(rounded)}\u00a0${unit}`;
  if (expectedDate === null) return t('due.inDistance', { service, distance });

  const isNear = daysBetween(today, expectedDate) < YEAR_GOES_UNSAID_DAYS;
  const date = format.date(expectedDate, isNear ? 'dayMonth' : 'medium');
  if (remainingKm === null) return t('due.onDate', { service, date });
  const calendarComesFirst = expectedDate === dueDate;
  return t(calendarComesFirst ? 'due.inDistanceOrBy' : 'due.inDistanceAround', {
    service,
    distance,
    date,
  });
}
