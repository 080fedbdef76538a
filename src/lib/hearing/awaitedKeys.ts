import type { Strike } from '../following/follower';
import { isOvertone } from './partials';
import { HOP_MS } from './spectrogram';
import { FRESH_MS, HEARING_MS, probabilityIn, type KeyGuess } from './transcriber';

/** The probability that a key needs: in one frame for `atOnce`, and otherwise as the mean of two. */
export const NEEDED = {
  atOnce: 0.97,
  awaited: 0.5,
  /** Where another key that was heard could be taken for it. */
  contested: 0.9,
  /** Once a key of its chord has been heard, and no key outside it. */
  inChord: 0.25,
  /** The same where that chord's partials cover its own. */
  covered: 0.08,
  /** For a key that is not awaited: to cast doubt on an awaited one, and to be told. */
  rival: 0.8,
  unawaited: 0.95,
};
/** So many keys hide whatever else their chord has. */
const FULL_CHORD = 3;
/** A key that still shows with this probability is the same strike, for this long. */
const SHOWING = 0.3;
const LONGEST_STRIKE_MS = 190;

const couldPassFor = (other: number, midi: number) =>
  isOvertone(midi, other) || isOvertone(other, midi) || Math.abs(midi - other) === 1;

/** Decides which keys were struck, for practice that waits. An awaited key needs less evidence than any other. */
export class AwaitedKeys {
  private last: readonly KeyGuess[] = [];
  private told: { midi: number; atMs: number }[] = [];

  /** Takes a frame's guesses, and returns the keys that are newly certain enough. */
  next(keys: readonly KeyGuess[], awaited: readonly number[], nowMs: number): Strike[] {
    const { last } = this;
    this.last = keys;
    const mean = (midi: number) => (probabilityIn(keys, midi) + probabilityIn(last, midi)) / 2;
    const told = (this.told = this.told.filter(
      ({ midi, atMs }) => nowMs - atMs < (probabilityIn(last, midi) > SHOWING ? LONGEST_STRIKE_MS : FRESH_MS),
    ));
    const isTold = (midi: number) => told.some((key) => key.midi === midi);
    const before = told.length;
    const tell = (candidates: readonly number[], passes: (midi: number) => boolean) =>
      told.push(...candidates.filter((midi) => !isTold(midi) && passes(midi)).map((midi) => ({ midi, atMs: nowMs })));

    const others = [...new Set([...keys, ...told].map(({ midi }) => midi))].filter((midi) => !awaited.includes(midi));
    const rivals = others.filter((midi) => isTold(midi) || mean(midi) > NEEDED.rival);
    tell(awaited, (midi) => {
      const isContested = rivals.some(
        (other) => couldPassFor(other, midi) && (other < midi || mean(other) > mean(midi) + 0.3),
      );
      return (
        probabilityIn(keys, midi) > NEEDED.atOnce || mean(midi) > (isContested ? NEEDED.contested : NEEDED.awaited)
      );
    });

    const heard = awaited.filter(isTold);
    const isOverAwaited = (midi: number) =>
      awaited.some((key) => isOvertone(midi, key) && (isTold(key) || mean(key) > NEEDED.covered));
    if (heard.length > 0 && rivals.every((midi) => isTold(midi) || isOverAwaited(midi))) {
      tell(awaited, (midi) => {
        const isCovered = heard.length >= FULL_CHORD || heard.some((key) => isOvertone(midi, key) || key === midi + 12);
        return mean(midi) > (isCovered ? NEEDED.covered : NEEDED.inChord);
      });
    }
    tell(
      rivals,
      (midi) =>
        mean(midi) > NEEDED.unawaited && !isOverAwaited(midi) && !told.some((key) => isOvertone(midi, key.midi)),
    );
    return told.slice(before).map(({ midi }) => ({
      midi,
      atMs: nowMs - HEARING_MS - (probabilityIn(last, midi) > SHOWING ? HOP_MS : 0),
    }));
  }
}
