import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';
import {
  fontFamily,
  type FontWeight,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorRole;
}

export function Text({ variant = 'body', weight, color = 'text', style, ...textProps }: Props) {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamily[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
