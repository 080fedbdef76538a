/** The transcriber's training material. The benchmark's other pianos and voices must stay out of it. */
import { readFileSync } from 'node:fs';
import { HIGHEST_KEY, LOWEST_KEY } from '../../src/constants/piano';
import { louderBy } from '../../src/lib/audio/loudness';
import { Resampler } from '../../src/lib/hearing/resampler';
import { RATE } from '../../src/lib/hearing/spectrogram';
import { clamp } from '../../src/lib/numbers';
import type { OwnSound } from '../../src/lib/playback/soundLog';
import { makeTrials, trialsOf, type Exercise, type Trial } from '../../tests/support/hearing/exercises';
import { improvise } from '../../tests/support/hearing/improvisation';
import { household } from '../../tests/support/hearing/noises';
import {
  madeUpRecordings,
  ownRecordings,
  sampledPiano,
  type Note,
  type Recording,
} from '../../tests/support/hearing/pianos';
import { espeak, fluidPiano, recordedVoice } from '../../tests/support/hearing/programs';
import { Random } from '../../tests/support/hearing/random';
import { gainAt, mix, throughRoom } from '../../tests/support/hearing/room';
import { ownPlayback } from '../../tests/support/hearing/ownPlayback';
import { rms } from '../signal';

const SECONDS = 12;
const MADE_UP_PIANOS = 40;
const VOICES = ['de', 'fr+f2', 'es+m3', 'it+f4', 'en-gb+m7', 'pl+f1', 'nl+m1', 'sv+f5', 'en+klatt'];
const TEXT = '/usr/share/common-licenses/GPL-3';

const KINDS = Object.entries({ music: 12, exercise: 5, drill: 3, duet: 2, own: 1, speech: 3, noise: 1 }).flatMap(
  ([kind, share]) => Array<string>(share).fill(kind),
);

export interface TrainingTake {
  samples: Float32Array;
  notes: Note[];
  /** What a practice would await. */
  trials: Trial[];
  own: OwnSound[];
  cents: number;
}

/** Each key of FluidR3, softly and loudly, brought to one level. */
function fluidRecordings(): (note: Note) => Recording {
  const [rate, slotSec] = [24_000, 3];
  const keys = Array.from({ length: HIGHEST_KEY - LOWEST_KEY + 1 }, (_, at) => LOWEST_KEY + at);
  const layers = [50, 100].map((velocity) => {
    const notes = keys.map((midi, at) => ({
      midi,
      velocity,
      atMs: 1000 * slotSec * at,
      endMs: 1000 * (slotSec * at + 2.2),
    }));
    const sound = fluidPiano('FluidR3 GM')(notes, { seconds: slotSec * keys.length, rate, cents: 0 });
    return mix(new Float32Array(sound.length), sound, 0.04 / rms(sound));
  });
  return ({ midi, velocity }) => {
    const start = (midi - LOWEST_KEY) * slotSec * rate;
    return { samples: (layers[Number(velocity > 72)] as Float32Array).subarray(start, start + 2.2 * rate), rate, midi };
  };
}

function exercise(random: Random, silent: boolean): Exercise {
  const isWide = random.chance(0.2);
  const right = Array<undefined>(8).fill(undefined);
  return {
    seconds: SECONDS,
    sizes: random.pick([
      [1],
      [1],
      [1, 1, 2, 3],
      [2, 3, 4],
      [2, 3, 3, 4],
      [3, 3],
      [1, 2, 3, 4, 5],
      [3, 4, 4],
      [4, 5, 6, 7],
    ]),
    faults: silent
      ? ['nothing']
      : [...right, 'semitone', 'semitone', 'octave', 'octave', 'lacking', 'lacking', random.pick(['other', 'nothing'])],
    lowest: isWide ? LOWEST_KEY : 36,
    highest: isWide ? HIGHEST_KEY : 96,
    gapMs: random.pick([
      [120, 300],
      [250, 600],
      [250, 600],
      [300, 900],
    ]),
    pedal: random.chance(0.4),
    repeats: random.pick([0, 0, 0.5]),
  };
}

/** A pianist sings the top note out over the rest, and is not even from key to key or from chord to chord. */
function voiced(trials: Trial[], random: Random): Note[] {
  const [leadDb, unevenDb] = [random.pick([0, random.between(0, 16)]), random.between(0, 4)];
  return trials.flatMap(({ notes }) => {
    const [chordDb, hasTune] = [unevenDb * random.normal(), random.chance(0.6)];
    const top = Math.max(...notes.map(({ midi }) => midi));
    return notes.map((note) => {
      const decibels = chordDb + 0.7 * unevenDb * random.normal() - (hasTune && note.midi === top ? 0 : leadDb);
      return { ...note, velocity: louderBy(note.velocity, decibels) };
    });
  });
}

