import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { type DatedSlot, SlotPicker } from '../../widgets/SlotPicker';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

export default function TimeScreen({ params }: ScreenProps<'BookTime'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  const [{ unit, service, slot }, update] = useBookingDraft(params.motorcycleId);
  const choose = (chosen: DatedSlot): void => {
    update({ slot: chosen });
    go.to('BookReview', params);
  };
  return (
    <Step
      step={4}
      title={t('ask.time')}
      subtitle={joined(service?.name, unit?.name, unit && format.zone(unit.timezone))}
    >
      {unit && service && (
        <SlotPicker
          unitId={unit.id}
          work={{ serviceTypeId: service.id }}
          value={slot}
          onChange={choose}
        />
      )}
    </Step>
  );
}
