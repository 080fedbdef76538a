/** A take as a standard MIDI file, and the head of a WAV file. */
import type { Strokes } from './strokes';
import type { Recording } from './take';

const [NOTE_OFF, NOTE_ON, CONTROL, PROGRAM, META] = [0x80, 0x90, 0xb0, 0xc0, 0xff];
const [TRACK_NAME, TEMPO, END_OF_TRACK] = [0x03, 0x51, 0x2f];
const [SUSTAIN, GRAND_PIANO, USUAL_RELEASE] = [64, 0, 64];
/** A take keeps no strict beat, so the file counts 120 to the minute, where a tick is one millisecond. */
const TIME = { ticksPerBeat: 500, microsecondsPerBeat: 500_000 };

const utf8 = (text: string) => [...new TextEncoder().encode(text)];
const littleEndian = (value: number, length: number) => Array.from({ length }, (_, at) => (value >>> (8 * at)) & 0xff);
const bigEndian = (value: number, length: number) => littleEndian(value, length).reverse();

/** Seven bits to a byte, with the eighth set on all but the last. */
function variableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

const meta = (type: number, data: number[]) => [META, type, ...variableLength(data.length), ...data];

type Timed = [atMs: number, message: number[]];

/** Format 0. The midi-file library is not used, as its writer copies the whole track for each event with a long wait. */
export function midiFile({ keys, pedals }: Strokes, title: string): Uint8Array {
  // The sort is stable, so a release stays before the next strike of its key at the same time.
  const timed: Timed[] = [
    [0, meta(TRACK_NAME, utf8(title))],
    [0, meta(TEMPO, bigEndian(TIME.microsecondsPerBeat, 3))],
    [0, [PROGRAM, GRAND_PIANO]],
    ...keys.flatMap(({ midi, velocity, atMs, endMs }): Timed[] => [
      [atMs, [NOTE_ON, midi, velocity]],
      [endMs, [NOTE_OFF, midi, USUAL_RELEASE]],
    ]),
    ...pedals.flatMap(({ atMs, endMs }): Timed[] => [
      [atMs, [CONTROL, SUSTAIN, 127]],
      [endMs, [CONTROL, SUSTAIN, 0]],
    ]),
  ];
  timed.sort(([a], [b]) => a - b);
  const track = timed.flatMap(([atMs, message], at) => [
    ...variableLength(atMs - (timed[at - 1]?.[0] ?? 0)),
    ...message,
  ]);
  track.push(0, ...meta(END_OF_TRACK, []));
  const [format, tracks] = [0, 1];
  const header = [format, tracks, TIME.ticksPerBeat].flatMap((value) => bigEndian(value, 2));
  const chunk = (id: string, data: number[]) => [...utf8(id), ...bigEndian(data.length, 4)].concat(data);
  return Uint8Array.from(chunk('MThd', header).concat(chunk('MTrk', track)));
}

/** The recording's parts follow it as they are stored. */
export function wavHead({ sampleRate, frames }: Recording): Uint8Array {
  const [isPcm, channels, frameBytes, bits] = [1, 1, 2, 16];
  const format = [
    ...[isPcm, channels].flatMap((value) => littleEndian(value, 2)),
    ...[sampleRate, sampleRate * frameBytes].flatMap((value) => littleEndian(value, 4)),
    ...[frameBytes, bits].flatMap((value) => littleEndian(value, 2)),
  ];
  const dataBytes = frames * frameBytes;
  const wave = [
    ...utf8('WAVEfmt '),
    ...littleEndian(format.length, 4),
    ...format,
    ...utf8('data'),
    ...littleEndian(dataBytes, 4),
  ];
  return Uint8Array.from([...utf8('RIFF'), ...littleEndian(wave.length + dataBytes, 4), ...wave]);
}
