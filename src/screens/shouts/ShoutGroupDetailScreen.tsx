import { PageScreen } from '@/components/layout/PageScreen';
import { useRouteRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { ShoutGroupDetailList } from './ShoutGroupDetailList';
import { useShoutGroupDeletion } from './useShoutGroupDeletion';

export function ShoutGroupDetailScreen({ route, navigation }: ScreenProps<'ShoutGroupDetail'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const confirmDeletion = useShoutGroupDeletion();
  const group = useRouteRecord('shoutGroups', groupId);

  if (!group) return null;
  return (
    <PageScreen
      record={{
        name: group.name,
        onEdit: () => navigation.navigate('ShoutGroupEdit', { groupId }),
        onDelete: () => confirmDeletion(group),
      }}
      primaryAction={{
        label: t('shouts.record'),
        icon: 'plus',
        onPress: () => navigation.navigate('ShoutSheet', { groupId }),
      }}
    >
      <ShoutGroupDetailList group={group} />
    </PageScreen>
  );
}
