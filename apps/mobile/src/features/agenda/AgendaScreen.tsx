import type { Unit } from '@kickstand/contract';
import type { BookingStatus } from '@kickstand/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../data/bookings';
import { useUser } from '../../data/core/session';
import { useUnit } from '../../data/units';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { DatePicker } from '../../ui/fields/DateField';
import { ListScreen } from '../../ui/ListScreen';
import { AwaitingData } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { BookingRow } from '../../widgets/BookingRow';
import { StatusFilter } from '../../widgets/StatusFilter';

function Agenda({ unit, date }: { unit: Unit; date: string }): ReactElement {
  const { t } = useTranslation('staff');
  const go = useGo();
  const [status, setStatus] = useState<BookingStatus>();
  const query = useAgenda(unit.id, date);
  return (
    <ListScreen
      query={query}
      items={query.data?.items.filter((booking) => !status || booking.status === status)}
      keyOf={(booking) => booking.id}
      renderItem={(booking) => (
        <BookingRow booking={booking} onPress={() => go.to('StaffBooking', { id: booking.id })}>
          {booking.overdue && <Badge tone="danger" label={t('overdue')} />}
        </BookingRow>
      )}
      empty={<EmptyState title={t('empty')} />}
      header={
        <Stack gap="sm">
          <DatePicker
            label={t('date')}
            today={unit.today}
            value={date}
            onChange={(picked) => go.setParams({ date: picked })}
          />
          <StatusFilter value={status} onChange={setStatus} />
        </Stack>
      }
    />
  );
}

export default function AgendaScreen({ params }: ScreenProps<'Agenda'>): ReactElement {
  const query = useUnit(useUser().unitId ?? '');
  if (!query.data)
    return (
      <Screen query={query}>
        <AwaitingData query={query} />
      </Screen>
    );
  return <Agenda unit={query.data} date={params?.date ?? query.data.today} />;
}
