import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import type { IconAppearance } from '@/components/IconTile';
import { SectionCardList } from '@/components/list/SectionCardList';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { searchRecords, type SearchResult, type SearchSection } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';

import { SearchResultRow } from './SearchResultRow';
import { useSearchIndex } from './useSearchIndex';

const ANNOUNCEMENT_DELAY_MS = 1000;

const SECTION_APPEARANCES: Record<SearchSection, IconAppearance> = {
  people: { icon: 'account-multiple-outline', palette: 'mint' },
  reminders: { icon: SECTION_ICONS.reminders, palette: 'amber' },
  shouts: { icon: SECTION_ICONS.shouts, palette: 'coral' },
  turns: { icon: SECTION_ICONS.turns, palette: 'sky' },
  ious: { icon: SECTION_ICONS.ious, palette: 'violet' },
  musts: { icon: SECTION_ICONS.musts, palette: 'rose' },
};

function renderResultRow(result: SearchResult) {
  return <SearchResultRow result={result} />;
}

/** Announces the result count to screen readers when typing pauses. */
function useResultAnnouncement(query: string, resultCount: number): void {
  const { t } = useTranslation();

  useEffect(() => {
    if (query === '') return;
    const timeout = setTimeout(() => {
      AccessibilityInfo.announceForAccessibility(t('search.resultCount', { count: resultCount }));
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [query, resultCount, t]);
}

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const sections = useMemo(
    () =>
      searchRecords(index ?? [], query).map(({ section, results }) => ({
        id: section,
        strip: {
          ...SECTION_APPEARANCES[section],
          title: t(section === 'people' ? 'people.title' : `common.sections.${section}`),
        },
        rows: results,
      })),
    [index, query, t],
  );
  const resultCount = sections.reduce((count, { rows }) => count + rows.length, 0);
  useResultAnnouncement(query, resultCount);
  const emptyState = query === '' || index === null ? 'initial' : 'noMatch';

  return (
    <SectionCardList
      sections={sections}
      renderRow={renderResultRow}
      scrollResetKey={query}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      ListEmptyComponent={
        <EmptyState
          icon={emptyState === 'initial' ? 'magnify' : 'magnify-remove-outline'}
          title={t(`search.${emptyState}.title`)}
          message={t(`search.${emptyState}.message`, { query })}
        />
      }
    />
  );
}
