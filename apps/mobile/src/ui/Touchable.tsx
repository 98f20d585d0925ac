import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** The base of everything that can be pressed: it has a role and shows hover and press. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  // Browsers press only buttons with the space bar; radios, checkboxes and switches need help.
  const onKeyDown = (event: KeyEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && { onKeyDown })}
      role={role}
      onPress={() => onPress()}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({ hovered: { opacity: 0.94 }, pressed: { opacity: 0.65 } });
