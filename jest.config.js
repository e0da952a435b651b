const LOGIC_DIRECTORIES = 'domain,storage,store,notifications,i18n';
const PLATFORM_DIRECTORIES = 'acceptance,screens,components,hooks,navigation,device,theme';

const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/{${PLATFORM_DIRECTORIES}}/**/*.test.{ts,tsx}`],
    setupFiles: ['<rootDir>/test/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.ts'],
    moduleNameMapper: {
      ...sourceAlias,
      // Metro loads gesture-handler's src/. Its compiled build has no usable worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list))',
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'logic',
      testMatch: [`<rootDir>/test/{${LOGIC_DIRECTORIES}}/**/*.test.ts`],
      moduleNameMapper: sourceAlias,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
  ],
};
