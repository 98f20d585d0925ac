import type { Motorcycle } from '@kickstand/contract';
import { invalid, mileageField, mileageRefusal } from '@kickstand/domain';
import { offersService } from '@kickstand/domain/scheduling/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useApiForm } from '../../data/core/use-api-form';
import { useMotorcycle } from '../../data/motorcycles';
import { joined } from '../../i18n/joined';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField } from '../../ui/fields/NumberField';
import { WithData } from '../../ui/WithData';
import { useMileageCheck } from '../../widgets/use-mileage-check';
import { useReadingWords } from '../../widgets/use-reading-words';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

function MileageStep({ bike }: { bike: Motorcycle }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const { lastRecorded } = useReadingWords();
  const [draft, update] = useBookingDraft(bike.id);
  const notLower = v.rawCheck<number>(({ dataset, addIssue }) => {
    const refusal = dataset.typed && mileageRefusal(dataset.value, bike);
    if (refusal) addIssue({ message: invalid(refusal.code, refusal.values) });
  });
  const form = useApiForm({
    schema: v.object({ mileageKm: v.pipe(mileageField, notLower) }),
    defaults: { mileageKm: Math.max(draft.mileageKm ?? 0, bike.mileageKm) },
    draft: `book-mileage:${bike.id}`,
    confirm: useMileageCheck(bike),
    async save(reading) {
      const { unit, service, isServicePreset } = draft;
      update({ ...reading, isServicePreset: false });
      return (
        isServicePreset && unit && service && offersService(unit, { ...service, active: true })
      );
    },
    onSuccess: (hasService) =>
      go.to(hasService ? 'BookTime' : 'BookService', { motorcycleId: bike.id }),
  });
  return (
    <Step
      step={2}
      title={t('ask.mileage')}
      subtitle={joined(bike.model, draft.unit?.name, draft.isServicePreset && draft.service?.name)}
      footer={<SubmitButton form={form} label={t('next')} />}
    >
      <Form form={form}>
        <MileageField
          form={form}
          name="mileageKm"
          label={t('mileage')}
          hint={lastRecorded(bike)}
          enterKeyHint="go"
          unit={bike.distanceUnit}
          recordedKm={bike.mileageKm}
        />
      </Form>
    </Step>
  );
}

export default function MileageScreen({ params }: ScreenProps<'BookMileage'>): ReactElement {
  return (
    <WithData query={useMotorcycle(params.motorcycleId)}>
      {(bike) => <MileageStep key={bike.mileageKm} bike={bike} />}
    </WithData>
  );
}
