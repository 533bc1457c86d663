import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ROOT } from '../../host/cached';
import { runExpo } from '../../host/commands';

// A copy, so that a developer's own native projects in client/ are left alone.
const app = path.join(ROOT, '.cache', 'prebuild');
const read = (file) => readFileSync(path.join(app, file), 'utf8');
const readPlist = (file) => (plist.default ?? plist).parse(read(`ios/Shunlu/${file}`));

beforeAll(async () => {
  for (const part of ['app.json', 'package.json', 'assets', 'locales/native', 'plugins']) {
    cpSync(path.join(ROOT, 'client', part), path.join(app, part), { recursive: true });
  }
  await runExpo(app, ['prebuild', '--no-install']);
});
afterAll(() => rmSync(app, { recursive: true }));

it('asks Android for what guidance and the dashcam need, and no more', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/uses-permission android:name="android.permission.(\w+)"\/>/g),
  ];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(manifest).toContain('WebView.MetricsOptOut" android:value="true"');
  expect(read('android/app/src/main/res/values-b+zh+Hant/strings.xml')).toContain('順路');
});

it('asks iOS for the same, in both languages, with no entitlement', () => {
  const info = readPlist('Info.plist');
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    // Never asked for, but the App Store refuses an app that links expo-location without it.
    'NSMotionUsageDescription',
  ]);
  for (const key of reasons)
    expect(read('ios/Shunlu/Supporting/zh-Hant.lproj/InfoPlist.strings')).toContain(key);
  expect(info.UIBackgroundModes.sort()).toEqual(['audio', 'location']);
  expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(readPlist('Shunlu.entitlements')).toEqual({});
});

it.each(['android', 'apple'])('links our native module on %s', (platform) => {
  const words = ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform];
  const linked = execFileSync('npx', words, { cwd: path.join(ROOT, 'client'), encoding: 'utf8' });
  expect(linked).toContain('ShunluDeviceModule');
});
