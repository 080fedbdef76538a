import { DEFAULT_SETTINGS } from '../playback/settings';
import { displaySchema, playerSettingsSchema, pieceSchema } from './memory';

test.each([undefined, null, 'damaged', {}])('%j is remembered as the defaults', (saved) => {
  expect({ ...DEFAULT_SETTINGS, progress: 0 }).toMatchObject({
    ...playerSettingsSchema.parse(saved),
    ...pieceSchema.parse(saved),
  });
  expect(displaySchema.parse(saved)).toMatchObject({ noteSize: 100, keyboard: true, turnsAsPlayed: false });
});

test('a damaged value leaves the others whole', () => {
  const saved = { progress: 12, tempoPct: 60, hands: 'third', loop: { from: 0 }, metronome: true };
  expect(pieceSchema.parse(saved)).toMatchObject({ ...saved, hands: 'both', loop: undefined });
});
