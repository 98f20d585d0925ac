import { claimSchema } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../data/core/use-api-form';
import { useClaimMotorcycle } from '../../data/guests';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { TextField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export default function ClaimScreen(): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const form = useApiForm({
    schema: claimSchema,
    defaults: { code: '' },
    save: useClaimMotorcycle(),
    onSuccess({ motorcycleId, merged }) {
      toast.success(t(merged ? 'claim.merged' : 'claim.added'));
      go.finish('Motorcycle', { id: motorcycleId });
    },
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('claim.submit')} />}>
      <Text ink="muted">{t('claim.intro')}</Text>
      <Form form={form}>
        <TextField
          mono
          autoFocus
          form={form}
          name="code"
          label={t('claim.code')}
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
        />
      </Form>
    </Screen>
  );
}
