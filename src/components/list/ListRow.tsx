import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { iconSize, minHeight, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: ColorRole;
  /** Reserves only the title's own width, which leaves more for `trailing`. */
  isTitleShort?: boolean;
  subtitle?: ReactNode;
  dragHandle?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end of the pressable area. */
  trailing?: ReactNode;
  /** A separate control after the pressable area. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** `card` is a padded row in a section card. `page` is a row with a separator on a plain page. */
  variant?: 'card' | 'page';
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  isTitleShort,
  subtitle,
  dragHandle,
  leading,
  trailing,
  control,
  hasChevron,
  variant = 'page',
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const colors = useColors();
  const styles = useStyles();

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={isTitleShort ? styles.shortTitle : styles.titles}>
          <Text variant="row" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="metadata" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" size={iconSize.row} color={colors.controlBorder} />}
    </>
  );

  return (
    <View style={[styles.row, styles[variant]]}>
      {dragHandle}
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.card },
  card: { minHeight: minHeight.listRow, paddingHorizontal: spacing.xl },
  page: { minHeight: minHeight.fieldRow, borderBottomWidth: 1, borderColor: colors.separator },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The trailing content wraps below the titles before they get narrower than their flexBasis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexBasis: '53%' },
  shortTitle: { flexGrow: 1, flexShrink: 1 },
  // The negative margin aligns the icon in a 44 pt target with the row's edge.
  control: { justifyContent: 'center', marginLeft: spacing.xs, marginRight: -spacing.md },
}));
