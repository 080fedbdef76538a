/** What is heard at each semitone of the piano's own tuning. No number here depends on the input level. */
import { HIGHEST_KEY } from '../../constants/piano';
import { ONE } from './network';
import { hertzOf } from './partials';
import { BIN_HERTZ, levelOf, summit, type Frame, type Spectrogram } from './spectrogram';

/** The numbers kept for each semitone. */
export const Feature = {
  level: 0,
  /** The level gained over the last 130 ms, if the semitone holds a peak, and that as a share of its level. */
  gain: 1,
  newShare: 2,
  /** The level that is new, also where a key is struck again and sounds no louder. */
  fresh: 3,
  /** Against one to four frames ago. */
  growth1: 4,
  growth2: 5,
  growth3: 6,
  growth4: 7,
  /** The share of the sound that a steady tone of one, two or three frames ago does not predict. */
  surprise1: 8,
  surprise2: 9,
  surprise3: 10,
  /** Over the bins around it. */
  prominence: 11,
  /** How far its peak is sharp, and how near it is by its phase, which is more exact for a low, steady tone. */
  sharpness: 12,
  inTune: 13,
  /** How far its peak has moved. A voice wavers, and a string does not. */
  drift: 14,
  /** The first network's guess that this key was struck: now, a frame ago, before that, and in the last second. */
  guess: 15,
  guess1: 16,
  guess2: 17,
  ringing: 18,
  /** The app has just played this key. */
  own: 19,
} as const;
export const FEATURES = Object.keys(Feature).length;

const LOWEST = 30;
const HIGHEST = 111;
/** The table has empty rows beyond these, so that any key's neighbourhood can be read. */
const MARGIN = { below: 16, above: 48 };
const TINY = 1e-18;
/** A partial is looked for this far from its place, as a share of its frequency: 40 cents. */
const REACH = 0.023;
/** Levels far below the loudest, 60 dB, are alike whether they are noise or silence. */
const FLOOR = 0.03;
const MOST = 2 * ONE - 1;

/** In semitones. Stiff strings make high partials sharp, and tuners match the high keys to them. */
const stretchAt = (midi: number) => 1.5e-4 * Math.max(0, midi - 66) ** 2;
const PLACES = Array.from({ length: HIGHEST + 1 }, (_, midi) => hertzOf(midi + stretchAt(midi)) / BIN_HERTZ);

export const rowOf = (midi: number) => (midi + MARGIN.below) * FEATURES;
export const emptyTable = () => Array<number>(rowOf(HIGHEST_KEY + MARGIN.above)).fill(0);

/** The level at a bin that is left when the tone of `hops` frames ago, turning and fading as it did, is taken away. */
function unpredicted(frames: readonly Frame[], bin: number, hops: number): number {
  const at = 2 * bin;
  const now = (frames[0] as Frame).spectrum;
  const { spectrum, powers } = frames[hops] as Frame;
  const earlier = frames[hops + 1] as Frame;
  let real = spectrum[at] as number;
  let imaginary = spectrum[at + 1] as number;
  const oldReal = earlier.spectrum[at] as number;
  const oldImaginary = earlier.spectrum[at + 1] as number;
  const scale = 0.96 / (Math.sqrt((powers[bin] as number) * (earlier.powers[bin] as number)) + TINY);
  const cosine = (real * oldReal + imaginary * oldImaginary) * scale;
  const sine = (imaginary * oldReal - real * oldImaginary) * scale;
  for (let hop = 0; hop < hops; hop++) {
    const turned = real * cosine - imaginary * sine;
    imaginary = real * sine + imaginary * cosine;
    real = turned;
  }
  real -= now[at] as number;
  imaginary -= now[at + 1] as number;
  return levelOf(real * real + imaginary * imaginary);
}

