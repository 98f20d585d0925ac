import type { ServiceRecord } from '@kickstand/contract';
import FileCheck from 'lucide-react-native/icons/file-check';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { now } from '../../data/core/clock';
import { useWrite } from '../../data/core/use-write';
import { deviceDate } from '../../i18n/calendar';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { print } from '../../platform/print';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Facts } from '../../ui/Facts';
import { ListScreen } from '../../ui/ListScreen';
import { Plate } from '../../ui/Plate';
import type { Query } from '../../ui/QueryState';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { MotorcyclePortrait } from '../../widgets/MotorcyclePortrait';
import { SourceBadge, WorkRow } from '../../widgets/WorkRow';
import { recordPrintout } from './printout';

function Cover({ motorcycle, items }: ServiceRecord): ReactElement {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  const visits = items.filter(({ source }) => source === 'workshop').length;
  return (
    <RowGroup>
      <MotorcyclePortrait bike={motorcycle} />
      <Stack style={styles.tally}>
        <Facts
          facts={[
            { label: t('record.visits'), value: format.number(visits) },
            { label: t('record.ownEntries'), value: format.number(items.length - visits) },
          ]}
        />
        <Text preset="caption" ink="muted">
          {t('record.legend')}
        </Text>
      </Stack>
    </RowGroup>
  );
}

function PrintButton({ record }: { record: ServiceRecord }): ReactElement {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  const { run, busy } = useWrite(() => print(recordPrintout(record, deviceDate(now()), format)));
  return (
    <Button variant="filled" icon={Printer} label={t('record.print')} busy={busy} onPress={run} />
  );
}

/** The record, the same for its owner and for a buyer. `children` stand above it. */
export function RecordView({
  query,
  children,
}: {
  query: Query<ServiceRecord>;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('logbook');
  const record = query.data;
  return (
    <ListScreen
      query={query}
      // The list may draw new items with the previous `renderItem`, so each carries its unit.
      items={record?.items.map((work, place) => ({
        work,
        place,
        unit: record.motorcycle.distanceUnit,
      }))}
      keyOf={({ place }) => String(place)}
      renderItem={({ work, unit }) => (
        <WorkRow work={work} unit={unit} remark={joined(work.unitName, work.model)}>
          <SourceBadge source={work.source} own={t('record.byOwner')} />
          {work.plate ? <Plate plate={work.plate} /> : null}
        </WorkRow>
      )}
      header={
        record && (
          <>
            {children}
            <Cover {...record} />
          </>
        )
      }
      empty={<EmptyState icon={FileCheck} title={t('record.empty')} />}
      footer={record && <PrintButton record={record} />}
    />
  );
}

const styles = StyleSheet.create({ tally: { padding: space.lg } });
