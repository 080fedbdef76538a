import fc from 'fast-check';
import { rig, starter } from '../../../tests/support/playerRig';

const SCORES = ['gymnopedie-no-1', 'minuet-in-g', 'etude-3-hide-and-seek', 'prelude-in-a', 'fur-elise'].map(starter);
const MEASURES = 5;

/** How the learner takes one chord. */
const manner = fc.record({
  /** From its written time, counted from the learner's own last chord. */
  offsetMs: fc.oneof(fc.constant(0), fc.integer({ min: -2500, max: 0 }), fc.integer({ min: 0, max: 3000 })),
  /** Between its keys. */
  rollMs: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 200 }), fc.integer({ min: 0, max: 2000 })),
  downwards: fc.boolean(),
  pauses: fc.constantFrom(false, false, false, false, 'thenKey', 'thenPlay'),
  /** If it did not count, the learner may go on regardless instead of trying it again. */
  notices: fc.constantFrom(true, true, false),
});

const setup = fc.record({
  hands: fc.constantFrom('both', 'left', 'right'),
  tempoPct: fc.integer({ min: 40, max: 200 }),
  metronome: fc.boolean(),
  expression: fc.boolean(),
  soundDelayMs: fc.constantFrom(0, 0, 250),
});

test('a learner who is late, early, pausing, rolling and retrying never gets a miss and is never stuck', () => {
  const manners = fc.array(manner, { minLength: 5, maxLength: 20 });
  fc.assert(
    fc.property(
      fc.nat(SCORES.length - 1),
      fc.integer({ min: 1, max: 9 }),
      setup,
      manners,
      (piece, from, settings, ways) => {
        const { player, playPassage, state, run, runUntil, tap, litKeys } = rig(SCORES[piece]);
        playPassage({ from, to: from + MEASURES - 1 }, { ...settings, mode: 'playAlong' });
        const { chords } = state();
        const awaitedIndex = () => {
          const index = chords.findIndex(({ keys }) => [...keys.values()].includes(state().dueNotes[0]));
          return index < 0 || state().summary ? chords.length : index;
        };
        function strike(keys, { rollMs, downwards }) {
          for (const midi of keys.toSorted((a, b) => (downwards ? b - a : a - b))) {
            tap(midi);
            run(rollMs);
          }
        }

        let next = 0;
        for (let turn = 0; turn < chords.length && next < chords.length; turn++) {
          const way = ways[turn % ways.length];
          const keys = [...chords[next].keys.keys()];
          const gapMs = chords[next].atMs - (chords[next - 1]?.atMs ?? 0);
          run(Math.max(0, (gapMs * 100) / settings.tempoPct + way.offsetMs));
          strike(keys, way);
          if (way.notices && awaitedIndex() === next) strike(keys, way);
          if (way.pauses && !state().summary) {
            player.pause();
            run(700);
            if (way.pauses === 'thenPlay') player.play();
          }
          next = way.notices || way.pauses ? awaitedIndex() : next + 1;
        }

        // From wherever that has left things, the lit keys lead to the end.
        if (!state().summary && state().awaitedKeys.length === 0) player.play();
        for (let turns = 0; !state().summary; turns++) {
          expect(turns).toBeLessThan(chords.length + 3);
          if (state().playing) runUntil(() => litKeys().length > 0 || state().summary);
          tap(...state().awaitedKeys.filter((midi) => !state().summary && !state().takenKeys.includes(midi)));
        }
        const hits = chords.reduce((sum, { keys }) => sum + keys.size, 0);
        expect(state().summary).toMatchObject({ misses: 0, hits, whole: true });
      },
    ),
    { seed: 2027, numRuns: 120 },
  );
});
