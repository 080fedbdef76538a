import fc from 'fast-check';
import { backup, note, notes, read, REPEAT_START, words } from '../../../tests/support/musicxml';
import { at120, bothHands, firstEnding, left, secondEnding } from '../../../tests/support/pieces';
import { rig } from '../../../tests/support/playerRig';

const rolled = (pitch, chord) => note(pitch, 2, { chord, notations: '<arpeggiate/>' });

/** Ties across a repeat, a unison, a grace note, a resting hand, a roll, a rit. and a fermata. No key is written twice within 500 ms. */
const PIECE = at120([
  bothHands(notes('E4 F4 G4') + note('A4', 1, { tie: 'start' })),
  REPEAT_START +
    bothHands(note('A4', 2, { tie: 'stop' }) + note('D5', 0) + note('C5', 2, { tie: 'start' }), left('G3')),
  firstEnding(
    bothHands(note('C5', 2, { tie: 'stop' }) + rolled('C4') + rolled('E4', true) + rolled('G4', true), left('r')),
  ),
  secondEnding(words('rit.') + note('r') + backup() + left('F3')),
  bothHands(note('C4', 4, { notations: '<fermata/>' }), left('C4')),
]);
const SCORE = read(PIECE);
/** A whole measure, slowed and under a fermata, at 40%. */
const LONGEST_NOTE_MS = (3 * 2000 * 100) / 40;

const measure = fc.integer({ min: 1, max: 5 });
const call = (method, ...args) => fc.tuple(fc.constant(method), ...args);
const action = fc.oneof(
  call('play'),
  call('play'),
  call('pause'),
  call('restart'),
  call('seekMeasure', measure),
  call('seekStep', fc.integer({ min: 0, max: 5 })),
  call('setLoop', fc.option(fc.record({ from: measure, to: measure }), { nil: undefined })),
  call('setTempo', fc.integer({ min: 40, max: 200 })),
  call('setHands', fc.constantFrom('both', 'right', 'left')),
  call('setMode', fc.constantFrom('listen', 'playAlong')),
  call('setMetronome', fc.boolean()),
  call('set', fc.record({ expression: fc.boolean() })),
  call('set', fc.record({ countIn: fc.boolean(), loopRest: fc.boolean() })),
  call('set', fc.record({ ramp: fc.constantFrom(undefined, { fromPct: 150, toPct: 200 }) })),
  call('set', fc.record({ otherHandVolume: fc.record({ listen: fc.nat(1), playAlong: fc.nat(1) }) })),
  call('set', fc.record({ soundDelayMs: fc.constantFrom(0, 300) })),
  { arbitrary: call('tapLitKeys'), weight: 3 },
);
const wait = fc.oneof(fc.integer({ min: 0, max: 200 }), fc.integer({ min: 0, max: 3000 }));

function overlapping(voices) {
  return voices.filter((a, index) =>
    voices.slice(0, index).some((b) => b.midi === a.midi && a.atMs < b.endMs - 1 && b.atMs < a.endMs - 1),
  );
}

test('with expression on, no run of controls leaves a stuck note, a doubled note or a deadlock', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(action, wait), { maxLength: 30, size: 'max' }), (script) => {
      const { player, output, run, tap, litKeys, state, playLitKeysToTheEnd } = rig(SCORE, { expression: true });
      for (const [[method, ...args], waitMs] of script) {
        if (method === 'tapLitKeys') tap(...litKeys());
        else player[method](...args);
        run(waitMs);
        if (!state().playing) expect(output.live()).toEqual([]);
      }

      // Throws if the music neither ends nor lights a chord that moves it on.
      player.setLoop(undefined);
      player.play();
      expect(playLitKeysToTheEnd().length).toBeLessThan(20);

      expect(output.live()).toEqual([]);
      expect(output.notes().filter((voice) => voice.endMs - voice.atMs > LONGEST_NOTE_MS + 1)).toEqual([]);
      expect(overlapping(output.notes())).toEqual([]);
      const ticks = output.ticks().map((tick) => tick.atMs);
      expect(ticks).toEqual([...new Set(ticks)]);
    }),
    { seed: 2027, numRuns: 200 },
  );
});
