import { resetSchema } from '@kickstand/contract';
import { CODE_MINUTES } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetPassword } from '../../data/auth';
import { useApiForm } from '../../data/core/use-api-form';
import { Banner } from '../../ui/Banner';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { NewPasswordField } from '../../widgets/NewPasswordField';
import { CodeFields, ResendButton } from './CodeFields';
import { useCarried } from './carried';
import { Entrance } from './Entrance';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const [{ email }] = useCarried();
  const form = useApiForm({
    schema: resetSchema,
    defaults: { email, code: '', password: '' },
    save: useResetPassword(),
  });
  const actions = (
    <>
      <SubmitButton form={form} label={t('reset.submit')} />
      <ResendButton form={form} purpose="reset" />
    </>
  );
  return (
    <Entrance
      title={t('reset.title')}
      lead={email && t('reset.lead', { email, minutes: CODE_MINUTES })}
      actions={actions}
    >
      <Form form={form}>
        <CodeFields form={form} askEmail={!email} />
        <NewPasswordField form={form} name="password" label={t('field.newPassword')} />
        <Banner tone="neutral" message={t('reset.note')} />
      </Form>
    </Entrance>
  );
}