/** A tone's place in bins, by how its phase turned in a hop. That leaves a multiple of two open, which `near` settles. */
function exactPlace(frames: readonly Frame[], bin: number, near: number): number {
  const now = (frames[0] as Frame).spectrum;
  const last = (frames[1] as Frame).spectrum;
  const real = now[2 * bin] as number;
  const imaginary = now[2 * bin + 1] as number;
  const oldReal = last[2 * bin] as number;
  const oldImaginary = last[2 * bin + 1] as number;
  const turn =
    Math.atan2(imaginary * oldReal - real * oldImaginary, real * oldReal + imaginary * oldImaginary) / Math.PI;
  return turn + 2 * Math.round((near - turn) / 2);
}

/** Fills in each semitone's features from `level` to `drift`. */
export function measureSemitones({ frames }: Spectrogram, cents: number, table: number[]): void {
  const [now, ago1, ago2, ago3, ago4] = frames.map(({ powers }) => powers) as [
    Float32Array,
    Float32Array,
    Float32Array,
    Float32Array,
    Float32Array,
  ];
  const loudest = levelOf(Math.max(...frames.map((frame) => frame.loudest))) + TINY;
  const scale = MOST / loudest;
  const floor = FLOOR * loudest;
  const contrast = (a: number, b: number) => ((MOST * (a - b)) / (a + b + floor)) | 0;
  const ratio = 2 ** (cents / 1200);
  for (let midi = LOWEST; midi <= HIGHEST; midi++) {
    const place = (PLACES[midi] as number) * ratio;
    const reach = REACH * place;
    // The loudest bin may be an older note's, so the bin that has grown most is taken.
    let bin = (place + 0.5) | 0;
    let most = -Infinity;
    for (let next = (place - reach + 0.5) | 0, last = (place + reach + 0.5) | 0; next <= last; next++) {
      const power = (now[next] as number) - 0.3 * (ago3[next] as number);
      if (power <= most) continue;
      most = power;
      bin = next;
    }
    const level = levelOf(now[bin] as number);
    const level1 = levelOf(ago1[bin] as number);
    const level2 = levelOf(ago2[bin] as number);
    const level3 = levelOf(ago3[bin] as number);
    const level4 = levelOf(ago4[bin] as number);
    const surprise1 = unpredicted(frames, bin, 1);
    const surprise2 = unpredicted(frames, bin, 2);
    const surprise3 = unpredicted(frames, bin, 3);
    const around = levelOf(
      Math.min(now[bin - 2] as number, now[Math.max(0, bin - 3)] as number) +
        Math.min(now[bin + 2] as number, now[bin + 3] as number),
    );
    const peak = summit(now, bin);
    const sharpness = Math.max(-1, Math.min(1, (peak - place) / (reach + 0.7)));
    const nearness = 1 - sharpness * sharpness;

    const gain = Math.max(0, level - Math.min(level2, level3));
    const offTune = Math.abs(exactPlace(frames, bin, peak) - place) / (reach + 0.05);

    // In the order of `Feature`.
    let at = rowOf(midi);
    table[at++] = (scale * level) | 0;
    table[at++] = (scale * nearness * gain) | 0;
    table[at++] = level > around ? ((MOST * (1 - Math.abs(sharpness)) * gain) / (level + floor)) | 0 : 0;
    table[at++] = (scale * nearness * Math.min(level, surprise2, surprise3)) | 0;
    table[at++] = contrast(level, level1);
    table[at++] = contrast(level, level2);
    table[at++] = contrast(level, level3);
    table[at++] = contrast(level, level4);
    table[at++] = contrast(surprise1, level);
    table[at++] = contrast(surprise2, level);
    table[at++] = contrast(surprise3, level);
    table[at++] = contrast(level, around);
    table[at++] = (ONE * sharpness) | 0;
    table[at++] = (MOST * Math.max(-1, 1 - offTune)) | 0;
    table[at] = (ONE * Math.sqrt(Math.abs(peak - summit(ago1, bin)))) | 0;
  }
}
