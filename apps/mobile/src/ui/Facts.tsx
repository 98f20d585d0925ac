import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: ReactNode;
  /** Takes a whole line, as an address or a comment needs. */
  long?: boolean;
}

/** Labelled values, in as many columns as fit. */
export function Facts({ facts }: { facts: readonly Fact[] }): ReactElement {
  const known = facts.filter(({ value }) => value || value === 0);
  return (
    <View style={styles.grid}>
      {known.map(({ label, value, long }) => (
        <View key={label} style={[styles.fact, long && styles.long]}>
          <Text preset="caption" ink="muted">
            {label}
          </Text>
          {typeof value === 'object' ? value : <Text weight="medium">{value}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: space.md, alignItems: 'flex-start' },
  long: { width: '100%', paddingRight: 0 },
});
