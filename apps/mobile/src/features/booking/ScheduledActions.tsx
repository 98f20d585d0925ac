import type { BookingDetail } from '@kickstand/contract';
import { isInCancelWindow } from '@kickstand/domain';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../data/booking-writes';
import { useAddToCalendar } from '../../data/calendar';
import { useNow } from '../../data/core/clock';
import { useWrite } from '../../data/core/use-write';
import { describe } from '../../i18n/problems';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { confirm } from '../../ui/confirm';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme/index';
import { CallButton } from '../../widgets/CallButton';

/** What a rider may do with a booking that has yet to start. */
export function ScheduledActions({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const { id, unit } = booking;
  const calendar = useAddToCalendar(booking);
  const cancel = useWrite(useBookingWrites(id).changeStatus);
  const canChange = isInCancelWindow(booking, useNow());
  const label = t('cancelBooking');

  const askToCancel = async (): Promise<void> => {
    const question = {
      title: label,
      message: t('cancelHint'),
      confirmLabel: label,
      cancelLabel: t('keepBooking'),
      destructive: true,
    };
    if (await confirm(question)) await cancel.run({ toStatus: 'cancelled' });
  };

  return (
    <Stack gap="xl" style={{ paddingTop: space.sm }}>
      <ButtonRow>
        <Button
          needsConnection
          icon={CalendarPlusIcon}
          label={t('addToCalendar')}
          busy={calendar.busy}
          onPress={() => calendar.run()}
        />
        {canChange && (
          <Button
            needsConnection
            icon={CalendarSyncIcon}
            label={t('reschedule.title')}
            onPress={() => go.to('Reschedule', { id })}
          />
        )}
      </ButtonRow>
      <Stack gap="sm">
        <Button
          needsConnection
          variant="danger"
          label={label}
          busy={cancel.busy}
          onPress={askToCancel}
          disabledReason={canChange ? undefined : describe('cancel_window_closed')}
        />
        {!canChange && unit.phone ? <CallButton phone={unit.phone} /> : null}
      </Stack>
    </Stack>
  );
}
