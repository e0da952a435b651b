import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { IousScreen } from '@/screens/ious/IousScreen';
import { MustsScreen } from '@/screens/musts/MustsScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { ShoutsScreen } from '@/screens/shouts/ShoutsScreen';
import { TurnsScreen } from '@/screens/turns/TurnsScreen';

import { DeferredStateProvider } from './DeferredStateProvider';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenLayout={({ children }) => <DeferredStateProvider>{children}</DeferredStateProvider>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="reminders" component={RemindersScreen} />
      <Tab.Screen name="shouts" component={ShoutsScreen} />
      <Tab.Screen name="turns" component={TurnsScreen} />
      <Tab.Screen name="ious" component={IousScreen} />
      <Tab.Screen name="musts" component={MustsScreen} />
    </Tab.Navigator>
  );
}
