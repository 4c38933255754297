import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, darkTones, lightColors, lightTones } from './colors';
import type { Colors, Tone, ToneColors } from './colors';

export type Theme = { scheme: 'light' | 'dark'; colors: Colors; tones: Record<Tone, ToneColors> };

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, tones: lightTones },
  dark: { scheme: 'dark', colors: darkColors, tones: darkTones },
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet per colour scheme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(defineStyles(themes.light)),
    dark: StyleSheet.create(defineStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}
