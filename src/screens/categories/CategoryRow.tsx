import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '@/components/IconTile';
import { DragHandle } from '@/components/list/DragHandle';
import { ListRow } from '@/components/list/ListRow';
import { Text } from '@/components/Text';
import type { Category } from '@/domain/schemas/category';
import { useTranslation } from '@/hooks/useTranslation';

import { getCategoryAppearance } from './categoryAppearance';

interface Props {
  category: Category;
  reminderCount: number;
}

export const CategoryRow = memo(function CategoryRow({ category, reminderCount }: Props) {
  const { id: categoryId, name } = category;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={name}
      aria-label={t('categories.row', { name, count: reminderCount })}
      dragHandle={<DragHandle id={categoryId} name={name} />}
      leading={<IconTile {...getCategoryAppearance(category)} />}
      trailing={
        <Text variant="metadata" color="textSecondary">
          {reminderCount}
        </Text>
      }
      hasChevron
      onPress={() => navigation.navigate('CategoryEdit', { categoryId })}
    />
  );
});
