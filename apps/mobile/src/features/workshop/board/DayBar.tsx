import { addDays } from '@kickstand/domain';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { DatePicker } from '../../../ui/fields/DateField';
import { IconButton } from '../../../ui/IconButton';
import { Bone } from '../../../ui/Skeleton';
import { Inline } from '../../../ui/Stack';
import { TARGET } from '../../../ui/theme/index';

interface DayBarProps {
  /** Both are unknown until the unit has answered. */
  date: string | undefined;
  today: string | undefined;
}

export function DayBar({ date, today }: DayBarProps): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const go = useGo();
  if (!date || !today) return <Bone width={240} height={TARGET + 2} />;
  // Today is kept out of the address, so that the board moves on with it.
  const show = (day: string): void => go.setParams({ date: day === today ? undefined : day });
  return (
    <Inline gap="xs" wrap>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('agenda.previousDay')}
        onPress={() => show(addDays(date, -1))}
      />
      <View style={{ minWidth: 168 }}>
        <DatePicker
          hideLabel
          dateStyle="short"
          label={t('agenda.date')}
          today={today}
          value={date}
          onChange={show}
        />
      </View>
      <IconButton
        icon={ChevronRightIcon}
        label={t('agenda.nextDay')}
        onPress={() => show(addDays(date, 1))}
      />
      {date !== today && (
        <Button variant="plain" label={t('common:calendar.today')} onPress={() => show(today)} />
      )}
    </Inline>
  );
}
