import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PageHeading } from '@/components/Heading';
import { PageScreen } from '@/components/layout/PageScreen';
import { RecordList } from '@/components/list/RecordList';
import { SearchField } from '@/components/SearchField';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { matchesQuery } from '@/domain/textFolding';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { PersonRow } from './PersonRow';
import { useSortedPeople } from './useSortedPeople';
import { useUsageText } from './useUsageText';

/** A shorter list fits on one screen and needs no search field. */
const MIN_SEARCHABLE_COUNT = 10;

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const people = useSortedPeople();
  const getUsageText = useUsageText();
  const isEmpty = people.length === 0;
  const matches = people.filter((person) => matchesQuery(person.name, query));
  const presetName = matches.length === 0 ? query.trim() : undefined;

  return (
    <PageScreen
      primaryAction={{
        label: t('people.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('PersonSheet', { presetName }),
      }}
    >
      <RecordList
        layout="page"
        data={matches}
        renderItem={({ item }) => <PersonRow person={item} usageText={getUsageText(item.id)} />}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            <PageHeading
              title={t('people.title')}
              subtitle={isEmpty ? undefined : t('common.peopleCount', { count: people.length })}
            />
            {(people.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
              <View style={styles.search}>
                <SearchField label={t('people.search')} query={query} onChange={setQuery} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon="account-multiple-outline"
              sideIcons={[SECTION_ICONS.shouts, SECTION_ICONS.ious]}
              title={t('people.empty.title')}
              message={t('people.empty.message')}
            />
          ) : (
            <EmptyState
              icon="account-search-outline"
              title={t('people.noMatch.title')}
              message={t('people.noMatch.message')}
            />
          )
        }
      />
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.md },
});
