import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';
import { RecordList } from '@/components/list/RecordList';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { countOwnerTurns, listRotations } from '@/domain/rotationList';
import { useData, useSortOrder } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { RotationCard } from './RotationCard';
import { useRotationAdvance } from './useRotationAdvance';

export function TurnsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { compareText } = useFormatters();
  const rotations = useData('rotations');
  const turnEvents = useData('turnEvents');
  const sortOrder = useSortOrder('turns');
  // Done can re-sort the list, so the second tap of a double tap can reach another card.
  const advanceRotation = useRotationAdvance();
  const summaries = useMemo(
    () => listRotations({ rotations, turnEvents }, sortOrder, compareText),
    [rotations, turnEvents, sortOrder, compareText],
  );

  const addAction: ButtonProps = {
    label: t('turns.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('RotationEdit', {}),
  };

  return (
    <TabScreen
      section="turns"
      isEmpty={rotations.length === 0}
      summary={t('turns.summary', { count: countOwnerTurns(rotations) })}
      addAction={addAction}
    >
      <RecordList
        layout="tab"
        data={summaries}
        scrollResetKey={sortOrder}
        renderItem={({ item }) => (
          <RotationCard
            rotation={item.rotation}
            latestEvent={item.latestEvent}
            onAdvance={advanceRotation}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SECTION_ICONS.turns}
            sideIcons={['pot-steam-outline', 'broom']}
            title={t('turns.empty.title')}
            message={t('turns.empty.message')}
            action={addAction}
          />
        }
      />
    </TabScreen>
  );
}
