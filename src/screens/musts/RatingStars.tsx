import { Text as NativeText } from 'react-native';

import { Icon } from '@/components/Icon';
import { MAX_RATING } from '@/domain/schemas/must';
import { useColors } from '@/theme/ThemeContext';

export const RATING_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  const colors = useColors();

  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? colors.rating : colors.controlBorder}
    />
  );
}

/** A text span of five stars. Decorative: the enclosing row states the rating for screen readers. */
export function RatingStars({ rating, size = 15 }: { rating: number; size?: number }) {
  return (
    <NativeText>
      {RATING_VALUES.map((value) => (
        <Star key={value} isFilled={value <= rating} size={size} />
      ))}
    </NativeText>
  );
}
