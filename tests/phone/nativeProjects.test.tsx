import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from '../../app.json';

const read = (path) => readFileSync(join(__dirname, '../..', path), 'utf8');
const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)].map(
    ([, name, rest]) => ({
      name,
      isBlocked: rest.includes('"remove"'),
    }),
  );

test('iOS can explain why it asks for the microphone, the camera, photos, Bluetooth and the local network', () => {
  const plist = read('ios/PianoSheetMusic/Info.plist');
  for (const key of [
    'NSMicrophoneUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]) {
    expect(plist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>The app .+</string>`));
  }
});

test("Android asks only for what the app uses, whatever its libraries' manifests add", () => {
  const manifests = [
    'android/app/src/main/AndroidManifest.xml',
    ...[
      'react-native-blob-util',
      'expo-image',
      'expo-image-picker',
      'expo-document-picker',
      '@react-native-community/netinfo',
    ].map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
  ];
  const all = manifests.flatMap((path) => permissionsIn(read(path)));
  const blocked = all.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  expect(blocked.map((name) => `android.permission.${name}`)).toEqual(expo.android.blockedPermissions);
  expect(new Set(all.map(({ name }) => name).filter((name) => !blocked.includes(name)))).toEqual(
    new Set([
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'RECORD_AUDIO',
    ]),
  );
});

test('both projects offer to open the kinds of file that app.json names', () => {
  const plist = read('ios/PianoSheetMusic/Info.plist');
  for (const type of expo.ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes) {
    expect(plist).toContain(`<string>${type}</string>`);
  }
  // The app moves the file that it is given, so that must be a copy.
  expect(plist).toMatch(/<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const types = [...manifest.matchAll(/android:mimeType="(.+?)"/g)].map(([, mimeType]) => ({ mimeType }));
  expect([{ scheme: 'content' }, ...types]).toEqual(expo.android.intentFilters[0].data);
});
