import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAB_ROLE } from '@/components/tabRole';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { iconSize, radius, spacing } from '@/theme/tokens';

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title = '', tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const badgeCount = Number(tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={
              badgeCount > 0
                ? t('common.tabWithBadge', { section: title, count: badgeCount })
                : title
            }
            // Five labels cannot grow in one row, so iOS shows a larger one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {tabBarIcon?.({
                focused: isSelected,
                color: isSelected ? colors.onBrand : colors.textSecondary,
                size: iconSize.standard,
              })}
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <Text variant="tab" weight="bold" color="onDangerFill" allowFontScaling={false}>
                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="tab"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              allowFontScaling={false}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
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
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: colors.brand },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xxs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
}));
