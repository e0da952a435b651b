import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { createPaperTheme } from './libraryThemes';
import { ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);

  return (
    <ThemeContext value={colors}>
      <StatusBar style="auto" />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
