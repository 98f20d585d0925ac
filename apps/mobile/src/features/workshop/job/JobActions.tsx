import type { BookingDetail } from '@kickstand/contract';
import { isActive } from '@kickstand/domain';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../../data/booking-writes';
import { useWrite } from '../../../data/core/use-write';
import { useEraseGuest } from '../../../data/guests';
import { describe } from '../../../i18n/problems';
import { useFormat } from '../../../i18n/use-format';
import { useGo } from '../../../navigation/use-go';
import { toast } from '../../../platform/toast';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Divider } from '../../../ui/Card';
import { confirm } from '../../../ui/confirm';
import type { Glyph } from '../../../ui/Icon';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme/index';
import type { OpenSheet } from './JobSheet';
import { PrintJobCardButton } from './PrintJobCardButton';

interface JobActionsProps {
  booking: BookingDetail;
  onSheet: (sheet: OpenSheet) => void;
}

/** The everyday things that are not the booking's next step. */
export function JobActions({ booking, onSheet }: JobActionsProps): ReactElement {
  const { t } = useTranslation(['staff', 'rider']);
  const go = useGo();
  const { id, status } = booking;
  const opener = (kind: OpenSheet['kind'], icon: Glyph): ReactElement => (
    <Button
      needsConnection
      icon={icon}
      label={t(`action.${kind}`)}
      onPress={() => onSheet({ id, kind })}
    />
  );
  return (
    <ButtonRow>
      {isActive(status) && opener('update', MessageSquareIcon)}
      {isActive(status) && opener('extraWork', HandCoinsIcon)}
      {status === 'scheduled' && (
        <Button
          needsConnection
          icon={CalendarSyncIcon}
          label={t('rider:reschedule.title')}
          onPress={() => go.to('Reschedule', { id })}
        />
      )}
      {status === 'in_progress' && booking.waitingForParts && opener('complete', CircleCheckIcon)}
      {opener('mileage', GaugeIcon)}
      <PrintJobCardButton booking={booking} />
    </ButtonRow>
  );
}

/** What cannot be undone, kept apart at the end. */
export function FinalActions({ booking, onSheet }: JobActionsProps): ReactElement | null {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const { id, guestId, status } = booking;
  const name = booking.customerName ?? '';
  const change = useWrite(useBookingWrites(id).changeStatus);
  const erase = useWrite(useEraseGuest(booking.unitId), {
    onSuccess: () => toast.success(t('job.guestErased')),
  });
  // Beside "Cancel booking", a button that only says "Cancel" would seem to do that.
  const cancelLabel = t('job.goBack');
  const isSure = (label: string, message: string): Promise<boolean> =>
    confirm({ title: label, message, confirmLabel: label, cancelLabel, destructive: true });

  const markNoShow = async (): Promise<void> => {
    const message = t('job.noShowHint', { name, when: format.dateTime(booking) });
    if (await isSure(t('action.noShow'), message)) await change.run({ toStatus: 'no_show' });
  };
  const eraseGuest = async (): Promise<void> => {
    const message = t('job.eraseGuestHint', { name });
    if (guestId && (await isSure(t('job.eraseGuest'), message))) await erase.run(guestId);
  };

  if (status !== 'scheduled' && !guestId) return null;
  return (
    <Stack gap="lg" style={{ paddingTop: space.sm }}>
      <Divider />
      <ButtonRow>
        {status === 'scheduled' && (
          <Button
            needsConnection
            variant="danger"
            label={t('action.noShow')}
            busy={change.busy}
            onPress={markNoShow}
          />
        )}
        {status === 'scheduled' && (
          <Button
            needsConnection
            variant="danger"
            label={t('action.cancel')}
            onPress={() => onSheet({ id, kind: 'cancel' })}
          />
        )}
        {guestId ? (
          <Button
            needsConnection
            variant="danger"
            label={t('job.eraseGuest')}
            busy={erase.busy}
            onPress={eraseGuest}
            disabledReason={status === 'in_progress' ? describe('guest_in_progress') : undefined}
          />
        ) : null}
      </ButtonRow>
    </Stack>
  );
}
