/** Gathers, frame by frame, what speaks for and against each key having just been struck. */
import { HIGHEST_KEY, LOWEST_KEY } from '../../constants/piano';
import { TICK_PITCHES } from '../audio/ticks';
import type { OwnSound } from '../playback/soundLog';
import { ONE, probabilityOf } from './network';
import { midiAt, PARTIALS } from './partials';
import { emptyTable, Feature, FEATURES, measureSemitones, rowOf } from './semitones';
import { levelOf, type Frame, type Spectrogram } from './spectrogram';

/** Where these features of the semitones at these distances from a key lie in the table, from the key's row. */
const offsets = (semitones: number[], ...features: number[]) =>
  semitones.flatMap((semitone) => features.map((feature) => semitone * FEATURES + feature));

const { level, gain, newShare, fresh, growth1, growth2, growth3, growth4, surprise1, surprise2, surprise3 } = Feature;
const { prominence, sharpness, inTune, drift, guess, guess1, guess2, ringing, own } = Feature;
const OF_A_PARTIAL = [level, gain, newShare, growth3, surprise2, prominence, sharpness, inTune];
/** These sound when a key an octave or a twelfth below was struck instead. */
const BETWEEN_PARTIALS = [-19, -12, -7, 7, 16, 22];
const LOWER_KEYS = PARTIALS.slice(1).map((semitones) => -semitones);

const FIRST_INPUTS = [
  ...offsets([0], growth1, sharpness),
  ...offsets([0, 12], gain, newShare, fresh, growth2, surprise2, prominence),
  ...offsets([19, 24, 28], newShare, fresh),
  ...offsets([31, 34], newShare),
  ...offsets([-19, -12, -1, 1, 7], gain),
];
const SECOND_INPUTS = [
  ...offsets(PARTIALS, ...OF_A_PARTIAL),
  ...offsets([0, 12, 19, 24], fresh, growth1, growth2, growth4, surprise1, surprise3, drift),
  ...offsets([38, 40, 43], gain, newShare),
  ...offsets(BETWEEN_PARTIALS, level, gain, newShare),
  ...offsets([-24, -2, -1, 1, 2, 11, 13], level, gain),
  ...offsets([...LOWER_KEYS, -16, -7, -5, -2, -1, 0, 1, 2, 5, 7, 12, 19, 24], guess),
  ...offsets([-24, -19, -12, -1, 0, 1, 12], guess1),
  ...offsets([-19, -12, 0], guess2, ringing),
  ...offsets([-28, -24, -19, -12, -7, 0, 12], own),
];

/** The second network hears at most so many keys of a frame, and none that the first finds less likely than this. */
const CANDIDATES = { most: 9, leastLogOdds: -3.5 };
/** An awaited key is heard with this much less, in log odds. */
const AWAITED_FAVOUR = 2;
const REGISTERS = [30, 54, 72, 90, 112];
const TICK_KEYS = TICK_PITCHES.map((hertz) => midiAt(hertz));
const TINY = 1e-18;
/** What is left after a frame of a guess, and of the loudest level lately. */
const FADE = { ringing: 0.95, loudest: 0.995, steadiness: 0.9 };

export interface Conditions {
  /** How far the piano is out of tune, and from 0 to 1 how sure that is. */
  cents: number;
  trust: number;
  /** The app's own sounds that may be arriving. */
  own: readonly OwnSound[];
  awaited: readonly number[];
}

export class Evidence {
  private readonly table = emptyTable();
  /** The part that is the same for every key. */
  private scene: number[] = [];
  private ownTick = false;
  private loudestLately = 0;
  private usualSurprise = 0;
  private usualDrift = 0;

  constructor(private readonly sound: Spectrogram) {}

