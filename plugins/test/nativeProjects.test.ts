import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { LANGUAGES } from '@arzi/core/language';
import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const REASON_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let projectDirectory;

async function runCommand(commandArguments) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...commandArguments], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}

function readProjectFile(filePath) {
  return readFile(path.join(projectDirectory, filePath), 'utf8');
}

function readAndroidXml(filePath) {
  return XML.readXMLAsync({ path: path.join(projectDirectory, 'android/app/src/main', filePath) });
}

function listAttributes(elements = []) {
  return elements.map((element) => element.$);
}

/** Gradle merges these into the app's manifest, along with those of Maven libraries. */
async function readLibraryManifests() {
  const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
  const manifestPaths = Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
}

function listReasonKeys(text) {
  return text.match(/\w+UsageDescription/g).sort();
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'arzi-prebuild-'));
  for (const name of ['package.json', 'app.config.ts']) {
    await copyFile(name, path.join(projectDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins', 'src']) {
    await symlink(path.resolve(name), path.join(projectDirectory, name), 'junction');
  }
  await runCommand(['expo', 'prebuild', projectDirectory, '--no-install']);
}, 600_000);

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('the app and its libraries together request only the permissions in use', async () => {
    const manifests = [
      await readAndroidXml('AndroidManifest.xml'),
      ...(await readLibraryManifests()),
    ];
    const declarations = manifests.flatMap(({ manifest }) =>
      listAttributes(manifest['uses-permission']),
    );
    const permissions = new Set(declarations.map((attributes) => attributes['android:name']));
    for (const attributes of declarations) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    }
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('storage access ends with Android 9, and no hardware feature is required', async () => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');
    expect(listAttributes(manifest['uses-permission'])).toContainEqual({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
    expect(listAttributes(manifest['uses-feature'])).toEqual(
      ['camera', 'camera.autofocus', 'microphone'].map((name) => ({
        'android:name': `android.hardware.${name}`,
        'android:required': 'false',
      })),
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await readAndroidXml('res/xml/data_extraction_rules.xml');
    expect(rules['data-extraction-rules'][section]).toEqual([
      {
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
          $: { domain, path: '.' },
        })),
      },
    ]);
  });

  test('cleartext traffic is off, and the back button reaches BackHandler', async () => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');
    const attributes = manifest.application[0].$;
    expect(attributes).not.toHaveProperty('android:usesCleartextTraffic');
    expect(attributes['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('the case database may grow to 50 MB', async () => {
    expect(await readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=50$/m,
    );
  });
});

// Expo generates no iOS project on Windows.
describe.skipIf(process.platform === 'win32')('iOS', () => {
  test('only the permissions in use are declared, without background modes or push', async () => {
    const infoPlist = await readProjectFile('ios/Arzi/Info.plist');
    expect(listReasonKeys(infoPlist)).toEqual(REASON_KEYS);
    expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
    expect(infoPlist).not.toContain('UIBackgroundModes');
    expect(await readProjectFile('ios/Arzi/Arzi.entitlements')).not.toContain('<key>');
  });

  test('each permission has a distinct reason in each language', async () => {
    const reasons = new Set();
    for (const language of LANGUAGES) {
      const strings = await readProjectFile(
        `ios/Arzi/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      expect(listReasonKeys(strings)).toEqual(REASON_KEYS);
      for (const [, reason] of strings.matchAll(/UsageDescription"? = "(.+)";/g))
        reasons.add(reason);
    }
    expect(reasons.size).toBe(REASON_KEYS.length * LANGUAGES.length);
  });

  test('cases are excluded from backup and file sharing, and cleartext traffic is off', async () => {
    const infoPlist = await readProjectFile('ios/Arzi/Info.plist');
    expect(infoPlist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(infoPlist).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  });
});
