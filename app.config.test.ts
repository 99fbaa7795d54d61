import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { LINK_SCHEME } from '@/domain/links';

/** Evaluates the config with every plugin applied, as `expo prebuild` does. */
function introspectConfig() {
  const output = execFileSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
      },
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('every referenced image exists', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
  expect(
    imagePaths.filter(
      (imagePath) => !existsSync(path.join(__dirname, imagePath)),
    ),
  ).toEqual([]);
});

describe('iOS', () => {
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  const schemes = infoPlist.CFBundleURLTypes.flatMap(
    (urlType) => urlType.CFBundleURLSchemes,
  );

  test('declares only the permissions that the app uses', () => {
    expect(usageKeys).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(usageKeys)('%s has an English and a Japanese text', (key) => {
    expect(infoPlist[key]).toBe(config.locales.en.ios[key]);
    expect(config.locales.ja.ios[key]).toMatch(/\p{Script=Hiragana}/u);
  });

  test('runs in the background for audio only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('has the Sign in with Apple entitlement', () => {
    expect(entitlements['com.apple.developer.applesignin']).toEqual([
      'Default',
    ]);
  });

  test('registers the link scheme', () => {
    expect(schemes).toContain(LINK_SCHEME);
  });

  test('registers the reversed Google client ID', () => {
    expect(schemes).toContain('com.googleusercontent.apps.123-abc');
  });
});

describe('Android', () => {
  const [application] = manifest.application;

  function getPermissionNames({ isBlocked }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('declares only the permissions that the app uses', () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('removes the camera, storage and overlay permissions that libraries declare', () => {
    expect(getPermissionNames({ isBlocked: true })).toEqual(
      expect.arrayContaining([
        'CAMERA',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('registers the link scheme', () => {
    const schemes = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme']);
    expect(schemes).toContain(LINK_SCHEME);
  });

  test('excludes app data from backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});
