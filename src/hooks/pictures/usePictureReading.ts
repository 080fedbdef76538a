import { useMemo, useState } from 'react';
import { TABLET_SIDE } from '../../constants/reading';
import { anchorOf, lineAt, linesOf, type Line } from '../../lib/pictures/lines';
import { playedOrder } from '../../lib/pictures/playedOrder';
import type { SavedPlace } from '../../lib/pictures/records';
import { layOutScreens } from '../../lib/pictures/screens';
import { endOf, START, stopAt, stopsOf, turnFrom, viewAt, type Place } from '../../lib/pictures/turns';
import type { Size } from '../../lib/reading/format';
import type { Direction } from '../../lib/reading/handTurns';
import type { PictureScore } from '../../lib/userScores/document';
import { useDisplay } from '../player/useDisplay';
import { useSafeSize } from '../player/useSafeSize';
import { useBookmarks, useJumps } from './usePictureRecords';

interface Options {
  opensAt?: SavedPlace;
  /** Turns go through the pages as they stand, whole, and take no jump. */
  asWritten?: boolean;
  onMove?(place: SavedPlace): void;
}

/** `line` is only a hint, as the pages may be edited while the score is open. */
type Held = SavedPlace & Partial<Place>;

function findPlace(lines: readonly Line[], held: Held | 'end' | undefined): Place {
  if (held === 'end') return endOf(lines.length);
  if (!held) return START;
  const hinted = lines[held.line ?? -1];
  const line =
    (hinted &&
      lineAt(
        lines.filter(({ page }) => page === hinted.page),
        held.at,
      )) ??
    lineAt(lines, held.at);
  if (line) return { ...held, line: line.index };
  return { ...START, line: lines.find(({ picture }) => picture.sourcePage >= held.at.sourcePage)?.index ?? 0 };
}

export type PictureReading = ReturnType<typeof usePictureReading>;

/** What shows of a score made of pictures in a viewport of this size, and the ways to move through it. */
export function usePictureReading(score: PictureScore, { width, height }: Size, options: Options = {}) {
  const { opensAt, asWritten = false, onMove } = options;
  const [{ noteSize, halfTurns }] = useDisplay();
  const screen = useSafeSize();
  const isTablet = Math.min(screen.width, screen.height) >= TABLET_SIDE;
  const size = useMemo(() => ({ width, height }), [width, height]);
  const lines = useMemo(() => linesOf(score), [score]);
  const screens = useMemo(() => layOutScreens(lines, { size, isTablet, noteSize }), [lines, size, isTablet, noteSize]);
  const bookmarks = useBookmarks(score.id, lines);
  const jumps = useJumps(score.id, lines);
  const [held, setHeld] = useState<Held | 'end' | undefined>(opensAt);
  const place = useMemo(() => findPlace(lines, held), [lines, held]);

  const [played, written] = useMemo(() => {
    const ends = jumps.all.map(({ from, to }) => ({ from: from.index, to: to.index }));
    return [ends, []].map((taken) => stopsOf(screens, playedOrder(lines.length, taken)));
  }, [screens, lines, jumps.all]);
  // A line that a cut leaves out can still be gone to and read.
  const isPlayed = played?.some(({ visits }) => visits.some(({ line }) => line === place.line));
  const stops = (isPlayed && !asWritten ? played : written) ?? [];

  const byHalves = halfTurns && !asWritten;
  const index = stopAt(stops, place);
  const view = viewAt(stops, { ...place, isHalfTurned: place.isHalfTurned && byHalves }, size);
  const pages = stops[index]?.slots.map(({ tile }) => tile.line.page) ?? [];

  function move(to: Place) {
    const line = lines[to.line];
    if (!line) return;
    const saved = { at: anchorOf(line), pass: to.pass, part: to.part };
    setHeld({ ...to, ...saved });
    onMove?.(saved);
  }

  return {
    ...{ score, size, lines, view, bookmarks, jumps },
    /** The line being read. */
    line: lines[place.line],
    pages: { first: pages[0] ?? 1, last: pages.at(-1) ?? 1, count: score.pages.length },
    isAtEnd: index === stops.length - 1,
    /** The screens that a turn may bring, and on which side each waits. */
    nearby: [2, -1, 1].map((side) => ({ side, slots: stops[index + side]?.slots ?? [] })),
    /** False at either end. */
    turn(by: Direction): boolean {
      const to = turnFrom(stops, { ...place, isHalfTurned: !!view.divider }, by, size, byHalves);
      if (to) move(to);
      return to !== undefined;
    },
    goTo: (line: Line | undefined) => line && move({ ...START, line: line.index }),
    goToEdge: (edge: 'start' | 'end') => setHeld(edge === 'end' ? edge : undefined),
  };
}
