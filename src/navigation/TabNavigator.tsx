import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { useDueCounts } from '@/screens/reminders/useDueCounts';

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
    </Tab.Navigator>
  );
}
