import type { BodyOf } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiForm } from '../../data/core/use-api-form';
import { Form } from '../../ui/fields/Form';
import { EmailField, TextField } from '../../ui/fields/TextField';
import { NewPasswordField } from '../../widgets/NewPasswordField';

/** What any new account needs, a rider's or the first administrator's. */
export function AccountFields({ form }: { form: ApiForm<BodyOf<'signUp'>> }): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="name"
        label={t('field.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} name="email" label={t('field.email')} />
      <NewPasswordField form={form} name="password" label={t('field.password')} />
    </Form>
  );
}
