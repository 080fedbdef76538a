import { performanceSchema, sheetSchema, type Performance, type ScoreDocument, type Sheet } from './schema';

export interface Score extends ScoreDocument {
  /** False when the events were malformed. The pages can still be read, in written order. */
  playable: boolean;
  /** The keys that the piece uses. */
  keys: number[];
}

function fitsSheet({ playOrder, events }: Performance, { measures, tracks }: Sheet): boolean {
  const trackIds = new Set(tracks.map((track) => track.id));
  return (
    events.length > 0 &&
    playOrder.every((number) => number <= measures.length) &&
    events.every((event) => event.measure <= measures.length && trackIds.has(event.trackId))
  );
}

/** Throws unless the document can at least be shown. */
export function parseScore(json: unknown): Score {
  const sheet = sheetSchema.parse(json);
  const { data } = performanceSchema.safeParse(json);
  if (data && fitsSheet(data, sheet)) {
    return { ...sheet, ...data, playable: true, keys: [...new Set(data.events.map((event) => event.midi))] };
  }
  const measures = sheet.measures.map((measure) => ({ ...measure, tiedOver: undefined }));
  return { ...sheet, measures, playOrder: measures.map(({ number }) => number), events: [], playable: false, keys: [] };
}
