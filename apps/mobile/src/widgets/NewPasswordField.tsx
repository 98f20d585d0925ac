import { MIN_PASSWORD_LENGTH } from '@kickstand/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../ui/fields/field';
import { PasswordField } from '../ui/fields/TextField';

/** The last field of any form that sets a password. */
export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('accounts');
  const hint = t('field.passwordHint', { min: MIN_PASSWORD_LENGTH });
  return <PasswordField {...props} hint={hint} autoComplete="new-password" enterKeyHint="go" />;
}
