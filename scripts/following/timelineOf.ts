import { readScore } from '../../server/scores/musicxml/readScore';
import type { ScoreDocument } from '../../src/lib/score/schema';
import { wholeTimeline, type Timeline } from '../../src/lib/timeline/timeline';

/** A MusicXML file's music. Its measures and notes have no places on a page. */
export function unengraved(bytes: Uint8Array): ScoreDocument {
  return readScore({ bytes, trackIds: { right: 'right', left: 'left' } }) as unknown as ScoreDocument;
}

export const timelineOf = (bytes: Uint8Array): Timeline => wholeTimeline(unengraved(bytes), 'plain');
