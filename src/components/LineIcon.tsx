import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLineHeight } from '@/hooks/useLineHeight';
import { iconSize } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import { Icon } from './Icon';

interface Props extends ComponentProps<typeof Icon> {
  textVariant?: TextVariant;
}

/** An icon that is centred on the first line of the text beside it, at any text size. */
export function LineIcon({ textVariant = 'body', size = iconSize.row, ...iconProps }: Props) {
  const height = Math.max(useLineHeight(textVariant), size);

  return (
    <View style={[styles.container, { height }]}>
      <Icon size={size} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
