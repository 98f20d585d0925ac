import { addDays, datesBetween, daysBetween, weekdayOf } from './time';

/** Three years. */
export const MAX_REPORT_DAYS = 1096;

export const REPORT_STEPS = ['day', 'week', 'month'] as const;
export type ReportStep = (typeof REPORT_STEPS)[number];

/** Local dates, both included. */
export interface Period {
  readonly from: string;
  readonly to: string;
}

/** The finest step that still draws as a few dozen columns. */
export function stepOf({ from, to }: Period): ReportStep {
  const days = daysBetween(from, to) + 1;
  if (days <= 42) return 'day';
  return days <= 186 ? 'week' : 'month';
}

const BEGINS: Record<ReportStep, (date: string) => boolean> = {
  day: () => true,
  week: (date) => weekdayOf(date) === 'mon',
  month: (date) => date.endsWith('-01'),
};

/** The period in days, weeks from Monday or calendar months. The first and last may be partial. */
export function splitPeriod(period: Period): Period[] {
  const begins = BEGINS[stepOf(period)];
  const starts = datesBetween(period.from, period.to).filter((date, i) => i === 0 || begins(date));
  return starts.map((from, index) => {
    const next = starts[index + 1];
    return { from, to: next ? addDays(next, -1) : period.to };
  });
}

/** Whether a report's first or last period lacks some days of its week or month. */
export function isPartial({ from, to }: Period, step: ReportStep): boolean {
  return !BEGINS[step](from) || !BEGINS[step](addDays(to, 1));
}

/** In ASCII, which every header and file system takes. */
export function reportFileName(table: string, { from, to }: Period, unitName = ''): string {
  const unaccented = unitName.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccented.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${['report', ...words, table, from, to].join('-')}.csv`;
}
