import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.engawa';
const BRAND_COLOR = '#1A2E59';

const PERMISSION_TEXTS = {
  en: {
    NSMicrophoneUsageDescription:
      'Engawa uses the microphone so that friends in the same space can hear you.',
    NSPhotoLibraryUsageDescription:
      'Engawa uses the photo you choose as your profile picture.',
    NSLocalNetworkUsageDescription:
      'Engawa connects calls directly to friends on the same network.',
  },
  ja: {
    NSMicrophoneUsageDescription:
      '同じスペースにいるフレンドに声を届けるために、マイクを使用します。',
    NSPhotoLibraryUsageDescription:
      '選んだ写真をプロフィール画像として使用します。',
    NSLocalNetworkUsageDescription:
      '同じネットワークにいるフレンドと通話を直接つなぐために使用します。',
  },
};

/** Declared by the template or by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // A reboot ends the call, so its phase notifications must not be restored.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts, from ShortcutBadger in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Google's iOS SDK returns to the app through the reversed client ID. */
function getGoogleSignInPlugins(): [string, object][] {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** `assetsDirectory` is relative to the Expo root that loads the config. */
export function createExpoConfig(assetsDirectory: string): ExpoConfig {
  const getIconPath = (name: string) => `${assetsDirectory}/icons/${name}.png`;
  return {
    name: 'Engawa',
    slug: 'engawa',
    scheme: 'engawa',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getIconPath('app'),
    locales: {
      en: { ios: PERMISSION_TEXTS.en },
      ja: { ios: PERMISSION_TEXTS.ja },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_TEXTS.en, UIBackgroundModes: ['audio'] },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would copy the Auth session in AsyncStorage to other devices.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getIconPath('adaptive-foreground'),
        monochromeImage: getIconPath('adaptive-monochrome'),
        backgroundColor: BRAND_COLOR,
      },
      // Without it, Android 12 and later may delay a phase notification.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      'expo-apple-authentication',
      // The option adds an Android media service; iOS has UIBackgroundModes above.
      ['expo-audio', { enableBackgroundPlayback: false }],
      ['expo-image-picker', { cameraPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'ja'] }],
      [
        'expo-notifications',
        { icon: getIconPath('notification'), color: BRAND_COLOR },
      ],
      [
        'expo-splash-screen',
        {
          image: getIconPath('splash'),
          imageWidth: 120,
          backgroundColor: '#E4DAD0',
          dark: { image: getIconPath('splash'), backgroundColor: '#2A2521' },
        },
      ],
      '@react-native-community/datetimepicker',
      ...getGoogleSignInPlugins(),
    ],
  };
}

export default createExpoConfig('./assets');
