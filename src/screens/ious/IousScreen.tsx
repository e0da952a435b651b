import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { Emphasis } from '@/components/Emphasis';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';
import { SectionCardList } from '@/components/list/SectionCardList';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { countOpenIous, type IouEntry, type IouFilter, listIous } from '@/domain/iouList';
import { findRecord } from '@/domain/records';
import { useAppState, useAppStore, useData, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { usePickerListener } from '@/navigation/pickerResults';

import { DIRECTION_APPEARANCES, IOU_KINDS, KIND_APPEARANCES } from './iouAppearance';
import { IouFilterBar } from './IouFilterBar';
import { IouRow } from './IouRow';
import { IouTotalsCard } from './IouTotalsCard';

function renderIouRow({ iou, repaidAmount }: IouEntry) {
  return <IouRow iou={iou} repaidAmount={repaidAmount} />;
}

function useIouList(filter: IouFilter) {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const ious = useData('ious');
  const repayments = useData('repayments');
  const people = useData('people');
  const sortOrder = useData('settings').sortOrders.ious;

  return useMemo(() => {
    const entries = listIous({ ious, repayments, people }, filter, sortOrder, compareText);
    const sections = IOU_KINDS.map((kind) => ({
      id: kind,
      strip: { title: t(`ious.sections.${kind}`), palette: KIND_APPEARANCES[kind].palette },
      rows: entries.filter((entry) => entry.iou.kind === kind),
    }));
    return { entries, sections };
  }, [ious, repayments, people, filter, sortOrder, compareText, t]);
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
          {' · '}
        </>
      )}
      {t('ious.openCount', { count: openCount })}
    </>
  );
}

export function IousScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const [filter, setFilter] = useState<IouFilter>({ direction: 'owedToMe', status: 'open' });
  const { direction, status } = filter;
  const { entries, sections } = useIouList(filter);
  const isEmpty = useAppState((state) => state.data.ious.length === 0);

  // The filter follows a new IOU, which it could otherwise hide.
  const pickerId = usePickerListener(([iouId]) => {
    const addedIou = findRecord(store.getState().data.ious, iouId);
    if (addedIou) setFilter({ direction: addedIou.direction, status: addedIou.status });
  });

  const addAction: ButtonProps = {
    label: t('ious.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('IouEdit', { direction, pickerId }),
  };

  return (
    <TabScreen section="ious" isEmpty={isEmpty} summary={<OpenSummary />} addAction={addAction}>
      {!isEmpty && <IouFilterBar filter={filter} onChange={setFilter} />}
      <SectionCardList
        sections={sections}
        renderRow={renderIouRow}
        scrollResetKey={`${direction}:${status}`}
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
