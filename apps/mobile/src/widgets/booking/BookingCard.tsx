import type { Booking, BookingDetail } from '@kickstand/contract';
import { isActive } from '@kickstand/domain';
import ClockIcon from 'lucide-react-native/icons/clock';
import PackageIcon from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Card, Divider } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { Plate } from '../../ui/Plate';
import { Protocol } from '../../ui/Protocol';
import { Inline, Stack } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme/index';

/** A list's copy of a booking has only some of this. */
type Shown = Booking & Partial<BookingDetail>;

/** Staff may book a motorcycle whose mileage nobody knows until it arrives. */
export function hasReading({ mileageKm, source }: Booking): boolean {
  return mileageKm > 0 || source === 'online';
}

/** What, when and how it stands, above the booking's particulars. */
export function BookingCard({ booking }: { booking: Shown }): ReactElement {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const { unit, plate, expectedReady, status } = booking;
  return (
    <Card>
      <Inline wrap>
        <StatusBadge status={status} />
        {booking.waitingForParts && (
          <Badge tone="warning" icon={PackageIcon} label={t('timeline.waiting')} />
        )}
      </Inline>
      <Stack gap="xs">
        <Text preset="display" heading={2}>
          {booking.serviceName}
        </Text>
        <Text ink="muted">
          {joined(format.dateTime(booking, 'full'), format.zone(booking.timezone))}
        </Text>
      </Stack>
      {expectedReady && isActive(status) && (
        <Banner
          icon={ClockIcon}
          message={t('timeline.readyAt', { when: format.dateTime(expectedReady) })}
        />
      )}
      <Divider />
      <Facts
        facts={[
          { label: t('motorcycle'), value: booking.model },
          { label: t('plate'), value: plate && <Plate plate={plate} /> },
          {
            label: t('mileage'),
            value: hasReading(booking) && format.distance(booking.mileageKm, booking.distanceUnit),
          },
          { label: t('duration'), value: format.duration(booking.durationMinutes) },
          {
            label: t('unit'),
            value: unit && `${unit.name}, ${unit.addressText}, ${unit.city}`,
            long: true,
          },
          { label: t('problem'), value: booking.problem, long: true },
        ]}
      />
      <Divider />
      <Inline justify="space-between" style={{ marginVertical: -space.sm, marginRight: -space.md }}>
        <Text preset="caption" ink="muted">
          {t('protocol')}
        </Text>
        <Protocol protocol={booking.protocol} />
      </Inline>
    </Card>
  );
}
