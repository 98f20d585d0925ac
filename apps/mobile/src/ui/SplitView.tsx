import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useIsWide } from './theme';

interface SplitViewProps {
  list: ReactNode;
  /** Shown only on wide screens. On a phone, open the detail as a screen of its own. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={styles.pane}>{list}</View>
      {wide && <View style={[styles.pane, styles.detail]}>{detail}</View>}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colours.ground },
  pane: { flex: 1 },
  detail: { borderLeftWidth: 1, borderLeftColor: colours.hairline },
}));
