import { memo } from 'react';

import { ChipBar } from '@/components/ChipBar';
import { sortCategories } from '@/domain/categories';
import { useData } from '@/hooks/useAppStore';

import { getCategoryAppearance } from '../categories/categoryAppearance';

interface Props {
  /** Null selects all categories. */
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
}

export const CategoryChips = memo(function CategoryChips({ selectedId, onSelect }: Props) {
  const categories = useData('categories');

  if (categories.length === 0) return null;
  return (
    <ChipBar
      options={sortCategories(categories).map((category) => ({
        value: category.id,
        label: category.name,
        icon: getCategoryAppearance(category).icon,
      }))}
      selectedValue={selectedId}
      onSelect={onSelect}
    />
  );
});
