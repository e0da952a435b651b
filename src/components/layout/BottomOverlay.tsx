import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { inset, spacing } from '@/theme/tokens';

import { FeedbackBar } from './FeedbackBar';
import { TapThroughGuard } from './TapThroughGuard';

/** Positions the feedback bar at the bottom of its parent, with `children` above it. */
export function BottomOverlay({
  bottomInset = 0,
  children,
}: PropsWithChildren<{ bottomInset?: number }>) {
  return (
    <TapThroughGuard style={[styles.overlay, { bottom: inset.card + bottomInset }]}>
      {children}
      <FeedbackBar />
    </TapThroughGuard>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: inset.card,
    right: inset.card,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
