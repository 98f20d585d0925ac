import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';
import { makeStyles, radius, space } from './theme';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, selected, style }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles.padded, selected && styles.selected, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look} {...(selected && { 'aria-current': true })}>
      {children}
    </Touchable>
  );
}

/** One card of rows, with a hairline between each and the next. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.clipped]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colours) => ({
  card: {
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  padded: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
  selected: { borderColor: colours.accent, backgroundColor: colours.tones.accent.wash },
  divider: { borderTopWidth: 1, borderTopColor: colours.hairline },
}));
