import { createMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from '@/device/deviceStorage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

it('opens MMKV with recovery after a checksum failure', () => {
  createDeviceStorage();

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'tallymate',
    recoveryStrategy: 'recover-on-error',
  });
});

it('returns a stored value', () => {
  const storage = createDeviceStorage();

  storage.set('people', '[]');

  expect(storage.get('people')).toBe('[]');
});

it('ignores the removal of a missing key', () => {
  expect(() => createDeviceStorage().remove('journal')).not.toThrow();
});

it('throws if MMKV fails to remove an existing key', () => {
  createMMKV.mockReturnValueOnce({ remove: () => false, contains: () => true });

  expect(() => createDeviceStorage().remove('journal')).toThrow('key=journal');
});

it('leaves no key after clear', () => {
  const storage = createDeviceStorage();
  storage.set('people', '[]');

  storage.clear();

  expect(createMMKV.mock.results.at(-1).value.getAllKeys()).toEqual([]);
});
