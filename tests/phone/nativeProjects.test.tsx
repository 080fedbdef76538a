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

test('iOS can explain why it asks for the microphone, Bluetooth and the local network', () => {
  const plist = read('ios/PianoSheetMusic/Info.plist');
  for (const key of [
    'NSMicrophoneUsageDescription',
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]) {
    expect(plist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>The app .+</string>`));
  }
});

test("Android asks only for what the app uses, whatever its libraries' manifests add", () => {
  const manifests = [
    'android/app/src/main/AndroidManifest.xml',
    ...['react-native-blob-util', 'expo-image', '@react-native-community/netinfo'].map(
      (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ),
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
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'RECORD_AUDIO',
    ]),
  );
});
