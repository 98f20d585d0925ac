import type { Slot } from '@kickstand/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAvailability, useSlots } from '../../data/slots';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { DayGrid } from '../../ui/DayGrid';
import { QueryState } from '../../ui/QueryState';
import { TimeGrid } from '../../ui/TimeGrid';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

interface Wanted {
  motorcycleId: string;
  unitId: string;
  serviceTypeId: string;
}

function FreeTimes({
  motorcycleId,
  unitId,
  serviceTypeId,
  date,
}: Wanted & { date: string }): ReactElement {
  const go = useGo();
  const [draft, update] = useBookingDraft(motorcycleId);
  const choose = (slot: Slot): void => {
    update({ slot: { ...slot, localDate: date } });
    go.to('BookReview', { motorcycleId });
  };
  return (
    <QueryState query={useSlots(unitId, { date, serviceTypeId })}>
      {(slots) => <TimeGrid slots={slots} value={draft.slot?.startsAt} onChange={choose} />}
    </QueryState>
  );
}

function Calendar(wanted: Wanted): ReactElement {
  const { t } = useTranslation('rider');
  const [draft] = useBookingDraft(wanted.motorcycleId);
  const [picked, pick] = useState(draft.slot?.localDate);
  return (
    <QueryState query={useAvailability(wanted.unitId, wanted.serviceTypeId)}>
      {(days) => {
        const free = days.filter((day) => day.freeSlots > 0);
        const date = (free.find((day) => day.date === picked) ?? free[0])?.date;
        return (
          <>
            <DayGrid days={days} value={date} onChange={pick} />
            {date ? <FreeTimes {...wanted} date={date} /> : <Banner message={t('noTimes')} />}
          </>
        );
      }}
    </QueryState>
  );
}

export default function TimeScreen({ params }: ScreenProps<'BookTime'>): ReactElement {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const [{ unit, service }] = useBookingDraft(params.motorcycleId);
  const title = [t('when'), unit && format.zone(unit.timezone)].filter(Boolean).join(' · ');
  return (
    <Step step={4} title={title}>
      {unit && service && <Calendar {...params} unitId={unit.id} serviceTypeId={service.id} />}
    </Step>
  );
}
