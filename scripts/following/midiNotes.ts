import { parseMidi, type MidiData } from 'midi-file';
import type { Strike } from '../../src/lib/following/follower';

const DEFAULT_MICROSECONDS_PER_BEAT = 500_000;

function parse(bytes: Uint8Array): MidiData {
  try {
    return parseMidi(bytes);
  } catch (cause) {
    // The library throws strings.
    throw new Error('It is damaged, or is not a standard MIDI file.', { cause });
  }
}

/** The keys that go down in a standard MIDI file, on every track and channel, in order of time. */
export function midiNotes(bytes: Uint8Array): Strike[] {
  const { header, tracks } = parse(bytes);
  if (header.format === 2 && tracks.length > 1) {
    throw new Error('It is of format 2, which holds separate pieces. Save it as format 0 or 1.');
  }
  const events = tracks.flatMap((track) => {
    let tick = 0;
    return track.map((event) => ({ event, tick: (tick += event.deltaTime) }));
  });
  // A file timed in frames has no beats, so its tempo events change nothing. "29" stands for 29.97.
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  const frameMs = 1000 / (framesPerSecond === 29 ? 29.97 : framesPerSecond);
  const tickMs = (microseconds: number) =>
    ticksPerBeat ? microseconds / 1000 / ticksPerBeat : frameMs / ticksPerFrame;

  let clock = { tick: 0, ms: 0, tickMs: tickMs(DEFAULT_MICROSECONDS_PER_BEAT) };
  const notes: Strike[] = [];
  for (const { event, tick } of events.sort((a, b) => a.tick - b.tick)) {
    const ms = clock.ms + (tick - clock.tick) * clock.tickMs;
    if (!Number.isFinite(ms)) throw new Error('It is damaged: its times cannot be read.');
    if (event.type === 'setTempo') clock = { tick, ms, tickMs: tickMs(event.microsecondsPerBeat) };
    if (event.type === 'noteOn') notes.push({ midi: event.noteNumber, atMs: Math.round(ms) });
  }
  return notes;
}
