/** Describes, in numbers from about -1 to 1, what speaks for and against one key having just been struck. */
import { HIGHEST_KEY } from '../../constants/piano';
import { TICK_PITCHES } from '../audio/ticks';
import { hertzOf, MOST_CENTS, partialHertz } from './partials';
import { BIN_HERTZ, BINS, summit, type Spectrogram } from './spectrogram';

/** Multiples of the key's pitch. The fractions sound when the key an octave or a twelfth below was struck instead. */
const PROBES = [1 / 3, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9];
const PER_PROBE = 8;
const BAND_GROUPS = [0, 1, 2, 4, 7, 13];
const SCENE_SIZE = 12 + 3 * (BAND_GROUPS.length - 1);
const KEY_SIZE = 18;
export const EVIDENCE_SIZE = SCENE_SIZE + KEY_SIZE + PROBES.length * PER_PROBE;
const SEARCH_STEP_CENTS = 12;
const TINY = 1e-12;

const PROBE_BINS = Array.from({ length: HIGHEST_KEY + 1 }, (_, midi) =>
  PROBES.map((probe) => partialHertz(midi, probe) / BIN_HERTZ),
);
const PARTIAL_BINS = PROBE_BINS.map((bins) => bins.filter((_, at) => Number.isInteger(PROBES[at])));

/** What is known besides the sound. */
export interface Context {
  awaited: readonly number[];
  /** Keys that have just sounded and are accounted for: the app's own, and those already heard. */
  known: readonly number[];
  /** Whether the app has just played a note, or a tick. */
  ownNote: boolean;
  ownTick: boolean;
  /** How far the piano is out of tune, and from 0 to 1 how sure that is. */
  tuning: { cents: number; trust: number };
}

const contrast = (a: number, b: number) => (a - b) / (a + b + TINY);

/** How much new sound lies on a key's partials, were it this far out of tune. */
function newSound(sound: Spectrogram, midi: number, cents: number): number {
  const now = sound.ago(0).levels;
  const before = sound.ago(6).levels;
  const partials = PARTIAL_BINS[midi] as number[];
  const ratio = 2 ** (cents / 1200);
  let sum = 0;
  for (let at = 0; at < partials.length; at++) {
    const place = (partials[at] as number) * ratio;
    if (place >= BINS - 1) break;
    const bin = place | 0;
    const level = (now[bin] as number) * (bin + 1 - place) + (now[bin + 1] as number) * (place - bin);
    sum += level * (level / (level + (before[(place + 0.5) | 0] as number) + TINY));
  }
  return sum;
}

/** The tuning at which the key fits best, leaning towards the piano's. */
function searchCents(sound: Spectrogram, midi: number, { cents: usual, trust }: Context['tuning']): number {
  let [best, most] = [0, -Infinity];
  for (let cents = -MOST_CENTS; cents <= MOST_CENTS; cents += SEARCH_STEP_CENTS) {
    const fit = newSound(sound, midi, cents) * (1 - (0.004 * trust + 0.0002) * Math.abs(cents - usual));
    if (fit > most) [best, most] = [cents, fit];
  }
  return best;
}

/** From 0 to 1: how far a partial of one of these keys would be heard at this pitch, both being in tune. */
function overlap(keys: readonly number[], except: number, place: number): number {
  let most = 0;
  for (let at = 0; at < keys.length; at++) {
    const key = keys[at] as number;
    if (key === except) continue;
    const fundamental = (PARTIAL_BINS[key] as number[])[0] as number;
    const number = Math.round(place / fundamental);
    const nearness = 1.3 - Math.abs(place - number * fundamental) / (1.6 + 0.025 * place);
    if (number >= 1 && nearness > 0) most = Math.max(most, Math.min(1, nearness) / (0.9 + 0.1 * number));
  }
  return most;
}

