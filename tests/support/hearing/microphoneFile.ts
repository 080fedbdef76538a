import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeWav } from '../../../scripts/hearing/wav';
import { chordsOf } from '../../../src/lib/timeline/chords';
import type { Timeline } from '../../../src/lib/timeline/timeline';
import { madeUpRecordings, sampledPiano } from './pianos';
import { Random } from './random';
import { throughRoom } from './room';

const RATE = 16_000;
const LEAD_MS = 1500;
const ROOM = { reverbSec: 0.4, reverbDb: -8, noiseDb: -20, bassHertz: 150, peakDb: -15 };

/**
 * The arguments that make Chromium's microphone hear a piece's right hand, round and round: `speed` times as fast as
 * written, a little unevenly, on a flat piano in a noisy room.
 */
export function asMicrophone(timeline: Timeline, speed: number): string[] {
  const random = new Random(1);
  const notes = chordsOf(timeline, 'right').flatMap(({ keys, atMs }) => {
    const struckMs = LEAD_MS + atMs / speed + random.between(0, 30);
    return [...keys.keys()].map((midi) => ({
      midi,
      velocity: random.integer(65, 90),
      atMs: struckMs,
      endMs: struckMs + 220,
    }));
  });
  const seconds = (LEAD_MS + timeline.durationMs / speed) / 1000;
  const sound = sampledPiano(madeUpRecordings(101))(notes, { seconds, rate: RATE, cents: -20 });
  const path = join(mkdtempSync(join(tmpdir(), 'microphone-')), 'piece.wav');
  writeFileSync(path, writeWav({ samples: throughRoom(sound, RATE, ROOM, random), sampleRate: RATE }));
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${path}`];
}
