import { useMemo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { EmptyState } from '@/components/EmptyState';
import { FormScrollContext, useFormScroll } from '@/components/form/useFormScroll';
import { PageHeading } from '@/components/Heading';
import { contentStyles } from '@/components/layout/contentStyles';
import { PageScreen } from '@/components/layout/PageScreen';
import { ScrollViewRefContext } from '@/components/layout/ScrollViewRefContext';
import { ReorderableList } from '@/components/list/ReorderableList';
import { sortCategories } from '@/domain/categories';
import { groupRecords } from '@/domain/records';
import { useActions, useData } from '@/hooks/useAppStore';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { CategoryRow } from './CategoryRow';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const { reorderCategories } = useActions();
  const runSaveAction = useSaveAction({ isRepeatable: true });
  const { scrollViewRef, contentRef, formScroll } = useFormScroll();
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
      <Animated.ScrollView ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={contentStyles.page}>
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
          <FormScrollContext value={formScroll}>
            <ScrollViewRefContext value={scrollViewRef}>
              <ReorderableList
                items={sortedCategories}
                onReorder={(orderedIds) => runSaveAction(() => reorderCategories(orderedIds))}
                renderItem={({ item }) => (
                  <CategoryRow
                    category={item}
                    reminderCount={remindersByCategoryId.get(item.id)?.length ?? 0}
                  />
                )}
              />
            </ScrollViewRefContext>
          </FormScrollContext>
        </View>
      </Animated.ScrollView>
    </PageScreen>
  );
}
