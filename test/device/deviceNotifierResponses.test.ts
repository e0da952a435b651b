import './mockNotifierModules';

import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from '@/device/deviceNotifier';

const listener = jest.fn();
const subscription = { remove: jest.fn() };

function createResponse(actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) {
  return { actionIdentifier, notification: { request: { identifier: 'due:gutters' } } };
}

function subscribeToResponses(launchResponse = null) {
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  return createDeviceNotifier().subscribeToResponses(listener);
}

function emitResponse(response) {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.dismissNotificationAsync.mockResolvedValue();
});

it.each([
  [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
  ['markDone', 'markDone'],
])('delivers %s as the action %s', (actionIdentifier, action) => {
  subscribeToResponses();

  emitResponse(createResponse(actionIdentifier));

  expect(listener.mock.calls).toEqual([[{ notificationId: 'due:gutters', action }]]);
});

it('delivers the response that launched the app', () => {
  subscribeToResponses(createResponse());

  expect(listener.mock.calls).toEqual([[{ notificationId: 'due:gutters', action: 'open' }]]);
});

it('clears a delivered response', () => {
  subscribeToResponses(createResponse());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('dismisses the notification whose action is pressed', () => {
  subscribeToResponses();

  emitResponse(createResponse('markDone'));

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('due:gutters');
});

it('removes its subscription on unsubscribe', () => {
  const unsubscribe = subscribeToResponses();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
