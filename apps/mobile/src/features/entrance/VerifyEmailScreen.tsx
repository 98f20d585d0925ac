import { verifySchema } from '@kickstand/contract';
import { CODE_MINUTES } from '@kickstand/domain';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyEmail } from '../../data/auth';
import { useApiForm } from '../../data/core/use-api-form';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { PasswordField } from '../../ui/fields/TextField';
import { CodeFields, ResendButton } from './CodeFields';
import { useCarried } from './carried';
import { Entrance } from './Entrance';

export default function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const [carried, carry] = useCarried();
  const [{ email, password }] = useState(carried);
  // From here on the password lives only in this form, and goes when the screen does.
  const dropPassword = useEffectEvent(() => carry({}));
  useEffect(() => dropPassword(), []);
  const form = useApiForm({
    schema: verifySchema,
    defaults: { email, password, code: '' },
    save: useVerifyEmail(),
  });

  const actions = (
    <>
      <SubmitButton form={form} label={t('verify.submit')} />
      <ResendButton form={form} purpose="verify" />
    </>
  );
  return (
    <Entrance
      title={t('verify.title')}
      lead={email && t('verify.lead', { email, minutes: CODE_MINUTES })}
      actions={actions}
    >
      <Form form={form}>
        <CodeFields form={form} askEmail={!email} />
        {!password && (
          <PasswordField
            form={form}
            name="password"
            label={t('field.password')}
            autoComplete="current-password"
            enterKeyHint="go"
          />
        )}
      </Form>
    </Entrance>
  );
}
