import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

/** Permissions that Arzi does not use, by the template or library that declares them. */
const UNUSED_PERMISSIONS = {
  'expo-template': ['android.permission.SYSTEM_ALERT_WINDOW'],
  'expo-file-system': ['android.permission.READ_EXTERNAL_STORAGE'],
  // Its DETECT_SCREEN_CAPTURE must stay: on Android 14+, the module registers a callback at launch.
  'expo-screen-capture': ['android.permission.READ_MEDIA_IMAGES'],
  netinfo: ['android.permission.ACCESS_WIFI_STATE'],
  // The remaining three are Maven libraries that expo-notifications depends on.
  'firebase-messaging': [
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  installreferrer: ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ShortcutBadger: [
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
    'com.vivo.notification.permission.BADGE_ICON',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

/** Google Play infers these from CAMERA and RECORD_AUDIO, and hides the app from devices without them. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

/** expo-image-picker requires WRITE_EXTERNAL_STORAGE for the camera up to Android 9. */
const STORAGE_MAX_SDK_VERSION = '28';

const withNarrowedManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, { 'android:maxSdkVersion': STORAGE_MAX_SDK_VERSION });
      }
    }
    return manifestConfig;
  });

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** Must precede the libraries' plugins: the mods of an earlier plugin run later. */
const withMinimalPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, Object.values(UNUSED_PERMISSIONS).flat()],
    withNarrowedManifest,
    withoutPushEntitlement,
  ]);

export default withMinimalPermissions;
