import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTodayRefresh } from '@/hooks/useTodayRefresh';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { useColors } from '@/theme/ThemeContext';

import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  useTodayRefresh();

  return (
    <NavigationContainer theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
