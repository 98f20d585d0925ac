import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '../../data/service-types';
import { FieldError } from '../../ui/fields/FieldFrame';
import { useField } from '../../ui/fields/field';
import { Toggle } from '../../ui/fields/Toggle';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import type { UnitFormState, UnitValues } from './unit-values';

export function ServicesField({ form }: { form: UnitFormState }): ReactElement | null {
  const { t } = useTranslation('admin');
  const { data: types = [] } = useServiceTypes();
  const field = useField<string[], UnitValues>({ form, name: 'serviceTypeIds' });
  const { value: chosen, onChange, error } = field;
  if (types.length === 0) return null;
  const active = types.filter((type) => type.active).map(({ id }) => id);
  return (
    <Section title={t('field.serviceTypeIds')}>
      <Stack gap="xs">
        <Toggle
          label={t('units.everyService')}
          hint={t('units.everyServiceHint')}
          value={!chosen}
          onChange={(every) => onChange(every ? null : active)}
        />
        {chosen &&
          types.map(({ id, name, active }) => (
            <Toggle
              key={id}
              kind="checkbox"
              label={name}
              hint={active ? undefined : t('inactive')}
              value={chosen.includes(id)}
              onChange={(on) => onChange(on ? [...chosen, id] : chosen.filter((one) => one !== id))}
            />
          ))}
        {error ? <FieldError message={error} /> : null}
      </Stack>
    </Section>
  );
}
