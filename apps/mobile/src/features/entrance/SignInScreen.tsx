import { signInSchema } from '@kickstand/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn, useSite } from '../../data/auth';
import { failureOf, refusalOf } from '../../data/core/failure';
import { useSignInNotice } from '../../data/core/session';
import { useApiForm } from '../../data/core/use-api-form';
import { describe } from '../../i18n/problems';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/fields/Form';
import { EmailField, PasswordField } from '../../ui/fields/TextField';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useCarried } from './carried';
import { Entrance } from './Entrance';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const go = useGo();
  const [, carry] = useCarried();
  const notice = useSignInNotice();
  const needsSetup = useSite().data?.needsSetup;
  const [obstacle, setObstacle] = useState<'unverified' | 'unreachable'>();
  const form = useApiForm({
    schema: signInSchema,
    defaults: { email: '', password: '' },
    draft: 'sign-in',
    save(body) {
      setObstacle(undefined);
      return signIn(body);
    },
    onError(error) {
      if (refusalOf(error)?.code === 'email_unverified') setObstacle('unverified');
      else if (failureOf(error)?.kind === 'unreachable') setObstacle('unreachable');
      else return false;
      return true;
    },
  });

  const enterCode = (): void => {
    carry(form.getValues());
    go.to('VerifyEmail');
  };
  const forgotPassword = (): void => {
    carry({ email: form.getValues('email') });
    go.to('ForgotPassword');
  };

  const actions = (
    <>
      {obstacle === 'unreachable' && (
        <Banner tone="danger" message={t('common:failure.signInUnreachable')} />
      )}
      {obstacle === 'unverified' && (
        <Banner tone="danger" message={describe('email_unverified')}>
          <Button label={t('signIn.enterCode')} onPress={enterCode} />
        </Banner>
      )}
      {/* Left enabled offline, since a phone's verdict on its connection can be wrong. */}
      <SubmitButton form={form} label={t('signIn.title')} needsConnection={false} />
      <Inline wrap gap="xs" justify="center">
        <Text ink="muted">{t('signIn.newHere')}</Text>
        <Button variant="plain" label={t('signUp.title')} onPress={() => go.to('SignUp')} />
      </Inline>
    </>
  );
  return (
    <Entrance first title={t('signIn.title')} actions={actions}>
      <Stack gap="lg">
        {!obstacle && <Banner message={notice} />}
        {needsSetup && <Banner message={t('setup.pending')} />}
        <EmailField form={form} name="email" label={t('field.email')} />
        <Stack gap="xs">
          <PasswordField
            form={form}
            name="password"
            label={t('field.password')}
            autoComplete="current-password"
            enterKeyHint="go"
          />
          <Inline justify="flex-end">
            <Button variant="plain" label={t('signIn.forgot')} onPress={forgotPassword} />
          </Inline>
        </Stack>
      </Stack>
    </Entrance>
  );
}
