import { Detector, type Practice } from '../hearing/detector';
import { clamp } from '../numbers';
import type { Chunk, NoteTarget } from './noteTarget';

/** A stream that falls this far behind the clock has lost sound, and is not merely late. */
const MOST_BACKLOG_MS = 500;
/** Lets a microphone's own clock run this much slower than the output's. */
const CLOCK_SLACK = 1.01;

/** Turns the microphone's sound into key presses. Pieces that queued up behind a busy thread keep their own times. */
export function hearNotes(target: NoteTarget): (chunk: Chunk) => void {
  const { output } = target;
  let current: { detector: Detector; sampleRate: number } | undefined;
  let endMs = Infinity;
  const practice: Practice = {
    awaited: target.awaited,
    expected: target.expected,
    onLikelyStrike: target.onLikelyStrike,
    ownSounds(fromMs, toMs) {
      const earliestMs = fromMs - (target.soundDelayMs?.() ?? 0);
      return output.between(earliestMs, toMs).filter(({ startMs }) => startMs >= earliestMs);
    },
    onStrike: (midi, atMs) => target.onNote({ midi, atMs, down: true, source: 'microphone' }),
  };
  return ({ samples, sampleRate }) => {
    if (current?.sampleRate !== sampleRate) current = { detector: new Detector(sampleRate, practice), sampleRate };
    const nowMs = output.now();
    endMs = clamp(endMs + (CLOCK_SLACK * 1000 * samples.length) / sampleRate, nowMs - MOST_BACKLOG_MS, nowMs);
    current.detector.push(samples, endMs);
  };
}
