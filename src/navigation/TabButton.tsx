import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { TAB_ROLE } from '@/components/tabRole';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SectionName } from '@/domain/schemas/settings';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

const MAX_BADGE_COUNT = 99;

interface Props extends Pick<BottomTabBarProps, 'navigation'> {
  section: SectionName;
  isSelected: boolean;
  badgeCount: number;
}

export const TabButton = memo(function TabButton({
  section,
  isSelected,
  badgeCount,
  navigation,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const title = t(`common.sections.${section}`);

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('common.tabWithBadge', { section: title, count: badgeCount }) : title
      }
      // Five labels cannot grow in one row, so iOS shows a larger one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => navigation.navigate(section)}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={SECTION_ICONS[section]}
          color={isSelected ? colors.onBrand : colors.textSecondary}
        />
        {badgeCount > 0 && (
          <View style={[styles.badge, badgeCount > MAX_BADGE_COUNT && styles.wideBadge]}>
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
});

const useStyles = createThemedStyles((colors) => ({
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
  wideBadge: { right: -spacing.md },
}));
