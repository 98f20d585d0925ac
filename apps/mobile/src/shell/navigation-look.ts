import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { type, useColours, weights } from '../ui/theme';
import { useIsDark } from '../ui/theme/scheme';

export function useNavigationTheme(): Theme {
  const colours = useColours();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...base,
      colors: {
        primary: colours.accent,
        background: colours.ground,
        card: colours.ground,
        text: colours.text,
        border: colours.hairline,
        notification: colours.accent,
      },
    }),
    [base, colours],
  );
}

const { fontFamily, letterSpacing } = type.title;
const title = { ...(fontFamily && { fontFamily }), fontWeight: weights.bold };

export const stackHeader = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { ...title, fontSize: 19 },
} as const;

export const tabHeader = {
  headerShadowVisible: false,
  headerTitleStyle: { ...title, fontSize: 24, letterSpacing },
} as const;
