import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@arzi/core/language';

test('the native projects explain camera and microphone use in each language, without background audio', () => {
  const { ios, android, locales } = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  );
  const readReasons = (language) => JSON.parse(readFileSync(locales[language], 'utf8')).ios;
  for (const language of LANGUAGES) {
    expect(Object.keys(readReasons(language))).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  }
  expect(ios.infoPlist).toMatchObject(readReasons('en'));
  expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('audio');
  expect(android.permissions).toContain('android.permission.RECORD_AUDIO');
  expect(android.permissions.join()).not.toContain('FOREGROUND_SERVICE');
});
