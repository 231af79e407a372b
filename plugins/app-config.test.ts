import { existsSync } from 'node:fs';

import { COLORS } from '@/constants/theme';

import { runExpo, UNREACHABLE_PACK_URL } from '../tools/expo-cli';

let config;

function readAndroidManifest() {
  return config._internal.modResults.android.manifest.manifest;
}

function readInfoPlist() {
  return config._internal.modResults.ios.infoPlist;
}

beforeAll(async () => {
  config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
});

it('explains the microphone and asks iOS for nothing else', () => {
  const usageKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSMicrophoneUsageDescription']);
  expect(readInfoPlist().NSMicrophoneUsageDescription).toContain('stay on this device');
});

it('requests only the Android permissions that the app uses', () => {
  const names = readAndroidManifest()
    ['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(names.sort()).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE']);
});

it('declares no background audio', () => {
  expect(readInfoPlist().UIBackgroundModes).toBeUndefined();
  expect(readAndroidManifest().application[0].service ?? []).toEqual([]);
});

it('turns off Android backup and device transfer', () => {
  expect(readAndroidManifest().application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it('is portrait on phones, supports tablets and follows the system appearance', () => {
  expect(readInfoPlist().UISupportedInterfaceOrientations).not.toContainEqual(
    expect.stringContaining('Landscape'),
  );
  expect(config.ios.supportsTablet).toBe(true);
  expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
});

it('uses the colors of the theme', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  expect(splash.backgroundColor).toBe(COLORS.light.page);
  expect(splash.dark.backgroundColor).toBe(COLORS.dark.page);
  expect(config.android.adaptiveIcon.backgroundColor).toBe(COLORS.light['hero-start']);
});

it('refers only to images that exist', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

describe('a release build', () => {
  it.each(['', 'http://packs.invalid', 'packs.invalid'])(
    'fails with pack URL "%s"',
    async (packUrl) => {
      const result = runExpo(['export', '--platform', 'ios', '--output-dir', '.cache/refused'], {
        EXPO_PUBLIC_PACK_URL: packUrl,
        NODE_ENV: '',
      });
      await expect(result).rejects.toThrow('requires an https:// URL in EXPO_PUBLIC_PACK_URL');
    },
  );

  it('accepts an HTTPS pack URL', async () => {
    const environment = { EXPO_PUBLIC_PACK_URL: UNREACHABLE_PACK_URL, NODE_ENV: 'production' };
    await expect(runExpo(['config', '--json'], environment)).resolves.toContain('Fivefinch');
  });
});
