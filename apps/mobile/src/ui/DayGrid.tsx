import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import { Stack } from './Stack';
import { Text } from './Text';
import { type DayLook, WeekRows } from './WeekRows';

export interface BookableDay {
  date: string;
  freeSlots: number;
  /** Tells a day without opening hours from one that is fully booked. */
  closed?: boolean;
}

interface DayGridProps {
  days: readonly BookableDay[];
  value: string | undefined;
  onChange: (date: string) => void;
}

/** The booking window as a calendar, where full and closed days show as such. */
export function DayGrid({ days, value, onChange }: DayGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const byDate = new Map(days.map((day) => [day.date, day]));
  // The window may end before its last day opens, which must not pass for a day off.
  const dates = [...byDate.keys()].slice(0, days.at(-1)?.closed ? -1 : undefined);
  const months = new Set(dates.map((date) => `${date.slice(0, 7)}-01`));

  const look = (date: string): DayLook => {
    const { freeSlots = 0, closed } = byDate.get(date) ?? {};
    const why = t(closed ? 'calendar.closed' : 'calendar.full');
    const state = freeSlots > 0 ? t('calendar.free', { count: freeSlots }) : why;
    const month = date.endsWith('-01') ? format.date(date, 'monthShort') : undefined;
    return {
      note: freeSlots > 0 ? month : why,
      spoken: `${format.date(date, 'long')}, ${state}`,
      disabled: freeSlots === 0,
    };
  };

  return (
    <Stack gap="sm">
      <Text weight="bold">
        {[...months].map((month) => format.date(month, 'month')).join(' – ')}
      </Text>
      <WeekRows label={t('calendar.day')} {...{ dates, look, value, onChange }} />
    </Stack>
  );
}
