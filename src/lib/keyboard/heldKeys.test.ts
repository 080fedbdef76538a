import catalogue from '../../../catalogue/catalogue.json';
import { starter } from '../../../tests/support/playerRig';
import { writtenChords } from '../playback/keyGuide';
import { chordsOf } from '../timeline/chords';
import { wholeTimeline } from '../timeline/timeline';
import { heldKeys } from './heldKeys';
import { mayMove } from './panes';
import { shows } from './stretches';
import { Strip } from './strip';

/**
 * Plays a piece on the screen with every key held as written, and lists the measures where something goes wrong.
 * `legato` lifts a key only after the next is struck, if that one is in view.
 */
function playHolding(score, hands, width, legato = false) {
  const played = chordsOf(wholeTimeline(score, 'plain'), hands);
  const chords = played.map(({ keys }) => keys);
  const strip = new Strip(writtenChords(score, hands), width);
  const seen = { outOfView: [], movedWhileHeld: [] };
  let shown = strip.getState();
  let fingers = [];
  played.forEach(({ atMs, measure, keys }, index) => {
    const isInView = () => [...keys.keys()].every((midi) => shows(shown.stretches, midi));
    strip.follow({ chords, index, cyclic: false });
    const overlaps = legato && isInView();
    fingers = fingers.filter(({ midi, endMs }) => endMs > atMs + 5 && !keys.has(midi));
    const touched = fingers.map(({ midi }) => midi);
    if (!overlaps && shown !== strip.getState() && mayMove(touched, heldKeys(chords)[index])) {
      shown = strip.getState();
      if (touched.length > 0) seen.movedWhileHeld.push(measure);
    }
    if (!isInView()) seen.outOfView.push(measure);
    fingers.push(...keys.values());
  });
  return seen;
}

const pieces = catalogue.map(({ file, difficulty }) => [file.replace('.musicxml', ''), difficulty]);

test.each(pieces)('with the notes of %s held as written, every awaited key is in view', (name, difficulty) => {
  const score = starter(name);
  for (const width of [360, 640, 750]) {
    for (const hands of ['both', 'left', 'right']) {
      const { outOfView, movedWhileHeld } = playHolding(score, hands, width);
      expect({ width, hands, outOfView }).toEqual({ width, hands, outOfView: [] });
      expect(movedWhileHeld.length).toBeLessThanOrEqual(difficulty <= 3 ? 0 : 6);
      expect(playHolding(score, hands, width, true).outOfView).toEqual([]);
    }
  }
});

test("at 640 points the A3 of Gymnopédie's measure 21 is in view before the tied E4 of measure 19 is struck", () => {
  const score = starter(pieces.find(([name]) => name.startsWith('gymnop'))[0]);
  const played = chordsOf(wholeTimeline(score, 'plain'), 'both');
  const chords = played.map(({ keys }) => keys);
  const strip = new Strip(writtenChords(score, 'both'), 640);
  const tied = played.findIndex(({ measure, keys }) => measure === 19 && keys.has(64));
  for (let index = 0; index <= tied; index++) strip.follow({ chords, index, cyclic: false });
  const awaited = played.findIndex(({ measure, keys }) => measure === 21 && keys.has(57));
  expect(heldKeys(chords)[awaited]).toContain(64);
  expect([64, 57].map((midi) => shows(strip.getState().stretches, midi))).toEqual([true, true]);
});
