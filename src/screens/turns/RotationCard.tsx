import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { getHeroVariant } from '@/components/Heading';
import { QueueCard } from '@/components/list/QueueCard';
import { Text } from '@/components/Text';
import { toLocalDate } from '@/domain/dates';
import { getCurrentMemberId, getWaitingMemberIds } from '@/domain/rotations';
import { OWNER_ID } from '@/domain/schemas/person';
import type { Rotation, TurnEvent } from '@/domain/schemas/rotation';
import type { AdvanceAction } from '@/domain/turnEvents';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { getPersonContext } from '@/i18n/personContext';
import { getPaletteForId } from '@/theme/paletteForId';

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
  const latestName = usePersonName(latestEvent?.personId);
  const { formatDatePhrase } = useFormatters();
  const currentId = getCurrentMemberId(rotation);
  const currentName = usePersonName(currentId);
  const title = t('turns.upNowWithName', { name: currentName });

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
          {latestEvent
            ? t(`turns.latestEvent.${latestEvent.action}`, {
                name: latestName,
                context: getPersonContext(latestEvent.personId),
                date: formatDatePhrase(toLocalDate(latestEvent.date)),
              })
            : t('turns.latestEvent.none')}
        </Text>
      </View>
      <Avatar personId={currentId} size={52} />
    </QueueCard>
  );
});

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
