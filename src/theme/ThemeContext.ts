import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export const ThemeContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ThemeContext);
}

/** Creates one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
