import { type Motorcycle, newMotorcycleSchema } from '@kickstand/contract';
import { plateAsTyped } from '@kickstand/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/core/clock';
import { useApiForm } from '../../data/core/use-api-form';
import { useSaveMotorcycle } from '../../data/motorcycles';
import { useGo } from '../../navigation/use-go';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField, NumberField } from '../../ui/fields/NumberField';
import { TextField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { useMileageCheck } from '../../widgets/use-mileage-check';

export function MotorcycleForm({
  bike,
  children,
}: {
  bike?: Motorcycle;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['rider', 'common']);
  const go = useGo();
  const form = useApiForm({
    schema: newMotorcycleSchema(useNow()),
    defaults: {
      model: bike?.model ?? '',
      plate: bike?.plate ?? '',
      colour: bike?.colour ?? '',
      year: bike?.year ?? undefined,
      mileageKm: bike?.mileageKm,
    },
    draft: `motorcycle:${bike?.id ?? 'new'}`,
    confirm: useMileageCheck(bike),
    save: useSaveMotorcycle(bike),
    onSuccess: () => go.back(),
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Form form={form}>
        <TextField form={form} name="model" label={t('model')} />
        <TextField
          form={form}
          name="plate"
          label={t('plate')}
          mono
          tidy={plateAsTyped}
          autoCapitalize="characters"
        />
        <TextField form={form} name="colour" label={t('colour')} />
        <NumberField form={form} name="year" label={t('year')} />
        <MileageField
          form={form}
          name="mileageKm"
          label={t('mileage')}
          unit={bike?.distanceUnit ?? 'km'}
          recordedKm={bike?.mileageKm}
        />
      </Form>
      {children}
    </Screen>
  );
}
