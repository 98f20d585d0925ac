import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkRead, useNotices } from '../../data/notices';
import { useFormat } from '../../i18n/use-format';
import { useGo } from '../../navigation/use-go';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation('notices');
  const go = useGo();
  const format = useFormat();
  const query = useNotices();
  const notices = query.data?.pages.flatMap((page) => page.items);
  // A tab stays mounted behind the others, where nobody is reading it.
  useMarkRead(useIsFocused() ? notices?.find((notice) => !notice.readAt)?.id : undefined);
  return (
    <ListScreen
      query={query}
      items={notices}
      keyOf={(notice) => notice.id}
      empty={<EmptyState title={t('empty')} />}
      renderItem={({ headline, body, bookingId, createdAt }) => (
        <Row
          title={headline}
          subtitle={body}
          onPress={bookingId ? () => go.to('Booking', { id: bookingId }) : undefined}
        >
          <Text preset="caption" ink="muted">
            {format.instant(createdAt)}
          </Text>
        </Row>
      )}
    />
  );
}
