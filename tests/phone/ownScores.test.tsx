/** Adding scores on the phone's code paths: the pickers, the camera and "Open in". */
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  promises,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { phoneUnderTest, press, tap } from '../support/phoneApp';
import { blockPdf, blockPhoto, newOwner } from '../support/userScores';
import { expectSoon } from '../support/wait';

const phone = phoneUnderTest();
const { dirs } = BlobUtil.fs;
const PICKED = `${dirs.CacheDir}/picked files`;
/** Other apps' files, by their `content:` address. */
const provided = new Map();
let owner;

Object.assign(BlobUtil.fs, {
  mkdir: (path) => promises.mkdir(path, { recursive: true }),
  mv: promises.rename,
  cp: async (url, path) => copyFileSync(provided.get(url), path),
  stat: async (path) => ({ size: String((await promises.stat(path)).size) }),
});

/** Like React Native's, it reads a part that names a file, demands its type, and percent-encodes its name. */
class PhoneFormData extends FormData {
  append(field, part, ...rest) {
    if (!part.uri) return super.append(field, part, ...rest);
    if (!part.type) throw new Error('Binary FormData part needs a content-type header.');
    super.append(field, new Blob([readFileSync(fileURLToPath(part.uri))]), encodeURIComponent(part.name));
  }
}
// Node's own class is shared with the test files that run later in this process, so it must stay as it is.
globalThis.FormData = PhoneFormData;

function pickerCopy(name, content) {
  mkdirSync(PICKED, { recursive: true });
  writeFileSync(`${PICKED}/${name}`, content);
  return pathToFileURL(`${PICKED}/${name}`).href;
}

const androidVersion = jest.spyOn(Platform, 'Version', 'get');
const originals = async () => (await owner.list()).items.map((item) => item.originals.map(({ name }) => name));
const untilNothingWaits = () => expectSoon(() => readdirSync(`${dirs.DocumentDir}/uploads`)).toEqual([]);

async function openAddSheet() {
  await phone.launch();
  await fireEvent.press(await screen.findByLabelText('Library'));
  await tap('add-score');
}

beforeEach(async () => {
  androidVersion.mockReturnValue(34);
  owner = await newOwner(phone.server);
  const { id, email, entitlement } = (await owner.call('GET', '/me')).body;
  const login = { token: owner.token, user: { id, email }, entitlement, checkedAt: Date.now() };
  SecureStore.items.set('account.1', JSON.stringify(login));
});
afterAll(() => rmSync(dirname(dirs.CacheDir), { recursive: true }));

test('a file that another app opens, at launch or later, is added; one that cannot be read says so', async () => {
  const [first, second] = ['content://docs/primary%3AMusic%2FNocturne.pdf', 'content://mail/7?user=1'];
  provided.set(first, fileURLToPath(pickerCopy('1', await blockPdf(1))));
  provided.set(second, fileURLToPath(pickerCopy('2', await blockPdf(2))));
  Linking.getInitialURL.mockResolvedValue(first);
  await phone.launch();
  await screen.findByLabelText(/^Nocturne\. Your score/);

  const open = (url) => act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await open(second);
  await open(`file://${dirs.DocumentDir}/SQLite/library-guest.db`);
  await expectSoon(originals).toEqual([[expect.stringMatching(/^Score/)], ['Nocturne.pdf']]);
  await untilNothingWaits();
  await open('content://gone/1');
  await screen.findByText(/That file couldn't be opened/);
  rmSync(PICKED, { recursive: true });
});

test('a picked PDF is sent under its name, leaves no copy but its download, and can be taken out again', async () => {
  const pdf = await blockPdf(2);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickerCopy('a1.pdf', pdf), name: 'Étude 100%.pdf' }] });
  await openAddSheet();
  await tap('add-files');
  await press(/^Étude 100%\. Your score$/);
  await screen.findByLabelText(/^Downloaded/);
  await untilNothingWaits();
  expect(readdirSync(PICKED)).toEqual([]);
  await waitFor(() =>
    expect(JSON.stringify(screen.getByLabelText('The first page').props.source)).toContain('file://'),
  );
  expect(screen.getByLabelText('The first page').props.cachePolicy).toBe('memory');

  await tap('own-originals');
  await tap('original-file');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const shared = fileURLToPath(Share.open.mock.calls[0][0].url);
  expect(shared).toMatch(/\/Étude 100%\.pdf$/);
  expect(readFileSync(shared).equals(pdf)).toBe(true);

  const [{ id }] = (await owner.list()).items;
  await press('Done');
  await tap('own-delete');
  await tap('confirm-delete-score');
  await expectSoon(() => readdirSync(`${dirs.DocumentDir}/downloads`).filter((name) => name.includes(id))).toEqual([]);
  await expectSoon(() => existsSync(shared)).toBe(false);
});

test('photos are asked for as JPEG, and keep the order in which they were tapped', async () => {
  // As on Android, the name and size are those of the photo before it was converted.
  const asset = async (number) => ({
    uri: pickerCopy(`${number}.jpeg`, await blockPhoto(number)),
    fileName: `IMG_${number}.HEIC`,
    fileSize: 1e9,
  });
  launchImageLibraryAsync.mockResolvedValue({ assets: [await asset(2), await asset(1)] });
  await openAddSheet();
  await tap('add-photos');
  await expectSoon(originals).toEqual([['IMG_2.jpeg', 'IMG_1.jpeg']]);
  const [[options]] = launchImageLibraryAsync.mock.calls;
  expect(options).toMatchObject({ preferredAssetRepresentationMode: 'compatible', orderedSelection: true });
  expect(options.quality).toBeLessThan(1);
  await untilNothingWaits();
});

test('a refused camera leads to Settings, a closed one adds nothing, and a discarded page is deleted', async () => {
  await openAddSheet();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  await tap('add-camera');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  launchCameraAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets: [{ uri: pickerCopy('shot.jpg', await blockPhoto(1)), fileName: null }] });
  await tap('add-camera');
  await tap('add-camera');
  await screen.findByText('1 page photographed');
  await press('Cancel');
  await press('Discard');
  await expectSoon(() => readdirSync(PICKED)).toEqual([]);
  expect(await originals()).toEqual([]);
});

test('Android 9 is not offered the camera, for which it would demand the storage permission', async () => {
  androidVersion.mockReturnValue(28);
  await openAddSheet();
  await screen.findByTestId('add-photos');
  expect(screen.queryByTestId('add-camera')).toBeNull();
});
