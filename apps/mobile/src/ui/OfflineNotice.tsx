import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { useOnline } from '../platform/network';
import { Icon } from './Icon';
import type { Query } from './QueryState';
import { Text } from './Text';
import { makeStyles, space } from './theme';

/** Says when what is on screen may be out of date: offline, or after a refresh that failed. */
export function OfflineNotice({ query }: { query: Query | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const online = useOnline();
  const saved = query?.data !== undefined;
  if (online && !(saved && query.error)) return null;
  const cause = t(online ? 'offline.notRefreshed' : 'offline.notice');
  const age = saved && t('offline.lastUpdated', { time: format.instant(query.dataUpdatedAt) });
  return (
    <View role="status" style={styles.notice}>
      <Icon glyph={CloudOff} ink="muted" size={16} />
      <Text preset="caption" ink="muted">
        {age ? `${cause} ${age}` : cause}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colours.sunken,
  },
}));
