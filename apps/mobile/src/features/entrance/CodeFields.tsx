import type { BodyOf } from '@kickstand/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../data/auth';
import type { ApiForm } from '../../data/core/use-api-form';
import { useWrite } from '../../data/core/use-write';
import { Button } from '../../ui/Button';
import { EmailField, TextField } from '../../ui/fields/TextField';

type CodeForm = ApiForm<BodyOf<'verifyEmail'>>;

/** Each new code replaces the last, so an impatient second tap would spoil the one on its way. */
const PAUSE_MS = 30_000;

/** The code, and the address too when the screen was opened without one. */
export function CodeFields({
  form,
  askEmail,
}: {
  form: CodeForm;
  askEmail: boolean;
}): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <>
      {askEmail && <EmailField form={form} name="email" label={t('field.email')} />}
      <TextField
        mono
        form={form}
        name="code"
        label={t('field.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={!askEmail}
      />
    </>
  );
}

export function ResendButton({
  form,
  purpose,
}: {
  form: CodeForm;
  purpose: 'verify' | 'reset';
}): ReactElement {
  const { t } = useTranslation('accounts');
  const [justSent, setJustSent] = useState(false);
  useEffect(() => {
    if (!justSent) return;
    const timer = setTimeout(() => setJustSent(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [justSent]);

  const { run, busy } = useWrite(async () => {
    if (!(await form.trigger('email'))) return;
    await requestCode(purpose, form.getValues('email'));
    form.resetField('code');
    setJustSent(true);
  });
  return (
    <Button
      needsConnection
      variant="plain"
      label={t('resend.action')}
      busy={busy}
      disabledReason={justSent ? t('resend.sent') : undefined}
      onPress={run}
    />
  );
}
