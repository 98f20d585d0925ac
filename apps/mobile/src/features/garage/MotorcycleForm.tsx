import { type BodyOf, type Motorcycle, newMotorcycleSchema } from '@kickstand/contract';
import {
  DISTANCE_UNITS,
  type DistanceUnit,
  fromKilometres,
  plateAsTyped,
  readingInKm,
} from '@kickstand/domain';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/core/clock';
import { useApiForm } from '../../data/core/use-api-form';
import { useSaveMotorcycle } from '../../data/motorcycles';
import { useGo } from '../../navigation/use-go';
import { Chips } from '../../ui/Chips';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField, NumberField } from '../../ui/fields/NumberField';
import { TextField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { useMileageCheck } from '../../widgets/use-mileage-check';

export function fieldsOf(bike?: Motorcycle): Partial<BodyOf<'createMotorcycle'>> {
  return {
    model: bike?.model ?? '',
    plate: bike?.plate ?? '',
    colour: bike?.colour ?? '',
    year: bike?.year ?? undefined,
    mileageKm: bike?.mileageKm,
    distanceUnit: bike?.distanceUnit ?? 'km',
  };
}

export function MotorcycleForm({
  bike,
  children,
}: {
  bike?: Motorcycle;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['rider', 'logbook', 'common']);
  const go = useGo();
  const form = useApiForm({
    schema: newMotorcycleSchema(useNow()),
    defaults: fieldsOf(bike),
    draft: `motorcycle:${bike?.id ?? 'new'}`,
    confirm: useMileageCheck(bike),
    save: useSaveMotorcycle(bike),
    onSuccess: () => go.back(),
  });
  const unit = useWatch({ control: form.control, name: 'distanceUnit' }) ?? 'km';
  // A recorded reading is converted, but a number just typed was read off the odometer and stays.
  const changeUnit = (next: DistanceUnit): void => {
    const km = form.getValues('mileageKm');
    if (Number.isInteger(km) && km !== bike?.mileageKm)
      form.setValue('mileageKm', readingInKm(fromKilometres(km, unit), next, bike?.mileageKm));
    form.setValue('distanceUnit', next);
  };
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
          autoCorrect={false}
        />
        <TextField form={form} name="colour" label={t('colour')} />
        <NumberField form={form} name="year" label={t('year')} />
        <FieldFrame label={t('logbook:distanceUnit')}>
          <Chips
            layout="segments"
            label={t('logbook:distanceUnit')}
            options={DISTANCE_UNITS.map((value) => ({ value, label: t(`logbook:units.${value}`) }))}
            value={unit}
            onChange={changeUnit}
          />
        </FieldFrame>
        <MileageField
          form={form}
          name="mileageKm"
          label={t('mileage')}
          unit={unit}
          recordedKm={bike?.mileageKm}
        />
      </Form>
      {children}
    </Screen>
  );
}
