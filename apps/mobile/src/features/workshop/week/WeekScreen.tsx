import type { DayLoad, Unit } from '@kickstand/contract';
import { addDays, minuteOfDay } from '@kickstand/domain';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnit } from '../../../data/units';
import { useWeek } from '../../../data/workshop';
import { useFormat } from '../../../i18n/use-format';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { QueryState } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Skeleton } from '../../../ui/Skeleton';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useOwnUnitId } from '../use-own-unit-id';
import { DayRow } from './DayRow';

/** The hours that the week's strips show: opening hours, widened to hold every job. */
function hoursShown(unit: Unit, days: readonly DayLoad[]): number[] {
  const open = Object.values(unit.hours).flatMap((range) =>
    range ? [minuteOfDay(range[0]), minuteOfDay(range[1]) - 1] : [],
  );
  const used = days.flatMap((day) =>
    day.jobsByHour.flatMap((jobs, hour) => (jobs > 0 ? [hour] : [])),
  );
  const hours = [...open.map((minute) => Math.floor(minute / 60)), ...used];
  if (hours.length === 0) return [];
  const first = Math.min(...hours);
  return Array.from({ length: Math.max(...hours) - first + 1 }, (_, index) => first + index);
}

export default function WeekScreen({ params }: ScreenProps<'Week'>): ReactElement {
  const unitId = useOwnUnitId();
  const query = useWeek(unitId, params?.from);
  const unit = useUnit(unitId).data;
  return (
    <Screen query={query} width="wide">
      <QueryState query={query} skeleton={<Skeleton cards={7} />}>
        {({ items: days, today }) => (
          <>
            <WeekBar from={days[0]?.date ?? today} today={today} />
            <RowGroup>
              {days.map((day) => (
                <DayRow
                  key={day.date}
                  day={day}
                  today={today}
                  hours={unit ? hoursShown(unit, days) : []}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function WeekBar({ from, today }: { from: string; today: string }): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const go = useGo();
  const format = useFormat();
  const show = (first: string): void => go.setParams({ from: first === today ? undefined : first });
  return (
    <Inline gap="xs">
      <IconButton
        icon={ChevronLeftIcon}
        label={t('week.previous')}
        onPress={() => show(addDays(from, -7))}
      />
      <Text
        heading={2}
        weight="bold"
      >{`${format.date(from, 'short')} – ${format.date(addDays(from, 6), 'short')}`}</Text>
      <IconButton
        icon={ChevronRightIcon}
        label={t('week.next')}
        onPress={() => show(addDays(from, 7))}
      />
      {from !== today && (
        <Button variant="plain" label={t('common:calendar.today')} onPress={() => show(today)} />
      )}
    </Inline>
  );
}
