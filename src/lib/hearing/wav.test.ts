import { WaveFile } from 'wavefile';
import { isWav, readWav, writeWav } from '../../../scripts/hearing/wav';

const tone = Float32Array.from({ length: 800 }, (_, at) => 0.5 * Math.sin(at / 7));
const greatestError = ({ samples }) => Math.max(...tone.map((value, at) => Math.abs(value - samples[at])));

function saved(bitDepth, { channels = 1, container = 'RIFF', change = () => undefined } = {}) {
  const file = new WaveFile();
  file.fromScratch(channels, 8000, '32f', Array(channels).fill(tone), { container });
  file.toBitDepth(bitDepth);
  change(file);
  return Buffer.from(file.toBuffer());
}

/** As ffmpeg and many recorders label their floats. */
function extensibleFloats() {
  const plain = saved('32f');
  const extension = Buffer.from('16002000040000000300000000001000800000aa00389b71', 'hex');
  const bytes = Buffer.concat([plain.subarray(0, 36), extension, plain.subarray(36)]);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.writeUInt32LE(40, 16);
  bytes.writeUInt16LE(0xfffe, 20);
  return bytes;
}

test.each([
  ['8 bits', saved('8')],
  ['16 bits in stereo', saved('16', { channels: 2 })],
  ['24 bits in six channels', saved('24', { channels: 6 })],
  ['32 bits', saved('32')],
  ['floats', saved('32f')],
  ['doubles', saved('64')],
  ['extensible floats', extensibleFloats()],
  ['big-endian', saved('16', { container: 'RIFX' })],
  ['A-law', saved('16', { change: (file) => file.toALaw() })],
  ['µ-law', saved('16', { change: (file) => file.toMuLaw() })],
  ['tags', saved('16', { change: (file) => file.setTag('INAM', 'Take one') })],
  ['no lengths, as written to a pipe', saved('16').fill(0xff, 4, 8).fill(0xff, 40, 44)],
  ['our own writer', Buffer.from(writeWav({ samples: tone, sampleRate: 8000 }))],
])('a WAV file is read: %s', (_, bytes) => {
  expect(isWav(bytes)).toBe(true);
  const sound = readWav(bytes);
  expect([sound.sampleRate, sound.samples.length]).toEqual([8000, tone.length]);
  expect(greatestError(sound)).toBeLessThan(0.02);
});

test('a file that was cut short gives the sound that it has', () => {
  expect(readWav(saved('16').subarray(0, 44 + 201)).samples).toHaveLength(100);
});

test.each([
  ['compressed', saved('16', { change: (file) => file.toIMAADPCM() })],
  ['damaged', saved('16').subarray(0, 20)],
  ['0 Hz', saved('16').fill(0, 24, 28)],
])('a file is refused with the cause: %s', (cause, bytes) => {
  expect(() => readWav(bytes)).toThrow(cause);
});
