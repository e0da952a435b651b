import { ScrollView, StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { contentStyles } from '@/components/layout/contentStyles';
import { Sheet } from '@/components/layout/Sheet';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { sortCategories } from '@/domain/categories';
import type { Category } from '@/domain/schemas/category';
import { useData } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { sendPickerResult } from '@/navigation/pickerResults';
import type { ScreenProps } from '@/navigation/routes';

import { getCategoryAppearance } from './categoryAppearance';

export function CategoryPickerSheet({ route, navigation }: ScreenProps<'CategoryPickerSheet'>) {
  const { pickerId, selectedId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const categories = useData('categories');

  const pickCategory = (category: Category | null) => {
    sendPickerResult(pickerId, category ? [category.id] : []);
    closeScreen();
  };

  return (
    <Sheet
      title={t('categories.pickerTitle')}
      primaryAction={{
        label: t('categories.add'),
        icon: 'plus',
        onPress: () => navigation.replace('CategoryEdit', { pickerId }),
      }}
      secondaryAction={
        categories.length > 0
          ? {
              label: t('categories.manage'),
              accessibilityLabel: t('categories.manageLabel'),
              onPress: () => navigation.replace('Categories'),
            }
          : undefined
      }
    >
      <ScrollView
        nestedScrollEnabled
        style={styles.list}
        contentContainerStyle={contentStyles.sheet}
      >
        {[...sortCategories(categories), null].map((category) => (
          <ChoiceRow
            key={category?.id ?? ''}
            role="radio"
            title={category?.name ?? t('categories.uncategorised')}
            leading={<IconTile {...getCategoryAppearance(category)} />}
            isSelected={(category?.id ?? null) === selectedId}
            onPress={() => pickCategory(category)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
