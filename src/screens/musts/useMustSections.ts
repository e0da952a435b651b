import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSection } from '@/components/list/SectionCardList';
import type { MustFilter } from '@/domain/mustFilter';
import { listMusts } from '@/domain/mustList';
import { groupRecords } from '@/domain/records';
import type { Must } from '@/domain/schemas/must';
import type { SortOrders } from '@/domain/schemas/settings';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { getPaletteForId } from '@/theme/paletteForId';

/** Returns one card for each recommender if sorted by recommender, and a single card otherwise. */
export function useMustSections(
  filter: MustFilter,
  sortOrder: SortOrders['musts'],
): CardSection<Must>[] {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const musts = useData('musts');
  const people = useData('people');

  return useMemo(() => {
    const listedMusts = listMusts({ musts, people }, filter, sortOrder, compareText);
    if (sortOrder !== 'recommender') return [{ id: 'all', rows: listedMusts }];

    const namesById = new Map(people.map(({ id, name }) => [id, name]));
    const getStrip = (personId: string | null): CardSection<Must>['strip'] => {
      if (personId === null) return { title: t('musts.noRecommender'), palette: 'gray' };
      const name = namesById.get(personId);
      if (name === undefined) return { title: t('common.removedPerson'), palette: 'gray' };
      return { title: name, palette: getPaletteForId(personId) };
    };
    return Array.from(
      groupRecords(listedMusts, (must) => must.recommenderId),
      ([personId, rows]) => ({ id: personId ?? '', strip: getStrip(personId), rows }),
    );
  }, [musts, people, filter, sortOrder, compareText, t]);
}
