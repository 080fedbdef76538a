/** What each note size must keep to, on any screen. */
import { NOTE_SIZES, USUAL_SPACE } from '../../src/constants/reading';
import { playerLayout } from '../../src/lib/playerLayout';
import { chooseFormat } from '../../src/lib/reading/format';
import { fragmentsIn } from '../../src/lib/reading/geometry';
import { screensOf } from '../../src/lib/reading/screens';
import { systemHeight } from '../../src/lib/reading/viewport';
import { ROOMS, viewportFor } from './readingRig';
import { SCREENS } from './screens';

export const ALL_SCREENS = {
  ...SCREENS,
  '360×640': { width: 360, height: 616 },
  '640×360': { width: 640, height: 336 },
  '600×960': { width: 600, height: 936 },
  '960×600': { width: 960, height: 576 },
};

/** Each measure's smallest staff space on screen, in points. */
export function staffSpaces(viewport) {
  const spaces = new Map();
  for (const { fragment, box } of screensOf(viewport)
    .flat()
    .flatMap((slot) => fragmentsIn(viewport, slot))) {
    const space = ((fragment.space ?? USUAL_SPACE[viewport.sheet.layout]) * box.h) / fragment.box.h;
    spaces.set(fragment.measure.number, Math.min(space, spaces.get(fragment.measure.number) ?? Infinity));
  }
  return spaces;
}

/** As 0.2.0 engraved it. */
export function withoutStaves(sheet) {
  const older = (place) => ({ ...place, staves: undefined, breaks: undefined, space: undefined });
  const measures = sheet.measures.map((each) => ({ ...older(each), continuations: each.continuations?.map(older) }));
  return { ...sheet, measures };
}

/** For each screen and room, its viewports from the smallest note size to the largest. */
function* atEachSize(documents) {
  for (const [name, screen] of Object.entries(ALL_SCREENS)) {
    const narrowingLane = (_, noteSize) => {
      const format = chooseFormat(screen, noteSize);
      const height = systemHeight(documents[format.layout], screen.width, format);
      return playerLayout(screen, { keyboard: true, twoRowsOfKeys: true, fallingNotes: true, systemHeight: height })
        .score;
    };
    for (const [mode, roomOn] of Object.entries({ ...ROOMS, 'with a lane that narrows': narrowingLane })) {
      const viewports = NOTE_SIZES.map((size) => viewportFor(documents, screen, roomOn(screen, size), size));
      yield { where: `${name} ${mode}`, viewports };
    }
  }
}

/** Places on the page are rounded, which moves a staff space by up to this share. */
const ROUNDING = 0.012;

export function shrinkingMeasures(documents) {
  return [...atEachSize(documents)].flatMap(({ where, viewports }) => {
    const spaces = viewports.map(staffSpaces);
    return spaces.slice(1).flatMap((larger, index) =>
      [...larger].flatMap(([number, space]) => {
        const share = space / spaces[index].get(number);
        return share >= 1 - ROUNDING
          ? []
          : `${where}, ${NOTE_SIZES[index + 1]}%: measure ${number} × ${share.toFixed(2)}`;
      }),
    );
  });
}

/** Above 100%, lines that start neither a system nor with a clef of their own. */
export function linesWithoutClef(documents) {
  return [...atEachSize(documents)].flatMap(({ where, viewports }) =>
    viewports.slice(NOTE_SIZES.indexOf(125)).flatMap(({ tiles }) =>
      tiles
        .filter(({ page, box }, index) => page === tiles[index - 1]?.page && box.y === tiles[index - 1].box.y)
        .filter(({ header }) => !header?.staves.length)
        .map(({ fragments }) => `${where}: measure ${fragments[0].measure.number}`),
    ),
  );
}
