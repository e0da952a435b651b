jest.mock('expo-notifications');

// Jest imports a module to derive its mock. That import fails in Expo Go, which jest-expo emulates,
// and needs two Android modules that jest-expo lacks.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
globalThis.expo.modules.ExpoNotificationChannelManager = {};
globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};

// MMKV is in-memory under Jest, but still imports its native module.
jest.mock('react-native-nitro-modules', () => ({}));
