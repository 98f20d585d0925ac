import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../ui/fields/NumberField';
import { SelectField } from '../../ui/fields/SelectField';
import { TextField } from '../../ui/fields/TextField';
import { ToggleField } from '../../ui/fields/Toggle';
import { Section } from '../../ui/Section';
import { HoursFields } from './HoursFields';
import { ServicesField } from './ServicesField';
import type { UnitFormState } from './unit-values';
import { zoneOptions } from './zones';

export function UnitFields({ form }: { form: UnitFormState }): ReactElement {
  const { t } = useTranslation('admin');
  const timezone = useWatch({ control: form.control, name: 'timezone' });
  const zones = useMemo(() => zoneOptions(timezone), [timezone]);
  return (
    <>
      <TextField form={form} name="name" label={t('field.name')} autoCapitalize="words" />
      <TextField form={form} name="addressText" label={t('field.addressText')} />
      <TextField form={form} name="city" label={t('field.city')} autoCapitalize="words" />
      <TextField
        optional
        form={form}
        name="phone"
        label={t('field.phone')}
        hint={t('units.phoneHint')}
        inputMode="tel"
      />
      <SelectField form={form} name="timezone" label={t('field.timezone')} options={zones} />
      <TextField
        optional
        form={form}
        name="currency"
        label={t('field.currency')}
        hint={t('units.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        tidy={(typed) => typed.toUpperCase()}
      />
      <HoursFields form={form} />
      <Section title={t('units.capacity')}>
        <NumberField
          form={form}
          name="slotMinutes"
          label={t('field.slotMinutes')}
          hint={t('units.slotHint')}
          end="min"
        />
        <NumberField
          form={form}
          name="capacityPerSlot"
          label={t('field.capacityPerSlot')}
          hint={t('units.capacityHint')}
        />
        <NumberField
          optional
          form={form}
          name="lifts"
          label={t('field.lifts')}
          hint={t('units.liftsHint')}
        />
      </Section>
      <ServicesField form={form} />
      <ToggleField
        form={form}
        name="active"
        label={t('field.active')}
        hint={t('units.activeHint')}
      />
    </>
  );
}
