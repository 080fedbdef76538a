import { Instrument } from './instrument';

const settled = () => new Promise((resolve) => setImmediate(resolve));

function rig(answer = (close) => close) {
  const close = jest.fn();
  const open = jest.fn(async (to) => answer(close, to));
  const instrument = new Instrument(open);
  return { instrument, open, close, status: () => instrument.getState().status };
}

test('a device is open only while somebody listens, and is shared', async () => {
  const { instrument, open, close, status } = rig();
  instrument.ask();
  await settled();
  expect(open).not.toHaveBeenCalled();

  const receivers = [jest.fn(), jest.fn()];
  const stops = receivers.map((receiver) => instrument.listen(receiver));
  await settled();
  stops[0]();
  await settled();
  open.mock.calls[0][0].onEvent('sound');
  expect(receivers.map(({ mock }) => mock.calls)).toEqual([[], [['sound']]]);
  expect([status(), open.mock.calls.length, close.mock.calls.length]).toEqual(['on', 1, 0]);
  stops[1]();
  await settled();
  expect([status(), close.mock.calls.length]).toEqual(['off', 1]);
});

test('a device that opens after its listener has left is closed again', async () => {
  let grant;
  const { instrument, close, status } = rig((opened) => new Promise((resolve) => (grant = () => resolve(opened))));
  const stop = instrument.listen(jest.fn());
  await settled();
  stop();
  grant();
  await settled();
  expect([status(), close.mock.calls.length]).toEqual(['off', 1]);
});

test('permission is asked for only when the user says so', async () => {
  const { instrument, status } = rig((close, { mayAsk }) => (mayAsk ? close : 'refused'));
  instrument.listen(jest.fn());
  await settled();
  expect(status()).toBe('refused');
  instrument.ask();
  await settled();
  expect(status()).toBe('on');
});

test('a device that throws or is lost is unavailable until the next try', async () => {
  const { instrument, open, close, status } = rig();
  open.mockRejectedValueOnce(new Error('busy'));
  instrument.listen(jest.fn());
  await settled();
  expect(status()).toBe('unavailable');
  instrument.ask();
  await settled();
  expect(status()).toBe('on');
  open.mock.calls[1][0].onLost();
  await settled();
  expect([status(), close.mock.calls.length]).toEqual(['unavailable', 1]);
});
