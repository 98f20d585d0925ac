import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../data/core/use-write';
import { useDeleteMotorcycle, useMotorcycle } from '../../data/motorcycles';
import { describe } from '../../i18n/problems';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { WithData } from '../../ui/WithData';
import { fieldsOf, MotorcycleForm } from './MotorcycleForm';

export default function EditMotorcycleScreen({
  params,
}: ScreenProps<'EditMotorcycle'>): ReactElement {
  const { t } = useTranslation(['rider', 'logbook', 'common']);
  const go = useGo();
  const query = useMotorcycle(params.id);
  const remove = useWrite(useDeleteMotorcycle(params.id), { onSuccess: () => go.tab('Garage') });
  const askToDelete = async (): Promise<void> => {
    const question = {
      title: t('deleteMotorcycle'),
      message: `${t('logbook:deleteWarning')} ${t('deleteHint')}`,
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run();
  };
  return (
    <WithData query={query}>
      {(bike) => (
        // The first copy may be old. A newer one starts the form again, and the draft keeps what was typed.
        <MotorcycleForm key={JSON.stringify(fieldsOf(bike))} bike={bike}>
          <Button
            variant="danger"
            label={t('deleteMotorcycle')}
            needsConnection
            busy={remove.busy}
            onPress={askToDelete}
            disabledReason={bike.activeBooking ? describe('motorcycle_in_use') : undefined}
          />
        </MotorcycleForm>
      )}
    </WithData>
  );
}