/** A soundboard, a room's corners and a microphone each favour some pitches over others. */
function colour(sound: Float32Array, random: Random): void {
  for (let band = 0; band < 5; band++) {
    const turn = (2 * Math.PI * 80 * 2 ** random.between(0, 5.8)) / RATE;
    const [width, gain] = [Math.sin(turn) / random.between(1, 5), gainAt(random.between(-5, 5))];
    const [scale, cosine] = [1 / (1 + width / gain), -2 * Math.cos(turn)];
    for (let at = 0, first = 0, second = 0; at < sound.length; at++) {
      const input = sound[at] as number;
      const output = (sound[at] = scale * (1 + width * gain) * input + first);
      first = scale * cosine * (input - output) + second;
      second = scale * ((1 - width * gain) * input - (1 - width / gain) * output);
    }
  }
}

/** Returns the maker of the take with any seed: mostly playing, and else speech, noise or the app by itself. */
export async function trainingTakes(): Promise<(seed: number) => TrainingTake> {
  const [own, fluid] = [await ownRecordings(), fluidRecordings()];
  const madeUp = Array.from({ length: MADE_UP_PIANOS }, (_, at) => madeUpRecordings(at + 1));
  const text = readFileSync(TEXT, 'utf8');
  const spoken = Array.from({ length: 40 }, (_, at) => espeak(text, VOICES, new Random(at)));
  const people = ['fr_CA_f_June', 'it_IT_m_Carlo'].map(recordedVoice);

  function speech(random: Random): Float32Array {
    const { samples, rate } = random.pick(random.chance(0.5) ? spoken : people);
    // Another speed makes another speaker.
    const speedRate = rate * 2 ** random.between(-0.3, 0.5);
    const start = random.integer(0, Math.max(0, samples.length - SECONDS * speedRate));
    return new Resampler(speedRate, RATE).push(samples.subarray(start, start + SECONDS * speedRate));
  }

  /** Playing a key from a neighbour's recording makes another piano. */
  function piano(random: Random) {
    const [find, shift] = [
      random.pick([own, own, own, fluid, fluid, random.pick(madeUp), random.pick(madeUp), random.pick(madeUp)]),
      random.integer(-6, 6),
    ];
    const [spread, phase, stretch] = [random.between(0, 7), random.between(0, 7), random.between(-5, 12)];
    return sampledPiano(
      (note) => {
        const recording = find({ ...note, midi: clamp(note.midi + shift, LOWEST_KEY, HIGHEST_KEY) });
        const cents =
          spread * Math.sin(note.midi * 2.4 + phase) +
          stretch * ((note.midi - 64) / 24) * Math.abs((note.midi - 64) / 24);
        return { ...recording, midi: recording.midi - cents / 100 };
      },
      random.between(25, 130),
    );
  }

  return (seed) => {
    const random = new Random(seed);
    const kind = random.pick(KINDS);
    const plan = exercise(random, !['exercise', 'drill', 'duet'].includes(kind));
    const trials = makeTrials(kind === 'drill' ? { ...plan, sizes: [1, 1, 2, 3], gapMs: [600, 2500] } : plan, random);
    const cents = random.pick([random.between(-50, 50), 8 * random.normal()]);
    const rendering = { seconds: SECONDS, rate: RATE, cents };
    const notes = kind === 'music' ? improvise(SECONDS, random) : voiced(trials, random);
    const sound = piano(random)(notes, rendering);
    const playback =
      kind === 'duet' || kind === 'own' ? ownPlayback(trials, sampledPiano(own), rendering, random) : undefined;
    if (playback) mix(sound, playback.sound, (rms(sound) || 1) * gainAt(random.between(-15, 6)));
    if (kind === 'speech' || kind === 'noise' || random.chance(kind === 'drill' ? 0.35 : 0.08)) {
      const other =
        kind !== 'noise' && (kind === 'speech' || random.chance(0.5))
          ? speech(random)
          : household(SECONDS, RATE, random);
      mix(sound, other, ((rms(sound) || 1) * gainAt(random.between(-20, -3))) / (rms(other) || 1));
    }
    colour(sound, random);
    // A digital piano's cable brings no room, and a recorder's noise gate no noise.
    const room = {
      reverbSec: 0.25 * 2 ** random.between(0, kind === 'music' ? 3 : 2),
      reverbDb: random.chance(0.12) ? -80 : random.between(-16, 5),
      noiseDb: random.chance(0.15) ? -120 : random.between(kind === 'drill' ? -35 : -50, -12),
      bassHertz: 30 * 2 ** random.between(0, 3.4),
      peakDb: random.between(-45, 3),
    };
    const samples = throughRoom(sound, RATE, room, random);
    return {
      samples,
      notes,
      trials: kind === 'music' ? trialsOf(notes, random) : trials,
      own: playback?.own ?? [],
      cents,
    };
  };
}
