// Lets Expo load the TypeScript plugins in plugins/.
import 'tsx/cjs';

import { LANGUAGES } from '@arzi/core/language';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { validateApiUrl } from './src/config/apiUrl';
import { ios as permissionReasons } from './src/i18n/locales/en/native.json';

const APPLICATION_ID = 'app.arzi.rti';
const BRAND_COLOR = '#346556';

const config: ExpoConfig = {
  name: 'Arzi',
  slug: 'arzi',
  scheme: 'arzi',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./src/i18n/locales/${language}/native.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
  },
  plugins: [
    './plugins/withBackupExclusion.ts',
    './plugins/withMinimalPermissions.ts',
    './plugins/withStorageLimit.ts',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    // Its `microphonePermission: false` would block recording in the whole app.
    [
      'expo-image-picker',
      {
        cameraPermission: permissionReasons.NSCameraUsageDescription,
        photosPermission: permissionReasons.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: permissionReasons.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: permissionReasons.NSFaceIDUsageDescription }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#204036' },
      },
    ],
  ],
};

// A function, because Expo loads this module once, before it sets NODE_ENV and reads .env.
export default function getConfig(): ExpoConfig {
  // Native builds bundle with `expo export:embed`. The output of `expo export` is never shipped.
  const isRelease = process.env.NODE_ENV === 'production' && !process.argv.includes('export');
  validateApiUrl(process.env.EXPO_PUBLIC_API_URL, isRelease);
  return config;
}
