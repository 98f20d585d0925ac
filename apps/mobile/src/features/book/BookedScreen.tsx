import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { useAskForPush } from '../../data/devices';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Protocol } from '../../ui/Protocol';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';

export default function BookedScreen({ params }: ScreenProps<'Booked'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  useAskForPush();
  return (
    <Screen
      footer={
        <Button
          variant="filled"
          label={t('viewBooking')}
          onPress={() => go.replace('Booking', params)}
        />
      }
    >
      <QueryState query={useBooking(params.id)}>
        {(booking) => (
          <EmptyState
            title={booking.serviceName}
            message={`${booking.unit.name} · ${format.dateTime(booking)}`}
          >
            <Protocol protocol={booking.protocol} large />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
