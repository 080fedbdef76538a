import type { Strike } from '../following/follower';
import { clamp } from '../numbers';
import { Network, ONE } from './network';
import { HOP_MS } from './spectrogram';
import { FRESH_MS, HEARING_MS, isOvertoneIn, probabilityIn, type KeyGuess } from './transcriber';
import weights from './weights.json';

/** The log odds that a key needs from the judge: in one frame, or as the mean of two in a row. */
const NEEDED = { alone: 1.3, inChord: 4, inChordTwice: 1.5, unawaited: 3 };
/** The probability at which a key shows in a frame. One that is not awaited is judged only then. */
const SHOWING = 0.3;
/** A key that still shows is the same strike, for this long. */
const LONGEST_STRIKE_MS = 190;
const FRAMES_KEPT = 4;
/** The key itself, and those that could pass for it or hide it, in semitones. */
const RELATED = [0, -1, 1, -12, 12, -19, 19, -24, 24, -28, -7, 7];
/** A piano that was heard this long ago still makes a key likelier than a voice. */
const PLAYING_MS = 5000;

/** The log odds that a key was struck and has not been told. */
export type Judge = (inputs: number[], midi: number, nowMs: number) => number;

const network = new Network(weights.third);
const trainedJudge: Judge = (inputs) => network.run(inputs);

/** Log odds from -7 to 7, as an input from 0 to 2. */
const strengthOf = (probability: number) =>
  clamp(Math.round(ONE * (1 + Math.log(probability / (1 - probability)) / 7)), 0, 2 * ONE - 1);

/** Decides which keys were struck, for practice that waits. It weighs the last frames' guesses with what is awaited. */
export class AwaitedKeys {
  private last: readonly KeyGuess[] = [];
  /** Of each frame's keys, the newest frame first. */
  private strengths = Array.from({ length: FRAMES_KEPT }, () => new Map<number, number>());
  /** The judge's answers in the last frame. */
  private judged = new Map<number, number>();
  private told: Strike[] = [];
  private lastToldMs = -Infinity;

  constructor(private readonly judge = trainedJudge) {}

  /** Takes a frame's guesses, and returns the keys that are newly certain enough. */
  next(keys: readonly KeyGuess[], awaited: readonly number[], nowMs: number): Strike[] {
    const { last, judged } = this;
    [this.last, this.judged] = [keys, new Map()];
    const strengths = new Map(keys.map(({ midi, probability }) => [midi, strengthOf(probability)]));
    this.strengths = [strengths, ...this.strengths.slice(0, -1)];
    if (awaited.length === 0) return [];

    const showedLast = (midi: number) => probabilityIn(last, midi) > SHOWING;
    this.told = this.told.filter(({ midi, atMs }) => nowMs - atMs < (showedLast(midi) ? LONGEST_STRIKE_MS : FRESH_MS));
    const others = keys.filter(({ midi, probability }) => probability > SHOWING && !awaited.includes(midi));
    const struck = [...awaited, ...others.map(({ midi }) => midi)].filter((midi) => {
      if (this.told.some((key) => key.midi === midi) || !(strengths.has(midi) || showedLast(midi))) return false;
      const logOdds = this.judge(this.describe(midi, awaited, nowMs), midi, nowMs);
      this.judged.set(midi, logOdds);
      if (!awaited.includes(midi)) return logOdds > NEEDED.unawaited && !isOvertoneIn([...keys, ...last], midi);
      if (awaited.length === 1) return logOdds > NEEDED.alone;
      return logOdds > NEEDED.inChord || (logOdds + (judged.get(midi) ?? -Infinity)) / 2 > NEEDED.inChordTwice;
    });
    for (const midi of struck) this.told.push({ midi, atMs: (this.lastToldMs = nowMs) });
    return struck.map((midi) => ({ midi, atMs: nowMs - HEARING_MS - (showedLast(midi) ? HOP_MS : 0) }));
  }

  private describe(midi: number, awaited: readonly number[], nowMs: number): number[] {
    const at = (frame: number, key: number) => this.strengths[frame]?.get(key) ?? 0;
    const lately = (key: number) => Math.max(at(0, key), at(1, key));
    const inputs = [2 * (midi - 64), 2 * Math.max(0, 56 - midi), at(2, midi), at(3, midi)];
    for (const semitones of RELATED) {
      const key = midi + semitones;
      inputs.push(at(0, key), at(1, key), Math.max(at(2, key), at(3, key)), awaited.includes(key) ? ONE : 0);
    }

    const chord = awaited.filter((key) => key !== midi).map((key) => Math.max(lately(key), at(2, key)));
    const mean = chord.reduce((sum, strength) => sum + strength, 0) / Math.max(1, chord.length);
    inputs.push(16 * Math.min(6, chord.length), Math.round(mean), Math.max(0, ...chord), Math.min(mean, ...chord) | 0);
    for (const frame of this.strengths.slice(0, 2)) {
      const strays = [...frame].filter(([key]) => key !== midi && !awaited.includes(key)).map(([, value]) => value);
      inputs.push(Math.max(0, ...strays), 14 * strays.filter((strength) => strength > 0.7 * ONE).length);
    }
    inputs.push(nowMs - this.lastToldMs < PLAYING_MS ? ONE : 0);
    return inputs;
  }
}
