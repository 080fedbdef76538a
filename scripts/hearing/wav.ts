import { WaveFile } from 'wavefile';
import type { Chunk } from '../../src/lib/input/noteTarget';

const FORMAT = { pcm: 1, float: 3, aLaw: 6, muLaw: 7, extensible: 0xfffe };
const RATES = { least: 4000, most: 384_000 };

interface Header {
  audioFormat: number;
  subformat: number[];
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
}

export const isWav = (bytes: Buffer) => bytes.toString('latin1', 8, 12) === 'WAVE';

function open(bytes: Uint8Array): WaveFile {
  try {
    return new WaveFile(bytes);
  } catch {
    throw new Error('It is damaged, or its sound is compressed. Save it as uncompressed WAV.');
  }
}

/** The sound of a WAV file, with its channels mixed. */
export function readWav(bytes: Uint8Array): Chunk {
  const file = open(bytes);
  const { audioFormat, subformat } = file.fmt as Header;
  const format = audioFormat === FORMAT.extensible ? subformat[0] : audioFormat;
  if (audioFormat === FORMAT.aLaw) file.fromALaw();
  else if (audioFormat === FORMAT.muLaw) file.fromMuLaw();
  else if (format !== FORMAT.pcm && format !== FORMAT.float) {
    throw new Error('Its sound is compressed. Save it as uncompressed WAV.');
  }
  const { numChannels, sampleRate, bitsPerSample } = file.fmt as Header;
  if (numChannels < 1 || sampleRate < RATES.least || sampleRate > RATES.most) {
    throw new Error(`It has ${numChannels} channels at ${sampleRate} Hz, which no recorder writes.`);
  }

  const read = file.getSamples(true);
  // wavefile reads the 32-bit floats of an extensible file as integers.
  const values =
    format === FORMAT.float && file.bitDepth === '32' ? new Float32Array(new Int32Array(read).buffer) : read;
  const [zero, fullScale] = [bitsPerSample === 8 ? 128 : 0, format === FORMAT.float ? 1 : 2 ** (bitsPerSample - 1)];
  const samples = new Float32Array(Math.floor(values.length / numChannels));
  for (let at = 0; at < samples.length; at++) {
    let sum = 0;
    for (let channel = 0; channel < numChannels; channel++)
      sum += (values[at * numChannels + channel] as number) - zero;
    samples[at] = sum / (numChannels * fullScale) || 0;
  }
  return { samples, sampleRate };
}

/** A 16-bit mono file. */
export function writeWav({ samples, sampleRate }: Chunk): Uint8Array {
  const file = new WaveFile();
  file.fromScratch(1, sampleRate, '16', new Int16Array(samples.map((sample) => sample * 32767)));
  return file.toBuffer();
}
