/** Downloads, Save PDF and Print on the phone's code paths. */
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { signInMember } from '../support/accounts';
import { published } from '../support/catalogue';
import { pageContents, SIX_PAGES } from '../support/pdf';
import { phoneUnderTest, press, tap, type } from '../support/phoneApp';

const phone = phoneUnderTest();
const { dirs, writeFile } = BlobUtil.fs;
const folders = () => readdirSync(`${dirs.DocumentDir}/downloads`);
const pagesAt = (url) => pageContents(readFileSync(fileURLToPath(url)));

beforeAll(async () => {
  await published(phone.server, 'six.musicxml', SIX_PAGES, { title: 'Étude #1: 100%', vip: 'true' });
  const { token, call } = await signInMember(phone.server);
  const { id, email, entitlement } = (await call('GET', '/me')).body;
  SecureStore.items.set(
    'account.1',
    JSON.stringify({ token, user: { id, email }, entitlement, checkedAt: Date.now() }),
  );
}, 120_000);
afterAll(() => rmSync(dirname(dirs.CacheDir), { recursive: true }));

async function openDetail() {
  const app = await phone.launch();
  await press(/^Étude/);
  return app;
}

async function sendPages(button, range) {
  await tap('open-save-pdf');
  await type('page-range', range);
  await tap(button);
}

test('acceptance check 7: "2-4,6" of six pages writes a PDF of four, and opens the Share sheet', async () => {
  await openDetail();
  await sendPages('save-pdf', '2-4,6');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [[{ url, ...options }]] = Share.open.mock.calls;
  expect(options).toEqual({ type: 'application/pdf', failOnCancel: false });
  expect(fileURLToPath(url)).toBe(`${dirs.CacheDir}/pdf/Étude #1 100%.pdf`);
  expect(await pagesAt(url)).toHaveLength(4);
});

test('Print opens the system dialog; closing it is no error, and a failure is shown', async () => {
  await openDetail();
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await sendPages('print-pdf', '1');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByTestId('print-pdf')).toBeEnabled());
  expect(await pagesAt(printAsync.mock.calls[0][0].uri)).toHaveLength(1);
  expect(screen.queryByText(/couldn't be made/)).toBeNull();

  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await tap('print-pdf');
  await screen.findByText(/couldn't be made/);
});

test('a full disk leaves no folder', async () => {
  await openDetail();
  const write = writeFile.getMockImplementation();
  writeFile.mockImplementationOnce(write).mockRejectedValueOnce(new Error('ENOSPC'));
  await tap('download');
  await screen.findByText(/no room on this device/);
  await waitFor(() => expect(folders()).toEqual([]));
});

test('acceptance check 12: a download opens and saves with no server, also after an update moves the folder', async () => {
  const first = await openDetail();
  await tap('download');
  await screen.findByLabelText(/^Downloaded/);
  await first.unmount();
  await phone.server.stop();

  renameSync(dirs.DocumentDir, (dirs.DocumentDir += '-moved'));
  const halfWritten = `${dirs.DocumentDir}/downloads/killed_1`;
  mkdirSync(halfWritten);
  writeFileSync(`${halfWritten}/download.json`, '');
  Share.open.mockClear();

  await openDetail();
  const { source } = (await screen.findByLabelText('The opening measures')).props;
  expect(readFileSync(fileURLToPath(source)).toString('latin1', 8, 12)).toBe('WEBP');
  await waitFor(() => expect(existsSync(halfWritten)).toBe(false));
  await sendPages('save-pdf', '5-6');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  expect(await pagesAt(Share.open.mock.calls[0][0].url)).toHaveLength(2);
});
