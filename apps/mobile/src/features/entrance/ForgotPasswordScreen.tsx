import { addressSchema } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../data/auth';
import { useApiForm } from '../../data/core/use-api-form';
import { useGo } from '../../navigation/use-go';
import { SubmitButton } from '../../ui/fields/Form';
import { EmailField } from '../../ui/fields/TextField';
import { useCarried } from './carried';
import { Entrance } from './Entrance';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const go = useGo();
  const [carried, carry] = useCarried();
  const form = useApiForm({
    schema: addressSchema,
    defaults: { email: carried.email },
    draft: 'forgot-password',
    async save({ email }) {
      await requestCode('reset', email);
      carry({ email });
    },
    onSuccess: () => go.to('ResetPassword'),
  });
  return (
    <Entrance
      title={t('forgot.title')}
      lead={t('forgot.lead')}
      actions={<SubmitButton form={form} label={t('forgot.submit')} />}
    >
      <EmailField form={form} name="email" label={t('field.email')} enterKeyHint="go" />
    </Entrance>
  );
}
