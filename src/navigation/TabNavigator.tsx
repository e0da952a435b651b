import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { IousScreen } from '@/screens/ious/IousScreen';
import { MustsScreen } from '@/screens/musts/MustsScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { useDueCounts } from '@/screens/reminders/useDueCounts';
import { ShoutsScreen } from '@/screens/shouts/ShoutsScreen';
import { TurnsScreen } from '@/screens/turns/TurnsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { overdueCount, dueTodayCount } = useDueCounts();

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.sections.${route.name}`),
        tabBarIcon: ({ color }) => <Icon name={SECTION_ICONS[route.name]} color={color} />,
      })}
    >
      <Tab.Screen
        name="reminders"
        component={RemindersScreen}
        options={{ tabBarBadge: overdueCount + dueTodayCount }}
      />
      <Tab.Screen name="shouts" component={ShoutsScreen} />
      <Tab.Screen name="turns" component={TurnsScreen} />
      <Tab.Screen name="ious" component={IousScreen} />
      <Tab.Screen name="musts" component={MustsScreen} />
    </Tab.Navigator>
  );
}
