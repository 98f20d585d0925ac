import type { ReactElement } from 'react';
import { useLogbookSummary } from '../../data/logbook';
import type { ScreenProps } from '../../navigation/routes';
import { AwaitingData } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { EntryForm } from './EntryForm';

export default function AddEntryScreen({
  params: { motorcycleId, serviceTypeId },
}: ScreenProps<'AddEntry'>): ReactElement {
  const query = useLogbookSummary(motorcycleId);
  if (query.data)
    return (
      <EntryForm motorcycleId={motorcycleId} serviceTypeId={serviceTypeId} summary={query.data} />
    );
  return (
    <Screen query={query}>
      <AwaitingData query={query} />
    </Screen>
  );
}
