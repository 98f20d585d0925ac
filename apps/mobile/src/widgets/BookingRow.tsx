import type { Booking } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { joined } from '../i18n/joined';
import { useFormat } from '../i18n/use-format';
import { Plate } from '../ui/Plate';
import { Row } from '../ui/Row';
import { Inline } from '../ui/Stack';
import { StatusBadge } from '../ui/StatusBadge';
import { space } from '../ui/theme/index';

interface BookingRowProps {
  booking: Booking;
  /** Who it is for, in a list that has more than one customer. */
  customer?: string | null;
  selected?: boolean;
  onPress: () => void;
}

export function BookingRow({ booking, customer, ...row }: BookingRowProps): ReactElement {
  const format = useFormat();
  return (
    <Row
      {...row}
      title={joined(customer, booking.serviceName)}
      subtitle={joined(
        format.dateTime(booking, 'medium'),
        format.zone(booking.timezone),
        booking.model,
      )}
    >
      <Inline gap="sm" wrap style={{ paddingTop: space.xs }}>
        {booking.plate ? <Plate plate={booking.plate} /> : null}
        <StatusBadge status={booking.status} />
      </Inline>
    </Row>
  );
}
