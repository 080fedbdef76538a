/** The reader for pictures, and Perform, on the phone's code paths. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { DeviceEventEmitter } from 'react-native';
import { phoneUnderTest, press, tap } from '../support/phoneApp';
import { plainScore } from '../support/plainScore';
import { musicScan } from '../support/sheetMusic';
import { newOwner } from '../support/userScores';

const ANDROID_PAGE_DOWN = '93';
const phone = phoneUnderTest();
const pedal = () => act(() => DeviceEventEmitter.emit('onKeyPress', { key: ANDROID_PAGE_DOWN, repeat: false }));

test('a pedal turns from a scan into an engraved piece, with the screen awake and the token sent for pages', async () => {
  const owner = await newOwner(phone.server);
  const { id: userId, email, entitlement } = (await owner.call('GET', '/me')).body;
  const login = { token: owner.token, user: { id: userId, email }, entitlement, checkedAt: Date.now() };
  SecureStore.items.set('account.1', JSON.stringify(login));
  const { id } = (await owner.call('POST', '/collections', { name: 'Recital' })).body;
  for (const files of [{ 'Scan.pdf': await musicScan(1) }, { 'a.musicxml': plainScore({ title: 'Encore' }) }]) {
    await owner.call('PUT', `/collections/${id}/items/${(await owner.add(files)).id}`);
  }

  await phone.launch();
  await fireEvent.press(await screen.findByLabelText('Library'));
  await fireEvent.press(await screen.findByRole('tab', { name: 'Collections' }));
  await press(/^Recital/);
  await screen.findAllByText('Encore');
  await tap('perform');
  await tap('perform-start');
  expect((await screen.findByLabelText('Page 1 of 1')).props.source.headers).toEqual({
    authorization: `Bearer ${owner.token}`,
  });
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getByTestId('up-next')).toHaveTextContent('Next: Encore');
  await pedal();
  await waitFor(() => expect(screen.getByTestId('footer')).toHaveTextContent('Encore'));
  await screen.findByLabelText('Page 1 of 1');
});
