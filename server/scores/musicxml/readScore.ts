/** Reads a MusicXML file into everything that playback needs. Pictures and geometry come from `engraving`. */
import type { Hand, NoteEvent, Track } from '../../../src/lib/score/schema';
import { Refusal } from '../../refusal';
import { addExpression } from '../expression/express';
import { readBars, type Bar } from './bars';
import { readClock } from './clock';
import { readCredits, type Credits } from './credits';
import { readDirections, type Direction } from './directions';
import { openDocument } from './document';
import { readSounds } from './events';
import { respellGlyphs } from './glyphs';
import { assignHands } from './hands';
import { readKey } from './key';
import { readMarks } from './marks';
import { writeOutMeasureRepeats } from './measureRepeats';
import { describeMeasures, type WrittenMeasure } from './measures';
import { readNotes, type Note } from './notes';
import { flagOssias } from './ossia';
import { keyboardParts, type Part } from './parts';
import { readPhraseEnds } from './phrases';
import { readRoadMap } from './repeats';
import { readSlurs } from './slurs';
import { joinTies, type Chain } from './ties';
import { unfold } from './unfold';
import type { XmlElement } from './xml';

export interface ScoreInput {
  bytes: Uint8Array;
  /** Replaces the opening tempo; later ones keep their proportion to it. */
  bpm?: number;
  trackIds: Record<Hand, string>;
  /** Takes a piano with singers or other soloists, who are printed but not played, and a melody with its words. */
  allowsSong?: boolean;
}

export interface Reading extends Credits {
  /** Such as "C♯ minor". */
  key?: string;
  baseBpm: number;
  timeSignature: string;
  durationSec: number;
  tracks: Track[];
  measures: WrittenMeasure[];
  playOrder: number[];
  events: NoteEvent[];
  warnings: string[];
}

/** The file as it was understood, for the engraver. */
export interface Notation {
  parts: Part[];
  bars: Bar[];
  directions: Direction[];
  notes: Note[];
  chains: Chain[];
  printedAs: Map<NoteEvent, XmlElement>;
}

const TRACK_NAMES: Record<Hand, string> = { right: 'Right hand', left: 'Left hand' };

/** Throws a `Refusal` that names the cause when the file cannot be published. */
export function readScore({ bytes, bpm, trackIds, allowsSong }: ScoreInput): Reading & { notation: Notation } {
  const warnings: string[] = [];
  const score = openDocument(bytes);
  respellGlyphs(score);
  const parts = keyboardParts(score, allowsSong);
  parts.forEach(writeOutMeasureRepeats);
  const bars = readBars(parts);
  const directions = readDirections(bars);
  const { marks: road, endings } = readRoadMap(bars, directions, warnings);
  const playOrder = unfold(road, endings);
  const marks = readMarks(bars, directions, road);
  const clock = readClock({ bars, directions, marks, bpm }, warnings);

  const notes = readNotes(bars, warnings);
  const isOnKeyboard = ({ part }: { part: number }) => !parts[part]?.isSoloist;
  for (const note of notes) note.isUnplayed = !isOnKeyboard(note);
  flagOssias(parts, directions, notes.filter(isOnKeyboard));
  const sounding = notes.filter(({ isUnplayed }) => !isUnplayed);
  assignHands(parts, sounding);

  const writtenArrivals = new Set(playOrder.filter((number, step) => (playOrder[step - 1] ?? 0) === number - 1));
  const chains = joinTies(notes, (index) => !writtenArrivals.has(index + 1));
  const { events, strikes, tiedOver, printedAs } = readSounds({
    notes: sounding,
    chains: chains.filter(({ notes: [note] }) => !note.isUnplayed),
    // The singer's dynamics are not the pianist's.
    directions: directions.filter(isOnKeyboard),
    clock,
    trackIds,
  });
  if (events.length === 0) throw new Refusal('no_notes', "The score has no notes within the piano's 88 keys.");

  const played = new Set(playOrder);
  const skipped = bars.find(({ index }) => !played.has(index + 1));
  if (skipped) warnings.push(`Measure ${skipped.label} is never played. Check the repeats, endings and jumps near it.`);

  const slurs = readSlurs(sounding);
  const phraseEnds = readPhraseEnds({ bars, notes: sounding, slurs, road, marks });
  const measures = describeMeasures(clock.bars, { road, endings, tiedOver, marks, phraseEnds });
  addExpression({ clock, directions, notes: sounding, slurs, strikes, measures, playOrder });
  const playedMs = playOrder.reduce((sum, number) => sum + (measures[number - 1]?.durMs ?? 0), 0);
  const [{ beats, beatType }] = (bars as [Bar])[0].metres;
  const credits = readCredits(score);
  return {
    ...credits,
    key: readKey([credits.title, credits.keywords], sounding, (playOrder.at(-1) ?? 1) - 1),
    baseBpm: Math.round(clock.bpm),
    timeSignature: `${beats}/${beatType}`,
    durationSec: Math.max(1, Math.round(playedMs / 1000)),
    tracks: (['right', 'left'] as const)
      .filter((hand) => events.some(({ trackId }) => trackId === trackIds[hand]))
      .map((hand) => ({ id: trackIds[hand], hand, name: TRACK_NAMES[hand] })),
    measures,
    playOrder,
    events,
    warnings,
    notation: { parts, bars, directions, notes, chains, printedAs },
  };
}
