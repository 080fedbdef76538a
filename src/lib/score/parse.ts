import * as z from 'zod';
import {
  measurePlaceSchema,
  performanceSchema,
  sheetSchema,
  writtenMeasureSchema,
  type Measure,
  type ScoreDocument,
} from './schema';

export interface Score extends ScoreDocument {
  /** False when anything that playback needs was damaged. The pages can still be read, in written order. */
  playable: boolean;
  /** The keys that the piece uses. */
  keys: number[];
}

/** No music has more beats in a measure, and laying out the ticks of many more would hang the app. */
const MOST_BEATS = 10_000;

/** Stands in for the timing of a score that cannot be played: plain 4/4 at 120. */
const PLAIN_BAR = {
  durMs: 2000,
  quarters: 4,
  barOffset: 0,
  tempos: [{ beat: 0, bpm: 120 }],
  metres: [{ beat: 0, beats: 4, beatType: 4 }],
  repeatStart: false,
  repeatEnd: false,
  repeatTimes: 2,
} satisfies Partial<Measure>;

/** Compiled, as it checks thousands of notes while the user waits. */
const documentSchema = z.compile(sheetSchema.extend(performanceSchema.shape));

/** Only what it takes to draw the pages and find a measure on them. */
const pagesSchema = sheetSchema.omit({ tracks: true }).extend({
  durationSec: sheetSchema.shape.durationSec.catch(0),
  baseBpm: sheetSchema.shape.baseBpm.catch(0),
  timeSignature: sheetSchema.shape.timeSignature.catch(''),
  measures: z
    .array(measurePlaceSchema.extend({ label: z.string(), marks: writtenMeasureSchema.shape.marks.catch(undefined) }))
    .min(1),
});

function isCountable({ quarters, barOffset, metres }: Measure): boolean {
  return metres.every(
    ({ beat, beats, beatType }) => beats + (quarters + barOffset + Math.abs(beat)) * beatType <= MOST_BEATS,
  );
}

/** Whether the parts agree with each other, which the schema cannot tell. */
function holdsTogether({ playOrder, events, measures, tracks }: ScoreDocument): boolean {
  const trackIds = new Set(tracks.map((track) => track.id));
  const sounds = [...events, ...measures.flatMap((measure) => measure.tiedOver ?? [])];
  return (
    events.length > 0 &&
    measures.some((measure) => measure.durMs > 0) &&
    measures.every((measure, index) => measure.number === index + 1 && isCountable(measure)) &&
    playOrder.every((number) => number <= measures.length) &&
    events.every((event) => event.measure <= measures.length) &&
    sounds.every((sound) => trackIds.has(sound.trackId))
  );
}

/** Throws unless the document can at least be shown. */
export function parseScore(json: unknown): Score {
  const { data } = documentSchema.safeParse(json);
  if (data && holdsTogether(data)) {
    return { ...data, playable: true, keys: [...new Set(data.events.map((event) => event.midi))] };
  }
  const pages = pagesSchema.parse(json);
  const measures = pages.measures.map((measure, index) => ({
    ...measure,
    ...PLAIN_BAR,
    number: index + 1,
    startMs: index * PLAIN_BAR.durMs,
  }));
  const playOrder = measures.map(({ number }) => number);
  return { ...pages, measures, playOrder, tracks: [], events: [], playable: false, keys: [] };
}
