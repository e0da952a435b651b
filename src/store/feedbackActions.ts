import type { ActionContext } from './actionContext';
import type { Toast, UndoOffer } from './appState';

export function createFeedbackActions({ store, commitChanges }: ActionContext) {
  return {
    offerUndo: (undoOffer: UndoOffer) => store.setState({ undoOffer }),
    endUndoOffer: () => store.setState({ undoOffer: null }),
    undoChange: () => {
      const { undoOffer } = store.getState();
      if (undoOffer) commitChanges(undoOffer.previousData);
    },
    showToast: (toast: Toast) => store.setState({ toast }),
    dismissToast: () => {
      if (store.getState().toast) store.setState({ toast: null });
    },
  };
}
