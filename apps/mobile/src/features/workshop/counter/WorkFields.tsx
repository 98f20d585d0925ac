import type { Unit } from '@kickstand/contract';
import { offersService } from '@kickstand/domain/scheduling/offer';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '../../../data/service-types';
import { joined } from '../../../i18n/joined';
import { useFormat } from '../../../i18n/use-format';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { useField } from '../../../ui/fields/field';
import { SelectField } from '../../../ui/fields/SelectField';
import { ToggleField } from '../../../ui/fields/Toggle';
import { QueryState } from '../../../ui/QueryState';
import { Bone } from '../../../ui/Skeleton';
import { useIsWide } from '../../../ui/theme/index';
import { type DatedSlot, SlotPicker } from '../../../widgets/SlotPicker';
import type { CounterForm, CounterValues } from './counter-values';

interface WorkFieldsProps {
  form: CounterForm;
  unit: Unit;
}

const FITS_AS_CHIPS = 8;

export function ServiceField({ form, unit }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <QueryState query={useServiceTypes()} skeleton={<Bone height={72} />}>
      {(services) => {
        const options = services
          .filter((service) => offersService(unit, service))
          .map(({ id, name }) => ({ value: id, label: name }));
        const Field = options.length > FITS_AS_CHIPS ? SelectField : ChoiceField;
        return (
          <Field
            form={form}
            name="serviceTypeId"
            label={t('counter.service')}
            hint={options.length === 0 ? t('counter.noServices') : undefined}
            options={options}
          />
        );
      }}
    </QueryState>
  );
}

/** For a phone booking, its time; for a walk-in, whether it starts at once. */
export function WhenFields({ form, unit }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation('staff');
  const [source, serviceTypeId] = useWatch({
    control: form.control,
    name: ['source', 'serviceTypeId'],
  });
  return source === 'phone' ? (
    <SlotField form={form} unit={unit} serviceTypeId={serviceTypeId} />
  ) : (
    <ToggleField form={form} name="startNow" label={t('counter.startNow')} />
  );
}

function SlotField({
  form,
  unit,
  serviceTypeId,
}: WorkFieldsProps & { serviceTypeId: string | undefined }): ReactElement {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const { value, onChange, error } = useField<DatedSlot, CounterValues>({ form, name: 'startsAt' });
  return (
    <FieldFrame label={joined(t('counter.when'), format.zone(unit.timezone))} error={error}>
      <SlotPicker
        compact={!useIsWide()}
        unitId={unit.id}
        work={{ serviceTypeId }}
        value={value}
        onChange={onChange}
        onLeave={() => onChange(null)}
      />
    </FieldFrame>
  );
}
