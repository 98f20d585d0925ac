import { signUpSchema } from '@kickstand/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { signUp, useSite } from '../../data/auth';
import { useApiForm } from '../../data/core/use-api-form';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/fields/Form';
import { AccountFields } from './AccountFields';
import { useCarried } from './carried';
import { Entrance } from './Entrance';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const go = useGo();
  const [, carry] = useCarried();
  const privacyUrl = useSite().data?.privacyUrl;
  const form = useApiForm({
    schema: signUpSchema,
    defaults: { name: '', email: '', password: '' },
    draft: 'sign-up',
    async save(body) {
      await signUp(body);
      carry(body);
    },
    onSuccess: () => go.to('VerifyEmail'),
  });
  const actions = (
    <>
      <SubmitButton form={form} label={t('signUp.submit')} />
      {privacyUrl ? (
        <Button
          variant="plain"
          icon={ExternalLink}
          label={t('privacyNotice')}
          onPress={() => Linking.openURL(privacyUrl)}
        />
      ) : null}
    </>
  );
  return (
    <Entrance title={t('signUp.title')} lead={t('signUp.lead')} actions={actions}>
      <AccountFields form={form} />
    </Entrance>
  );
}
