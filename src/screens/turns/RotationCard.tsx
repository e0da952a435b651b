import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { getHeroVariant } from '@/components/Heading';
import { QueueCard } from '@/components/list/QueueCard';
import { Text } from '@/components/Text';
import { getCurrentMemberId, getWaitingMemberIds } from '@/domain/rotations';
import { OWNER_ID } from '@/domain/schemas/person';
import type { Rotation, TurnEvent } from '@/domain/schemas/rotation';
import type { AdvanceAction } from '@/domain/turnEvents';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { getPaletteForId } from '@/theme/paletteForId';

import { useTurnText } from './useTurnText';

interface Props {
  rotation: Rotation;
  latestEvent: TurnEvent | undefined;
  onAdvance: (rotation: Rotation, action: AdvanceAction) => void;
}

export const RotationCard = memo(function RotationCard({
  rotation,
  latestEvent,
  onAdvance,
}: Props) {
  const { id: rotationId, name, memberIds } = rotation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const { formatLatestEvent } = useTurnText();
  const currentId = getCurrentMemberId(rotation);
  const title = t('turns.upNowWithName', { name: getPersonName(currentId) });

  return (
    <QueueCard
      recordId={rotationId}
      strip={{
        title: name,
        palette: getPaletteForId(rotationId),
        trailingText: t('common.peopleCount', { count: memberIds.length }),
      }}
      waitingIds={getWaitingMemberIds(rotation)}
      action={{
        label: t('common.done'),
        accessibilityLabel: t('common.markRecordDone', { name }),
        icon: 'check',
        variant: currentId === OWNER_ID ? 'primary' : 'secondary',
        onPress: () => onAdvance(rotation, 'done'),
      }}
      onPress={() => navigation.navigate('RotationDetail', { rotationId })}
    >
      <View style={styles.titles}>
        <Text variant={getHeroVariant(title)}>{title}</Text>
        <Text variant="metadata" color="textSecondary">
          {latestEvent ? formatLatestEvent(latestEvent) : t('turns.latestEvent.none')}
        </Text>
      </View>
      <Avatar personId={currentId} size={52} />
    </QueueCard>
  );
});

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
