import type { BookingDetail } from '@kickstand/contract';
import { isInCancelWindow, rescheduleRefusal } from '@kickstand/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../data/booking-writes';
import { useBooking } from '../../data/bookings';
import { useNow } from '../../data/core/clock';
import { refusalOf } from '../../data/core/failure';
import { useUser } from '../../data/core/session';
import { useWrite } from '../../data/core/use-write';
import { joined } from '../../i18n/joined';
import { describe } from '../../i18n/problems';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WithData } from '../../ui/WithData';
import { type DatedSlot, SlotPicker } from '../../widgets/SlotPicker';

export default function RescheduleScreen({ params }: ScreenProps<'Reschedule'>): ReactElement {
  return (
    <WithData query={useBooking(params.id)}>
      {(booking) => <Reschedule booking={booking} />}
    </WithData>
  );
}

function Reschedule({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  const now = useNow();
  const { role } = useUser();
  const [slot, setSlot] = useState<DatedSlot>();
  const move = useWrite(useBookingWrites(booking.id).reschedule, {
    onSuccess() {
      toast.success(t('reschedule.done'));
      go.back();
    },
    onError(error) {
      if (refusalOf(error)) setSlot(undefined);
      return false;
    },
  });
  const refusal = rescheduleRefusal(booking, role, now);
  const isNew = slot && slot.startsAt !== booking.startsAt;
  const choose = role === 'owner' ? t('reschedule.choose') : t('job.chooseTime', { ns: 'staff' });

  const footer = (
    <>
      {isNew && role === 'owner' && !isInCancelWindow(slot, now) && (
        <Banner tone="warning" message={t('tooLateToCancel')} />
      )}
      {isNew && booking.guestId ? (
        <Banner tone="warning" message={t('sheet.guestNotTold', { ns: 'staff' })} />
      ) : null}
      <Button
        needsConnection
        variant="filled"
        label={
          isNew ? t('reschedule.moveTo', { when: format.dateTime(slot) }) : t('reschedule.title')
        }
        disabledReason={refusal ? describe(refusal) : isNew ? undefined : choose}
        busy={move.busy}
        onPress={() => slot && move.run({ startsAt: slot.startsAt })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack gap="xs">
        <Text preset="title" heading={2}>
          {joined(booking.serviceName, booking.plate)}
        </Text>
        <Text ink="muted">
          {joined(
            t('reschedule.current', { when: format.dateTime(booking) }),
            format.zone(booking.timezone),
          )}
        </Text>
      </Stack>
      <SlotPicker
        unitId={booking.unitId}
        work={{ bookingId: booking.id }}
        value={slot ?? booking}
        onChange={setSlot}
        onLeave={() => setSlot(undefined)}
      />
    </Screen>
  );
}
