import type { ButtonProps } from '@/components/Button';
import { SectionHeading } from '@/components/Heading';
import { PageScreen, PageScrollView } from '@/components/layout/PageScreen';
import { Text } from '@/components/Text';
import { useRouteRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { MustLink } from './MustLink';
import { MustOverview } from './MustOverview';
import { useMustHandlers } from './useMustHandlers';

export function MustDetailScreen({ route, navigation }: ScreenProps<'MustDetail'>) {
  const { mustId } = route.params;
  const { t } = useTranslation();
  const { toggleStatus, confirmMustDeletion } = useMustHandlers();
  const must = useRouteRecord('musts', mustId);

  if (!must) return null;
  const statusButton: Omit<ButtonProps, 'onPress'> =
    must.status === 'todo'
      ? { label: t('common.markDone'), icon: 'check' }
      : { label: t('musts.detail.reopen'), icon: 'undo-variant', variant: 'secondary' };

  return (
    <PageScreen
      record={{
        name: must.title,
        onEdit: () => navigation.navigate('MustEdit', { mustId }),
        onDelete: () => confirmMustDeletion(must),
      }}
      primaryAction={{ ...statusButton, onPress: () => toggleStatus(must) }}
    >
      <PageScrollView>
        <MustOverview must={must} />
        {must.note !== '' && (
          <>
            <SectionHeading title={t('form.note')} />
            <Text selectable color="textSecondary">
              {must.note}
            </Text>
          </>
        )}
        {must.link !== '' && <MustLink link={must.link} />}
      </PageScrollView>
    </PageScreen>
  );
}
