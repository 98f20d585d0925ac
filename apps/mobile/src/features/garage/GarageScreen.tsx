import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMotorcycles } from '../../data/motorcycles';
import { Header } from '../../navigation/Header';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListScreen } from '../../ui/ListScreen';
import { Stack } from '../../ui/Stack';
import { MotorcycleCard } from './MotorcycleCard';
import { PortraitSkeleton } from './PortraitSkeleton';

export default function GarageScreen(): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const query = useMotorcycles();
  const add = (): void => go.to('AddMotorcycle');
  return (
    <>
      <Header>
        {query.data?.length ? (
          <IconButton icon={Plus} ink="accent" label={t('addMotorcycle')} onPress={add} />
        ) : null}
      </Header>
      <ListScreen
        query={query}
        items={query.data}
        look="cards"
        keyOf={(bike) => bike.id}
        renderItem={(bike, index) => <MotorcycleCard bike={bike} leads={index === 0} />}
        skeleton={<PortraitSkeleton />}
        empty={
          <EmptyState title={t('emptyGarage')}>
            <Stack gap="sm">
              <Button variant="filled" label={t('addFirst')} onPress={add} />
              <Button variant="plain" label={t('claim.entry')} onPress={() => go.to('Claim')} />
            </Stack>
          </EmptyState>
        }
      />
    </>
  );
}
