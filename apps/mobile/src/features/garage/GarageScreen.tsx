import type { Motorcycle } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMotorcycles } from '../../data/motorcycles';
import { useFormat } from '../../i18n/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Plate } from '../../ui/Plate';
import { Inline, Stack } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { BookButton } from './BookButton';

function MotorcycleCard({ bike }: { bike: Motorcycle }): ReactElement {
  const go = useGo();
  const details = [bike.colour, bike.year, useFormat().distance(bike.mileageKm, bike.distanceUnit)];
  return (
    <Stack gap="sm">
      <Card onPress={() => go.to('Motorcycle', { id: bike.id })}>
        <Inline justify="space-between">
          <Text preset="title">{bike.model}</Text>
          <Plate plate={bike.plate} />
        </Inline>
        <Text ink="muted" figures>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {bike.activeBooking && (
          <Inline>
            <StatusBadge status={bike.activeBooking.status} />
          </Inline>
        )}
      </Card>
      <BookButton bike={bike} />
    </Stack>
  );
}

export default function GarageScreen(): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const query = useMotorcycles();
  const add = (): void => go.to('AddMotorcycle');
  return (
    <ListScreen
      query={query}
      items={query.data}
      look="cards"
      keyOf={(bike) => bike.id}
      renderItem={(bike) => <MotorcycleCard bike={bike} />}
      empty={
        <EmptyState title={t('emptyGarage')}>
          <Button variant="filled" label={t('addFirst')} onPress={add} />
        </EmptyState>
      }
      footer={query.data?.length ? <Button label={t('addMotorcycle')} onPress={add} /> : undefined}
    />
  );
}
