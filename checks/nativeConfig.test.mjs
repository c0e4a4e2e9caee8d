import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

const config = JSON.parse(execSync('npx expo config --type introspect --json', { encoding: 'utf8' }));
const { entitlements, infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function getAndroidPermissions(isBlocked) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('both platforms have the app’s name and identifier', () => {
  assert.deepEqual(
    [infoPlist.CFBundleDisplayName, config.ios.bundleIdentifier, config.android.package],
    ['Tenmoon', 'app.tenmoon.diary', 'app.tenmoon.diary'],
  );
});

test('every icon and both splash images exist', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const paths = [config.icon, foregroundImage, monochromeImage, splash.image, splash.dark.image];
  assert.deepEqual(paths.map(existsSync), [true, true, true, true, true]);
});

test('the app follows the system theme', () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
});

test('iOS asks only for the camera and the photo library, in the app’s own words', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(descriptions.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, text] of descriptions) assert.match(text, /^Tenmoon .* your diary/);
});

test('iOS has both permission texts in Japanese', () => {
  assert.deepEqual(Object.keys(config.locales.ja.ios), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the system’s settings offer both languages', () => {
  assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'ja']);
});

test('iOS allows no unencrypted internet connection', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('Android requests only the permissions in use', () => {
  // The image picker needs WRITE_EXTERNAL_STORAGE to open the camera on Android 9 and older.
  assert.deepEqual(getAndroidPermissions(false), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android blocks the unused permissions that libraries add', () => {
  assert.deepEqual(
    getAndroidPermissions(true).filter((name) => !name.includes('.')),
    ['ACCESS_WIFI_STATE', 'READ_APP_BADGE', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'],
  );
});

test('Android’s cloud backup is off', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('Android blocks the permission to receive push messages', () => {
  assert.ok(getAndroidPermissions(true).includes('com.google.android.c2dm.permission.RECEIVE'));
});

test('iOS has no push entitlement and no background mode', () => {
  assert.deepEqual([Object.keys(entitlements), infoPlist.UIBackgroundModes], [[], undefined]);
});

test('Android removes each component that starts Firebase or receives its messages', () => {
  const { provider, receiver, service } = manifest.application[0];
  const components = [...provider, ...receiver, ...service].map(({ $ }) => [
    $['android:name'].split('.').at(-1),
    $['tools:node'],
  ]);
  assert.deepEqual(components, [
    ['FirebaseInitProvider', 'remove'],
    ['FirebaseInstanceIdReceiver', 'remove'],
    ['FirebaseMessagingService', 'remove'],
    ['ExpoFirebaseMessagingService', 'remove'],
  ]);
});
