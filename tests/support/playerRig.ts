/** The real Player on a score read from real MusicXML, with a clock that the test turns and an output that takes notes. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Player } from '../../src/lib/playback/player';
import { read } from './musicxml';

const FRAME_MS = 16;

export function recordingOutput() {
  const voices = [];
  const output = {
    clockMs: 0,
    now: () => output.clockMs,
    note: (midi, velocity, atMs, volume = 1) => add({ midi, velocity, atMs, volume }),
    tick: (accent, volume, atMs) => add({ accent, volume, atMs }),
    /** Cancelled sounds are left out. */
    notes: () => voices.filter((voice) => 'midi' in voice && voice.endMs > voice.atMs),
    ticks: () => voices.filter((voice) => 'accent' in voice && voice.endMs >= voice.atMs),
    /** Notes that are sounding or scheduled. */
    live: () => output.notes().filter((voice) => voice.endMs > output.clockMs),
    scheduled: () => voices.length,
  };
  function add(sound) {
    if (sound.atMs < output.clockMs) throw new Error('A sound was scheduled in the past.');
    const voice = { ...sound, endMs: Infinity };
    voices.push(voice);
    return { release: (atMs) => (voice.endMs = Math.min(voice.endMs, atMs)) };
  }
  return output;
}

/** `file` is MusicXML, or a score already read. Expression is off unless `setup` asks for it. */
export function rig(file, setup = {}) {
  const score = file.measures ? file : read(file);
  const output = recordingOutput();
  const player = new Player(score, output, { expression: false, ...setup });
  const state = player.getState;
  const highlighted = [];
  player.subscribe(() => {
    if (state().playing && highlighted.at(-1) !== state().step) highlighted.push(state().step);
  });

  function run(ms) {
    const endMs = output.clockMs + ms;
    while (output.clockMs < endMs) {
      output.clockMs = Math.min(endMs, output.clockMs + FRAME_MS);
      player.update();
    }
  }

  function runUntil(done, limitMs = 60_000) {
    for (const endMs = output.clockMs + limitMs; !done(); run(FRAME_MS)) {
      if (output.clockMs > endMs) throw new Error(`Still waiting after ${limitMs} ms.`);
    }
  }

  const touch = (midi, down) => player.input({ midi, down, atMs: output.now(), source: 'screen' });

  /** Strikes keys together. Their own sound lasts no time, which keeps it out of `output.notes()`. */
  function tap(...keys) {
    for (const midi of keys) touch(midi, true);
    for (const midi of keys) touch(midi, false);
  }

  /** Plays `{midi, atMs, durMs}` on the Player's input, at those times from now. `afterEach` is given each one. */
  function perform(strokes, afterEach = undefined) {
    const [startMs, { source }] = [output.now(), state()];
    const ups = strokes.map(({ midi, atMs, durMs = 50 }) => ({ midi, atMs: atMs + durMs, isUp: true }));
    for (const stroke of [...ups, ...strokes].sort((a, b) => a.atMs - b.atMs)) {
      run(startMs + stroke.atMs - output.now());
      const { midi, velocity, isUp = false } = stroke;
      const atMs = output.now();
      if (source !== 'microphone') player.input({ midi, down: !isUp, velocity, atMs, source });
      else if (!isUp) {
        player.hear({ midi, atMs, probability: stroke.probability ?? 0.99 });
        if (state().awaitedKeys.length > 0) player.input({ midi, down: true, atMs, source });
      }
      if (!isUp) afterEach?.(stroke);
    }
  }

  const litKeys = () =>
    Object.keys(state().due)
      .map(Number)
      .filter((midi) => !state().due[midi].endsWith('Next'));

  /** Waits at every chord, then plays the lit keys. Returns the chords that it played. */
  function playLitKeysToTheEnd() {
    const chords = [];
    for (;;) {
      runUntil(() => (state().waiting && litKeys().length > 0) || !state().playing);
      if (!state().playing) return chords;
      if (chords.push(litKeys()) > 1000) throw new Error('Playing the lit keys does not move the music on.');
      tap(...litKeys());
    }
  }

  return {
    score,
    output,
    player,
    state,
    run,
    runUntil,
    tap,
    perform,
    hold: (midi) => touch(midi, true),
    litKeys,
    playLitKeysToTheEnd,
    playPassage(measures, settings) {
      player.setPassage(measures, settings);
      player.play();
    },
    runToEnd: () => runUntil(() => !state().playing),
    highlighted: () => highlighted.map((step) => step.measure.number),
    pitches: () => output.notes().map((note) => note.midi),
    /** `[midi, start, length]`, counted from the first note. */
    sounds: () =>
      output
        .notes()
        .map((note, _, [first]) => [note.midi, Math.round(note.atMs - first.atMs), Math.round(note.endMs - note.atMs)]),
    /** Counted from the first tick. */
    tickTimes: () => output.ticks().map((tick, _, [first]) => Math.round(tick.atMs - first.atMs)),
  };
}

/** A piece of the starter catalogue, by its file's name without the ending. */
export const starter = (name) => read(readFileSync(join(__dirname, `../../catalogue/${name}.musicxml`)));
