import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type FrameProps, ScreenFrame, useColumn, useRefreshControl } from './ScreenFrame';
import { space } from './theme';

/** A scrolling page whose children are spaced evenly in one column. */
export function Screen({ children, ...frame }: FrameProps & { children: ReactNode }): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(frame.query)}
        style={styles.scroller}
        contentContainerStyle={[useColumn(frame.width), styles.content]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -2 },
  content: { flexGrow: 1, gap: space.lg, paddingBottom: space.xxl },
});
