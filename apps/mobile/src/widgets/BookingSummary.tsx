import type { BookingDetail } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import { Banner } from '../ui/Banner';
import { Facts } from '../ui/Facts';
import { Protocol } from '../ui/Protocol';
import { Inline } from '../ui/Stack';
import { StatusBadge, statusLooks } from '../ui/StatusBadge';
import { Timeline } from '../ui/Timeline';

export function BookingSummary({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation(['rider', 'common']);
  const format = useFormat();
  const joined = (...parts: (string | null | undefined)[]): string =>
    parts.filter(Boolean).join(' · ');
  return (
    <>
      <Inline justify="space-between">
        <Protocol protocol={booking.protocol} />
        <StatusBadge status={booking.status} />
      </Inline>
      <Facts
        facts={[
          { label: t('motorcycle'), value: joined(booking.model, booking.plate) },
          { label: t('unit'), value: booking.unit.name },
          { label: t('service'), value: booking.serviceName },
          {
            label: t('when'),
            value: joined(format.dateTime(booking), format.zone(booking.timezone)),
          },
          { label: t('mileage'), value: format.distance(booking.mileageKm, booking.distanceUnit) },
        ]}
      />
      <Timeline
        steps={booking.events.map((event) => ({
          ...statusLooks[event.toStatus],
          key: event.id,
          title: t(`common:status.${event.toStatus}`),
          time: format.dateTime(event),
        }))}
      />
      <Banner message={booking.cancelReason ?? undefined} />
    </>
  );
}
