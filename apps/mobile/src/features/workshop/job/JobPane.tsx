import type { BookingDetail, ExtraWork } from '@kickstand/contract';
import { isActive, isOverdue } from '@kickstand/domain';
import { isLate } from '@kickstand/domain/board';
import ClockAlertIcon from 'lucide-react-native/icons/clock-alert';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../../data/booking-writes';
import { useBooking } from '../../../data/bookings';
import { useNow } from '../../../data/core/clock';
import { useUser } from '../../../data/core/session';
import { useWrite } from '../../../data/core/use-write';
import { joined } from '../../../i18n/joined';
import { useGo } from '../../../navigation/use-go';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { IconButton } from '../../../ui/IconButton';
import { QueryState } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { AnswerButtons } from '../../../widgets/booking/AnswerButtons';
import { BookingCard } from '../../../widgets/booking/BookingCard';
import { BookingTimeline } from '../../../widgets/booking/BookingTimeline';
import { Completion } from '../../../widgets/booking/Completion';
import { ExtraWorkList } from '../../../widgets/booking/ExtraWorkList';
import { CallButton } from '../../../widgets/CallButton';
import { FinalActions, JobActions } from './JobActions';
import { JobSheet, type OpenSheet } from './JobSheet';
import { NextAction } from './NextAction';
import { UnitOnly } from './UnitOnly';

interface JobPaneProps {
  id: string;
  /** Beside the board, which gets its width back when this is closed. */
  closable?: boolean;
}

/** A booking as its unit sees it. An administrator reads the same, without the buttons. */
export function JobPane({ id, closable }: JobPaneProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useBooking(id);
  const isStaff = useUser().role === 'staff';
  const [sheet, setSheet] = useState<OpenSheet>();
  const next = isStaff && query.data && isActive(query.data.status) && (
    <NextAction job={query.data} variant="filled" onSheet={setSheet} />
  );
  const close = closable && (
    <IconButton
      icon={XIcon}
      ink="muted"
      label={t('close')}
      onPress={() => go.setParams({ id: undefined })}
    />
  );

  return (
    <Screen query={query} footer={next}>
      {!query.data && close}
      <QueryState query={query}>
        {(booking) => (
          <>
            <Inline align="flex-start">
              <CustomerLine booking={booking} />
              {close}
            </Inline>
            <BookingCard booking={isStaff ? { ...booking, unit: undefined } : booking} />
            {isStaff && <JobActions booking={booking} onSheet={setSheet} />}
            <ExtraWorkList
              booking={booking}
              renderActions={
                isStaff ? (work) => <PhoneAnswer bookingId={id} work={work} /> : undefined
              }
            />
            <Completion booking={booking} />
            <BookingTimeline booking={booking} />
            <UnitOnly booking={booking} canWrite={isStaff} />
            {isStaff && <FinalActions booking={booking} onSheet={setSheet} />}
          </>
        )}
      </QueryState>
      {sheet && <JobSheet isOnShow {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

function CustomerLine({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('staff');
  const now = useNow();
  const { customerName, contactPhone, guestId, source } = booking;
  return (
    <Inline grow justify="space-between">
      <Stack gap="xs" style={{ flexShrink: 1 }}>
        <Text preset="title" heading={2}>
          {customerName ?? t('job.erased')}
        </Text>
        <Inline wrap gap="xs">
          <Text preset="caption" ink="muted">
            {joined(guestId && t('job.guest'), t(`source.${source}`))}
          </Text>
          {isLate(booking, now) && (
            <Badge
              tone="danger"
              icon={ClockAlertIcon}
              label={t(isOverdue(booking, now) ? 'mark.overdue' : 'mark.late')}
            />
          )}
        </Inline>
      </Stack>
      {contactPhone ? <CallButton phone={contactPhone} /> : null}
    </Inline>
  );
}

function PhoneAnswer({ bookingId, work }: { bookingId: string; work: ExtraWork }): ReactElement {
  const { t } = useTranslation('staff');
  const withdraw = useWrite(useBookingWrites(bookingId).withdrawExtraWork);
  const label = t('job.withdraw');
  const askToWithdraw = async (): Promise<void> => {
    if (
      await confirm({
        title: label,
        message: work.description ?? undefined,
        confirmLabel: label,
        destructive: true,
      })
    )
      await withdraw.run(work.id);
  };
  return (
    <Stack gap="xs">
      <AnswerButtons
        bookingId={bookingId}
        work={work}
        labels={{ approve: t('job.approvedByPhone'), decline: t('job.declinedByPhone') }}
      />
      <Button
        needsConnection
        variant="plain"
        label={label}
        busy={withdraw.busy}
        onPress={askToWithdraw}
      />
    </Stack>
  );
}
