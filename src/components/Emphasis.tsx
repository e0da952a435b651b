import type { PropsWithChildren } from 'react';
import { Text as NativeText } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { fontFamily } from '@/theme/typography';

interface Props extends PropsWithChildren {
  color?: ColorRole;
  isUnderlined?: boolean;
}

/** A bold span inside a Text, from which it inherits its size. */
export function Emphasis({ color = 'text', isUnderlined, children }: Props) {
  const colors = useColors();
  const styles = useStyles();

  return (
    <NativeText style={[styles.bold, { color: colors[color] }, isUnderlined && styles.underlined]}>
      {children}
    </NativeText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bold: { fontFamily: fontFamily.bold },
  underlined: { textDecorationLine: 'underline', textDecorationColor: colors.brand },
}));
