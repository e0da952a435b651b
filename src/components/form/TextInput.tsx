import type { Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { minHeight } from '@/theme/tokens';
import { getMaxFontScale, type TextVariant, typography } from '@/theme/typography';

interface Props extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ variant = 'row', style, ...inputProps }: Props) {
  const colors = useColors();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.palettes.mint.icon}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // lineHeight misaligns the text of a native input.
  input: { lineHeight: undefined, minWidth: 0, minHeight: minHeight.touchTarget, padding: 0 },
});
