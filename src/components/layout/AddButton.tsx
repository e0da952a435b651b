import { Pressable } from 'react-native';

import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { minHeight, radius, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { memoizeControl } from '../memoizeControl';
import { PressScale } from '../PressScale';

export interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export const AddButton = memoizeControl(function AddButton({ label, onPress }: AddButtonProps) {
  const colors = useColors();
  const styles = useStyles();

  return (
    <PressScale style={styles.container}>
      {(pressHandlers) => (
        <Pressable
          {...pressHandlers}
          role="button"
          aria-label={label}
          onPress={onPress}
          style={styles.button}
        >
          <Icon name="plus" size={30} color={colors.addButtonIcon} />
        </Pressable>
      )}
    </PressScale>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'flex-end', margin: spacing.sm },
  button: {
    width: minHeight.addButton,
    height: minHeight.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.addButton,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 2px ${colors.background}, 0 6px 14px -2px ${colors.backdrop}`,
  },
}));
