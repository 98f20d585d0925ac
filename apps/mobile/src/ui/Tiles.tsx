import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles, radius, space, useColours, useTextWidth } from './theme';

interface Tile {
  label: string;
  icon: Glyph;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

/** A row of shortcuts of equal weight, each an icon above its name. */
export function Tiles({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const styles = useStyles();
  const { accent } = useColours();
  const flexBasis = useTextWidth(84);
  return (
    <View style={styles.row}>
      {tiles.map(({ label, icon, onPress, busy, disabled }) => (
        <Touchable
          key={label}
          aria-busy={busy}
          disabled={disabled || busy}
          onPress={onPress}
          style={[styles.tile, { flexBasis }, disabled && styles.disabled]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden size={22} color={accent} />
          ) : (
            <Icon glyph={icon} ink={disabled ? 'muted' : 'accent'} size={22} />
          )}
          <Text preset="caption" weight="medium" align="center" ink={disabled ? 'muted' : 'text'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  disabled: { backgroundColor: colours.sunken },
}));
