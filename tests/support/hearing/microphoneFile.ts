import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeWav } from '../../../scripts/hearing/wav';
import type { Chunk } from '../../../src/lib/input/noteTarget';
import type { Hands, Timeline } from '../../../src/lib/timeline/timeline';
import { perform } from '../pianist';
import { recordStrokes } from './performance';

/** The arguments that make Chromium's microphone hear this sound, from its start each time that it is opened. */
export function asMicrophone(sound: Chunk): string[] {
  const path = join(mkdtempSync(join(tmpdir(), 'microphone-')), 'sound.wav');
  writeFileSync(path, writeWav(sound));
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${path}%noloop`];
}

/** A piece played `tempo` times as fast as written, a little unevenly, on a flat piano in a noisy room. */
export function recordPiece(timeline: Timeline, tempo: number, hands: Hands = 'both'): Chunk {
  const { strokes } = perform(timeline, { tempo, hands, spreadMs: 30, startMs: 2000 });
  return recordStrokes(strokes, { cents: -20 });
}
