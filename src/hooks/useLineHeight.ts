import { useWindowDimensions } from 'react-native';

import { getMaxFontScale, type TextVariant, typography } from '@/theme/typography';

/** Returns the height of one line of `variant` at the system text size. */
export function useLineHeight(variant: TextVariant): number {
  const { fontScale } = useWindowDimensions();
  return typography[variant].lineHeight * Math.min(fontScale, getMaxFontScale(variant));
}
