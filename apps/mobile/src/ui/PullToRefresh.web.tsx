import { type ReactElement, type TouchEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { PullToRefreshProps } from './PullToRefresh';
import { useColours } from './theme';

const TRIGGER = 56;
const RESISTANCE = 0.5;
const frame = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** React Native for Web draws no refresh control, so this one follows the touches itself. */
export function PullToRefresh({ refresh, children }: PullToRefreshProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = useColours();
  const startY = useRef<number | undefined>(undefined);
  const [pulled, setPulled] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  const start = ({ currentTarget, target, touches }: TouchEvent<HTMLElement>): void => {
    const scroller = currentTarget.lastElementChild;
    // Touches in a sheet bubble here through its portal, though it lies outside the scroller.
    const atTop = scroller?.scrollTop === 0 && scroller.contains(target as Node);
    startY.current = atTop ? touches[0]?.clientY : undefined;
  };
  const reachOf = ({ changedTouches }: TouchEvent): number => {
    if (startY.current === undefined || !changedTouches[0]) return 0;
    const travel = (changedTouches[0].clientY - startY.current) * RESISTANCE;
    return Math.min(TRIGGER, Math.max(0, travel));
  };
  const release = (touch: TouchEvent): void => {
    setPulled(0);
    // Not `pulled`, which lags a render behind a quick finger.
    if (reachOf(touch) < TRIGGER) return;
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  };

  const height = refreshing ? TRIGGER : pulled;
  return (
    <div
      style={frame}
      onTouchStart={start}
      onTouchMove={(touch) => setPulled(reachOf(touch))}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      <View style={{ height, opacity: height / TRIGGER, justifyContent: 'center' }}>
        {height > 0 && <ActivityIndicator aria-label={t('refreshing')} color={accent} />}
      </View>
      {children}
    </div>
  );
}
