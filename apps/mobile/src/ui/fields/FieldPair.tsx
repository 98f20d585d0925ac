import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index';

/** Two short fields on one line where both fit, and otherwise one above the other. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={styles.field}>{first}</View>
      <View style={styles.field}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
