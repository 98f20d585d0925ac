import { BOOKING_STATUSES } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../data/bookings';
import { useMotorcycles } from '../../data/motorcycles';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Stack } from '../../ui/Stack';
import { BookingRow } from '../../widgets/BookingRow';
import { StatusFilter } from '../../widgets/StatusFilter';

export default function HistoryScreen({ params }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const motorcycleId = params?.motorcycleId;
  const status = BOOKING_STATUSES.find((known) => known === params?.status);
  const query = useHistory({ motorcycleId, status });
  const bikes = (useMotorcycles().data ?? []).map((bike) => ({
    value: bike.id,
    label: bike.plate,
  }));
  const bookings = query.data?.pages.flatMap((page) => page.items);
  const hasNone = bookings?.length === 0 && !motorcycleId && !status;
  return (
    <ListScreen
      query={query}
      items={bookings}
      keyOf={(booking) => booking.id}
      renderItem={(booking) => (
        <BookingRow booking={booking} onPress={() => go.to('Booking', { id: booking.id })} />
      )}
      empty={
        <EmptyState title={t(hasNone ? 'noBookings' : 'noneMatch')} message={t('emptyHistory')} />
      }
      header={
        !hasNone && (
          <Stack gap="sm">
            <Chips
              label={t('motorcycle')}
              layout="scroll"
              options={[{ value: undefined, label: t('allMotorcycles') }, ...bikes]}
              value={motorcycleId}
              onChange={(id) => go.setParams({ motorcycleId: id })}
            />
            <StatusFilter value={status} onChange={(chosen) => go.setParams({ status: chosen })} />
          </Stack>
        )
      }
    />
  );
}
