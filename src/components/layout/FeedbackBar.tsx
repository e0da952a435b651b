import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useActions, useAppState } from '@/hooks/useAppStore';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { minHeight, radius, spacing } from '@/theme/tokens';

import { FEEDBACK_TIMEOUT_MS } from '../FeedbackAnnouncer';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** Shows the toast and the Undo offer while its screen is focused. */
export function FeedbackBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { undoChange, dismissToast } = useActions();
  const runSaveAction = useSaveAction({ isRepeatable: true });
  const toast = useAppState((state) => (isFocused ? state.toast : null));
  const undoOffer = useAppState((state) => (isFocused ? state.undoOffer : null));
  const isError = toast?.tone === 'error';

  // A form has no feedback bar, so its save error has no timeout.
  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(dismissToast, FEEDBACK_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return (
    <>
      {toast && (
        <View accessible role="alert" style={[styles.bar, isError && styles.errorBar]}>
          <Text weight="medium" color={isError ? 'onDangerFill' : 'card'} style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
      {undoOffer && (
        <View style={styles.bar}>
          <Text color="card" numberOfLines={3} style={styles.message}>
            {undoOffer.message}
          </Text>
          <TextButton
            label={t('common.undo')}
            color="card"
            onPress={() => runSaveAction(undoChange)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minHeight.button,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  errorBar: { backgroundColor: colors.dangerFill },
  message: { flex: 1, marginVertical: spacing.lg },
}));
