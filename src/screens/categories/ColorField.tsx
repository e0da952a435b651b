import { StyleSheet, View } from 'react-native';

import type { FormField } from '@/components/form/formField';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CATEGORY_COLORS } from '@/domain/categories';
import type { PaletteName } from '@/domain/schemas/category';
import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, minHeight, radius, spacing } from '@/theme/tokens';

export function ColorField({ field }: { field: FormField<PaletteName> }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={t('categories.colour')} style={styles.row}>
      {CATEGORY_COLORS.map((paletteName) => {
        const { tint, text, icon } = colors.palettes[paletteName];
        const isSelected = paletteName === field.state.value;
        return (
          <Touchable
            key={paletteName}
            role="radio"
            aria-label={t(`categories.colours.${paletteName}`)}
            aria-checked={isSelected}
            onPress={() => field.handleChange(paletteName)}
            hitSlop={spacing.xxs}
            style={styles.cell}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: tint, borderColor: isSelected ? colors.accent : tint },
              ]}
            >
              <Icon
                name={isSelected ? 'check-bold' : 'circle'}
                size={iconSize.chip}
                color={isSelected ? text : icon}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, the minimum width extends the row into the page insets.
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: CATEGORY_COLORS.length * minHeight.touchTarget,
    paddingTop: spacing.xs,
  },
  cell: {
    flex: 1,
    minHeight: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: '90%',
    maxWidth: minHeight.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
