import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../data/core/use-write';
import { useEntry, useLogbookSummary, useLogbookWrites } from '../../data/logbook';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { AwaitingData } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { EntryForm } from './EntryForm';

function DeleteButton({ motorcycleId, entryId }: ScreenProps<'EditEntry'>['params']): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const go = useGo();
  const remove = useWrite(useLogbookWrites(motorcycleId).remove, {
    onSuccess() {
      toast.success(t('entry.deleted'));
      go.back();
    },
  });
  const ask = async (): Promise<void> => {
    const title = t('entry.deleteQuestion');
    if (await confirm({ title, confirmLabel: t('common:delete'), destructive: true }))
      await remove.run(entryId);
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
  const summary = useLogbookSummary(motorcycleId);
  const entry = useEntry(motorcycleId, entryId);
  if (!summary.data || !entry.data) {
    const awaited = entry.data ? summary : entry;
    return (
      <Screen query={awaited}>
        <AwaitingData query={awaited} />
      </Screen>
    );
  }
  // A newer copy starts the form again, and the draft keeps what was typed.
  return (
    <EntryForm
      key={JSON.stringify(entry.data)}
      motorcycleId={motorcycleId}
      summary={summary.data}
      entry={entry.data}
    >
      <DeleteButton motorcycleId={motorcycleId} entryId={entryId} />
    </EntryForm>
  );
}
