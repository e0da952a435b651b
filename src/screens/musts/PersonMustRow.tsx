import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import type { Must } from '@/domain/schemas/must';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';

import { MUST_TYPE_APPEARANCES } from './mustAppearance';
import { RatingStars } from './RatingStars';

/** A must on the detail screen of its recommender. */
export const PersonMustRow = memo(function PersonMustRow({ must }: { must: Must }) {
  const { id: mustId, title, type, rating } = must;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusText = t(`musts.statuses.${must.status}`);

  return (
    <ListRow
      title={title}
      subtitle={rating === null ? statusText : <RatingStars rating={rating} />}
      aria-label={joinDetails([
        title,
        statusText,
        rating !== null && t('musts.rating.stars', { count: rating }),
      ])}
      leading={<IconTile {...MUST_TYPE_APPEARANCES[type]} />}
      hasChevron
      onPress={() => navigation.navigate('MustDetail', { mustId })}
    />
  );
});
