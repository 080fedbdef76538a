/** The detector's training material. The benchmark's other pianos and voices must stay out of it. */
import { readFileSync } from 'node:fs';
import { HIGHEST_KEY, LOWEST_KEY } from '../../src/constants/piano';
import { louderBy } from '../../src/lib/audio/loudness';
import { Resampler } from '../../src/lib/hearing/resampler';
import { RATE } from '../../src/lib/hearing/spectrogram';
import { clamp } from '../../src/lib/numbers';
import { makeTrials, type Exercise, type Trial } from '../../tests/support/hearing/exercises';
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
import { ownPlayback, type Take } from '../../tests/support/hearing/take';
import { rms } from '../signal';

const SECONDS = 12;
const MADE_UP_PIANOS = 24;
const VOICES = ['de', 'fr+f2', 'es+m3', 'it+f4', 'en-gb+m7', 'pl+f1', 'nl+m1', 'sv+f5', 'en+klatt'];
const TEXT = '/usr/share/common-licenses/GPL-3';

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

/** Returns the maker of the take with any seed: mostly playing, and else speech, noise or the app by itself. */
export async function trainingTakes(): Promise<(seed: number) => Take> {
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
      random.pick([own, own, fluid, fluid, random.pick(madeUp), random.pick(madeUp), random.pick(madeUp)]),
      random.integer(-5, 5),
    ];
    const spread = random.between(0, 6);
    return sampledPiano(
      (note) => {
        const recording = find({ ...note, midi: clamp(note.midi + shift, LOWEST_KEY, HIGHEST_KEY) });
        return { ...recording, midi: recording.midi + (spread * Math.sin(note.midi * 2.4)) / 100 };
      },
      random.between(25, 130),
    );
  }

  return (seed) => {
    const random = new Random(seed);
    const kind = random.pick([
      ...Array<string>(12).fill('playing'),
      'duet',
      'duet',
      'duet',
      'own',
      'own',
      'speech',
      'speech',
      'speech',
      'noise',
    ]);
    const trials = makeTrials(exercise(random, kind !== 'playing' && kind !== 'duet'), random);
    const session = {
      seconds: SECONDS,
      rate: RATE,
      cents: random.pick([-40, 40, 0, random.between(-40, 40), random.between(-40, 40), 8 * random.normal()]),
    };
    const sound = piano(random)(voiced(trials, random), session);
    const playback =
      kind === 'duet' || kind === 'own' ? ownPlayback(trials, sampledPiano(own), session, random) : undefined;
    if (playback) mix(sound, playback.sound, (rms(sound) || 1) * gainAt(random.between(-15, 6)));
    if (kind === 'speech') mix(sound, speech(random));
    if (kind === 'noise') mix(sound, household(SECONDS, RATE, random));
    const room = {
      reverbSec: random.between(0.2, 0.9),
      reverbDb: random.between(-18, 3),
      noiseDb: random.between(-45, -15),
      bassHertz: 40 * 2 ** random.between(0, 3.2),
      peakDb: random.between(-45, 3),
    };
    return { samples: throughRoom(sound, RATE, room, random), rate: RATE, trials, own: playback?.own ?? [] };
  };
}
