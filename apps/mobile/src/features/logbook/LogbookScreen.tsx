import type { LogbookLine, Motorcycle } from '@kickstand/contract';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../data/core/use-write';
import { fetchLogbookCsv, useLogbook, useLogbookSummary } from '../../data/logbook';
import { useMotorcycle } from '../../data/motorcycles';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { saveFile } from '../../platform/files';
import { useOnline } from '../../platform/network';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Text } from '../../ui/Text';
import { Tiles } from '../../ui/Tiles';
import { SourceBadge, WorkRow } from '../../widgets/WorkRow';
import { Charts } from './Charts';
import { formatCost } from './cost';
import { MotorcycleLine } from './MotorcycleLine';

function Overview({ bike }: { bike: Motorcycle }): ReactElement {
  const { t } = useTranslation('logbook');
  const go = useGo();
  const online = useOnline();
  const summary = useLogbookSummary(bike.id).data;
  const ofBike = { motorcycleId: bike.id };
  const { run, busy } = useWrite(async () =>
    saveFile({
      name: `logbook-${bike.plate}.csv`,
      mimeType: 'text/csv',
      text: await fetchLogbookCsv(bike.id),
    }),
  );
  return (
    <>
      {summary && <Charts summary={summary} />}
      <Tiles
        tiles={[
          { label: t('record.title'), icon: FileCheck, onPress: () => go.to('Record', ofBike) },
          { label: t('import.title'), icon: FileUp, onPress: () => go.to('ImportLogbook', ofBike) },
          { label: t('export'), icon: FileDown, onPress: run, busy, disabled: !online },
        ]}
      />
    </>
  );
}

/** A visit opens its booking, which the rider cannot change. An entry opens its form. */
function LineRow({ line, bike }: { line: LogbookLine; bike: Motorcycle }): ReactElement {
  const { t } = useTranslation('logbook');
  const go = useGo();
  const open = (): void =>
    line.source === 'workshop'
      ? go.to('Booking', { id: line.id })
      : go.to('EditEntry', { motorcycleId: bike.id, entryId: line.id });
  return (
    <WorkRow
      work={line}
      unit={bike.distanceUnit}
      cost={formatCost(useFormat(), line)}
      remark={line.workDone ?? line.notes}
      onPress={open}
    >
      <SourceBadge source={line.source} own={t('byRider')} />
      {line.unitName ? (
        <Text preset="caption" ink="muted">
          {line.unitName}
        </Text>
      ) : null}
    </WorkRow>
  );
}

export default function LogbookScreen({
  params: { motorcycleId },
}: ScreenProps<'Logbook'>): ReactElement {
  const { t } = useTranslation('logbook');
  const go = useGo();
  const bikeQuery = useMotorcycle(motorcycleId);
  const linesQuery = useLogbook(motorcycleId);
  const bike = bikeQuery.data;
  const lines = linesQuery.data?.pages.flatMap((page) => page.items);
  return (
    <ListScreen
      // No row is shown before the motorcycle, which says whether its readings are miles.
      query={bike ? linesQuery : bikeQuery}
      items={bike && lines?.map((line) => ({ line, bike }))}
      keyOf={({ line }) => line.id}
      renderItem={(item) => <LineRow {...item} />}
      header={
        bike && (
          <>
            <MotorcycleLine bike={bike} />
            {lines?.length ? <Overview bike={bike} /> : null}
          </>
        )
      }
      empty={
        <EmptyState icon={NotebookText} title={t('empty')} message={t('emptyHint')}>
          <Button
            icon={FileUp}
            label={t('import.title')}
            onPress={() => go.to('ImportLogbook', { motorcycleId })}
          />
        </EmptyState>
      }
      footer={
        bike && (
          <Button
            variant="filled"
            icon={Plus}
            label={t('entry.add')}
            onPress={() => go.to('AddEntry', { motorcycleId })}
          />
        )
      }
    />
  );
}
