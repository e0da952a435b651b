import { useCallback, useRef } from 'react';

import { playSuccessHaptic } from '@/services/haptics';

import { useAppStore } from './useAppStore';
import { useTranslation } from './useTranslation';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface SaveFeedback {
  /** Offers Undo with this message. */
  undoMessage?: string;
  hasHaptic?: boolean;
  /** The record whose checkbox is checked for the duration of the Undo offer. */
  completedId?: string;
}

interface Options {
  /** Disables the double-tap guard, for a control whose every change must be saved. */
  isRepeatable?: boolean;
}

/**
 * Returns the function through which every form and one-tap control runs a store action. It shows
 * the save error if the action throws, ignores a double tap, and returns whether the action ran.
 */
export function useSaveAction({ isRepeatable = false }: Options = {}) {
  const { t } = useTranslation();
  const store = useAppStore();
  const lastSaveTimeRef = useRef(-Infinity);

  return useCallback(
    (action: () => void, { undoMessage, hasHaptic, completedId }: SaveFeedback = {}): boolean => {
      const isDoubleTap = performance.now() - lastSaveTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
      if (isDoubleTap && !isRepeatable) return false;

      const previousData = store.getState().data;
      try {
        action();
      } catch {
        store.actions.showToast({ message: t('common.saveFailed'), tone: 'error' });
        return false;
      }

      lastSaveTimeRef.current = performance.now();
      store.actions.dismissToast();
      if (undoMessage) store.actions.offerUndo({ message: undoMessage, previousData, completedId });
      if (hasHaptic) playSuccessHaptic();
      return true;
    },
    [isRepeatable, store, t],
  );
}
