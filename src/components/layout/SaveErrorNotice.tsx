import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions, useAppState } from '@/hooks/useAppStore';
import { inset, spacing } from '@/theme/tokens';

import { Notice } from '../Notice';

/** Shows a failed save inside an editor or sheet, where the keyboard cannot cover it. */
export function SaveErrorNotice() {
  const { dismissToast } = useActions();
  const toast = useAppState((state) => state.toast);

  // An error belongs to one screen, so none carries into or out of this form.
  useEffect(() => {
    dismissToast();
    return dismissToast;
  }, [dismissToast]);

  if (toast?.tone !== 'error') return null;
  return (
    <View style={styles.container}>
      <Notice tone="error" icon="alert-circle-outline" title={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: inset.page, paddingVertical: spacing.xs },
});
