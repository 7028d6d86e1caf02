import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pickBy } from 'es-toolkit';
import configPlugins from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { afterAll, expect, test } from 'vitest';
import { rootDirectory, runExpo } from '../scripts/expo-cli.ts';

const { Manifest, Scheme } = configPlugins.AndroidConfig;

// Prebuild writes into its project, so it runs on a copy that leaves a developer's native directories alone.
const projectDirectory = await mkdtemp(join(tmpdir(), 'trade-service-prebuild-'));
afterAll(() => rm(projectDirectory, { recursive: true }));
for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
  await cp(join(rootDirectory, 'apps/mobile', name), join(projectDirectory, name), { recursive: true });
}
await symlink(join(rootDirectory, 'node_modules'), join(projectDirectory, 'node_modules'));
await runExpo(relative(rootDirectory, projectDirectory), ['prebuild', '--no-install'], {
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'example.apps.googleusercontent.com',
});

const infoPlistText = await readFile(join(projectDirectory, 'ios/TradeService/Info.plist'), 'utf8');
const infoPlist = parsePlist(infoPlistText) as Record<string, unknown>;
const manifestPath = join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
const androidManifest = await Manifest.readAndroidManifestAsync(manifestPath);

test('iOS asks for the camera, contacts, location and photos, each with its reason', () => {
  // expo-dev-launcher removes the local network key from a release build.
  const { NSLocalNetworkUsageDescription, ...reasons } = pickBy(infoPlist, (_value, key) =>
    key.includes('UsageDescription'),
  );

  expect(reasons).toEqual({
    NSCameraUsageDescription: 'Take photos of your jobs and scan receipts.',
    NSContactsUsageDescription: 'Choose contacts to add as clients. Only the ones you pick are saved.',
    NSLocationWhenInUseUsageDescription: "Show your client where you are while you're on the way to them.",
    NSLocationTemporaryUsageDescriptionDictionary: {
      ExpoLocationFullAccuracy: "Show your client exactly where you are while you're on the way to them.",
    },
    NSPhotoLibraryUsageDescription: 'Choose photos for your jobs, receipts, forms, website and logo.',
  });
});

test('iOS runs in the background for location only', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('Android declares only the permissions that docs/phone.md gives a reason for', () => {
  const names = (androidManifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(names).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android downloads the text recognition model with the app', () => {
  const application = Manifest.getMainApplicationOrThrow(androidManifest);

  expect(application['meta-data']?.map(({ $ }) => $)).toContainEqual({
    'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
    'android:value': 'ocr',
    'tools:replace': 'android:value',
  });
});

test('iOS opens tradeservice:// links', () => {
  expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: ['tradeservice', 'au.tradeservice.app'] });
});

test('Android opens tradeservice:// links', () => {
  expect(Scheme.getSchemesFromManifest(androidManifest)).toContain('tradeservice');
});
