/** Compares a conversion, as the server will read it, with LilyPond's own MIDI of the same music. */
import { parseMidi } from 'midi-file';
import type { Note } from '../scores/musicxml/notes';
import { SAME_MOMENT } from '../scores/musicxml/placement';
import { readScore } from '../scores/musicxml/readScore';
import type { Conversion } from './conversion/convert';
import { keyOf } from './conversion/model';
import { Rejection } from './rejection';

interface Strike {
  key: number;
  /** Quarter notes from the first. */
  at: number;
}

/** LilyPond cuts times down to 384ths of a quarter note, and the server joins moments that no ear could tell apart. */
const TOLERANCE = SAME_MOMENT + 1 / 384;
/** Grace notes that close a note are played inside it, up to this many quarter notes before their place on the page. */
const GRACE_LEAD = 2;

function strikesIn(midi: Uint8Array): Strike[] {
  const { header, tracks } = parseMidi(midi);
  return tracks.flatMap((track) => {
    let ticks = 0;
    return track.flatMap((event) => {
      ticks += event.deltaTime;
      return event.type === 'noteOn' ? { key: event.noteNumber, at: ticks / (header.ticksPerBeat ?? 384) } : [];
    });
  });
}

/** The notes that the MIDI lacks, and the strikes that no note accounts for. Voices in unison count as one. */
function differences(notes: Note[], strikes: Strike[], omitted: Strike[]) {
  const byKey = Map.groupBy(strikes, ({ key }) => key);
  const extra = new Set(strikes);
  const between = (key: number, from: number, to: number) =>
    (byKey.get(key) ?? []).filter(({ at }) => at > from - TOLERANCE && at < to + TOLERANCE);
  const missing = notes.filter(({ midi, position, isGrace }) => {
    const same = between(midi, position, position);
    const ahead = isGrace ? between(midi, position - GRACE_LEAD, position) : [];
    for (const strike of [...same, ...ahead]) extra.delete(strike);
    return same.length + ahead.length === 0;
  });
  for (const { key, at } of omitted) for (const strike of between(key, at - GRACE_LEAD, at)) extra.delete(strike);
  return { missing, extra: [...extra] };
}

/** Throws unless every key is struck at the same moment in both. */
export function checkAgainstMidi({ xml, omitted }: Conversion, midi: Uint8Array): void {
  const { notation } = readScore({ bytes: Buffer.from(xml), trackIds: { right: 'right', left: 'left' } });
  const notes = notation.chains.map(({ notes: [first] }) => first);
  const left = omitted.map((row) => ({ key: keyOf(row), at: row.at }));
  const { missing, extra } = differences(notes, strikesIn(midi), left);
  if (missing.length + extra.length === 0) return;

  const first = Math.min(...missing.map(({ position }) => position), ...extra.map(({ at }) => at));
  const bar = notation.bars.findLast(({ start }) => start <= first + TOLERANCE);
  throw new Rejection(
    'differs from MIDI',
    `${missing.length} notes are not in LilyPond's MIDI and ${extra.length} are only there, the first in measure ${bar?.label}.`,
  );
}
