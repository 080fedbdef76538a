/** How hard and how long each key is played: the tune over the rest, the beats' weight, and slurs. */
import { louderBy } from '../../../src/lib/audio/loudness';
import { clamp } from '../../../src/lib/numbers';
import { ticksOf } from '../../../src/lib/timeline/beats';
import type { Measure, NoteEvent } from '../../../src/lib/score/schema';
import type { Strike } from '../musicxml/events';
import type { Note } from '../musicxml/notes';
import type { Slur } from '../musicxml/slurs';
import { select } from '../musicxml/xml';
import { contrastByBar } from './balance';
import type { Music } from './music';
import { findMelody } from './melody';
import { LIFT_MS, readBreaths } from './pauses';

/** The tune takes this share of the contrast. The rest comes off the accompaniment. */
const TUNE_SHARE = 0.45;
const VELOCITY = { least: 16, most: 122 };
/** In decibels. */
const WEIGHT = { downbeat: 0.7, beat: 0, offBeat: -0.6, slurEnd: -1.5 };
/** Under a slur each key is held into the next. The last is let go early. */
const LEGATO_MS = 30;
const SLUR_END = { share: 0.15, mostMs: 120 };

/** Each slurred note's place in its slur. One that ends a slur but lies under another counts as inside. */
function readSlurred(slurs: Slur[]): Map<Note, 'inside' | 'end'> {
  const slurred = new Map<Note, 'inside' | 'end'>();
  for (const slur of slurs) {
    // A slur from a grace note only joins it to its main note, and asks for no legato.
    const notes = slur.filter(({ isGrace }) => !isGrace);
    const [from, to] = [notes[0]?.position, notes.at(-1)?.position];
    for (const note of from === to ? [] : notes) {
      slurred.set(note, note.position === to ? (slurred.get(note) ?? 'end') : 'inside');
    }
  }
  return slurred;
}

/** Pedal, staccato and ornaments have already set a note's length. */
function heldMs({ event, chain }: Strike, place: string | undefined, breathes: boolean): number | undefined {
  const { durMs, soundMs, kind } = event;
  if (soundMs !== undefined || kind !== 'note') return undefined;
  if (breathes) return Math.max(0, durMs - LIFT_MS);
  const hasFermata = chain.notes.some(({ element }) => select(element, 'notations', 'fermata').length > 0);
  if (!place || hasFermata) return undefined;
  return place === 'inside' ? durMs + LEGATO_MS : Math.round(durMs - Math.min(SLUR_END.mostMs, durMs * SLUR_END.share));
}

function setTouch(event: NoteEvent, decibels: number): void {
  const touch = Math.round(clamp(louderBy(event.velocity, decibels), VELOCITY.least, VELOCITY.most));
  if (touch !== event.velocity) event.touch = touch;
}

export function addTouch(music: Music): void {
  const { clock, notes, strikes, slurs, measures } = music;
  const melody = findMelody(notes);
  const soundsOf = ({ event, ornaments }: Strike) => [event, ...ornaments];
  const tune = new Set(strikes.filter(({ chain }) => melody.has(chain.notes[0])).flatMap(soundsOf));
  const events = [...new Set(strikes.flatMap(soundsOf))].sort((a, b) => a.startMs - b.startMs);
  const contrasts = contrastByBar(clock.bars, events, tune);
  const slurred = readSlurred(slurs);
  const ticks = measures.flatMap((measure) => ticksOf(measure as Measure, measure.startMs));
  const beats = new Map(ticks.map(({ atMs, accent }) => [atMs, accent ? WEIGHT.downbeat : WEIGHT.beat]));
  const breaths = readBreaths(music);

  for (const strike of strikes) {
    const { event, chain } = strike;
    const [note] = chain.notes;
    const place = slurred.get(chain.notes.at(-1) ?? note);
    const voicing = (contrasts[note.bar.index] ?? 0) * (tune.has(event) ? TUNE_SHARE : TUNE_SHARE - 1);
    const weight = slurred.get(note) === 'end' ? WEIGHT.slurEnd : (beats.get(event.startMs) ?? WEIGHT.offBeat);
    for (const sound of soundsOf(strike)) setTouch(sound, voicing + weight);

    const touchMs = heldMs(strike, place, breaths.has(event.startMs + event.durMs));
    if (touchMs !== undefined) event.touchMs = touchMs;
    for (const { bar } of event.touch ? chain.notes.slice(1) : []) {
      const tie = measures[bar.index]?.tiedOver?.find(
        ({ midi, trackId }) => midi === event.midi && trackId === event.trackId,
      );
      if (tie) tie.touch = event.touch;
    }
  }
}
