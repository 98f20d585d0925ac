import type { AuditEntry } from '@kickstand/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../../data/audit';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { useRefreshOnReturn } from '../../navigation/use-refresh-on-return';
import { EmptyState } from '../../ui/EmptyState';
import type { Glyph } from '../../ui/Icon';
import { ListScreen } from '../../ui/ListScreen';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { type ChangeLine, useChangeLines } from './use-change-lines';

const ICONS: Record<AuditEntry['action'], Glyph> = {
  unit_created: Store,
  unit_changed: Store,
  service_type_created: Wrench,
  service_type_changed: Wrench,
  closure_added: CalendarOff,
  closure_removed: CalendarOff,
  user_changed: Users,
  admin_set_up: KeyRound,
  admin_recovered: KeyRound,
};

export default function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const query = useAuditLog();
  const linesOf = useChangeLines();
  useRefreshOnReturn(query);
  return (
    <ListScreen
      query={query}
      items={query.data}
      keyOf={({ id }) => String(id)}
      renderItem={(entry) => <Entry entry={entry} lines={linesOf(entry)} />}
      empty={
        <EmptyState
          icon={ScrollText}
          title={t('audit.emptyTitle')}
          message={t('audit.emptyMessage')}
        />
      }
    />
  );
}

function Entry({ entry, lines }: { entry: AuditEntry; lines: ChangeLine[] }): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const { action, subject, by, at } = entry;
  const isByNobody = action === 'admin_recovered' || action === 'admin_set_up';
  const author = by?.name ?? (isByNobody ? undefined : t('audit.deletedAccount'));
  return (
    <Row
      icon={ICONS[action]}
      title={t(`audit.action.${action}`, { name: subject?.name ?? t('audit.deletedAccount') })}
      subtitle={joined(format.instant(at), author)}
    >
      {lines.length > 0 && (
        <Stack gap="xs" style={{ paddingTop: space.xs }}>
          {lines.map(({ label, before, text }) => (
            <Text key={label} preset="caption">
              <Text preset="caption" ink="muted">
                {before ? `${label}: ${before} → ` : `${label}: `}
              </Text>
              {text}
            </Text>
          ))}
        </Stack>
      )}
    </Row>
  );
}
