import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;

function readGeneratedFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function createRemovalPattern(permission) {
  return new RegExp(`<uses-permission android:name="${permission}"[^>]* tools:node="remove"`);
}

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'tallymate-prebuild-'));
  for (const path of ['app.json', 'package.json', 'index.ts', 'assets', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('generated Android project', () => {
  const readMainManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  it('removes the INTERNET permission from release builds', () => {
    expect(readGeneratedFile('android/app/src/release/AndroidManifest.xml')).toMatch(
      createRemovalPattern('android.permission.INTERNET'),
    );
  });

  it('keeps the INTERNET permission for development builds', () => {
    expect(readMainManifest()).toContain(
      '<uses-permission android:name="android.permission.INTERNET"/>',
    );
  });

  it('disables automatic backup', () => {
    expect(readMainManifest()).toContain('android:allowBackup="false"');
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s', (permission) => {
    expect(readMainManifest()).toMatch(createRemovalPattern(permission));
  });

  it('sets the accent colour of native controls', () => {
    expect(readGeneratedFile('android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
    expect(readGeneratedFile('android/app/src/main/res/values/colors.xml')).toContain(
      '<color name="colorAccent">#0A6B47</color>',
    );
  });
});

describe('generated iOS project', () => {
  const readPrivacyManifest = () => readGeneratedFile('ios/Tallymate/PrivacyInfo.xcprivacy');

  it('has no push entitlement', () => {
    expect(readGeneratedFile('ios/Tallymate/Tallymate.entitlements')).not.toContain(
      'aps-environment',
    );
  });

  it('writes debug information to a source map in release builds', () => {
    expect(readGeneratedFile('ios/Tallymate.xcodeproj/project.pbxproj')).toMatch(
      /SOURCEMAP_FILE = "[^"]+\.map";\s*};\s*name = Release;/,
    );
  });

  it('declares no tracking', () => {
    expect(readPrivacyManifest()).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('declares no collected data', () => {
    expect(readPrivacyManifest()).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });
});
