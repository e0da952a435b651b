import { Pressable, StyleSheet, View } from 'react-native';

import type { FormField } from '@/components/form/formField';
import { PressScale } from '@/components/PressScale';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTranslation } from '@/hooks/useTranslation';
import { playLightHaptic } from '@/services/haptics';
import { minHeight, spacing } from '@/theme/tokens';

import { RATING_VALUES, Star } from './RatingStars';

/** Five stars of this size fill the content width of a 320 pt screen. */
const STAR_SIZE = 56;

export function RatingField({ field }: { field: FormField<number | null> }) {
  const { t } = useTranslation();
  const rating = field.state.value;

  const selectRating = (value: number) => {
    playLightHaptic();
    field.handleChange(value);
  };

  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={t('musts.rating.label')} style={styles.stars}>
        {RATING_VALUES.map((value) => (
          <PressScale key={value}>
            {(pressHandlers) => (
              <Pressable
                {...pressHandlers}
                role="radio"
                aria-label={t('musts.rating.stars', { count: value })}
                aria-checked={value === rating}
                onPress={() => selectRating(value)}
              >
                <Star isFilled={rating !== null && value <= rating} size={STAR_SIZE} />
              </Pressable>
            )}
          </PressScale>
        ))}
      </View>
      <View style={styles.footer}>
        {rating === null ? (
          <Text color="textSecondary">{t('musts.rating.optional')}</Text>
        ) : (
          <TextButton label={t('musts.rating.clear')} onPress={() => field.handleChange(null)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.md },
  stars: { flexDirection: 'row' },
  // The hint and the button have one height, so the sheet does not resize between them.
  footer: { minHeight: minHeight.touchTarget, justifyContent: 'center' },
});
