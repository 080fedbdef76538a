import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeMidi } from 'midi-file';
import { followNotes } from '../../../scripts/following/followNotes';
import { midiNotes } from '../../../scripts/following/midiNotes';
import { starterTimeline } from '../../../tests/support/following';
import { notes } from '../../../tests/support/musicxml';
import { AMATEUR, perform } from '../../../tests/support/pianist';
import { at120 } from '../../../tests/support/pieces';

const down = (deltaTime, noteNumber, more) => ({
  type: 'noteOn',
  deltaTime,
  noteNumber,
  velocity: 64,
  channel: 0,
  ...more,
});
const tempo = (deltaTime, bpm) => ({ type: 'setTempo', deltaTime, microsecondsPerBeat: 60e6 / bpm });
const END = { type: 'endOfTrack', deltaTime: 0 };
const midi = (header, ...tracks) =>
  Buffer.from(
    writeMidi(
      { header: { ticksPerBeat: 100, ...header }, tracks: tracks.map((track) => [...track, END]) },
      { running: true },
    ),
  );
const timesOf = (bytes) => midiNotes(bytes).map(({ midi: key, atMs }) => [key, atMs]);

describe('a MIDI file', () => {
  test('of format 1 is merged under its tempo changes, on any channel', () => {
    const right = [down(0, 60), down(100, 60, { velocity: 0 }), down(200, 64)];
    const file = midi({ format: 1 }, [tempo(0, 60), tempo(200, 240)], right, [down(100, 48, { channel: 9 })]);
    expect(timesOf(file)).toEqual([
      [60, 0],
      [48, 1000],
      [64, 2250],
    ]);
  });

  test('that is timed in frames ignores its tempo', () => {
    const file = midi({ format: 0, ticksPerBeat: undefined, framesPerSecond: 25, ticksPerFrame: 40 }, [
      tempo(0, 60),
      down(1500, 60),
    ]);
    expect(timesOf(file)).toEqual([[60, 1500]]);
  });

  const good = midi({ format: 1 }, [down(0, 60), down(100, 62)], [down(0, 48), down(100, 50)]);

  test('may hold chunks of other kinds, or lie in a RIFF wrapper', () => {
    const other = Buffer.from('XFIH\0\0\0\x02ab');
    expect(timesOf(Buffer.concat([good.subarray(0, 14), other, good.subarray(14), other]))).toEqual(timesOf(good));
    expect(timesOf(Buffer.concat([Buffer.from('RIFF\0\0\0\0RMIDdata\0\0\0\0'), good]))).toEqual(timesOf(good));
  });

  test('is refused wherever it is cut short', () => {
    for (let length = 4; length < good.length; length++)
      expect(() => midiNotes(good.subarray(0, length))).toThrow('cut short');
  });

  test('is refused if it holds separate pieces', () => {
    expect(() => midiNotes(midi({ format: 2 }, [down(0, 60)], [down(0, 62)]))).toThrow('format 2');
  });
});

test('positions never depend on later notes', () => {
  const timeline = starterTimeline('minuet-in-g');
  const { strokes } = perform(timeline, AMATEUR);
  const early = followNotes(timeline, strokes.slice(0, 80)).positions;
  expect(followNotes(timeline, strokes).positions.slice(0, early.length)).toEqual(early);
});

describe('npm run follow', () => {
  const folder = mkdtempSync(join(tmpdir(), 'follow-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'score.musicxml'), at120([notes('C4 E4 G4 C5'), notes('A4 F4', 2)]));
  writeFileSync(
    join(folder, 'take.mid'),
    midi(
      { format: 0 },
      [60, 64, 68, 72, 69].map((key) => down(100, key)),
    ),
  );
  writeFileSync(join(folder, 'words.mid'), 'Not music');
  const run = (...args) =>
    new Promise((resolve) => {
      const options = { cwd: join(__dirname, '../../..'), env: { ...process.env, INIT_CWD: folder } };
      execFile(process.execPath, ['--import', 'tsx', 'scripts/follow.ts', ...args], options, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
      );
    });

  test('prints the positions and the wrong notes', async () => {
    const { stdout } = await run('score.musicxml', 'take.mid');
    expect(JSON.parse(stdout)).toEqual({
      positions: [
        [0, 1, 0],
        [1000, 1, 1],
        [1500, 1, 2],
        [2000, 1, 3],
        [2500, 2, 0],
      ],
      wrong: [[1500, 68]],
    });
  });

  test.each([
    ['score.musicxml', 'absent.mid', /absent\.mid.*no such file/],
    ['score.musicxml', 'words.mid', /words\.mid.*MIDI/],
    ['take.mid', 'take.mid', /take\.mid.*MusicXML/],
  ])('names the cause for %s and %s', async (score, take, message) => {
    expect(await run(score, take)).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(message) });
  });
});
