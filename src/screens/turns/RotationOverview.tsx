import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { PageHeading, SectionHeading } from '@/components/Heading';
import { PersonHeroCard } from '@/components/PersonHeroCard';
import { getCurrentMemberId, getNextMemberId } from '@/domain/rotations';
import type { Rotation } from '@/domain/schemas/rotation';
import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { getPersonContext } from '@/i18n/personContext';
import { getPaletteForId } from '@/theme/paletteForId';
import { spacing } from '@/theme/tokens';

import { RotationCircle } from './RotationCircle';

interface Props {
  rotation: Rotation;
  eventCount: number;
  hasCircle: boolean;
}

/** Everything on the detail screen above its rows. */
export function RotationOverview({ rotation, eventCount, hasCircle }: Props) {
  const { id: rotationId, name, memberIds } = rotation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonNameLookup();
  const nextId = getNextMemberId(rotation);
  const currentId = getCurrentMemberId(rotation);

  return (
    <>
      <PageHeading title={name} subtitle={t('common.peopleCount', { count: memberIds.length })} />
      {hasCircle ? (
        // The key resets the circle's angles when the members are edited.
        <RotationCircle key={memberIds.join()} rotation={rotation} eventCount={eventCount} />
      ) : (
        <PersonHeroCard
          tone={getPaletteForId(rotationId)}
          personId={currentId}
          title={t('turns.upNowWithName', { name: getPersonName(currentId) })}
          subtitle={t('turns.detail.nextMember', {
            name: getPersonName(nextId),
            context: getPersonContext(nextId),
          })}
        />
      )}
      <Button
        label={t('turns.setCurrent')}
        icon="account-arrow-right-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('CurrentMemberSheet', { rotationId })}
        style={styles.setCurrentButton}
      />
      {!hasCircle && <SectionHeading title={t('turns.detail.waitingHeading')} />}
    </>
  );
}

const styles = StyleSheet.create({
  setCurrentButton: { alignSelf: 'center', marginTop: spacing.lg },
});
