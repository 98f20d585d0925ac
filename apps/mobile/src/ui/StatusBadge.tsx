import type { BookingStatus } from '@kickstand/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import type { Glyph } from './Icon';
import type { Tone } from './theme';

export const statusLooks: Record<BookingStatus, { tone: Tone; icon: Glyph }> = {
  scheduled: { tone: 'info', icon: CalendarClock },
  in_progress: { tone: 'warning', icon: Wrench },
  completed: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Ban },
  no_show: { tone: 'danger', icon: UserX },
};

export function StatusBadge({ status }: { status: BookingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...statusLooks[status]} />;
}
