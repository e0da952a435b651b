import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeading } from '@/components/Heading';
import { PageScreen } from '@/components/layout/PageScreen';
import { RecordList } from '@/components/list/RecordList';
import { useRouteRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { PersonHeading } from './PersonHeading';
import { usePersonDeletion } from './usePersonDeletion';
import { type PersonDetailItem, usePersonDetailItems } from './usePersonDetailItems';
import { PersonBalances } from '../ious/PersonBalances';
import { PersonIouRow } from '../ious/PersonIouRow';
import { PersonMustRow } from '../musts/PersonMustRow';
import { PersonShoutGroupRow } from '../shouts/PersonShoutGroupRow';
import { PersonRotationRow } from '../turns/PersonRotationRow';

function renderDetailItem(item: PersonDetailItem, personId: string) {
  switch (item.type) {
    case 'heading':
      return <SectionHeading title={item.title} />;
    case 'iou':
      return <PersonIouRow iou={item.record} />;
    case 'shoutGroup':
      return <PersonShoutGroupRow group={item.record} personId={personId} />;
    case 'rotation':
      return <PersonRotationRow rotation={item.record} personId={personId} />;
    case 'must':
      return <PersonMustRow must={item.record} />;
  }
}

export function PersonDetailScreen({ route, navigation }: ScreenProps<'PersonDetail'>) {
  const { personId } = route.params;
  const { t } = useTranslation();
  const requestDeletion = usePersonDeletion();
  const person = useRouteRecord('people', personId);
  const items = usePersonDetailItems(personId);

  const addIouAction: ButtonProps = {
    label: t('ious.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('IouEdit', { personId }),
  };

  if (!person) return null;
  return (
    <PageScreen
      record={{
        name: person.name,
        onEdit: () => navigation.navigate('PersonSheet', { personId }),
        onDelete: () => requestDeletion(person),
      }}
      secondaryAction={items.length > 0 ? addIouAction : undefined}
    >
      <RecordList
        layout="page"
        data={items}
        getItemType={(item) => item.type}
        renderItem={({ item }) => renderDetailItem(item, personId)}
        ListHeaderComponent={
          <>
            <PersonHeading person={person} />
            <PersonBalances person={person} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="handshake-outline"
            title={t('people.detail.emptyTitle')}
            message={t('people.detail.emptyMessage')}
            action={addIouAction}
          />
        }
      />
    </PageScreen>
  );
}
