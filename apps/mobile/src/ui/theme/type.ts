import { Platform, type TextStyle, useWindowDimensions } from 'react-native';

export const weights = { regular: '400', medium: '600', bold: '700' } as const;

const family = Platform.select({ web: 'Inter, system-ui, sans-serif' });

export const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "Liberation Mono", monospace',
});

/** Phones scale points by the text-size setting; a browser only scales rem. */
function scalable(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

/** A width that grows with the text-size setting, for a box that must hold a word. */
export function useTextWidth(points: number): number {
  return scalable(points * useWindowDimensions().fontScale);
}

function style(size: number, line: number, weight: keyof typeof weights, tracking = 0): TextStyle {
  return {
    fontFamily: family,
    fontSize: scalable(size),
    lineHeight: scalable(line),
    fontWeight: weights[weight],
    letterSpacing: tracking,
  };
}

export const type = {
  display: style(28, 34, 'bold', -0.6),
  title: style(19, 25, 'bold', -0.3),
  body: style(16, 22, 'regular'),
  label: style(14, 20, 'medium'),
  caption: style(13, 18, 'regular'),
};
