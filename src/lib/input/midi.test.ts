import { MidiKeys, rangeOf, shiftToHold, sizeByName } from './midi';

const on = (key, velocity = 80, channel = 0) => [0x90 + channel, key, velocity];
const off = (key) => [0x80, key, 64];
const pedal = (value) => [0xb0, 64, value];
const told = (...messages) => {
  const keys = new MidiKeys();
  return messages.map((message) => keys.read(message).map(({ midi, down }) => (down ? midi : -midi)));
};

test('a key goes down with its velocity, and velocity 0 is a release', () => {
  expect(new MidiKeys().read(on(60, 33, 4))).toEqual([{ midi: 60, down: true, velocity: 33 }]);
  expect(told(on(60), on(60, 0), on(60), off(60))).toEqual([[60], [-60], [60], [-60]]);
});

test('the sustain pedal is no key, and holds released keys, which can be struck again', () => {
  const messages = [pedal(127), on(60), off(60), on(60), off(60), on(64), pedal(0)];
  expect(told(...messages)).toEqual([[], [60], [], [60], [], [64], [-60]]);
});

test('clock, aftertouch, drums, a layered voice, keys off the piano and broken messages are no keys', () => {
  const others = [[0xf8], [0xfe], [0xa0, 60, 9], [0xe0, 60, 9], on(38, 80, 9), on(60, 80, 1), on(5), [0x90], []];
  expect(told(on(60), ...others).flat()).toEqual([60]);
});

test('unplugging lets go of the keys and the pedal', () => {
  const keys = new MidiKeys();
  for (const message of [pedal(127), on(60), off(60), on(64)]) keys.read(message);
  expect(keys.releaseAll().map(({ midi }) => midi)).toEqual([60, 64]);
  keys.read(on(64));
  expect(keys.read(off(64))).toEqual([{ midi: 64, down: false }]);
});

test.each([
  [['Keystation 49 MK3'], 49],
  [['LPK25'], 25],
  [['Launchkey 25', 'Impact GX61 MIDI 1'], 61],
  [['Digital Piano'], 88],
  [['Yamaha P-125'], 88],
  [['Korg SP-25 32:0'], 88],
  [[], 88],
])('keyboards named %j have %i keys', (names, size) => expect(sizeByName(names)).toBe(size));

test('a key beyond the range shows that the octave buttons have moved it', () => {
  expect(rangeOf(25, 0)).toEqual({ lowest: 48, highest: 72 });
  expect([48, 72, 73, 47, 35].map((midi) => shiftToHold(midi, 25, 0))).toEqual([0, 0, 1, -1, -2]);
  expect(rangeOf(25, shiftToHold(59, 25, 1))).toEqual(rangeOf(25, 0));
});