/** The part that is the same for every key: how the sound set in, over time and over the spectrum. */
export function describeScene(sound: Spectrogram, into: Float32Array): void {
  const { envelope } = sound;
  const top = Math.max(...envelope) + TINY;
  let at = 0;
  for (const slice of envelope) into[at++] = (2 * slice) / top - 1;
  for (let group = 1; group < BAND_GROUPS.length; group++) {
    const bands = (hops: number) => sound.ago(hops).bands.subarray(BAND_GROUPS[group - 1], BAND_GROUPS[group]);
    const level = (hops: number) => Math.max(...bands(hops));
    const now = level(0);
    into[at++] = (2 * now) / (sound.ago(0).loudest + TINY);
    into[at++] = 2 * contrast(now, level(6));
    into[at++] = 4 * contrast(now, level(1));
  }
}

/** Fills in the rest, and returns how many cents out of tune the key would be. */
export function describeKey(sound: Spectrogram, midi: number, context: Context, into: Float32Array): number {
  const { awaited, known, tuning } = context;
  const { levels: now, loudest } = sound.ago(0);
  const [last, lately, before] = [sound.ago(1).levels, sound.ago(3).levels, sound.ago(6).levels];
  const searched = searchCents(sound, midi, tuning);
  const ratio = 2 ** (searched / 1200);
  const places = PROBE_BINS[midi] as number[];
  let [weights, detuning, drift, glide] = [TINY, 0, 0, 0];

  into.fill(0, SCENE_SIZE);
  for (let probe = 0; probe < places.length; probe++) {
    const place = (places[probe] as number) * ratio;
    const reach = 0.3 + 0.006 * place;
    if (place < 3.5 || place + reach > BINS - 5) continue;
    let bin = Math.round(place - reach);
    for (let next = bin + 1; next <= place + reach + 0.5; next++) {
      if ((now[next] as number) > (now[bin] as number)) bin = next;
    }
    const level = now[bin] as number;
    const peak = summit(now, bin);
    const nearness = Math.max(0, 1 - Math.abs(peak - place) / (reach + 0.7));
    const around =
      Math.min(now[bin - 2] as number, now[bin - 3] as number) +
      Math.min(now[bin + 2] as number, now[bin + 3] as number);
    const growth = contrast(level, before[bin] as number);
    let at = SCENE_SIZE + KEY_SIZE + probe * PER_PROBE;
    into[at++] = (2 * level) / loudest;
    into[at++] = 2 * growth;
    into[at++] = 2 * contrast(level, lately[bin] as number);
    into[at++] = 4 * contrast(level, last[bin] as number);
    into[at++] = 2 * contrast(level, around / 2);
    into[at++] = 2 * nearness - 1;
    into[at++] = overlap(awaited, midi, places[probe] as number);
    into[at] = overlap(known, midi, place);

    if (!Number.isInteger(PROBES[probe]) || growth <= 0) continue;
    const weight = level * level * growth * nearness;
    const moved = peak - summit(last, bin);
    weights += weight;
    detuning += weight * (peak / place - 1);
    drift += weight * Math.abs(moved);
    glide += weight * moved;
  }

  const cents = searched + 1200 * Math.log2(1 + detuning / weights);
  const hertz = hertzOf(midi) * ratio;
  const fit = newSound(sound, midi, searched);
  const height = (midi - 64) / 24;
  into.set(
    [
      height,
      Math.abs(height),
      awaited.includes(midi) ? 1 : -1,
      Math.min(awaited.length, 5) / 2 - 1,
      cents / MOST_CENTS,
      Math.max(0, Math.abs(cents) - 35) / 20,
      (tuning.trust * Math.abs(cents - tuning.cents)) / 30,
      tuning.trust,
      Math.abs(cents - tuning.cents) / 50,
      // The key in tune with its piano, and its near misses.
      ...[0, -100, 100].map((off) => 3 * contrast(newSound(sound, midi, tuning.cents + off), fit)),
      // A voice wavers, and a string does not.
      Math.sqrt((4 * drift) / weights),
      Math.sqrt((4 * Math.abs(glide)) / weights),
      Number(context.ownNote),
      Number(context.ownTick),
      Number(context.ownTick && TICK_PITCHES.some((pitch) => Math.abs(pitch / hertz - 1) < 0.03)),
      Number(known.length > 0),
    ],
    SCENE_SIZE,
  );
  return cents;
}
