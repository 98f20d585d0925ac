import { newServiceTypeSchema, type ServiceType } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../data/core/use-api-form';
import { useSaveServiceType } from '../../data/service-types';
import { NEW } from '../../navigation/use-chosen';
import { toast } from '../../platform/toast';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField, NumberField } from '../../ui/fields/NumberField';
import { TextField } from '../../ui/fields/TextField';
import { ToggleField } from '../../ui/fields/Toggle';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface ServiceTypeFormProps {
  /** Left out, a service type is added. */
  type: ServiceType | undefined;
  /** Beside the list, where no header names it. */
  titled?: boolean;
  onSaved: (type: ServiceType) => void;
}

const BLANK = {
  name: '',
  durationMinutes: 60,
  intervalKm: null,
  intervalMonths: null,
  active: true,
};

export function ServiceTypeForm({ type, titled, onSaved }: ServiceTypeFormProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const form = useApiForm({
    schema: newServiceTypeSchema,
    defaults: type ?? BLANK,
    draft: `service-type:${type?.id ?? NEW}`,
    save: useSaveServiceType(type?.id),
    onSuccess(saved) {
      toast.success(t('common:saved'));
      onSaved(saved);
    },
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('common:save')} />}>
      {titled && (
        <Text preset="title" heading={2}>
          {type?.name ?? t('serviceTypes.new')}
        </Text>
      )}
      <Form form={form}>
        <TextField form={form} name="name" label={t('field.name')} />
        <NumberField
          form={form}
          name="durationMinutes"
          label={t('field.durationMinutes')}
          hint={t('serviceTypes.durationHint')}
          end="min"
        />
        <Section title={t('serviceTypes.interval')} hint={t('serviceTypes.intervalHint')}>
          <MileageField optional form={form} name="intervalKm" label={t('field.intervalKm')} />
          <NumberField
            optional
            form={form}
            name="intervalMonths"
            label={t('field.intervalMonths')}
            end={t('serviceTypes.monthsUnit')}
          />
        </Section>
        <ToggleField
          form={form}
          name="active"
          label={t('field.active')}
          hint={t('serviceTypes.activeHint')}
        />
      </Form>
    </Screen>
  );
}
