import { useMemo } from 'react';
import type { ScrollView } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { EmptyState } from '@/components/EmptyState';
import { PageHeading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { contentStyles } from '@/components/layout/contentStyles';
import { PageScreen } from '@/components/layout/PageScreen';
import { ScrollViewRefContext } from '@/components/layout/ScrollViewRefContext';
import { ListRow } from '@/components/list/ListRow';
import { ReorderableList } from '@/components/list/ReorderableList';
import { Text } from '@/components/Text';
import { sortCategories } from '@/domain/categories';
import { groupRecords } from '@/domain/records';
import { useActions, useData } from '@/hooks/useAppStore';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { getCategoryAppearance } from './categoryAppearance';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const { reorderCategories } = useActions();
  const runSaveAction = useSaveAction({ isRepeatable: true });
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const categories = useData('categories');
  const reminders = useData('reminders');
  const sortedCategories = useMemo(() => sortCategories(categories), [categories]);
  const remindersByCategoryId = useMemo(
    () => groupRecords(reminders, (reminder) => reminder.categoryId),
    [reminders],
  );

  return (
    <PageScreen
      primaryAction={{
        label: t('categories.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('CategoryEdit', {}),
      }}
    >
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={contentStyles.page}>
        <PageHeading
          title={t('categories.title')}
          subtitle={categories.length > 1 ? t('categories.reorderHint') : undefined}
        />
        {categories.length === 0 && (
          <EmptyState
            icon="tag-outline"
            sideIcons={['home-outline', 'paw-outline']}
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          />
        )}
        <ScrollViewRefContext value={scrollViewRef}>
          <ReorderableList
            items={sortedCategories}
            onReorder={(orderedIds) => runSaveAction(() => reorderCategories(orderedIds))}
            renderRow={(category, dragHandle) => {
              const count = remindersByCategoryId.get(category.id)?.length ?? 0;
              return (
                <ListRow
                  title={category.name}
                  aria-label={t('categories.row', { name: category.name, count })}
                  dragHandle={dragHandle}
                  leading={<IconTile {...getCategoryAppearance(category)} />}
                  trailing={
                    <Text variant="metadata" color="textSecondary">
                      {count}
                    </Text>
                  }
                  hasChevron
                  onPress={() => navigation.navigate('CategoryEdit', { categoryId: category.id })}
                />
              );
            }}
          />
        </ScrollViewRefContext>
      </Animated.ScrollView>
    </PageScreen>
  );
}
