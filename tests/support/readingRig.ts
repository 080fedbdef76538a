/** The real Reader in a viewport of a given size, with the music moved by the test. */
import { buildTimeline } from '../../src/lib/timeline/timeline';
import { playerLayout } from '../../src/lib/playerLayout';
import { chooseFormat, isShortPiece } from '../../src/lib/reading/format';
import { boxOf, dividersOf, fragmentsIn } from '../../src/lib/reading/geometry';
import { Reader } from '../../src/lib/reading/reader';
import { layOutViewport, spotsOf } from '../../src/lib/reading/viewport';

/** The room for the score, by what else is on show. */
export const ROOMS = {
  'with the keyboard': (screen) => playerLayout(screen, { keyboard: true }).score,
  'with two rows of keys and falling notes': (screen) =>
    playerLayout(screen, { keyboard: true, twoRowsOfKeys: true, fallingNotes: true }).score,
  'without the keyboard': (screen) => playerLayout(screen, { keyboard: false }).score,
  'in full screen': (screen) => screen,
};

/** `documents` has one for each layout. */
export function viewportFor(documents, screen, room = screen, noteSize = 100) {
  const { layout } = chooseFormat(screen, isShortPiece(documents.phone) ? 100 : noteSize);
  const format = chooseFormat(screen, noteSize, layout);
  return layOutViewport(documents[format.layout], room, format);
}

export function readingRig(viewport, order = viewport.sheet.playOrder, cyclic = false) {
  const timeline = buildTimeline({ ...viewport.sheet, events: [], tracks: [] }, order, 'plain', cyclic);
  const musicAt = (index, playing, beat = 0) => ({
    timeline,
    step: timeline.steps[index],
    progress: index,
    beat,
    playing,
  });
  const reader = new Reader(viewport, musicAt(0, false));
  const drawn = () => reader.getState().view.slots.flatMap((slot) => fragmentsIn(reader.getState().viewport, slot));
  return {
    reader,
    timeline,
    drawn,
    /** The numbers of the measures on screen, from the top left. */
    shown: () => drawn().map(({ fragment }) => fragment.measure.number),
    dividers: () => dividersOf(reader.getState().viewport, reader.getState().view.slots),
    playAt: (index, beat = 0) => reader.follow(musicAt(index, true, beat)),
    stopAt: (index) => reader.follow(musicAt(index, false)),
  };
}

const SLACK = 0.1;
const overlap = (a, b) =>
  Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x) > SLACK &&
  Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y) > SLACK;

/**
 * Plays the order through, and lists each time that the screen breaks a promise. What comes next is the next measure
 * or, within a measure that is broken over systems, its next part.
 */
export function lookAheadFaults(viewport, order = viewport.sheet.playOrder, cyclic = false) {
  const { reader, timeline, drawn, playAt } = readingRig(viewport, order, cyclic);
  const lap = timeline.steps.flatMap(({ measure, index }) =>
    spotsOf(viewport, measure.number).map(({ fragment: { beat } }) => ({ measure, index, beat })),
  );
  const path = cyclic ? [...lap, ...lap, ...lap] : lap;
  const boxAt = ({ measure, beat }) =>
    drawn().find(({ fragment }) => fragment.measure.number === measure.number && fragment.beat === beat)?.box;
  const faults = [];
  let promised;
  for (const [at, part] of path.entries()) {
    playAt(part.index, part.beat);
    const fault = (what) => faults.push(`step ${part.index}, measure ${part.measure.label}: ${what}`);
    const next = path[at + 1];
    if (!boxAt(part)) fault('it is not on screen');
    if (promised && JSON.stringify(promised) !== JSON.stringify(boxAt(part))) fault('it moved');
    promised = next && boxAt(next);
    if (next && !promised) fault('what comes next is not on screen');

    const boxes = reader.getState().view.slots.map((slot) => boxOf(viewport, slot));
    const { width, height } = viewport.size;
    const isInside = ({ x, y, w, h }) => w > 0 && h > 0 && Math.min(x, y, width - x - w, height - y - h) > -SLACK;
    if (!boxes.every(isInside)) fault('music is cut off');
    if (boxes.some((box, index) => boxes.slice(0, index).some((other) => overlap(box, other)))) fault('music overlaps');
  }
  return faults;
}
