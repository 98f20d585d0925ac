import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Ink, inkColour } from './Text';
import { useColours } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  ink?: Ink;
  size?: number;
}

/** Decoration only: the words beside an icon carry its meaning. */
export function Icon({ glyph: Drawing, ink = 'text', size = 20 }: IconProps): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawing color={inkColour(colours, ink)} size={size} strokeWidth={size < 18 ? 2.25 : 1.9} />
    </View>
  );
}
