import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { CategoriesScreen } from '@/screens/categories/CategoriesScreen';
import { CategoryEditScreen } from '@/screens/categories/CategoryEditScreen';
import { CategoryPickerSheet } from '@/screens/categories/CategoryPickerSheet';
import { RestoreScreen } from '@/screens/data/RestoreScreen';
import { IouDetailScreen } from '@/screens/ious/IouDetailScreen';
import { IouEditScreen } from '@/screens/ious/IouEditScreen';
import { RepaymentSheet } from '@/screens/ious/RepaymentSheet';
import { SettledDateSheet } from '@/screens/ious/SettledDateSheet';
import { MustDetailScreen } from '@/screens/musts/MustDetailScreen';
import { MustEditScreen } from '@/screens/musts/MustEditScreen';
import { RatingSheet } from '@/screens/musts/RatingSheet';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PersonDetailScreen } from '@/screens/people/PersonDetailScreen';
import { PersonPickerSheet } from '@/screens/people/PersonPickerSheet';
import { PersonSheet } from '@/screens/people/PersonSheet';
import { CompletionSheet } from '@/screens/reminders/CompletionSheet';
import { PostponeSheet } from '@/screens/reminders/PostponeSheet';
import { ReminderDetailScreen } from '@/screens/reminders/ReminderDetailScreen';
import { ReminderEditScreen } from '@/screens/reminders/ReminderEditScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShoutGroupDetailScreen } from '@/screens/shouts/ShoutGroupDetailScreen';
import { ShoutGroupEditScreen } from '@/screens/shouts/ShoutGroupEditScreen';
import { ShoutSheet } from '@/screens/shouts/ShoutSheet';
import { CurrentMemberSheet } from '@/screens/turns/CurrentMemberSheet';
import { RotationDetailScreen } from '@/screens/turns/RotationDetailScreen';
import { RotationEditScreen } from '@/screens/turns/RotationEditScreen';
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
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
      <Stack.Screen name="ShoutGroupDetail" component={ShoutGroupDetailScreen} />
      <Stack.Screen name="RotationDetail" component={RotationDetailScreen} />
      <Stack.Screen name="IouDetail" component={IouDetailScreen} />
      <Stack.Screen name="MustDetail" component={MustDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />

      <Stack.Group screenOptions={EDITOR_OPTIONS}>
        <Stack.Screen name="ReminderEdit" component={ReminderEditScreen} />
        <Stack.Screen name="CategoryEdit" component={CategoryEditScreen} />
        <Stack.Screen name="ShoutGroupEdit" component={ShoutGroupEditScreen} />
        <Stack.Screen name="RotationEdit" component={RotationEditScreen} />
        <Stack.Screen name="IouEdit" component={IouEditScreen} />
        <Stack.Screen name="MustEdit" component={MustEditScreen} />
      </Stack.Group>

      <Stack.Group screenOptions={sheetOptions}>
        <Stack.Screen name="CompletionSheet" component={CompletionSheet} />
        <Stack.Screen name="PostponeSheet" component={PostponeSheet} />
        <Stack.Screen name="CategoryPickerSheet" component={CategoryPickerSheet} />
        <Stack.Screen name="PersonPickerSheet" component={PersonPickerSheet} />
        <Stack.Screen name="PersonSheet" component={PersonSheet} />
        <Stack.Screen name="ShoutSheet" component={ShoutSheet} />
        <Stack.Screen name="CurrentMemberSheet" component={CurrentMemberSheet} />
        <Stack.Screen name="RepaymentSheet" component={RepaymentSheet} />
        <Stack.Screen name="SettledDateSheet" component={SettledDateSheet} />
        <Stack.Screen name="RatingSheet" component={RatingSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
