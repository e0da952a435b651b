import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';
import { SectionCardList } from '@/components/list/SectionCardList';
import { SECTION_ICONS } from '@/components/sectionIcons';
import type { MustFilter } from '@/domain/mustFilter';
import { countTodoMusts } from '@/domain/mustList';
import type { Must } from '@/domain/schemas/must';
import { useData, useSortOrder } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

import { MUST_TYPE_APPEARANCES } from './mustAppearance';
import { MustFilterBar } from './MustFilterBar';
import { MustRow } from './MustRow';
import { useMustFilter } from './useMustFilter';
import { useMustSections } from './useMustSections';

function renderMustRow(must: Must) {
  return <MustRow must={must} />;
}

function NoMatchState({ filter: { status, type } }: { filter: MustFilter }) {
  const { t } = useTranslation();
  const subject = t(`musts.noMatch.types.${type ?? 'all'}`);

  return (
    <EmptyState
      {...(type === null ? { icon: SECTION_ICONS.musts } : MUST_TYPE_APPEARANCES[type])}
      title={t(`musts.noMatch.${status}.title`, { subject })}
      message={t(`musts.noMatch.${status}.message`)}
    />
  );
}

export function MustsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const musts = useData('musts');
  const sortOrder = useSortOrder('musts');
  const { filter, changeFilter } = useMustFilter();
  const sections = useMustSections(filter, sortOrder);
  const isEmpty = musts.length === 0;

  const addAction: ButtonProps = {
    label: t('musts.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('MustEdit', { type: filter.type ?? undefined }),
  };

  return (
    <TabScreen
      section="musts"
      isEmpty={isEmpty}
      summary={t('musts.summary', { count: countTodoMusts(musts) })}
      addAction={addAction}
    >
      {!isEmpty && (
        <MustFilterBar status={filter.status} type={filter.type} onChange={changeFilter} />
      )}
      <SectionCardList
        sections={sections}
        renderRow={renderMustRow}
        scrollResetKey={[filter.status, filter.type, sortOrder].join()}
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon={SECTION_ICONS.musts}
              sideIcons={[MUST_TYPE_APPEARANCES.book.icon, MUST_TYPE_APPEARANCES.film.icon]}
              title={t('musts.empty.title')}
              message={t('musts.empty.message')}
              action={addAction}
            />
          ) : (
            <NoMatchState filter={filter} />
          )
        }
      />
    </TabScreen>
  );
}
