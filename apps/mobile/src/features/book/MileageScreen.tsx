import type { Motorcycle } from '@kickstand/contract';
import { invalid, mileageField, mileageRefusal } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useApiForm } from '../../data/core/use-api-form';
import { useMotorcycle } from '../../data/motorcycles';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField } from '../../ui/fields/NumberField';
import { AwaitingData } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useMileageCheck } from '../../widgets/use-mileage-check';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

function MileageStep({ bike }: { bike: Motorcycle }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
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
    save: async (reading) => update(reading),
    onSuccess: () => go.to('BookService', { motorcycleId: bike.id }),
  });
  return (
    <Step step={2} title={bike.model} footer={<SubmitButton form={form} label={t('next')} />}>
      <Form form={form}>
        <MileageField
          form={form}
          name="mileageKm"
          label={t('mileage')}
          unit={bike.distanceUnit}
          recordedKm={bike.mileageKm}
        />
      </Form>
    </Step>
  );
}

export default function MileageScreen({ params }: ScreenProps<'BookMileage'>): ReactElement {
  const query = useMotorcycle(params.motorcycleId);
  return query.data ? (
    <MileageStep key={query.data.mileageKm} bike={query.data} />
  ) : (
    <Screen query={query}>
      <AwaitingData query={query} />
    </Screen>
  );
}
