import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { air } from '../support/bluetooth';
import { published } from '../support/catalogue';
import { openPlayer, phoneUnderTest, press, tap } from '../support/phoneApp';
import { A_SECTION_REPEAT } from '../support/pieces';

const phone = phoneUnderTest();
beforeAll(() => published(phone.server, 'repeat.musicxml', A_SECTION_REPEAT, { title: 'Repeat' }), 240_000);

const untilStatus = (text) => waitFor(() => expect(screen.getByTestId('input-status')).toHaveTextContent(text));

test('a Bluetooth piano is allowed, found, played, missed, and remembered at the next launch', async () => {
  AppState.currentState = 'active';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  const isAllowed = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const piano = air.add('FP-30X');
  air.state = 'off';

  await phone.launch();
  await openPlayer('Repeat');
  await tap('player-options');
  await tap('input-midi');
  await untilStatus(/Bluetooth is not allowed.*Nearby devices/);
  isAllowed.mockResolvedValue(true);
  await press('Retry');
  await untilStatus(/Bluetooth is off/);
  await act(() => air.setState('on'));
  await press('Connect to FP-30X');
  await untilStatus('Connected: FP-30X');

  await tap('player-options-done');
  await tap('hand-right');
  await tap('play-along');
  await act(() => piano.send(0x80, 0x80, 0x90, 60, 80));
  await waitFor(() => expect(screen.getByTestId('hit-count')).toHaveTextContent('1'));
  await act(() => piano.switchTo(false));
  await screen.findByText('FP-30X is out of reach or switched off.');

  await screen.unmount();
  air.reset();
  const again = air.add('FP-30X');
  await phone.launch();
  await openPlayer('Repeat');
  await waitFor(() => expect(again.isNotifying).toBe(true));
  expect([PermissionsAndroid.requestMultiple.mock.calls.length, air.scans]).toEqual([2, 0]);
});
