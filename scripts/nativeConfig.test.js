import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { commandOf, inProject, outputOf, readJson } from './lib/project.js';

const ask = async (...args) => JSON.parse(await outputOf([...args, '--json']));
const autolinking = inProject('node_modules/expo/bin/autolinking');

async function linkedOn(platform) {
  const { modules } = await ask(
    autolinking,
    'resolve',
    '--platform',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = await ask(autolinking, 'react-native-config', '--platform', platform);
  return new Set([...modules.map((module) => module.packageName), ...Object.keys(dependencies)]);
}

const config = await ask(commandOf('expo'), 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;
const linked = { android: await linkedOn('android'), ios: await linkedOn('ios') };
const manifest = readJson(inProject('package.json'));

function permissionsOfLibrary(name) {
  const file = inProject('node_modules', name, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g)].map((match) => match[1]);
}

test('Android asks only for the permissions that docs/phone.md explains', () => {
  const asked = new Set([...linked.android].flatMap(permissionsOfLibrary));
  for (const { $: entry } of android.manifest.manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
    else asked.add(entry['android:name']);
  }

  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  const storage = android.manifest.manifest['uses-permission'].filter(({ $ }) =>
    /WRITE_EXT/.test($['android:name']),
  );
  assert.deepEqual(
    storage.map(({ $ }) => $['android:maxSdkVersion']),
    ['28'],
  );
});

test('iOS asks only for the camera and photos, each with a reason of our own', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  assert.deepEqual(reasons.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, reason] of reasons) assert.match(reason, /to add it to your inventory/);
  assert.deepEqual(ios.entitlements, {});
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('both platforms open our links and follow the system theme, and Android takes no backup', () => {
  const [application] = android.manifest.manifest.application;

  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('expirytracker'));
  assert.match(JSON.stringify(application.activity), /"android:scheme":"expirytracker"/);
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Automatic');
  assert.match(JSON.stringify(android.strings), /user_interface_style[^}]*},"_":"automatic"/);
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('every native module is linked although it is a development dependency', () => {
  const hasNativeCode = (name) =>
    ['android', 'ios'].every((folder) => existsSync(inProject('node_modules', name, folder)));
  const native = Object.keys(manifest.devDependencies).filter(
    (name) => hasNativeCode(name) && name !== 'jest-expo',
  );

  assert.ok(native.includes('expo-sqlite') && native.includes('react-native-screens'));
  for (const platform of ['android', 'ios']) {
    assert.deepEqual(
      native.filter((name) => !linked[platform].has(name)),
      [],
      `not linked on ${platform}`,
    );
  }
});

test("the app's version is the package's", () => {
  assert.equal(config.version, manifest.version);
});
