/** Trills and glissandi. They are laid out in free time, so they keep their speed during a ritardando or a fermata. */
import { keyOf } from '../../../src/lib/keyboard/keys';
import type { NoteEvent, Rubato } from '../../../src/lib/score/schema';
import type { Strike } from '../musicxml/events';
import type { Note } from '../musicxml/notes';
import { MAX_STROKES, QUICK_MS } from '../musicxml/ornaments';
import { select } from '../musicxml/xml';
import { freeLength, strictAfter } from './curve';
import type { Music } from './music';

const GLISSANDO = { stepMs: 50, mostOfNote: 0.8 };

/** `bounds` are free milliseconds after the note's start: where each pitch begins, and where the last one ends. */
function setRun(event: NoteEvent, curve: Rubato, pitches: number[], bounds: number[]): void {
  const strict = bounds.map((ms) => strictAfter(curve, event.startMs, ms));
  event.run = pitches.map((midi, index) => {
    const [afterMs = 0, endMs = 0] = strict.slice(index, index + 2);
    return [midi, afterMs, Math.round((endMs - afterMs) * 10) / 10];
  });
}

/** A stroke's relative length: a trill gathers speed, and wavers by a pattern that is the same each time. */
const strokeLength = (stroke: number, seed: number) =>
  1 + 0.3 * Math.exp(-stroke / 1.5) + 0.06 * Math.sin(seed + 2.4 * stroke);

function trill({ event, ornaments }: Strike, curve: Rubato): void {
  const upper = ornaments.find(({ midi }) => midi !== event.midi)?.midi;
  if (!upper) return;
  const leadMs = freeLength(curve, { fromMs: event.startMs, toMs: event.startMs + (event.rollMs ?? 0) });
  const lengthMs = freeLength(curve, { fromMs: event.startMs, toMs: event.startMs + event.durMs }) - leadMs;
  // An odd count ends on the written note.
  const count = Math.min(MAX_STROKES, 2 * Math.max(1, Math.floor(lengthMs / QUICK_MS / 2))) + 1;
  let sum = 0;
  const ends = Array.from({ length: count }, (_, stroke) => (sum += strokeLength(stroke, event.startMs)));
  const pitches = ends.slice(1).map((_, index) => (index % 2 ? event.midi : upper));
  setRun(
    event,
    curve,
    pitches,
    ends.map((end) => leadMs + (end / sum) * lengthMs),
  );
  for (const ornament of ornaments) ornament.strictOnly = true;
}

/** Runs over the white keys, or the black ones if it starts and ends on them. The target note keeps its time. */
function glissando(event: NoteEvent, target: number, targetMs: number, curve: Rubato): void {
  const isBlack = (midi: number) => keyOf(midi).black;
  const way = Math.sign(target - event.midi);
  const between = Array.from(
    { length: Math.abs(target - event.midi) - 1 },
    (_, index) => event.midi + way * (index + 1),
  );
  const pitches = between.filter((midi) => isBlack(midi) === (isBlack(event.midi) && isBlack(target)));
  if (pitches.length === 0) return;
  const lengthMs = freeLength(curve, { fromMs: event.startMs, toMs: targetMs });
  const stepMs = Math.min(GLISSANDO.stepMs, (lengthMs * GLISSANDO.mostOfNote) / pitches.length);
  setRun(
    event,
    curve,
    pitches,
    [...pitches, target].map((_, index) => lengthMs - (pitches.length - index) * stepMs),
  );
}

function linesAt({ element, part }: Note, type: string): string[] {
  return [...select(element, 'notations', 'glissando'), ...select(element, 'notations', 'slide')]
    .filter(({ attributes }) => attributes.type === type)
    .map(({ attributes }) => `${part} ${attributes.number ?? 1}`);
}

export function addRuns({ strikes }: Music, curve: Rubato): void {
  /** The notes of a chord that share a line's number pair up from the bottom. */
  const open = new Map<string, NoteEvent[]>();
  for (const strike of strikes) {
    const { event, chain, isTrill } = strike;
    if (isTrill) trill(strike, curve);
    for (const line of linesAt(chain.notes[0], 'stop')) {
      const from = open.get(line)?.shift();
      if (from && !from.run && from.startMs < event.startMs) glissando(from, event.midi, event.startMs, curve);
    }
    for (const line of chain.notes.flatMap((note) => linesAt(note, 'start'))) {
      open.set(line, [...(open.get(line) ?? []).filter(({ startMs }) => startMs === event.startMs), event]);
    }
  }
}
