import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { PageHeading } from '@/components/Heading';
import { PersonLabel } from '@/components/PersonLabel';
import type { Must } from '@/domain/schemas/must';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { MustStatusCard } from './MustStatusCard';
import { RatingStars } from './RatingStars';

function RatingRow({ must: { id: mustId, rating } }: { must: Must }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FieldRow
      icon="star-outline"
      label={t('musts.rating.label')}
      value={rating === null ? null : t('musts.rating.stars', { count: rating })}
      trailing={rating === null ? undefined : <RatingStars rating={rating} size={20} />}
      hasChevron
      onPress={() => navigation.navigate('RatingSheet', { mustId })}
    />
  );
}

function RecommenderRow({ personId }: { personId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = useRecord('people', personId);

  return (
    <FieldRow
      icon="account-outline"
      label={t('musts.recommender')}
      value={person?.name ?? t('common.removedPerson')}
      trailing={<PersonLabel personId={personId} />}
      hasChevron={person !== undefined}
      onPress={person && (() => navigation.navigate('PersonDetail', { personId }))}
    />
  );
}

/** Everything on the detail screen above the note and the link. */
export function MustOverview({ must }: { must: Must }) {
  const { t } = useTranslation();

  return (
    <>
      <PageHeading title={must.title} subtitle={t(`musts.types.${must.type}`)} />
      <MustStatusCard must={must} />
      <View style={styles.rows}>
        {must.status === 'done' && <RatingRow must={must} />}
        {must.recommenderId !== null && <RecommenderRow personId={must.recommenderId} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: spacing.md },
});
