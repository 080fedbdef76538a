import type { Strike } from '../following/follower';
import { HOP_MS } from './spectrogram';
import { FRESH_MS, HEARING_MS, isOvertoneIn, probabilityIn, type KeyGuess } from './transcriber';

const PROBABILITY = {
  /** A key this likely is told at once. A less likely one waits for the next frame, and one below `least` is dropped. */
  atOnce: 0.6,
  least: 0.15,
  /** The same for a key that is not expected. It may be called wrong, so it is worth the wait. */
  unexpected: 0.99,
  /** The most for an unexpected key that may be another sound. It then starts nothing, and is not called wrong. */
  suspect: 0.96,
  /** A key this likely, in one frame or as the mean of two, shows that the piano is being played. */
  piano: 0.97,
  pianoTwice: 0.8,
};
/** Speech and noise give doubtful keys too, so those count only for this long after a sure one. */
const PLAYING_MS = 2500;
/** A lone knock or vowel can pass for a key, so the first sound after a long silence is suspect. */
const FIRST_SOUND_MS = 150;
/** The partials that are loud enough to pass for a key where two notes share one, in semitones. */
const LOUD_PARTIALS = [12, 19, 24];

/** Turns the guesses of each frame into strikes for a follower: each once, in order, with its probability. */
export class LikelyStrikes {
  private last: readonly KeyGuess[] = [];
  private waiting: KeyGuess[] = [];
  /** When the present stretch of playing began, and when it was last heard. */
  private playing = { fromMs: -Infinity, toMs: -Infinity };
  private readonly toldAt = new Map<number, number>();

  next(keys: readonly KeyGuess[], expected: readonly number[], nowMs: number): Required<Strike>[] {
    const { last, waiting, toldAt, playing } = this;
    this.last = keys;
    const isPiano = ({ midi, probability }: KeyGuess) =>
      probability > PROBABILITY.piano || (probability + probabilityIn(last, midi)) / 2 > PROBABILITY.pianoTwice;
    if (keys.some(isPiano)) {
      if (nowMs - playing.toMs > 2 * PLAYING_MS) playing.fromMs = nowMs;
      playing.toMs = nowMs;
    }
    const isPlaying = nowMs - playing.toMs < PLAYING_MS;

    const isSuspect = (midi: number) =>
      isOvertoneIn([...keys, ...last], midi) ||
      LOUD_PARTIALS.filter((semitones) => expected.includes(midi - semitones)).length > 1 ||
      nowMs - playing.fromMs < FIRST_SOUND_MS;
    const strikes: Required<Strike>[] = [];
    const tell = (midi: number, probability: number, seenMs: number) => {
      // A doubtful key may have been a first sign of the real strike, which must not be kept out.
      toldAt.set(midi, probability < PROBABILITY.atOnce ? seenMs - HOP_MS : seenMs);
      const most = !expected.includes(midi) && isSuspect(midi) ? PROBABILITY.suspect : 1;
      strikes.push({ midi, atMs: seenMs - HEARING_MS, probability: Math.min(most, probability) });
    };
    for (const { midi, probability } of isPlaying ? waiting : []) {
      const again = probabilityIn(keys, midi);
      const both = Math.max(again, (again + probability) / 2);
      if (both > PROBABILITY.least) tell(midi, both, nowMs - HOP_MS);
    }
    this.waiting = [];
    for (const key of [...keys].sort((a, b) => b.probability - a.probability)) {
      const { midi, probability } = key;
      if (probability < PROBABILITY.least || nowMs - (toldAt.get(midi) ?? -Infinity) < FRESH_MS) continue;
      const needed = expected.includes(midi) ? PROBABILITY.atOnce : PROBABILITY.unexpected;
      if (isPlaying && probability >= needed) tell(midi, probability, nowMs);
      else this.waiting.push(key);
    }
    return strikes;
  }
}
