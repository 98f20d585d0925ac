import { addressSchema, type Member } from '@kickstand/contract';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../data/core/use-api-form';
import { findByEmail } from '../../data/team';
import { Card } from '../../ui/Card';
import { SubmitButton } from '../../ui/fields/Form';
import { EmailField } from '../../ui/fields/TextField';

export function LookUp({
  onResult,
}: {
  onResult: (member: Member | undefined) => void;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useApiForm({
    schema: addressSchema,
    defaults: { email: '' },
    save: findByEmail,
    onSuccess(member): void {
      onResult(member);
      if (!member) form.setError('email', { message: t('team.nobody') });
    },
  });
  return (
    <Card>
      <EmailField
        form={form}
        name="email"
        label={t('team.lookUpLabel')}
        hint={t('team.lookUpHint')}
        autoComplete="off"
        enterKeyHint="go"
      />
      <SubmitButton form={form} variant="outlined" icon={Search} label={t('team.lookUp')} />
    </Card>
  );
}
