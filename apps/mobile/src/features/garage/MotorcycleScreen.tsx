import type { Booking, Motorcycle } from '@kickstand/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileCheck from 'lucide-react-native/icons/file-check';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../data/bookings';
import { useLogbookSummary } from '../../data/logbook';
import { useMotorcycle } from '../../data/motorcycles';
import { Header } from '../../navigation/Header';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { useOnline } from '../../platform/network';
import { RowGroup } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Tiles } from '../../ui/Tiles';
import { BookingRow } from '../../widgets/BookingRow';
import { DueRow } from '../../widgets/DueRow';
import { MotorcyclePortrait } from '../../widgets/MotorcyclePortrait';
import { BookButton } from './BookButton';
import { OdometerSheet } from './OdometerSheet';
import { PortraitSkeleton } from './PortraitSkeleton';

function Shortcuts({ bike }: { bike: Motorcycle }): ReactElement {
  const { t } = useTranslation(['logbook', 'rider']);
  const go = useGo();
  const online = useOnline();
  const [updating, setUpdating] = useState(false);
  const ofBike = { motorcycleId: bike.id };
  return (
    <>
      <Tiles
        tiles={[
          {
            label: t('odometer.update'),
            icon: Gauge,
            disabled: !online,
            onPress: () => setUpdating(true),
          },
          { label: t('title'), icon: NotebookText, onPress: () => go.to('Logbook', ofBike) },
          {
            label: t('rider:history'),
            icon: ClipboardList,
            onPress: () => go.tab('History', ofBike),
          },
        ]}
      />
      {updating && <OdometerSheet bike={bike} onClose={() => setUpdating(false)} />}
    </>
  );
}

/** The nearest service and every other that is near, since a notice may be about any of them. */
function WhatIsDue({ bike }: { bike: Motorcycle }): ReactElement {
  const { t } = useTranslation('logbook');
  const go = useGo();
  const plans = useLogbookSummary(bike.id).data?.services ?? [{ due: bike.nearestDue }];
  const shown = plans
    .flatMap(({ due }) => due ?? [])
    .filter(({ state }, index) => index === 0 || state !== 'later');
  return (
    <Section title={t('due.title')}>
      <RowGroup>
        {shown.map((due) => (
          <DueRow key={due.serviceTypeId} bike={bike} due={due} />
        ))}
        <Row
          icon={SlidersHorizontal}
          title={t('due.all')}
          onPress={() => go.to('Due', { motorcycleId: bike.id })}
        />
      </RowGroup>
    </Section>
  );
}

function Bookings({
  title,
  bookings,
}: {
  title: string;
  bookings: Booking[];
}): ReactElement | null {
  const go = useGo();
  if (bookings.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {bookings.map((booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            onPress={() => go.to('Booking', { id: booking.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function MotorcycleScreen({
  params: { id },
}: ScreenProps<'Motorcycle'>): ReactElement {
  const { t } = useTranslation(['rider', 'logbook']);
  const go = useGo();
  const query = useMotorcycle(id);
  const latest = useHistory({ motorcycleId: id, status: 'completed', limit: 3 });
  return (
    <Screen query={query} footer={query.data && <BookButton bike={query.data} variant="filled" />}>
      <QueryState query={query} skeleton={<PortraitSkeleton />}>
        {(bike) => (
          <>
            <Header>
              <IconButton
                icon={Pencil}
                label={t('editMotorcycle')}
                onPress={() => go.to('EditMotorcycle', { id })}
              />
            </Header>
            <RowGroup>
              <MotorcyclePortrait bike={bike} />
            </RowGroup>
            <Shortcuts bike={bike} />
            <Bookings
              title={t('booking')}
              bookings={bike.activeBooking ? [bike.activeBooking] : []}
            />
            <WhatIsDue bike={bike} />
            <Bookings title={t('latestServices')} bookings={latest.data?.pages[0]?.items ?? []} />
            <RowGroup>
              <Row
                icon={FileCheck}
                title={t('logbook:record.title')}
                subtitle={t('logbook:record.purpose')}
                onPress={() => go.to('Record', { motorcycleId: id })}
              />
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
