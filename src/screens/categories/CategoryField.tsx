import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import type { FormField } from '@/components/form/formField';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { usePickerListener } from '@/navigation/pickerResults';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, radius, spacing } from '@/theme/tokens';

import { getCategoryAppearance } from './categoryAppearance';

/** An editor row that opens the category picker. */
export function CategoryField({ field }: { field: FormField<string | null> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickerId = usePickerListener(([categoryId]) => field.handleChange(categoryId ?? null));
  const category = useRecord('categories', field.state.value);
  const { icon, palette } = getCategoryAppearance(category);
  const { tint, text } = useColors().palettes[palette];

  const openPicker = () => {
    Keyboard.dismiss();
    navigation.navigate('CategoryPickerSheet', { pickerId, selectedId: category?.id ?? null });
  };

  return (
    <FieldRow
      icon="tag-outline"
      label={t('reminders.edit.category')}
      value={category?.name ?? null}
      placeholder={t('categories.uncategorised')}
      onPress={openPicker}
      trailing={
        category && (
          <View style={[styles.badge, { backgroundColor: tint }]}>
            <Icon name={icon} size={iconSize.chip} color={text} />
            <Text variant="chip" style={[styles.name, { color: text }]}>
              {category.name}
            </Text>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  name: { flexShrink: 1 },
});
