import { View } from 'react-native';

import type { FormField } from '@/components/form/formField';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { PaletteName } from '@/domain/schemas/category';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { CATEGORY_ICON_KEYS, CATEGORY_ICONS } from './categoryAppearance';

export function IconField({ field, palette }: { field: FormField<string>; palette: PaletteName }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { tint, text } = colors.palettes[palette];

  return (
    <View role="radiogroup" aria-label={t('categories.icon')} style={styles.grid}>
      {CATEGORY_ICON_KEYS.map((iconKey) => {
        const isSelected = iconKey === field.state.value;
        return (
          <Touchable
            key={iconKey}
            role="radio"
            aria-label={t(`categories.icons.${iconKey}`)}
            aria-checked={isSelected}
            onPress={() => field.handleChange(iconKey)}
            style={styles.cell}
          >
            <View
              style={[
                styles.tile,
                isSelected && { backgroundColor: tint, borderColor: colors.accent },
              ]}
            >
              <Icon name={CATEGORY_ICONS[iconKey]} color={isSelected ? text : colors.text} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '16.66%', aspectRatio: 1, padding: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
}));
