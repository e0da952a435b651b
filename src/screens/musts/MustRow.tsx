import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { SwipeRow } from '@/components/list/SwipeRow';
import type { Must } from '@/domain/schemas/must';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/joinDetails';
import { spacing } from '@/theme/tokens';

import { MUST_TYPE_APPEARANCES } from './mustAppearance';
import { RatingStars } from './RatingStars';
import { useMustHandlers } from './useMustHandlers';

export const MustRow = memo(function MustRow({ must }: { must: Must }) {
  const { id: mustId, title, type, recommenderId, rating } = must;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recommenderName = usePersonName(recommenderId);
  const { toggleStatus, confirmMustDeletion } = useMustHandlers();
  const isDone = must.status === 'done';
  const recommenderText = recommenderId !== null && t('musts.from', { name: recommenderName });
  const description = joinDetails([t(`musts.types.${type}`), recommenderText]);

  return (
    <SwipeRow
      recordId={mustId}
      title={title}
      subtitle={
        rating === null ? (
          description
        ) : (
          <>
            <RatingStars rating={rating} />
            {recommenderText && DETAIL_SEPARATOR + recommenderText}
          </>
        )
      }
      aria-label={joinDetails([
        title,
        description,
        rating !== null && t('musts.rating.stars', { count: rating }),
      ])}
      leading={
        <View style={styles.tile}>
          <IconTile {...MUST_TYPE_APPEARANCES[type]} size={44} />
        </View>
      }
      checkbox={{
        isChecked: isDone,
        accessibilityLabel: t('common.markRecordDone', { name: title }),
        onPress: () => toggleStatus(must),
      }}
      swipeAction={{
        label: t(isDone ? 'musts.statuses.todo' : 'musts.statuses.done'),
        icon: isDone ? 'undo-variant' : 'check',
        onCommit: () => toggleStatus(must),
      }}
      onDelete={() => confirmMustDeletion(must)}
      onPress={() => navigation.navigate('MustDetail', { mustId })}
    />
  );
});

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.xs },
});
