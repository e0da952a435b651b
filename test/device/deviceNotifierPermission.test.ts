import './mockNotifierModules';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createDeviceNotifier } from '@/device/deviceNotifier';

jest.mock('react-native-mmkv');

const { AndroidImportance, IosAuthorizationStatus } = Notifications;

/** Returns the status that a newly launched app derives from `permissions`. */
function getPermissionStatus(permissions) {
  Notifications.getPermissionsAsync.mockResolvedValue(permissions);
  return createDeviceNotifier().getPermissionStatus();
}

function requestPermission(resultingPermissions) {
  Notifications.getPermissionsAsync.mockResolvedValue(resultingPermissions);
  return createDeviceNotifier().requestPermission();
}

beforeEach(() => {
  jest.clearAllMocks();
  // The notifiers of one test share an instance, as successive launches share its file.
  createMMKV.mockReturnValue(jest.requireActual('react-native-mmkv').createMMKV());
});

if (Platform.OS === 'ios') {
  const createPermissions = (statusName) => ({
    ios: { status: IosAuthorizationStatus[statusName] },
  });

  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps ios.status %s to %s', async (statusName, expectedStatus) => {
    expect(await getPermissionStatus(createPermissions(statusName))).toBe(expectedStatus);
  });

  it('requests alerts and sounds', async () => {
    await requestPermission(createPermissions('AUTHORIZED'));

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('resolves a refused request to denied', async () => {
    expect(await requestPermission(createPermissions('DENIED'))).toBe('denied');
  });

  it('ignores the prompt flag, which a backup can copy to a new phone', async () => {
    await requestPermission(createPermissions('AUTHORIZED'));

    expect(await getPermissionStatus(createPermissions('NOT_DETERMINED'))).toBe('undetermined');
  });
} else {
  const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
  const NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true };

  it('is undetermined before the first prompt', async () => {
    expect(await getPermissionStatus(NOT_GRANTED)).toBe('undetermined');
  });

  it('is denied before the first prompt if the system cannot prompt', async () => {
    expect(await getPermissionStatus({ ...NOT_GRANTED, canAskAgain: false })).toBe('denied');
  });

  it.each([
    ['granted', GRANTED],
    ['denied', NOT_GRANTED],
  ])('resolves a request to %s', async (expectedStatus, permissions) => {
    expect(await requestPermission(permissions)).toBe(expectedStatus);
  });

  it('stays denied at the next launch after one refusal', async () => {
    await requestPermission(NOT_GRANTED);

    expect(await getPermissionStatus(NOT_GRANTED)).toBe('denied');
  });

  it('is denied if notifications are switched off while granted is true', async () => {
    expect(await getPermissionStatus({ ...GRANTED, status: 'denied' })).toBe('denied');
  });

  it('is denied if the channel is switched off', async () => {
    const channel = { importance: AndroidImportance.NONE };
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce(channel);

    expect(await getPermissionStatus(GRANTED)).toBe('denied');
  });

  it('creates the channel before it prompts', async () => {
    await requestPermission(GRANTED);

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });
}
