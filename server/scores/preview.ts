/** The opening of a score, which anyone may see and hear. */
import type { Measure, NoteEvent } from '../../src/lib/score/schema';
import type { Content } from './content';

const PREVIEW_MEASURES = 8;

/** How many written measures a preview has. A pickup does not count. */
export const previewLength = (measures: Pick<Measure, 'barOffset'>[]) =>
  Math.min(measures.length, PREVIEW_MEASURES + (measures[0]?.barOffset ? 1 : 0));

/** Repeats within the opening are taken, until its last measure is first played or the music leaves it. */
function openingOrder(playOrder: number[], count: number): number[] {
  const end = playOrder.findIndex((number) => number >= count);
  return end < 0 ? playOrder : playOrder.slice(0, playOrder[end] === count ? end + 1 : end);
}

function cutAfter<Sound extends Pick<NoteEvent, 'durMs' | 'soundMs' | 'touchMs' | 'run'>>(
  sound: Sound,
  leftMs: number,
): Sound {
  const cut = { ...sound, ...(sound.run && { run: sound.run.filter(([, afterMs]) => afterMs < leftMs) }) };
  for (const key of ['durMs', 'soundMs', 'touchMs'] as const)
    if ((cut[key] ?? 0) > leftMs) cut[key] = Math.max(0, leftMs);
  return cut;
}

/** Cuts off the later measures. Notes that are tied or pedalled into them end at the barline. */
export function previewOf(content: Content): Content {
  const { layout, pageSize, tracks, measures, playOrder, events } = content;
  const count = previewLength(measures);
  const endMs = measures[count]?.startMs;
  if (endMs === undefined) return { ...content, isPreview: true };

  const heard = events.filter(({ measure }) => measure <= count);
  return {
    layout,
    isPreview: true,
    pageSize,
    tracks,
    measures: measures.slice(0, count).map(({ tiedOver, ...measure }) => ({
      ...measure,
      ...(tiedOver && { tiedOver: tiedOver.map((tied) => cutAfter(tied, endMs - measure.startMs)) }),
    })),
    playOrder: openingOrder(playOrder, count),
    events: heard.map((event) => cutAfter(event, endMs - event.startMs)),
  };
}
