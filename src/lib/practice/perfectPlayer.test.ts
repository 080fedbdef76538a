import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { rig } from '../../../tests/support/playerRig';
import { START_DELAY_MS } from '../../constants/playback';

/** Set SCORES_DIR to try another folder than the starter catalogue. */
const folder = resolve(process.env.SCORES_DIR ?? join(__dirname, '../../../catalogue'));
const files = readdirSync(folder).filter((name) => /\.(mxl|musicxml|xml)$/.test(name));

/** The keys to strike at each played time, worked out from the document and not from the player's timeline. */
function strokesOf(score, hands) {
  const strokes = new Map();
  let startMs = 0;
  for (const number of score.playOrder) {
    const measure = score.measures[number - 1];
    for (const event of score.events) {
      if (event.measure !== number || event.kind !== 'note' || event.hidden) continue;
      if (hands !== 'both' && event.trackId !== hands) continue;
      const atMs = startMs + event.startMs - measure.startMs;
      strokes.set(atMs, new Set(strokes.get(atMs)).add(event.midi));
    }
    startMs += measure.durMs;
  }
  return { strokes: [...strokes].sort(([a], [b]) => a - b), playedMs: startMs };
}

test.each(files.flatMap((name) => ['both', 'right', 'left'].map((hands) => [name, hands])))(
  'a perfect player finishes %s with %s hands, with no miss and no hold',
  (name, hands) => {
    const { score, player, output, run, tap, state } = rig(readFileSync(join(folder, name)));
    const { strokes, playedMs } = strokesOf(score, hands);
    // The music starts later by the length of any grace note that opens it.
    const zeroMs = START_DELAY_MS - Math.min(0, score.events[0].startMs);
    let holds = 0;
    player.subscribe(() => (holds += Number(state().waiting)));
    player.setHands(hands);
    player.setMode('playAlong');
    player.play();

    for (const [atMs, keys] of strokes) {
      run(zeroMs + atMs - output.now());
      tap(...keys);
    }
    run(zeroMs + playedMs - output.now());

    const hits = strokes.reduce((sum, [, keys]) => sum + keys.size, 0);
    expect(holds).toBe(0);
    expect(state().summary).toMatchObject({ hits, misses: 0, whole: true, timing: { onTime: strokes.length } });
  },
);
