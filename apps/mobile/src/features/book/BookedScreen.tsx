import type { BookingDetail } from '@kickstand/contract';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { useAddToCalendar } from '../../data/calendar';
import { useAskForPush } from '../../data/devices';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Protocol } from '../../ui/Protocol';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme/index';

export default function BookedScreen({ params }: ScreenProps<'Booked'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const query = useBooking(params.id);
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
      <QueryState query={query}>{(booking) => <Ticket booking={booking} />}</QueryState>
    </Screen>
  );
}

function Ticket({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const calendar = useAddToCalendar(booking);
  const { unit } = booking;
  return (
    <EmptyState
      title={joined(format.dateTime(booking, 'long'), format.zone(booking.timezone))}
      message={`${joined(booking.serviceName, unit.name)}\n${unit.addressText}, ${unit.city}`}
    >
      <Card style={{ alignItems: 'center', gap: 0, paddingBottom: space.xs }}>
        <Text preset="caption" ink="muted">
          {t('protocol')}
        </Text>
        <Protocol protocol={booking.protocol} large />
      </Card>
      <Button
        needsConnection
        variant="plain"
        icon={CalendarPlusIcon}
        label={t('addToCalendar')}
        busy={calendar.busy}
        onPress={() => calendar.run()}
      />
    </EmptyState>
  );
}
