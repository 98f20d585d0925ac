import type { BookingDetail } from '@kickstand/contract';
import type { BookingStatus } from '@kickstand/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking, useBookingWrites } from '../../data/bookings';
import { useWrite } from '../../data/core/use-write';
import { useUnit } from '../../data/units';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { BookingSummary } from '../../widgets/BookingSummary';
import { CancelSheet } from './CancelSheet';
import { MileageSheet } from './MileageSheet';

function Actions({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('staff');
  const { id, status } = booking;
  const [sheet, setSheet] = useState<'start' | 'mileage' | 'cancel'>();
  const { changeStatus, correctMileage } = useBookingWrites();
  const change = useWrite(changeStatus);
  const isToday = useUnit(booking.unitId).data?.today === booking.localDate;
  const onClose = (): void => setSheet(undefined);
  const finish = async (toStatus: BookingStatus, label: string): Promise<void> => {
    if (await confirm({ title: label, message: t('final'), confirmLabel: label }))
      await change.run(id, { toStatus });
  };
  return (
    <Stack gap="sm">
      {status === 'scheduled' && (
        <Button
          variant="filled"
          label={t('start')}
          needsConnection
          onPress={() => setSheet('start')}
        />
      )}
      {status === 'in_progress' && (
        <Button
          variant="filled"
          label={t('complete')}
          needsConnection
          busy={change.busy}
          onPress={() => finish('completed', t('complete'))}
        />
      )}
      <Button label={t('correctMileage')} needsConnection onPress={() => setSheet('mileage')} />
      {status === 'scheduled' && (
        <>
          <Button
            variant="danger"
            label={t('noShow')}
            needsConnection
            busy={change.busy}
            onPress={() => finish('no_show', t('noShow'))}
          />
          <Button
            variant="danger"
            label={t('cancelBooking')}
            needsConnection
            onPress={() => setSheet('cancel')}
          />
        </>
      )}
      {sheet === 'start' && (
        <MileageSheet
          booking={booking}
          action={t('start')}
          warning={isToday ? undefined : t('startOtherDay')}
          save={(reading) => changeStatus(id, { toStatus: 'in_progress', ...reading })}
          onClose={onClose}
        />
      )}
      {sheet === 'mileage' && (
        <MileageSheet
          booking={booking}
          action={t('correctMileage')}
          save={(reading) => correctMileage(id, reading)}
          onClose={onClose}
        />
      )}
      {sheet === 'cancel' && <CancelSheet id={id} onClose={onClose} />}
    </Stack>
  );
}

export default function StaffBookingScreen({ params }: ScreenProps<'StaffBooking'>): ReactElement {
  const query = useBooking(params.id);
  return (
    <Screen query={query}>
      <QueryState query={query}>
        {(booking) => (
          <>
            {booking.customerName && (
              <Text preset="title" heading={2}>
                {booking.customerName}
              </Text>
            )}
            <BookingSummary booking={booking} />
            <Actions booking={booking} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
