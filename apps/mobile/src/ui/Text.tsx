import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type Colours, monospace, type Tone, type, useColours, weights } from './theme';

export type Ink = 'text' | 'muted' | 'onAccent' | Tone;

export interface TextProps extends NativeTextProps {
  preset?: keyof typeof type;
  ink?: Ink;
  weight?: keyof typeof weights;
  align?: 'left' | 'center' | 'right';
  mono?: boolean;
  /** Digits of one width, for times and amounts that line up. */
  figures?: boolean;
  /** Makes it a heading of this level. The screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function inkColour(colours: Colours, ink: Ink): string {
  if (ink === 'text' || ink === 'muted' || ink === 'onAccent' || ink === 'accent') {
    return colours[ink];
  }
  return colours.tones[ink].ink;
}

export function Text({
  preset = 'body',
  ink = 'text',
  weight,
  align,
  mono,
  figures,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const colours = useColours();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        presets[preset],
        styles.base,
        mono && styles.mono,
        figures && styles.figures,
        weight && { fontWeight: weights[weight] },
        { color: inkColour(colours, ink), textAlign: align },
        style,
      ]}
    />
  );
}

const presets = StyleSheet.create(type);
const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  mono: { fontFamily: monospace },
});
