import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useActions, useAppState } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

export const FEEDBACK_TIMEOUT_MS = 6000;

/** Announces each toast and Undo offer to screen readers, and ends the offer after the timeout. */
export function FeedbackAnnouncer() {
  const { t } = useTranslation();
  const { endUndoOffer } = useActions();
  const undoOffer = useAppState((state) => state.undoOffer);
  const toast = useAppState((state) => state.toast);

  useEffect(() => {
    if (!undoOffer) return;
    const { message } = undoOffer;
    AccessibilityInfo.announceForAccessibility(t('common.undoAvailable', { message }));
    const timeout = setTimeout(endUndoOffer, FEEDBACK_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [undoOffer, endUndoOffer, t]);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return null;
}
