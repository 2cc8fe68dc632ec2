import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type ColorName, type HexColor, type Theme } from './theme';

/** The name of a colour token, or a value read from the theme. */
export type ThemeColor = ColorName | HexColor;

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemeColor(color: ThemeColor): HexColor {
  const { colors } = useTheme();
  return isHexColor(color) ? color : colors[color];
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

function isHexColor(color: ThemeColor): color is HexColor {
  return color.startsWith('#');
}
