/** Sound from Debian's packages: FluidSynth and its soundfonts, eSpeak NG, and Asterisk's recorded voices. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeMidi, type MidiEvent } from 'midi-file';
import { fromPcm, type Note, type Piano } from './pianos';
import type { Random } from './random';

export const SOUNDFONTS = {
  'FluidR3 GM': '/usr/share/sounds/sf2/FluidR3_GM.sf2',
  TimGM6mb: '/usr/share/sounds/sf2/TimGM6mb.sf2',
  'MuseScore General': '/usr/share/sounds/sf3/MuseScore_General_Full.sf3',
};
export const UNTRAINED_SOUNDFONTS = ['MuseScore General', 'TimGM6mb'] as const;
const CACHE = join(tmpdir(), 'piano-sheet-music-sounds');
const WAV_HEADER_BYTES = 44;

/** Renders once for each recipe. `render` writes to the path that it is given. */
function cached(recipe: unknown, render: (path: string) => void): Buffer {
  const path = join(CACHE, createHash('sha1').update(JSON.stringify(recipe)).digest('hex'));
  if (!existsSync(path)) {
    mkdirSync(CACHE, { recursive: true });
    render(`${path}.${process.pid}`);
    renameSync(`${path}.${process.pid}`, path);
  }
  return readFileSync(path);
}

/** A tick is a millisecond. A key that is struck again is let go first, as on a piano. */
function midiFile(notes: readonly Note[], seconds: number, cents: number): Uint8Array {
  const timed = notes.flatMap(({ midi: noteNumber, velocity, atMs, endMs }) => {
    const again = notes.find((next) => next.midi === noteNumber && next.atMs > atMs)?.atMs ?? Infinity;
    return [
      { atMs, type: 'noteOn' as const, noteNumber, velocity },
      { atMs: Math.min(endMs, again - 2, seconds * 1000), type: 'noteOff' as const, noteNumber, velocity: 0 },
    ];
  });
  timed.sort((a, b) => a.atMs - b.atMs);
  const track: MidiEvent[] = [
    { deltaTime: 0, type: 'pitchBend', channel: 0, value: Math.round((cents / 200) * 8192) },
    ...timed.map(({ atMs, ...event }, at) => ({
      ...event,
      channel: 0,
      deltaTime: Math.round(atMs) - Math.round(timed[at - 1]?.atMs ?? 0),
    })),
    { deltaTime: 0, type: 'endOfTrack', meta: true },
  ];
  return Uint8Array.from(writeMidi({ header: { format: 0, numTracks: 1, ticksPerBeat: 500 }, tracks: [track] }));
}

/** The soundfont's grand piano, dry and in mono. */
export function fluidPiano(name: keyof typeof SOUNDFONTS): Piano {
  return (notes, rendering) => {
    const { seconds, rate, cents } = rendering;
    const bytes = cached([name, notes, rendering], (path) => {
      writeFileSync(`${path}.mid`, midiFile(notes, seconds, cents));
      const settings = ['-niq', '-R0', '-C0', '-g0.5', '-Traw', '-Os16', '-osynth.dynamic-sample-loading=1'];
      execFileSync('fluidsynth', [...settings, `-r${rate}`, `-F${path}`, SOUNDFONTS[name], `${path}.mid`], {
        stdio: 'pipe',
      });
    });
    const stereo = fromPcm(bytes);
    return new Float32Array(Math.round(seconds * rate)).map(
      (_, at) => (stereo[2 * at] ?? 0) + (stereo[2 * at + 1] ?? 0),
    );
  };
}

export interface Speech {
  samples: Float32Array;
  rate: number;
}

/** Some 20 seconds from a text, in one of these voices, at any pitch and speed. */
export function espeak(text: string, voices: string[], random: Random): Speech {
  const words = text.match(/[a-z]+[.,]?/gi) ?? [];
  const start = random.integer(0, words.length - 50);
  const options = [`-v${random.pick(voices)}`, `-p${random.integer(15, 95)}`, `-s${random.integer(110, 190)}`];
  const said = words.slice(start, start + 50).join(' ');
  const bytes = cached([said, options], (path) => execFileSync('espeak-ng', [...options, '-w', path, said]));
  return { samples: fromPcm(bytes.subarray(WAV_HEADER_BYTES)), rate: 22_050 };
}

/** A person's telephone prompts, one after another. The folder also holds a few tones, which are left out. */
export function recordedVoice(name: string): Speech {
  const folder = join('/usr/share/asterisk/sounds', name);
  const files = readdirSync(folder).filter((file) => file.endsWith('.wav') && !/beep|tone|monkeys/.test(file));
  const pieces = files.sort().map((file) => readFileSync(join(folder, file)).subarray(WAV_HEADER_BYTES));
  return { samples: fromPcm(Buffer.concat(pieces)), rate: 8000 };
}
