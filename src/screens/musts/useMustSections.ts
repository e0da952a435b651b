import { useMemo } from 'react';

import type { CardSection } from '@/components/list/SectionCardList';
import type { MustFilter } from '@/domain/mustFilter';
import { listMusts } from '@/domain/mustList';
import { groupRecords } from '@/domain/records';
import type { Must } from '@/domain/schemas/must';
import type { SortOrders } from '@/domain/schemas/settings';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getPaletteForId } from '@/theme/paletteForId';

const NO_RECOMMENDER_ID = 'recommender:none';
const REMOVED_RECOMMENDER_ID = 'recommender:removed';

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
    const getSectionId = ({ recommenderId }: Must) => {
      if (recommenderId === null) return NO_RECOMMENDER_ID;
      return namesById.has(recommenderId) ? recommenderId : REMOVED_RECOMMENDER_ID;
    };
    const getStrip = (sectionId: string): CardSection<Must>['strip'] => {
      const name = namesById.get(sectionId);
      if (name !== undefined) return { title: name, palette: getPaletteForId(sectionId) };
      const isRemoved = sectionId === REMOVED_RECOMMENDER_ID;
      return {
        title: t(isRemoved ? 'common.removedPerson' : 'musts.noRecommender'),
        palette: 'gray',
      };
    };
    return Array.from(groupRecords(listedMusts, getSectionId), ([id, rows]) => ({
      id,
      strip: getStrip(id),
      rows,
    }));
  }, [musts, people, filter, sortOrder, compareText, t]);
}