  /** Takes in the newest frame. `firstGuess` gives a key's log odds. Returns the keys that deserve a closer look. */
  update(conditions: Conditions, firstGuess: (inputs: number[], midi: number) => number): number[] {
    const { table } = this;
    measureSemitones(this.sound, conditions.cents, table);
    const candidates: { midi: number; logOdds: number }[] = [];
    let guesses = 0;
    for (let midi = LOWEST_KEY; midi <= HIGHEST_KEY; midi++) {
      const logOdds = firstGuess(this.inputs(midi, FIRST_INPUTS), midi);
      const favoured = logOdds + (conditions.awaited.includes(midi) ? AWAITED_FAVOUR : 0);
      if (favoured > CANDIDATES.leastLogOdds) candidates.push({ midi, logOdds: favoured });
      const row = rowOf(midi);
      const likelihood = (2 * ONE * probabilityOf(0.7 * logOdds + 0.5) - 0.5) | 0;
      table[row + ringing] = Math.max(
        ((table[row + ringing] as number) * FADE.ringing) | 0,
        table[row + guess2] as number,
      );
      table[row + guess2] = table[row + guess1] as number;
      table[row + guess1] = table[row + guess] as number;
      table[row + guess] = likelihood;
      table[row + own] = 0;
      guesses += likelihood;
    }
    for (const { midi } of conditions.own) if (midi !== undefined) table[rowOf(midi) + own] = ONE;
    this.ownTick = conditions.own.some(({ midi }) => midi === undefined);
    this.describeScene(conditions, guesses);
    candidates.sort((a, b) => b.logOdds - a.logOdds);
    return candidates.slice(0, CANDIDATES.most).map(({ midi }) => midi);
  }

  get sceneSize(): number {
    return this.scene.length;
  }

  /** The second network's inputs, of which the scene comes first. */
  describe(midi: number): number[] {
    const isTick = this.ownTick && TICK_KEYS.some((key) => Math.abs(key - midi) < 0.8);
    return this.scene.concat(this.inputs(midi, SECOND_INPUTS), isTick ? ONE : 0);
  }

  private inputs(midi: number, places: readonly number[]): number[] {
    const { table } = this;
    const row = rowOf(midi);
    const height = [2 * (midi - 64), midi < 52 ? 4 * (52 - midi) : 0, midi > 84 ? 4 * (midi - 84) : 0];
    // An array of the right length is filled faster than one that grows.
    const inputs = height.concat(places);
    for (let at = height.length; at < inputs.length; at++) inputs[at] = table[row + (inputs[at] as number)] as number;
    return inputs;
  }

  /** How the sound set in, over time and over the spectrum, and how steady its tones have been. */
  private describeScene({ trust, own: ownSounds }: Conditions, guesses: number): void {
    const { table, sound } = this;
    const top = Math.max(...sound.envelope) + TINY;
    const scene = Array.from(sound.envelope, (slice) => (2 * slice) / top - 1);
    let [weights, surprise, wavering] = [TINY, 0, 0];
    for (let register = 1; register < REGISTERS.length; register++) {
      const [from, to] = [REGISTERS[register - 1] as number, REGISTERS[register] as number];
      let [levels, growth] = [0, 0];
      for (let row = rowOf(from), end = rowOf(to); row < end; row += FEATURES) {
        const heard = table[row + level] as number;
        const weight = heard * heard * heard;
        levels += heard;
        growth += table[row + growth2] as number;
        weights += weight;
        surprise += weight * (table[row + surprise1] as number);
        wavering += weight * (table[row + drift] as number);
      }
      scene.push(levels / (ONE * (to - from)), (2 * growth) / (ONE * (to - from)));
    }
    const loudest = levelOf((sound.frames[0] as Frame).loudest);
    this.loudestLately = Math.max(loudest, FADE.loudest * this.loudestLately);
    const loudness = loudest / (this.loudestLately + TINY);
    [surprise, wavering] = [surprise / (ONE * weights), wavering / (ONE * weights)];
    const pull = (1 - FADE.steadiness) * loudness;
    this.usualSurprise += pull * (surprise - this.usualSurprise);
    this.usualDrift += pull * (wavering - this.usualDrift);
    scene.push(loudness, surprise, wavering, 2 * this.usualSurprise, 2 * this.usualDrift, guesses / (16 * ONE), trust);
    scene.push(Number(this.ownTick), Number(ownSounds.some(({ midi }) => midi !== undefined)));
    this.scene = scene.map((value) => (ONE * Math.max(-1.99, Math.min(1.99, value))) | 0);
  }
}
