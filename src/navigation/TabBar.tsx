import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { SECTION_ICONS } from '@/components/sectionIcons';
import type { SectionName } from '@/domain/schemas/settings';
import { useDueCounts } from '@/screens/reminders/useDueCounts';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { TabButton } from './TabButton';
import { useTabPreloading } from './useTabPreloading';

function isSectionName(routeName: string): routeName is SectionName {
  return routeName in SECTION_ICONS;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { overdueCount, dueTodayCount } = useDueCounts();
  useTabPreloading(navigation);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routeNames.filter(isSectionName).map((section, index) => (
        <TabButton
          key={section}
          section={section}
          isSelected={index === state.index}
          badgeCount={section === 'reminders' ? overdueCount + dueTodayCount : 0}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
