import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { CategoriesScreen } from '@/screens/categories/CategoriesScreen';
import { CategoryEditScreen } from '@/screens/categories/CategoryEditScreen';
import { CategoryPickerSheet } from '@/screens/categories/CategoryPickerSheet';
import { PersonPickerSheet } from '@/screens/people/PersonPickerSheet';
import { CompletionSheet } from '@/screens/reminders/CompletionSheet';
import { PostponeSheet } from '@/screens/reminders/PostponeSheet';
import { ReminderDetailScreen } from '@/screens/reminders/ReminderDetailScreen';
import { ReminderEditScreen } from '@/screens/reminders/ReminderEditScreen';
import { useServices } from '@/services/ServicesContext';
import { duration } from '@/theme/tokens';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// An editor is not a native modal: on iOS a modal covers dialogs and breaks drag reordering.
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: duration.standard,
};

export function RootNavigator() {
  const { sheetOptions } = useServices();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ReminderDetail" component={ReminderDetailScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />

      <Stack.Group screenOptions={EDITOR_OPTIONS}>
        <Stack.Screen name="ReminderEdit" component={ReminderEditScreen} />
        <Stack.Screen name="CategoryEdit" component={CategoryEditScreen} />
      </Stack.Group>

      <Stack.Group screenOptions={sheetOptions}>
        <Stack.Screen name="CompletionSheet" component={CompletionSheet} />
        <Stack.Screen name="PostponeSheet" component={PostponeSheet} />
        <Stack.Screen name="CategoryPickerSheet" component={CategoryPickerSheet} />
        <Stack.Screen name="PersonPickerSheet" component={PersonPickerSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
