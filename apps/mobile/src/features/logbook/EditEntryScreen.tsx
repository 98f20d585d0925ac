import type { LogbookLine, LogbookSummary } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../data/core/use-write';
import { useEntry, useLogbookSummary, useLogbookWrites } from '../../data/logbook';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { WithData } from '../../ui/WithData';
import { EntryForm } from './EntryForm';

interface DeleteButtonProps {
  motorcycleId: string;
  bike: LogbookSummary['motorcycle'];
  entry: LogbookLine;
}

function DeleteButton({ motorcycleId, bike, entry }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const go = useGo();
  const distance = useFormat().distance(bike.mileageKm, bike.distanceUnit);
  const remove = useWrite(useLogbookWrites(motorcycleId).remove, {
    onSuccess() {
      toast.success(t('entry.deleted'));
      go.back();
    },
  });
  const ask = async (): Promise<void> => {
    const title = t('entry.deleteQuestion');
    const message =
      entry.mileageKm === bike.mileageKm ? t('entry.mileageStays', { distance }) : undefined;
    if (await confirm({ title, message, confirmLabel: t('common:delete'), destructive: true }))
      await remove.run(entry.id);
  };
  return (
    <Button
      needsConnection
      variant="danger"
      label={t('entry.delete')}
      busy={remove.busy}
      onPress={ask}
    />
  );
}

export default function EditEntryScreen({ params }: ScreenProps<'EditEntry'>): ReactElement {
  const { motorcycleId, entryId } = params;
  const summaryQuery = useLogbookSummary(motorcycleId);
  return (
    <WithData query={useEntry(motorcycleId, entryId)}>
      {(entry) => (
        <WithData query={summaryQuery}>
          {(summary) => (
            // A newer copy starts the form again, and the draft keeps what was typed.
            <EntryForm key={JSON.stringify(entry)} {...{ motorcycleId, summary, entry }}>
              <DeleteButton motorcycleId={motorcycleId} bike={summary.motorcycle} entry={entry} />
            </EntryForm>
          )}
        </WithData>
      )}
    </WithData>
  );
}
