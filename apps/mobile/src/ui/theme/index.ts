import { StyleSheet, useWindowDimensions } from 'react-native';
import { type Colours, dark, light } from './colours';
import { useIsDark } from './scheme';

export type { Colours, Tone } from './colours';
export { monospace, type, useTextWidth, weights } from './type';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 6, card: 10 } as const;
export const widths = { narrow: 440, readable: 680, wide: 1120, full: undefined } as const;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;

const COUNTER_WIDTH = 900;

export type Space = keyof typeof space;

export function useColours(): Colours {
  return useIsDark() ? dark : light;
}

/** Whether there is room for a side bar and a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= COUNTER_WIDTH;
}

/** Returns a hook that gives the light or the dark style sheet, each built when first needed. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const sheets = new Map<Colours, Styles>();
  // biome-ignore lint/correctness/noComponentHookFactories: only ever called at module level
  return function useStyles() {
    const colours = useColours();
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
