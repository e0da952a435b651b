const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

/** Removes network access from Android release builds. Debug builds need it to reach Metro. */
module.exports = function withoutReleaseInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
