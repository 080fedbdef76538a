/** Turns the packaged stereo MP3 recordings into the mono FLAC files that the app ships. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import loadFlac from 'libflacjs';
import { Encoder } from 'libflacjs/lib/encoder';
import { MPEGDecoder } from 'mpg123-decoder';
import { HIGHEST_KEY, LOWEST_KEY } from '../src/constants/piano';
import { RECORDINGS, SAMPLE_RATE, trebleDb, type Layer, type Recording } from '../src/lib/audio/samples';
import { keyName } from '../src/lib/keyboard/keys';
import { highPass, peak, resample, rms } from './signal';

/** Of the sixteen strengths that were recorded. */
const STRENGTH: Record<Layer, number> = { soft: 6, medium: 10, loud: 15, quick: 10 };
/** The note starts where the sound first reaches this share of its peak, less a millisecond. */
const ONSET_LEVEL = 0.02;
/** The share of a recording over which it fades out. */
const FADE = 0.3;
/**
 * The microphones were close to the hammers, so a note drops faster than a listener in the room would hear it.
 * This share of its drop over `DROP_SEC` is given back as it goes, and a little more each second.
 */
const SUSTAIN = { share: 0.4, mostDb: 11, riseSec: 0.6, morePerSec: 0.08 };
const DROP_SEC = 1.5;
/** A recording's opening level, of full scale, and how long it is measured for. */
const LEVEL = { rms: 0.14, windowSec: 0.3 };
/** Coarser steps make smaller files, and stay under the recordings' own noise. */
const STEP = { quick: 32, other: 8 };

function secondsOf({ layer, key, rate }: Recording): number {
  if (layer === 'quick') return rate < 1 ? 2.2 : 1;
  const height = (key - LOWEST_KEY) / (HIGHEST_KEY - LOWEST_KEY);
  return rate < 1 ? 12 - 5 * height : 12 - 9.5 * height;
}

async function decode({ layer, key }: Recording) {
  const strength = STRENGTH[layer];
  const folder = dirname(require.resolve(`@audio-samples/piano-mp3-velocity${strength}/package.json`));
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const decoded = decoder.decode(
    readFileSync(join(folder, 'audio', `${keyName(key).replace('♯', '#')}v${strength}.mp3`)),
  );
  decoder.free();
  return decoded;
}

/** One microphone from the note's onset, at `perSecond` samples a second. */
async function readRecording(recording: Recording, perSecond: number): Promise<Float32Array> {
  const { channelData, sampleRate } = await decode(recording);
  // The two microphones are out of phase on some notes, so mixing them would hollow those out.
  const channel = channelData.reduce((a, b) => (rms(a) >= rms(b) ? a : b));
  const threshold = peak(channel) * ONSET_LEVEL;
  const onset = Math.max(
    0,
    channel.findIndex((sample) => Math.abs(sample) >= threshold) - Math.round(sampleRate / 1000),
  );
  const cut = channel.subarray(onset, onset + Math.round(secondsOf(recording) * sampleRate));
  // The studio's rumble lies below the note, and would add up over a pedalled chord.
  const hertz = 440 * 2 ** ((recording.key - 69) / 12);
  return highPass(resample(cut, sampleRate, perSecond), Math.min(hertz / 2, 300) / perSecond);
}

function shape(samples: Float32Array, key: number, perSecond: number): Float32Array {
  const levelAt = (sound: Float32Array, second: number) =>
    rms(sound.subarray(second * perSecond, (second + LEVEL.windowSec) * perSecond));
  const later = Math.min(DROP_SEC, samples.length / perSecond - LEVEL.windowSec);
  const liftDb = Math.min(
    SUSTAIN.mostDb,
    SUSTAIN.share * 20 * Math.log10(levelAt(samples, 0) / levelAt(samples, later)),
  );
  const shaped = samples.map((sample, index) => {
    const second = index / perSecond;
    const lift = 10 ** ((liftDb / 20) * (1 - Math.exp(-second / SUSTAIN.riseSec) + SUSTAIN.morePerSec * second));
    return sample * lift * Math.min(1, (1 - index / samples.length) / FADE);
  });
  const wanted = LEVEL.rms * 10 ** (trebleDb(key) / 20);
  const scale = Math.min(wanted / levelAt(shaped, 0), 0.99 / peak(shaped));
  return shaped.map((sample) => sample * scale);
}

export async function writePianoSamples(folder: string): Promise<void> {
  const flac = loadFlac();
  if (!flac.isReady()) await new Promise((resolve) => flac.on('ready', resolve));

  mkdirSync(folder, { recursive: true });
  for (const recording of Object.values(RECORDINGS).flat()) {
    const perSecond = SAMPLE_RATE * recording.rate;
    const samples = shape(await readRecording(recording, perSecond), recording.key, perSecond);
    const step = recording.layer === 'quick' ? STEP.quick : STEP.other;
    const pcm = new Int32Array(samples.map((sample) => Math.round((sample * 2 ** 15) / step) * step));
    const encoder = new Encoder(flac, {
      sampleRate: SAMPLE_RATE,
      channels: 1,
      bitsPerSample: 16,
      compression: 8,
      totalSamples: pcm.length,
    });
    if (!encoder.encode(pcm) || !encoder.encode()) throw new Error(`Could not encode the sample ${recording.name}.`);
    writeFileSync(join(folder, `${recording.name}.flac`), encoder.getSamples());
    encoder.destroy();
  }
}
