/** From written notes to what is heard. */
import type { Hand, NoteEvent, TiedOver } from '../../../src/lib/score/schema';
import { ORNAMENT_TOUCH } from '../../../src/constants/piano';
import { Refusal } from '../../refusal';
import type { Clock } from './clock';
import type { Direction } from './directions';
import { readDynamics } from './dynamics';
import { readFingers } from './fingers';
import { timeGraces } from './graces';
import { groupBy } from './lists';
import type { Note } from './notes';
import { ornamentNotesOf, hasTrill } from './ornaments';
import { readPedal } from './pedal';
import type { Chain } from './ties';
import type { XmlElement } from './xml';

/** A written note with its ties, and what is played for it. Two voices in unison share their event. */
export interface Strike {
  chain: Chain;
  event: NoteEvent;
  ornaments: NoteEvent[];
  isTrill: boolean;
}

export interface Sounds {
  /** By start. */
  events: NoteEvent[];
  strikes: Strike[];
  /** By measure index. */
  tiedOver: Map<number, TiedOver[]>;
  /** The `<note>` of each printed event. */
  printedAs: Map<NoteEvent, XmlElement>;
}

interface Source {
  notes: Note[];
  chains: Chain[];
  directions: Direction[];
  clock: Clock;
  trackIds: Record<Hand, string>;
}

/** The share of its length that a detached note sounds for. */
const DETACHED = new Map([
  ['staccatissimo', 0.33],
  ['spiccato', 0.33],
  ['staccato', 0.5],
  ['detached-legato', 0.75],
]);
/** Bounds what ornaments can add. A dense score of the most measures allowed has about 150,000. */
const MAX_EVENTS = 500_000;

export const roundBeat = (beat: number) => Math.round(beat * 1e6) / 1e6;

const unisonOf = ({ trackId, startMs, midi }: NoteEvent) => `${trackId} ${startMs} ${midi}`;
const byStart = (a: NoteEvent, b: NoteEvent) => a.startMs - b.startMs || a.midi - b.midi;

/** Two voices of one hand that share a note strike one key: the printed one, for the longer time. */
function mergeUnisons(events: NoteEvent[]): NoteEvent[] {
  const rank = ({ kind, hidden }: NoteEvent) => (kind === 'note' ? 0 : 2) + (hidden ? 1 : 0);
  return groupBy(events, unisonOf).map((unison) => {
    const [kept, ...others] = unison.sort((a, b) => rank(a) - rank(b)) as [NoteEvent, ...NoteEvent[]];
    for (const { durMs, soundMs = durMs, finger } of others) {
      if (finger) kept.finger ??= finger;
      kept.soundMs = Math.max(kept.soundMs ?? kept.durMs, soundMs);
      kept.durMs = Math.max(kept.durMs, durMs);
    }
    return kept;
  });
}

/** A string that the pedal holds stops when its key is struck again. */
function dampRestruck(events: NoteEvent[]): void {
  const nextStrike = new Map<number, number>();
  for (const event of events.toReversed()) {
    const { midi, startMs, durMs, soundMs = durMs } = event;
    const untilMs = (nextStrike.get(midi) ?? Infinity) - startMs;
    event.soundMs = Math.min(soundMs, Math.max(durMs, untilMs));
    if (event.soundMs === durMs) delete event.soundMs;
    nextStrike.set(midi, startMs);
  }
}

export function readSounds({ notes, chains, directions, clock, trackIds }: Source): Sounds {
  const { msAt } = clock;
  const velocityOf = readDynamics(directions, notes);
  const releaseOf = readPedal(directions);
  const graceTimes = timeGraces(notes, clock);
  const fingers = readFingers(notes);
  const notesByBar = Map.groupBy(notes, ({ bar }) => bar);
  const events: NoteEvent[] = [];
  const strikes: Strike[] = [];
  const tiedOver = new Map<number, TiedOver[]>();
  const printedAs = new Map<NoteEvent, XmlElement>();

  for (const chain of chains) {
    const { notes: tied, end, isCarriedIn } = chain;
    const [note] = tied;
    const last = tied.at(-1) ?? note;
    const grace = graceTimes.get(note);
    const startMs = grace?.startMs ?? msAt(note.position);
    const endMs = grace && last.isGrace ? startMs + grace.durMs : msAt(end);
    const share = DETACHED.get(last.chordMarks.find(({ name }) => DETACHED.has(name))?.name ?? '') ?? 1;
    const letGo = end - (1 - share) * last.length;
    const release = releaseOf(letGo);
    const silentMs = last.isGrace && release === letGo ? endMs : msAt(release);
    const key = { trackId: trackIds[note.hand], midi: note.midi, velocity: velocityOf(note) };
    const lengthsFrom = (fromMs: number) => ({
      durMs: Math.max(0, endMs - fromMs),
      soundMs: Math.max(0, silentMs - fromMs),
    });

    for (const { bar, beat, position } of tied.slice(isCarriedIn ? 0 : 1)) {
      if (beat > 0 || (bar === note.bar && !isCarriedIn)) continue;
      const { durMs, soundMs } = lengthsFrom(msAt(position));
      const listed = tiedOver.get(bar.index) ?? [];
      if (listed.some(({ midi, trackId }) => midi === key.midi && trackId === key.trackId)) continue;
      tiedOver.set(bar.index, [...listed, { ...key, durMs, ...(soundMs !== durMs && { soundMs }) }]);
    }
    if (isCarriedIn) continue;
    if (events.length >= MAX_EVENTS)
      throw new Refusal('too_many_notes', `The score plays more than ${MAX_EVENTS.toLocaleString('en')} notes.`);

    const place = { measure: note.bar.index + 1, beat: roundBeat(note.beat) };
    const event: NoteEvent = { ...key, ...place, startMs, ...lengthsFrom(startMs), kind: grace ? 'grace' : 'note' };
    const ornaments: NoteEvent[] = [];
    events.push(event);
    strikes.push({ chain, event, ornaments, isTrill: hasTrill(note) });
    if (note.alter < 0) event.flat = true;
    if (fingers.has(note)) event.finger = fingers.get(note);
    if (note.isHidden) event.hidden = true;
    else printedAs.set(event, note.element);
    if (grace) continue;

    const ownMs = msAt(note.position + note.length) - startMs;
    const ornamentNotes = ornamentNotesOf(note, event.durMs, ownMs, notesByBar.get(note.bar) ?? []);
    if (ornamentNotes[0]) event.soundMs = Math.round(ornamentNotes[0].afterMs);
    for (const { midi, afterMs, durMs } of ornamentNotes) {
      const position = note.position + (afterMs / ownMs) * note.length;
      const bar = tied.findLast((link) => link.bar.start <= position)?.bar ?? note.bar;
      ornaments.push({
        ...key,
        midi,
        velocity: Math.round(key.velocity * ORNAMENT_TOUCH),
        measure: bar.index + 1,
        beat: roundBeat(Math.min(position - bar.start, bar.quarters)),
        startMs: startMs + Math.round(afterMs),
        durMs: Math.round(durMs),
        kind: 'ornament',
      });
    }
    events.push(...ornaments);
  }

  const merged = mergeUnisons(events).sort(byStart);
  dampRestruck(merged);
  const kept = new Map(merged.map((event) => [unisonOf(event), event]));
  for (const strike of strikes) strike.event = kept.get(unisonOf(strike.event)) ?? strike.event;
  return { events: merged, strikes: strikes.sort((a, b) => byStart(a.event, b.event)), tiedOver, printedAs };
}
