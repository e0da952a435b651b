import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTodayRefresh } from '@/hooks/useTodayRefresh';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { useColors } from '@/theme/ThemeContext';

import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';
import { useNotificationRouting } from './useNotificationRouting';
import { useNotificationSync } from './useNotificationSync';
import { useTimeZoneChange } from './useTimeZoneChange';

export function AppNavigation() {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useTodayRefresh();
  useNotificationSync();
  useNotificationRouting(navigationRef);
  useTimeZoneChange(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
