import type { Booking } from '@kickstand/contract';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../i18n/use-format';
import { Plate } from '../ui/Plate';
import { Row } from '../ui/Row';
import { Inline } from '../ui/Stack';
import { StatusBadge } from '../ui/StatusBadge';

interface BookingRowProps {
  booking: Booking;
  onPress: () => void;
  children?: ReactNode;
}

export function BookingRow({ booking, onPress, children }: BookingRowProps): ReactElement {
  const format = useFormat();
  const subtitle = [format.dateTime(booking), format.zone(booking.timezone), booking.model];
  return (
    <Row
      title={booking.serviceName}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <Inline gap="sm" wrap>
        {booking.plate && <Plate plate={booking.plate} />}
        <StatusBadge status={booking.status} />
        {children}
      </Inline>
    </Row>
  );
}
