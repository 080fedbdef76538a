import { parseMidi, type MidiData } from 'midi-file';
import type { Strike } from '../../src/lib/following/follower';

const DEFAULT_MICROSECONDS_PER_BEAT = 500_000;
const CHUNK_HEAD = 8;
const RIFF_HEAD = 20;

/** The header and the tracks alone. The parser refuses other chunks, which keyboards add, and reads past a file's end. */
function knownChunks(file: Buffer): Buffer {
  const idAt = (at: number) => file.toString('latin1', at, at + 4);
  const cutShort = new Error('The MIDI file is cut short.');
  let at = idAt(0) === 'RIFF' && idAt(8) === 'RMID' ? RIFF_HEAD : 0;
  if (idAt(at) !== 'MThd') throw new Error('It is not a standard MIDI file.');
  if (at + CHUNK_HEAD + 6 > file.length) throw cutShort;
  const wanted = 1 + file.readUInt16BE(at + CHUNK_HEAD + 2);
  const chunks: Buffer[] = [];
  while (chunks.length < wanted) {
    const end = at + CHUNK_HEAD > file.length ? Infinity : at + CHUNK_HEAD + file.readUInt32BE(at + 4);
    if (end > file.length) throw cutShort;
    if (chunks.length === 0 || idAt(at) === 'MTrk') chunks.push(file.subarray(at, end));
    at = end;
  }
  return Buffer.concat(chunks);
}

function parse(bytes: Uint8Array): MidiData {
  const chunks = knownChunks(Buffer.from(bytes));
  try {
    return parseMidi(chunks);
  } catch (cause) {
    // The library throws strings.
    throw new Error('The MIDI file is damaged.', { cause });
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
    if (!Number.isFinite(ms)) throw new Error('The MIDI file is damaged: its times cannot be read.');
    if (event.type === 'setTempo') clock = { tick, ms, tickMs: tickMs(event.microsecondsPerBeat) };
    if (event.type === 'noteOn') notes.push({ midi: event.noteNumber, atMs: Math.round(ms) });
  }
  return notes;
}
