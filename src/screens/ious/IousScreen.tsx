import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ButtonProps } from '@/components/Button';
import { Emphasis } from '@/components/Emphasis';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';
import { SectionCardList } from '@/components/list/SectionCardList';
import { SECTION_ICONS } from '@/components/sectionIcons';
import type { IouEntry } from '@/domain/iouEntries';
import { IOU_FILTER_RULES } from '@/domain/iouFilter';
import { countOpenIous } from '@/domain/iouTotals';
import { useData, useSortOrder, useToday } from '@/hooks/useAppStore';
import { useListFilter } from '@/hooks/useListFilter';
import { useTranslation } from '@/hooks/useTranslation';
import { DETAIL_SEPARATOR } from '@/i18n/joinDetails';

import { DIRECTION_APPEARANCES, KIND_APPEARANCES } from './iouAppearance';
import { IouFilterBar } from './IouFilterBar';
import { IouRow } from './IouRow';
import { IouTotalsCard } from './IouTotalsCard';
import { useIouList } from './useIouList';

function renderIouRow({ iou, repaidAmount }: IouEntry) {
  return <IouRow iou={iou} repaidAmount={repaidAmount} />;
}

function OpenSummary() {
  const { t } = useTranslation();
  const ious = useData('ious');
  const today = useToday();
  const { openCount, overdueCount } = useMemo(() => countOpenIous(ious, today), [ious, today]);

  return (
    <>
      {overdueCount > 0 && (
        <>
          <Emphasis color="danger">{t('common.overdueCount', { count: overdueCount })}</Emphasis>
          {DETAIL_SEPARATOR}
        </>
      )}
      {t('ious.openCount', { count: openCount })}
    </>
  );
}

export function IousScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ious = useData('ious');
  const sortOrder = useSortOrder('ious');
  const [filter, setFilter] = useListFilter(ious, IOU_FILTER_RULES);
  const { direction, status } = filter;
  const { entries, sections } = useIouList(filter, sortOrder);
  const isEmpty = ious.length === 0;

  const addAction: ButtonProps = {
    label: t('ious.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('IouEdit', { direction }),
  };

  return (
    <TabScreen section="ious" isEmpty={isEmpty} summary={<OpenSummary />} addAction={addAction}>
      {!isEmpty && <IouFilterBar filter={filter} onChange={setFilter} />}
      <SectionCardList
        sections={sections}
        renderRow={renderIouRow}
        scrollResetKey={[direction, status, sortOrder].join()}
        ListHeaderComponent={
          status === 'open' ? <IouTotalsCard direction={direction} entries={entries} /> : null
        }
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon={SECTION_ICONS.ious}
              sideIcons={[KIND_APPEARANCES.money.icon, KIND_APPEARANCES.item.icon]}
              title={t('ious.empty.title')}
              message={t('ious.empty.message')}
              action={addAction}
            />
          ) : (
            <EmptyState
              icon={status === 'open' ? DIRECTION_APPEARANCES[direction].icon : 'history'}
              title={t(`ious.noMatch.${status}.${direction}.title`)}
              message={t(`ious.noMatch.${status}.${direction}.message`)}
            />
          )
        }
      />
    </TabScreen>
  );
}
