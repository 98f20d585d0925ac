import type { Slot } from '@kickstand/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAvailability, useSlots, type WantedWork } from '../data/slots';
import { useFormat } from '../i18n/use-format';
import { Banner } from '../ui/Banner';
import { Chips } from '../ui/Chips';
import { DayGrid } from '../ui/DayGrid';
import { QueryState } from '../ui/QueryState';
import { Bone } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TimeGrid } from '../ui/TimeGrid';

export type DatedSlot = Slot & { localDate: string };

interface SlotPickerProps {
  unitId: string;
  work: WantedWork;
  value: DatedSlot | null | undefined;
  onChange: (slot: DatedSlot) => void;
  /** Another day is on show, so a time that was chosen is no longer the one in sight. */
  onLeave?: () => void;
  /** One line of the days that have a free time, in place of the calendar. */
  compact?: boolean;
}

/** The days that can be booked, open at the chosen one or else the first free one, and its times. */
export function SlotPicker(props: SlotPickerProps): ReactElement {
  const { t } = useTranslation(['rider', 'common']);
  const format = useFormat();
  const [picked, setPicked] = useState(props.value?.localDate);
  const pick = (date: string | undefined): void => {
    setPicked(date);
    if (date !== props.value?.localDate) props.onLeave?.();
  };
  return (
    <QueryState
      query={useAvailability(props.unitId, props.work)}
      skeleton={<Bone height={props.compact ? 120 : 320} />}
    >
      {(days) => {
        const free = days.filter((day) => day.freeSlots > 0).map((day) => day.date);
        const date = free.find((day) => day === picked) ?? free[0];
        const options = free.map((day) => ({ value: day, label: format.date(day, 'short') }));
        return (
          <Stack gap={props.compact ? 'md' : 'lg'}>
            {props.compact ? (
              <Chips
                label={t('common:calendar.day')}
                layout="scroll"
                options={options}
                value={date}
                onChange={pick}
              />
            ) : (
              <DayGrid days={days} value={date} onChange={pick} />
            )}
            {date && !props.compact && (
              <Text weight="bold" heading={3}>
                {format.date(date, 'long')}
              </Text>
            )}
            {date ? <FreeTimes {...props} date={date} /> : <Banner message={t('noTimes')} />}
          </Stack>
        );
      }}
    </QueryState>
  );
}

function FreeTimes({
  unitId,
  work,
  date,
  value,
  onChange,
}: SlotPickerProps & { date: string }): ReactElement {
  return (
    <QueryState query={useSlots(unitId, { ...work, date })} skeleton={<Bone height={104} />}>
      {(slots) => (
        <TimeGrid
          slots={slots}
          value={value?.startsAt}
          onChange={(slot) => onChange({ ...slot, localDate: date })}
        />
      )}
    </QueryState>
  );
}
