/** The real Player, wired to a microphone as the app wires it. */
import type { AudioOutput } from '../../../src/lib/audio/output';
import { hearNotes } from '../../../src/lib/input/hearNotes';
import type { Chunk } from '../../../src/lib/input/noteTarget';
import { Player } from '../../../src/lib/playback/player';
import type { Setup } from '../../../src/lib/playback/settings';
import type { Result } from '../../../src/lib/practice/scorecard';
import type { ScoreDocument } from '../../../src/lib/score/schema';
import type { Note, Piano } from './pianos';
import { mix } from './room';

const CHUNK_MS = 16;
/** The microphone stays open for this long after the sound. */
const TAIL_MS = 4000;
const ECHO = { lateMs: 60, seconds: 0.6, gain: 0.5 };

export interface ByEar extends Partial<Setup> {
  /** The app's own notes come back into the microphone on this piano. */
  speaker?: Piano;
  /** Called after each piece of sound. */
  onChunk?(player: Player): void;
}

export function playByEar(score: ScoreDocument, { samples, sampleRate }: Chunk, { speaker, onChunk, ...setup }: ByEar) {
  const sound = mix(new Float32Array(samples.length + (TAIL_MS * sampleRate) / 1000), samples);
  const sampleAt = (ms: number) => Math.round((ms * sampleRate) / 1000);
  let nowMs = 0;
  const scheduled = new Set<Note>();
  const output: AudioOutput = {
    now: () => nowMs,
    note(midi, velocity, atMs) {
      const note = { midi, velocity, atMs, endMs: Infinity };
      scheduled.add(note);
      return { release: (endMs) => void (note.endMs = Math.min(note.endMs, endMs)) };
    },
    tick: () => ({ release: () => undefined }),
  };
  const player = new Player(score, output, { source: 'microphone', ...setup });
  let result: Result | undefined;
  let ownNotes = 0;
  player.on('end', (ending) => (result ??= ending.result));
  const receive = hearNotes({
    output: player.output,
    awaited: () => player.getState().awaitedKeys,
    expected: () => player.expectedKeys(),
    onNote: (note) => [true, false].forEach((down) => player.input({ ...note, down })),
    onLikelyStrike: (strike) => player.hear(strike),
  });

  while (!result && sampleAt(nowMs + CHUNK_MS) <= sound.length) {
    const from = sampleAt(nowMs);
    nowMs += CHUNK_MS;
    for (const note of scheduled) {
      if (note.atMs > nowMs || !scheduled.delete(note) || note.endMs <= note.atMs || !speaker) continue;
      const echo = speaker([{ ...note, atMs: 0, endMs: 400 }], { seconds: ECHO.seconds, rate: sampleRate, cents: 0 });
      mix(sound, echo, ECHO.gain, sampleAt(note.atMs + ECHO.lateMs));
      ownNotes++;
    }
    receive({ samples: sound.subarray(from, sampleAt(nowMs)), sampleRate });
    player.update();
    onChunk?.(player);
  }
  return { result, state: player.getState(), ownNotes, heardMs: nowMs };
}
