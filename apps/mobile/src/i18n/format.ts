import {
  addDays,
  currencyDecimals,
  type DistanceUnit,
  fromKilometres,
  minuteOfDay,
  WEEKDAYS,
  type Weekday,
} from '@kickstand/domain';
import { i18n } from './i18n';

const DATE_STYLES = {
  /** Jan 7, 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu, Jan 7 */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday, January 7 */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday, January 7, 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 7 */
  dayMonth: { day: 'numeric', month: 'long' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const A_MONDAY = '2001-01-15';
const WEEK_STARTS_ON_SUNDAY = /^en$|-(US|CA|BR|PT|IN|PH|ZA)\b/;

export type DateStyle = keyof typeof DATE_STYLES;

export interface WallClock {
  localDate: string;
  localTime: string;
}

/** No method gives Intl a time zone, since phones reject some. The API sends wall-clock values. */
export interface Format {
  readonly firstWeekday: Weekday;
  /** A calendar date, `YYYY-MM-DD`. */
  date(date: string, style?: DateStyle): string;
  /** A wall-clock time, `HH:MM`. */
  time(time: string): string;
  dateTime(moment: WallClock, style?: DateStyle): string;
  weekday(day: Weekday, length?: 'short' | 'long'): string;
  /** An instant that belongs to no unit, on this device's own clock. */
  instant(at: string | number | Date): string;
  /** "Lisbon time", or undefined when the device is in that zone. */
  zone(timeZone: string): string | undefined;
  number(value: number, mostDecimals?: number): string;
  percent(share: number): string;
  distance(km: number, unit?: DistanceUnit): string;
  duration(minutes: number): string;
  money(minor: number, currency: string): string;
}

/** Intl's formatters are slow to make and quick to use. */
function remembering<Options, Made>(make: (options: Options) => Made): (options: Options) => Made {
  const made = new Map<string, Made>();
  return (options) => {
    const key = JSON.stringify(options);
    if (!made.has(key)) made.set(key, make(options));
    return made.get(key) as Made;
  };
}

/** A zone's id names its city in English, without accents. The likeliest have a translation. */
function zoneName(timeZone: string): string {
  const city = timeZone.replace(/.*\//, '');
  const translated: Record<string, string> = i18n.t('zones', {
    ns: 'logbook',
    returnObjects: true,
  });
  return translated[city] ?? i18n.t('zoneTime', { place: city.replaceAll('_', ' ') });
}

export function createFormat(locale: string, deviceZone: string): Format {
  const dates = remembering((o: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, o));
  const numbers = remembering((o: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, o));
  const format: Format = {
    firstWeekday: WEEK_STARTS_ON_SUNDAY.test(locale) ? 'sun' : 'mon',
    date: (date, style = 'medium') => dates(DATE_STYLES[style]).format(new Date(`${date}T12:00`)),
    time: (time) =>
      time === '24:00' ? time : dates(CLOCK).format(new Date(2001, 0, 15, 0, minuteOfDay(time))),
    dateTime: ({ localDate, localTime }, style = 'short') =>
      `${format.date(localDate, style)} · ${format.time(localTime)}`,
    weekday: (day, length = 'short') =>
      format.date(
        addDays(A_MONDAY, WEEKDAYS.indexOf(day)),
        length === 'long' ? 'weekdayLong' : 'weekday',
      ),
    instant: (at) => dates({ ...DATE_STYLES.medium, ...CLOCK }).format(new Date(at)),
    zone: (timeZone) => (timeZone === deviceZone ? undefined : zoneName(timeZone)),
    number: (value, mostDecimals = 0) =>
      numbers({ maximumFractionDigits: mostDecimals }).format(value),
    percent: (share) => numbers({ style: 'percent', maximumFractionDigits: 1 }).format(share),
    distance: (km, unit = 'km') => `${format.number(fromKilometres(km, unit))} ${unit}`,
    duration(minutes) {
      const whole = Math.round(minutes);
      const [hours, rest] = [Math.floor(whole / 60), whole % 60];
      if (hours === 0) return `${rest} min`;
      return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
    },
    money(minor, currency) {
      const digits = currencyDecimals(currency);
      const exact = { minimumFractionDigits: digits, maximumFractionDigits: digits };
      return numbers({ style: 'currency', currency, ...exact }).format(minor / 10 ** digits);
    },
  };
  return format;
}
