import type { BookingDetail } from '@kickstand/contract';
import { canEditRating, isActive, isInCancelWindow } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking, useBookingWrites } from '../../data/bookings';
import { useAddToCalendar } from '../../data/calendar';
import { useNow } from '../../data/core/clock';
import { useWrite } from '../../data/core/use-write';
import { describe } from '../../i18n/problems';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { useNotificationPermission } from '../../platform/notification-permission';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';
import { BookingSummary } from '../../widgets/BookingSummary';

function CancelButton({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const cancel = useWrite(useBookingWrites().changeStatus);
  const { phone } = booking.unit;
  const rule = [describe('cancel_window_closed'), phone && t('callUnit', { phone })]
    .filter(Boolean)
    .join(' ');
  const label = t('cancelBooking');
  const now = useNow();
  const ask = async (): Promise<void> => {
    const question = {
      title: label,
      confirmLabel: label,
      cancelLabel: t('keepBooking'),
      destructive: true,
    };
    if (await confirm(question)) await cancel.run(booking.id, { toStatus: 'cancelled' });
  };
  return (
    <Button
      variant="danger"
      label={label}
      needsConnection
      busy={cancel.busy}
      onPress={ask}
      disabledReason={isInCancelWindow(booking, now) ? undefined : rule}
    />
  );
}

function CalendarButton({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const { run, busy } = useAddToCalendar(booking);
  return <Button label={t('addToCalendar')} needsConnection busy={busy} onPress={() => run()} />;
}

function RatingActions({ booking: { id, rating } }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const now = useNow();
  const open = (): void => go.to('Rate', { id });
  if (!rating) return <Button variant="filled" label={t('rate')} needsConnection onPress={open} />;
  return (
    <Section title={t('stars')}>
      <Stars value={rating.stars} />
      {rating.comment && <Text>{rating.comment}</Text>}
      {canEditRating(rating, now) && (
        <Button label={t('editRating')} needsConnection onPress={open} />
      )}
    </Section>
  );
}

export default function BookingScreen({ params }: ScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation('rider');
  const query = useBooking(params.id);
  const isDenied = useNotificationPermission().state === 'denied';
  return (
    <Screen query={query}>
      <QueryState query={query}>
        {(booking) => (
          <>
            <BookingSummary booking={booking} />
            {isDenied && isActive(booking.status) && (
              <Banner tone="info" message={t('notificationsOff')} />
            )}
            {booking.status === 'scheduled' && <CalendarButton booking={booking} />}
            {booking.status === 'scheduled' && <CancelButton booking={booking} />}
            {booking.status === 'completed' && <RatingActions booking={booking} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
