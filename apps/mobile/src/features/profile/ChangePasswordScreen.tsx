import { passwordChangeSchema } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../data/account';
import { useApiForm } from '../../data/core/use-api-form';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { Banner } from '../../ui/Banner';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { PasswordField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { NewPasswordField } from '../../widgets/NewPasswordField';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const go = useGo();
  const form = useApiForm({
    schema: passwordChangeSchema,
    defaults: { currentPassword: '', newPassword: '' },
    save: changePassword,
    onSuccess() {
      toast.success(t('password.changed'));
      go.back();
    },
  });
  return (
    <Screen width="narrow" footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Form form={form}>
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('field.currentPassword')}
          autoComplete="current-password"
        />
        <NewPasswordField form={form} name="newPassword" label={t('field.newPassword')} />
        <Banner tone="neutral" message={t('reset.note')} />
      </Form>
    </Screen>
  );
}
