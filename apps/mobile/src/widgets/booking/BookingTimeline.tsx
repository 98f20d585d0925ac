import type { BookingDetail } from '@kickstand/contract';
import { type BookingStatus, isActive, type UpdateKind } from '@kickstand/domain';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import ClockIcon from 'lucide-react-native/icons/clock';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import PackageIcon from 'lucide-react-native/icons/package';
import PackageCheckIcon from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/Section';
import { statusLooks } from '../../ui/StatusBadge';
import { Timeline, type TimelineStep } from '../../ui/Timeline';

const updateLooks: Record<UpdateKind, Pick<TimelineStep, 'icon' | 'tone'>> = {
  note: { icon: MessageSquareIcon },
  waiting: { icon: PackageIcon, tone: 'warning' },
  resumed: { icon: PackageCheckIcon, tone: 'success' },
  ready_time: { icon: ClockIcon, tone: 'info' },
  rescheduled: { icon: CalendarSyncIcon, tone: 'info' },
};

const STILL_AHEAD: Partial<Record<BookingStatus, BookingStatus[]>> = {
  scheduled: ['in_progress', 'completed'],
  in_progress: ['completed'],
};

/** Each status that was reached and what the workshop said between them, then what is to come. */
export function BookingTimeline({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation(['rider', 'common']);
  const format = useFormat();

  const statuses = booking.events.map(({ id, toStatus, ...moment }) => ({
    ...statusLooks[toStatus],
    ...moment,
    key: id,
    title: t(`common:status.${toStatus}`),
    detail: toStatus === 'cancelled' ? booking.cancelReason : undefined,
    isLast: !isActive(toStatus),
  }));
  const updates = booking.updates.map(({ id, kind, text, announced, ...moment }) => {
    const when = announced && format.dateTime(announced);
    const news =
      when && t(kind === 'rescheduled' ? 'timeline.movedTo' : 'timeline.readyAt', { when });
    const detail =
      [news ?? (kind === 'ready_time' && t('timeline.noReadyTime')), text]
        .filter(Boolean)
        .join('\n') || undefined;
    return {
      ...updateLooks[kind],
      ...moment,
      key: id,
      title: t(`timeline.${kind}`),
      detail,
      isLast: false,
    };
  });
  const past = [...statuses, ...updates]
    .sort((a, b) => Number(a.isLast) - Number(b.isLast) || a.at.localeCompare(b.at))
    .map((step) => ({ ...step, time: format.dateTime(step) }));
  const ahead = (STILL_AHEAD[booking.status] ?? []).map((status) => ({
    ...statusLooks[status],
    key: status,
    title: t(status === 'completed' ? 'timeline.aheadReady' : 'timeline.aheadStart'),
    ahead: true,
  }));

  return (
    <Section title={t('timeline.title')}>
      <Timeline steps={[...past, ...ahead]} />
    </Section>
  );
}
