/** The opening of a score, which anyone may see and hear. */
import { openingOrder, previewLength } from '../../src/lib/score/previewLength';
import type { NoteEvent } from '../../src/lib/score/schema';
import type { Content } from './content';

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
