import type { ReactElement } from 'react';
import { useLogbookSummary } from '../../data/logbook';
import type { ScreenProps } from '../../navigation/routes';
import { WithData } from '../../ui/WithData';
import { EntryForm } from './EntryForm';

export default function AddEntryScreen({
  params: { motorcycleId, serviceTypeId },
}: ScreenProps<'AddEntry'>): ReactElement {
  return (
    <WithData query={useLogbookSummary(motorcycleId)}>
      {(summary) => <EntryForm {...{ motorcycleId, serviceTypeId, summary }} />}
    </WithData>
  );
}
