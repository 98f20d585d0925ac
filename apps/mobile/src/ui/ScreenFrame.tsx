import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../platform/network';
import { OfflineNotice } from './OfflineNotice';
import { PullToRefresh } from './PullToRefresh';
import type { Query } from './QueryState';
import { makeStyles, space, widths } from './theme';

export interface FrameProps {
  /** The screen's main query: it gives pull to refresh, and "Last updated" when offline. */
  query?: Query;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof widths;
}

/** Whether the screen stands beside the side bar, where titles and content line up on the left. */
export const BesideSideBar = createContext(false);

/** The column that a screen's content stands in, with its margins. */
export function useColumn(width: keyof typeof widths = 'readable'): ViewStyle {
  const column: ViewStyle = { width: '100%', maxWidth: widths[width], padding: space.lg };
  return use(BesideSideBar)
    ? { ...column, paddingHorizontal: space.xl }
    : { ...column, alignSelf: 'center' };
}

export function useRefreshControl(query: Query | undefined): ReactElement<never> | undefined {
  const online = useOnline();
  if (!query) return undefined;
  // Offline, a refetch would wait for the connection and keep the spinner turning.
  const refresh = async (): Promise<unknown> => online && query.refetch();
  return (<PullToRefresh refresh={refresh} />) as ReactElement<never>;
}

/** What `Screen` and `ListScreen` share: safe areas, the keyboard, the notice and the footer. */
export function ScreenFrame(props: FrameProps & { children: ReactNode }): ReactElement {
  const { query, footer, width, children } = props;
  const styles = useStyles();
  const column = useColumn(width);
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.screen}
      >
        <OfflineNotice query={query} />
        {children}
        {footer ? (
          <View style={styles.footer}>
            <View style={[column, styles.actions]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  footer: { borderTopWidth: 1, borderTopColor: colours.hairline },
  actions: { gap: space.sm, paddingVertical: space.md },
}));
