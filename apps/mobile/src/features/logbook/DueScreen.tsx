import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbookSummary } from '../../data/logbook';
import { useMotorcycle } from '../../data/motorcycles';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Text } from '../../ui/Text';
import { MotorcycleLine } from './MotorcycleLine';
import { PlanCard } from './PlanCard';

export default function DueScreen({ params }: ScreenProps<'Due'>): ReactElement {
  const { t } = useTranslation('logbook');
  const bikeQuery = useMotorcycle(params.motorcycleId);
  const summary = useLogbookSummary(params.motorcycleId);
  const bike = bikeQuery.data;
  return (
    <ListScreen
      look="cards"
      query={bike ? summary : bikeQuery}
      items={bike && summary.data?.services.map((plan) => ({ bike, plan }))}
      keyOf={({ plan }) => plan.serviceTypeId}
      renderItem={(item) => <PlanCard {...item} />}
      header={
        bike && (
          <>
            <MotorcycleLine bike={bike} />
            <Text preset="label" weight="regular" ink="muted">
              {t('due.estimateHint')}
            </Text>
          </>
        )
      }
      empty={<EmptyState icon={Wrench} title={t('due.none')} />}
    />
  );
}
