/** A take as a standard MIDI file, and the head of a WAV file. */
import { writeMidi, type MidiEvent } from 'midi-file';
import type { Strokes } from './strokes';
import type { Recording } from './take';

const SUSTAIN = 64;
/** A take keeps no strict beat, so the file counts 120 to the minute, where a tick is one millisecond. */
const TIME = { ticksPerBeat: 500, microsecondsPerBeat: 500_000 };

export function midiFile({ keys, pedals }: Strokes, title: string): Uint8Array {
  const on = { channel: 0, deltaTime: 0 };
  const pedal = (value: number): MidiEvent => ({ ...on, type: 'controller', controllerType: SUSTAIN, value });
  // The sort is stable, so a release stays before the next strike of its key at the same time.
  const timed = [
    ...keys.flatMap(({ midi: noteNumber, velocity, atMs, endMs }): [number, MidiEvent][] => [
      [atMs, { ...on, type: 'noteOn', noteNumber, velocity }],
      [endMs, { ...on, type: 'noteOff', noteNumber, velocity: 64 }],
    ]),
    ...pedals.flatMap(({ atMs, endMs }): [number, MidiEvent][] => [
      [atMs, pedal(127)],
      [endMs, pedal(0)],
    ]),
  ].sort(([a], [b]) => a - b);

  const meta = { deltaTime: 0, meta: true } as const;
  // The library writes one byte for each character.
  const text = String.fromCharCode(...new TextEncoder().encode(title));
  const track: MidiEvent[] = [
    { ...meta, type: 'trackName', text },
    { ...meta, type: 'setTempo', microsecondsPerBeat: TIME.microsecondsPerBeat },
    { ...on, type: 'programChange', programNumber: 0 },
    ...timed.map(([atMs, event], at) => ({ ...event, deltaTime: atMs - (timed[at - 1]?.[0] ?? 0) })),
    { ...meta, type: 'endOfTrack' },
  ];
  const header = { format: 0, numTracks: 1, ticksPerBeat: TIME.ticksPerBeat } as const;
  return Uint8Array.from(writeMidi({ header, tracks: [track] }));
}

/** The recording's parts follow it as they are stored. */
export function wavHead({ sampleRate, frames }: Recording): Uint8Array {
  const letters = (text: string) => [...text].map((letter) => letter.charCodeAt(0));
  const number = (value: number, length: number) => Array.from({ length }, (_, at) => (value >>> (8 * at)) & 0xff);
  const [isPcm, channels, frameBytes, bits] = [1, 1, 2, 16];
  const format = [
    ...[...number(isPcm, 2), ...number(channels, 2)],
    ...[...number(sampleRate, 4), ...number(sampleRate * frameBytes, 4)],
    ...[...number(frameBytes, 2), ...number(bits, 2)],
  ];
  const dataBytes = frames * frameBytes;
  const wave = [...letters('WAVEfmt '), ...number(format.length, 4), ...format, ...letters('data')];
  wave.push(...number(dataBytes, 4));
  return Uint8Array.from([...letters('RIFF'), ...number(wave.length + dataBytes, 4), ...wave]);
}
