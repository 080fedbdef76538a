import { readScore } from '../../server/scores/musicxml/readScore';
import type { ScoreDocument } from '../../src/lib/score/schema';
import { wholeTimeline, type Timeline } from '../../src/lib/timeline/timeline';

/** The played order of a MusicXML file. It is not engraved, so its measures and notes have no places on a page. */
export function timelineOf(bytes: Uint8Array): Timeline {
  const reading = readScore({ bytes, trackIds: { right: 'right', left: 'left' } });
  return wholeTimeline(reading as unknown as ScoreDocument, 'plain');
}
