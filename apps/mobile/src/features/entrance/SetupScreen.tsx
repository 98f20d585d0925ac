import { signUpSchema } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetup, useSite } from '../../data/auth';
import { useApiForm } from '../../data/core/use-api-form';
import { describe } from '../../i18n/problems';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/fields/Form';
import { AccountFields } from './AccountFields';
import { Entrance } from './Entrance';

export default function SetupScreen({ params }: ScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation('accounts');
  const go = useGo();
  const isDone = useSite().data?.needsSetup === false;
  if (params?.token && !isDone) return <SetupForm token={params.token} />;
  return (
    <Entrance
      title={t('setup.title')}
      lead={isDone ? describe('already_set_up') : t('setup.noToken')}
      actions={<Button variant="filled" label={t('signIn.title')} onPress={go.back} />}
    />
  );
}

function SetupForm({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const setUp = useSetup();
  const form = useApiForm({
    schema: signUpSchema,
    defaults: { name: '', email: '', password: '' },
    draft: 'setup',
    save: (account) => setUp({ ...account, token }),
  });
  return (
    <Entrance
      title={t('setup.title')}
      lead={t('setup.lead')}
      actions={<SubmitButton form={form} label={t('setup.submit')} />}
    >
      <AccountFields form={form} />
    </Entrance>
  );
}
