import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from '../Button';

export interface ActionButtonsProps {
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** The buttons at the bottom of a page or sheet. They stack if their labels do not fit one row. */
export function ActionButtons({ primaryAction, secondaryAction }: ActionButtonsProps) {
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <Button variant="secondary" {...secondaryAction} style={styles.secondary} />
      )}
      {primaryAction && <Button {...primaryAction} style={styles.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8 },
});
