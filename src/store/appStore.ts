import { type ActionContext, createActionContext, type StoreServices } from './actionContext';
import { createStateStore, type StateStore } from './appState';
import { createCategoryActions } from './categoryActions';
import { createDataActions } from './dataActions';
import { createFeedbackActions } from './feedbackActions';
import { createIouActions } from './iouActions';
import { createMustActions } from './mustActions';
import { createNotificationActions } from './notificationActions';
import { createPersonActions } from './personActions';
import { createReminderActions } from './reminderActions';
import { createRotationActions } from './rotationActions';
import { createSettingsActions } from './settingsActions';
import { createShoutActions } from './shoutActions';

function createActions(context: ActionContext) {
  return {
    ...createCategoryActions(context),
    ...createFeedbackActions(context),
    ...createPersonActions(context),
    ...createReminderActions(context),
    ...createShoutActions(context),
    ...createRotationActions(context),
    ...createIouActions(context),
    ...createMustActions(context),
    ...createDataActions(context),
    ...createNotificationActions(context),
    ...createSettingsActions(context),
  };
}

export type Actions = ReturnType<typeof createActions>;
export type AppStore = StateStore & { actions: Actions };

/** Loads the stored data synchronously and returns the zustand store with its actions. */
export function createAppStore(services: StoreServices): AppStore {
  const store = createStateStore(services.storage);
  return { ...store, actions: createActions(createActionContext(store, services)) };
}
