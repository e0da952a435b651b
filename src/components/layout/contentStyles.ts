import { StyleSheet } from 'react-native';

import { inset, spacing } from '@/theme/tokens';

/** Content styles for scroll containers. The bottom padding clears the add button and Undo bar. */
export const contentStyles = StyleSheet.create({
  page: { paddingHorizontal: inset.page, paddingBottom: 112 },
  tab: { paddingHorizontal: inset.card, paddingTop: spacing.xxs, paddingBottom: 144 },
  sheet: { paddingHorizontal: inset.page, paddingBottom: spacing.xs },
});
