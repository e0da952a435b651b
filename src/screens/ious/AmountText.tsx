import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import type { TextVariant } from '@/theme/typography';

/** The number of characters that fit one line of a card at 320 pt. */
const MAX_LENGTHS = { amount: 10, title: 12, hero: 15 };

/** Returns `preferredVariant`, or a smaller display size if `text` would not fit one line. */
export function getAmountVariant(
  text: string,
  preferredVariant: keyof typeof MAX_LENGTHS,
): TextVariant {
  if (text.length <= MAX_LENGTHS[preferredVariant]) return preferredVariant;
  return text.length <= MAX_LENGTHS.hero ? 'hero' : 'heading';
}

/** Text that shrinks instead of wrapping, because an amount split across lines is misread. */
export function AmountText({ style, ...textProps }: ComponentProps<typeof Text>) {
  return (
    <Text numberOfLines={1} adjustsFontSizeToFit style={[styles.text, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  // A fixed lineHeight does not shrink with the font.
  text: { maxWidth: '100%', lineHeight: undefined },
});
