import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { datesOfMonth, shiftMonth } from '../i18n/calendar';
import { useFormat } from '../i18n/use-format';
import type { Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { type DayLook, WeekRows } from './WeekRows';

export interface DateLimits {
  /** Outlined, and where the calendar opens while nothing is chosen. */
  today: string;
  min?: string;
  max?: string;
}

interface MonthGridProps extends DateLimits {
  value: string | undefined;
  onChange: (date: string) => void;
}

export function MonthGrid({ value, onChange, today, min, max }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(shiftMonth(value ?? today, 0));
  const look = (date: string): DayLook => ({
    spoken: format.date(date, 'full'),
    disabled: date < (min ?? date) || date > (max ?? date),
    marked: date === today,
  });
  const step = (icon: Glyph, label: string, months: number): ReactElement => {
    const target = shiftMonth(month, months);
    const beyond = target < shiftMonth(min ?? target, 0) || target > (max ?? target);
    return <IconButton {...{ icon, label }} disabled={beyond} onPress={() => setMonth(target)} />;
  };
  return (
    <Stack gap="sm">
      <View style={{ flexDirection: 'row', alignItems: 'center' }}>
        {step(ChevronsLeft, t('calendar.previousYear'), -12)}
        {step(ChevronLeft, t('calendar.previousMonth'), -1)}
        <Text weight="bold" align="center" aria-live="polite" style={{ flex: 1 }}>
          {format.date(month, 'month')}
        </Text>
        {step(ChevronRight, t('calendar.nextMonth'), 1)}
        {step(ChevronsRight, t('calendar.nextYear'), 12)}
      </View>
      <WeekRows
        label={t('calendar.day')}
        dates={datesOfMonth(month)}
        {...{ look, value, onChange }}
      />
    </Stack>
  );
}
