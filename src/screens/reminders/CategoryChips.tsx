import { memo } from 'react';

import { Chip, ChipBar } from '@/components/Chip';
import { sortCategories } from '@/domain/categories';
import { useData } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

import { getCategoryAppearance } from '../categories/categoryAppearance';

interface Props {
  /** Null selects all categories. */
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export const CategoryChips = memo(function CategoryChips({ selectedId, onSelect }: Props) {
  const { t } = useTranslation();
  const categories = useData('categories');

  if (categories.length === 0) return null;
  return (
    <ChipBar>
      <Chip
        label={t('common.all')}
        fill="card"
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {sortCategories(categories).map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          icon={getCategoryAppearance(category).icon}
          fill="card"
          isSelected={category.id === selectedId}
          onPress={() => onSelect(category.id)}
        />
      ))}
    </ChipBar>
  );
});
