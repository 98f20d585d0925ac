import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import type { Ink } from './Text';
import { Touchable } from './Touchable';
import { radius, TARGET } from './theme';

interface IconButtonProps {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  ink?: Ink;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, ink, disabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon glyph={icon} ink={ink} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.35 },
});
