import type { ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import { type Space, space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

/** Children one below another. */
export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

/**
 * Children side by side. With `wrap` they move to a new line when large text leaves no room, as
 * children pushed to opposite ends do by default.
 */
export function Inline({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = justify === 'space-between',
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  const row: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return (
    <Stack {...rest} {...{ gap, align, justify }} style={[row, { maxWidth: '100%' }, style]} />
  );
}
