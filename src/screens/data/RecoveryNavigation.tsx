import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { createNavigationTheme } from '@/theme/libraryThemes';
import { useColors } from '@/theme/ThemeContext';

import { RecoveryScreen } from './RecoveryScreen';
import { RestoreScreen } from './RestoreScreen';

const Stack = createNativeStackNavigator<{ Recovery: undefined; Restore: undefined }>();

/** Replaces the app's navigation while the stored data is unreadable. */
export function RecoveryNavigation() {
  const colors = useColors();

  return (
    <NavigationContainer theme={createNavigationTheme(colors)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
