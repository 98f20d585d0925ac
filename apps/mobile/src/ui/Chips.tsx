import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles, radius, space, TARGET } from './theme';
import { useIsWide } from './theme/index';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `wrap` shows all; `scroll` keeps filters on one line; `segments` shares the width evenly. */
  layout?: 'wrap' | 'scroll' | 'segments';
}

/** One choice among a few. */
export function Chips<Value>(props: ChipsProps<Value>): ReactElement {
  const { label, options, value, onChange, layout = 'wrap' } = props;
  const styles = useStyles();
  // A mouse has no easy way to scroll sideways, and a wide screen has the room to wrap.
  const scrolls = !useIsWide() && layout === 'scroll';
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scrolls && styles.wrapping]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, layout === 'segments' && styles.segment, chosen && styles.chosen]}
          >
            <Text preset="label" align="center" style={chosen && styles.chosenLabel}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles((colours) => ({
  scroller: { flexGrow: 0 },
  group: { flexDirection: 'row', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    borderRadius: radius.control,
    borderWidth: 1,
    outlineOffset: -2,
  },
  segment: { flexGrow: 1 },
  chosen: { backgroundColor: colours.text, borderColor: colours.text },
  chosenLabel: { color: colours.ground },
}));
