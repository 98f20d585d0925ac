import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../data/core/failure';
import { useSharedRecord } from '../../data/records';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Wordmark } from '../../ui/Mark';
import { Screen } from '../../ui/Screen';
import { RecordView } from './RecordView';

export default function SharedRecordScreen({ params }: ScreenProps<'SharedRecord'>): ReactElement {
  const { t } = useTranslation('logbook');
  const query = useSharedRecord(params.token);
  if (refusalOf(query.error)?.code === 'not_found') {
    return (
      <Screen>
        <EmptyState icon={Unlink} title={t('record.gone')} message={t('record.goneHint')} />
      </Screen>
    );
  }
  return (
    <RecordView query={query}>
      <Wordmark />
    </RecordView>
  );
}
