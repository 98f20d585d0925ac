import type { Notice, NoticeKind } from '@kickstand/contract';
import { useIsFocused } from '@react-navigation/native';
import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkRead, useNotices } from '../../data/notices';
import { useFormat } from '../../i18n/use-format';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import type { Glyph } from '../../ui/Icon';
import { ListScreen } from '../../ui/ListScreen';
import { Row } from '../../ui/Row';
import { Inline } from '../../ui/Stack';
import { statusLooks } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation('notices');
  const query = useNotices();
  const notices = query.data?.pages.flatMap((page) => page.items);
  const isFocused = useIsFocused();
  const unread = notices?.filter((notice) => !notice.readAt) ?? [];
  // A tab stays mounted behind the others, where nobody is reading it.
  useMarkRead(isFocused ? unread[0]?.id : undefined);

  // What was new on arrival stays marked for the visit, though it counts as read at once.
  const [seenAsNew] = useState(() => new Set<string>());
  if (!isFocused) seenAsNew.clear();
  for (const { id } of unread) seenAsNew.add(id);

  return (
    <ListScreen
      query={query}
      items={notices}
      keyOf={(notice) => notice.id}
      empty={<EmptyState icon={BellIcon} title={t('emptyTitle')} message={t('empty')} />}
      renderItem={(notice) => <NoticeRow notice={notice} isNew={seenAsNew.has(notice.id)} />}
    />
  );
}

const icons: Record<NoticeKind, Glyph> = {
  booked: CalendarCheckIcon,
  status: BellIcon,
  rescheduled: CalendarSyncIcon,
  update: MessageSquareIcon,
  extra_work: HandCoinsIcon,
  reminder: AlarmClockIcon,
  due: GaugeIcon,
};

function NoticeRow({ notice, isNew }: { notice: Notice; isNew: boolean }): ReactElement {
  const { t } = useTranslation('notices');
  const go = useGo();
  const format = useFormat();
  const { kind, status, bookingId, motorcycleId } = notice;
  const open = (): void => {
    if (bookingId) go.to('Booking', { id: bookingId });
    else if (motorcycleId) go.to('Motorcycle', { id: motorcycleId });
  };
  return (
    <Row
      icon={kind === 'status' && status ? statusLooks[status].icon : icons[kind]}
      title={notice.headline}
      subtitle={notice.body}
      onPress={open}
    >
      <Inline wrap>
        <Text preset="caption" ink="muted">
          {format.instant(notice.createdAt)}
        </Text>
        {isNew && <Badge tone="accent" label={t('new')} />}
      </Inline>
    </Row>
  );
}
