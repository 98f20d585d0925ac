import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceRecord } from '../../data/records';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { LinkCard } from './LinkCard';
import { RecordView } from './RecordView';

export default function RecordScreen({ params }: ScreenProps<'Record'>): ReactElement {
  const { t } = useTranslation('logbook');
  const query = useServiceRecord(params.motorcycleId);
  return (
    <RecordView query={query}>
      <LinkCard motorcycleId={params.motorcycleId} link={query.data?.link ?? null} />
      <Banner icon={EyeOff} title={t('record.preview')} message={t('record.previewHint')} />
    </RecordView>
  );
}
