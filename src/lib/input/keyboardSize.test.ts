import { rangeOf, shiftToHold, sizeByName } from './keyboardSize';

test.each([
  [['Keystation 49 MK3'], 49],
  [['Keystation Mini 32'], 32],
  [['MIDIIN2 (Oxygen Pro 61)'], 61],
  [['LPK25'], 25],
  [['MPK249'], 49],
  [['MPK mini 3'], 25],
  [['Launchkey Mini 37 MK4'], 37],
  [['microKEY2-37 1 KEYBOARD'], 37],
  [['Arturia KeyStep 37'], 37],
  [['KeyLab Essential 88'], 88],
  [['Launchkey 25', 'Impact GX61 MIDI 1'], 61],
  [['LPK25', 'Digital Piano'], 88],
  [['Kawai CA49'], 88],
  [['CN25'], 88],
  [['CN37'], 88],
  [['Yamaha P-125'], 88],
  [['Korg SP-25 32:0'], 88],
  [[], 88],
])('keyboards named %j have %i keys', (names, size) => expect(sizeByName(names)).toBe(size));

test('a key beyond the range shows that the octave buttons have moved it', () => {
  expect(rangeOf(25, 0)).toEqual({ lowest: 48, highest: 72 });
  expect([48, 72, 73, 47, 35].map((midi) => shiftToHold(midi, 25, 0))).toEqual([0, 0, 1, -1, -2]);
  expect(rangeOf(25, shiftToHold(59, 25, 1))).toEqual(rangeOf(25, 0));
});
