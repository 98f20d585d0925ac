import { accountDeletionSchema } from '@kickstand/contract';
import { DELETE_CONFIRMATION } from '@kickstand/domain';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../data/account';
import { useUser } from '../../data/core/session';
import { useApiForm } from '../../data/core/use-api-form';
import { toast } from '../../platform/toast';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { SubmitButton } from '../../ui/fields/Form';
import { TextField } from '../../ui/fields/TextField';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { email, role } = useUser();
  const isRider = role === 'owner';
  const form = useApiForm({
    schema: accountDeletionSchema,
    defaults: { confirmation: '' },
    save: deleteAccount,
    onSuccess: () => toast.success(t('deletion.done')),
  });
  return (
    <Screen footer={<SubmitButton form={form} variant="danger" label={t('deletion.submit')} />}>
      <Banner tone="warning" title={email} message={t('deletion.warning')} />
      <RowGroup>
        <Row
          icon={Trash}
          title={t('deletion.erased')}
          subtitle={t(isRider ? 'deletion.erasedOwner' : 'deletion.erasedTeam')}
        />
        {isRider && (
          <Row
            icon={CalendarX}
            title={t('deletion.cancelled')}
            subtitle={t('deletion.cancelledOwner')}
          />
        )}
        <Row
          icon={Archive}
          title={t('deletion.kept')}
          subtitle={t(isRider ? 'deletion.keptOwner' : 'deletion.keptTeam')}
        />
      </RowGroup>
      <TextField
        mono
        form={form}
        name="confirmation"
        label={t('deletion.confirm', { word: DELETE_CONFIRMATION })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
