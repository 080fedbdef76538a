import { KEY_WIDTH } from '../../constants/keyboard';
import { keyUnder, layOutKeyboard, withWideBlackKeys } from '../keyboard/panes';
import { drillKeyboard } from './drillKeys';
import { DRILL_NOTES, midiOf } from './notes';

test.each([360, 390, 750, 820])('at %d pt, every key of Key finding takes touches a finger wide', (width) => {
  const view = drillKeyboard('keyFind', DRILL_NOTES.keyFind.length, width);
  const layout = withWideBlackKeys(layOutKeyboard(view, width, 200));
  const points = new Map();
  for (const { box } of layout.panes) {
    for (let x = 0.5; x < width; x++) {
      const [back, front] = [0.3, 0.8].map((depth) => keyUnder(layout, {}, x, box.top + depth * box.height));
      for (const { midi } of back.black ? [back, front] : [front]) points.set(midi, (points.get(midi) ?? 0) + 1);
    }
  }
  const narrow = DRILL_NOTES.keyFind.map(midiOf).filter((midi) => !(points.get(midi) >= KEY_WIDTH.least));
  expect(narrow).toEqual([]);
});
