import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../data/core/use-write';
import { useDeleteMotorcycle, useMotorcycle } from '../../data/motorcycles';
import { describe } from '../../i18n/problems';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { AwaitingData } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { MotorcycleForm } from './MotorcycleForm';

export default function EditMotorcycleScreen({
  params,
}: ScreenProps<'EditMotorcycle'>): ReactElement {
  const { t } = useTranslation(['rider', 'common']);
  const go = useGo();
  const query = useMotorcycle(params.id);
  const remove = useWrite(useDeleteMotorcycle(params.id), { onSuccess: () => go.tab('Garage') });
  const askToDelete = async (): Promise<void> => {
    const question = {
      title: t('deleteMotorcycle'),
      message: t('deleteHint'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run();
  };
  if (!query.data)
    return (
      <Screen query={query}>
        <AwaitingData query={query} />
      </Screen>
    );
  return (
    <MotorcycleForm bike={query.data}>
      <Button
        variant="danger"
        label={t('deleteMotorcycle')}
        needsConnection
        busy={remove.busy}
        onPress={askToDelete}
        disabledReason={query.data.activeBooking ? describe('motorcycle_in_use') : undefined}
      />
    </MotorcycleForm>
  );
}
