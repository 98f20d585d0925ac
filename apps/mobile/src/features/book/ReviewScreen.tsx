import type { BodyOf } from '@kickstand/contract';
import { isInCancelWindow } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../data/bookings';
import { useNow } from '../../data/core/clock';
import { refusalOf } from '../../data/core/failure';
import { useWrite } from '../../data/core/use-write';
import { useMotorcycle } from '../../data/motorcycles';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { randomId } from '../../platform/random-id';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

export default function ReviewScreen({ params }: ScreenProps<'BookReview'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  const now = useNow();
  const bike = useMotorcycle(params.motorcycleId).data;
  const { create } = useBookingWrites();
  const [draft, update, discard] = useBookingDraft(params.motorcycleId);
  const { unit, service, slot, mileageKm } = draft;

  const write = useWrite(
    (body: BodyOf<'createBooking'>, key: string) => {
      update({ idempotencyKey: key });
      return create(body, key);
    },
    {
      onSuccess: ({ id }) => {
        go.finish('Booked', { id });
        discard();
      },
      onError: (error) => {
        const refusal = refusalOf(error);
        if (refusal) update({ idempotencyKey: undefined });
        if (refusal?.code.startsWith('slot_')) go.backTo('BookTime', params);
        return false;
      },
    },
  );
  if (!unit || !service || !slot || mileageKm === undefined)
    return (
      <Step step={5} title={t('review')}>
        {null}
      </Step>
    );

  const body = {
    ...params,
    unitId: unit.id,
    serviceTypeId: service.id,
    mileageKm,
    startsAt: slot.startsAt,
  };
  const book = (): Promise<void> => write.run(body, draft.idempotencyKey ?? randomId());
  return (
    <Step
      step={5}
      title={t('review')}
      footer={
        <Button
          variant="filled"
          label={t('confirm')}
          needsConnection
          busy={write.busy}
          onPress={book}
        />
      }
    >
      <Facts
        facts={[
          { label: t('motorcycle'), value: bike?.model },
          { label: t('unit'), value: unit.name },
          { label: t('mileage'), value: format.distance(mileageKm, bike?.distanceUnit ?? 'km') },
          { label: t('service'), value: service.name },
          {
            label: t('when'),
            value: [format.dateTime(slot), format.zone(unit.timezone)].filter(Boolean).join(' · '),
          },
        ]}
      />
      {!isInCancelWindow(slot, now) && <Banner tone="warning" message={t('tooLateToCancel')} />}
    </Step>
  );
}
