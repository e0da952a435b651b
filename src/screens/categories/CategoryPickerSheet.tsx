import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/layout/Sheet';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { SheetList } from '@/components/list/SheetList';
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
  const options = [null, ...sortCategories(categories)].map((category) => ({
    id: category ? `category:${category.id}` : 'uncategorised',
    category,
  }));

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
      <SheetList
        data={options}
        selectedIndex={options.findIndex(({ category }) => category?.id === selectedId)}
        renderItem={({ item: { category } }) => (
          <ChoiceRow
            role="radio"
            title={category?.name ?? t('categories.uncategorised')}
            leading={<IconTile {...getCategoryAppearance(category)} />}
            isSelected={(category?.id ?? null) === selectedId}
            onPress={() => pickCategory(category)}
          />
        )}
      />
    </Sheet>
  );
}
