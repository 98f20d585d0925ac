import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColours } from './theme';

export interface PullToRefreshProps extends Pick<RefreshControlProps, 'style' | 'children'> {
  refresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. It spins only for a pull, never for a background refresh. */
export function PullToRefresh({ refresh, ...rest }: PullToRefreshProps): ReactElement {
  const { accent, surface } = useColours();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      {...rest}
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
