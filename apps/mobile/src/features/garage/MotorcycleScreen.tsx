import type { Booking } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../data/bookings';
import { useMotorcycle } from '../../data/motorcycles';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { Plate } from '../../ui/Plate';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { BookingRow } from '../../widgets/BookingRow';
import { BookButton } from './BookButton';

export default function MotorcycleScreen({
  params: { id },
}: ScreenProps<'Motorcycle'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  const query = useMotorcycle(id);
  const latest =
    useHistory({ motorcycleId: id, status: 'completed', limit: 3 }).data?.pages[0]?.items ?? [];
  const row = (booking: Booking): ReactElement => (
    <BookingRow
      key={booking.id}
      booking={booking}
      onPress={() => go.to('Booking', { id: booking.id })}
    />
  );
  return (
    <Screen query={query} footer={query.data && <BookButton bike={query.data} variant="filled" />}>
      <QueryState query={query}>
        {(bike) => (
          <>
            <Facts
              facts={[
                { label: t('model'), value: bike.model },
                { label: t('plate'), value: <Plate plate={bike.plate} /> },
                { label: t('colour'), value: bike.colour },
                { label: t('year'), value: bike.year?.toString() },
                { label: t('mileage'), value: format.distance(bike.mileageKm, bike.distanceUnit) },
              ]}
            />
            {bike.activeBooking && (
              <Section title={t('booking')}>
                <RowGroup>{row(bike.activeBooking)}</RowGroup>
              </Section>
            )}
            {latest.length > 0 && (
              <Section title={t('latestServices')}>
                <RowGroup>{latest.map(row)}</RowGroup>
              </Section>
            )}
            <Button label={t('history')} onPress={() => go.tab('History', { motorcycleId: id })} />
            <Button label={t('editMotorcycle')} onPress={() => go.to('EditMotorcycle', { id })} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
