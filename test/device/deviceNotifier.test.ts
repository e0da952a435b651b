import './mockNotifierModules';

import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceNotifier } from '@/device/deviceNotifier';

const FIRE_AT = new Date('2027-12-31T18:30');

function scheduleNotification(id, notifier = createDeviceNotifier()) {
  return notifier.schedule(id, 'Clean gutters', 'Due today', FIRE_AT);
}

function getScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier);
});

it('shows notifications while the app is in the foreground', async () => {
  createDeviceNotifier();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('schedule', () => {
  it('resolves to the id that it passes as the identifier', async () => {
    expect(await scheduleNotification('due:gutters')).toBe('due:gutters');
  });

  it('passes the text with the default sound', async () => {
    await scheduleNotification('due:gutters');

    expect(getScheduledRequest().content).toMatchObject({
      title: 'Clean gutters',
      body: 'Due today',
      sound: true,
    });
  });

  it.each(['due:gutters', 'advanceNotice:gutters'])(
    'gives %s a "Mark done" action that opens the app',
    async (id) => {
      await scheduleNotification(id);

      expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
        getScheduledRequest().content.categoryIdentifier,
        [
          {
            identifier: 'markDone',
            buttonTitle: 'Mark done',
            options: { opensAppToForeground: true },
          },
        ],
      );
    },
  );

  it.each(['iou:loan', 'followUp:2027-03-08'])('gives %s no action', async (id) => {
    await scheduleNotification(id);

    expect(getScheduledRequest().content).not.toHaveProperty('categoryIdentifier');
  });

  it('registers the category once for concurrent calls', async () => {
    const notifier = createDeviceNotifier();

    await Promise.all(['due:gutters', 'due:tyres'].map((id) => scheduleNotification(id, notifier)));

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
  });

  it('retries a failed registration at the next call', async () => {
    const notifier = createDeviceNotifier();
    Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Call failed'));
    await expect(scheduleNotification('due:gutters', notifier)).rejects.toThrow('Call failed');

    await scheduleNotification('due:gutters', notifier);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
  });

  if (Platform.OS === 'ios') {
    it('uses a calendar trigger with a 1-based month and no time zone', async () => {
      await scheduleNotification('due:gutters');

      expect(getScheduledRequest().trigger).toEqual({
        type: 'calendar',
        year: 2027,
        month: 12,
        day: 31,
        hour: 18,
        minute: 30,
      });
    });

    it('creates no channel', async () => {
      await scheduleNotification('due:gutters');

      expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    });
  } else {
    it('uses a date trigger with the channel id', async () => {
      await scheduleNotification('due:gutters');

      expect(getScheduledRequest().trigger).toEqual({
        type: 'date',
        date: FIRE_AT,
        channelId: 'dueDates',
      });
    });

    it('creates the channel with high importance', async () => {
      await scheduleNotification('due:gutters');

      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        'dueDates',
        expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
      );
    });
  }
});

describe('listPending', () => {
  it('returns a notification as it was scheduled, without reading its trigger', async () => {
    await scheduleNotification('due:gutters');
    const request = JSON.parse(JSON.stringify({ ...getScheduledRequest(), trigger: null }));
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

    expect(await createDeviceNotifier().listPending()).toEqual([
      { id: 'due:gutters', title: 'Clean gutters', body: 'Due today', fireAt: FIRE_AT },
    ]);
  });

  it('lists a request with empty content, so that reconciliation can cancel it', async () => {
    const request = { identifier: 'unknown', content: { title: null, body: null } };
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

    expect(await createDeviceNotifier().listPending()).toEqual([
      { id: 'unknown', title: '', body: '', fireAt: new Date(0) },
    ]);
  });
});

it('cancels one notification by its id', async () => {
  await createDeviceNotifier().cancel('due:gutters');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('due:gutters');
});

describe('cancelAll', () => {
  beforeEach(() => createDeviceNotifier().cancelAll());

  it('cancels the pending notifications', () => {
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  });

  it('dismisses the delivered notifications', () => {
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

it('opens the system settings of the app', async () => {
  await createDeviceNotifier().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
