import { DefaultTheme as navigationTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as paperTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors } from './colors';
import { fontFamily } from './typography';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles the whole library.
export function createPaperTheme(colors: Colors): MD3Theme {
  return {
    ...paperTheme,
    dark: colors === darkColors,
    // Each weight is a separate font family. Android replaces it if fontWeight is not normal.
    fonts: configureFonts({
      config: { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...paperTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      secondaryContainer: colors.surface,
      onSecondaryContainer: colors.text,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.controlBorder,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme(colors: Colors): Theme {
  return {
    ...navigationTheme,
    dark: colors === darkColors,
    colors: {
      primary: colors.accent,
      background: colors.card,
      card: colors.card,
      text: colors.text,
      border: colors.separator,
      notification: colors.dangerFill,
    },
  };
}
