import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useActions, useAppState } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

const FEEDBACK_TIMEOUT_MS = 6000;

/** Announces `message`, starts the timeout, and returns the function that cancels the timeout. */
function startFeedback(message: string, onTimeout: () => void): () => void {
  AccessibilityInfo.announceForAccessibility(message);
  const timeout = setTimeout(onTimeout, FEEDBACK_TIMEOUT_MS);
  return () => clearTimeout(timeout);
}

/** Announces each Undo offer and toast to screen readers, and ends it after the timeout. */
export function FeedbackTimeouts() {
  const { t } = useTranslation();
  const { endUndoOffer, dismissToast } = useActions();
  const undoOffer = useAppState((state) => state.undoOffer);
  const toast = useAppState((state) => state.toast);

  useEffect(() => {
    if (!undoOffer) return;
    return startFeedback(t('common.undoAvailable', { message: undoOffer.message }), endUndoOffer);
  }, [undoOffer, endUndoOffer, t]);

  useEffect(() => {
    if (!toast) return;
    return startFeedback(toast.message, dismissToast);
  }, [toast, dismissToast]);

  return null;
}
