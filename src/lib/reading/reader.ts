import { MEASURES_AHEAD } from '../../constants/reading';
import { Observable } from '../observable';
import { stepForMeasure, type Loop } from '../timeline/passes';
import type { PlayerState } from '../playback/playerState';
import { stepAfter, stepOf } from '../timeline/timeline';
import { playedTurn, writtenTurn, type Direction, type Visit } from './handTurns';
import { lookAhead, slotOf, type Ahead, type View } from './lookAhead';
import type { PageTurnedTo } from './memory';
import { screenWith, type Slot } from './screens';
import { spotAt, spotsOf, type Spot, type Viewport } from './viewport';
import type { Fragment } from './systems';

export type Music = Pick<PlayerState, 'timeline' | 'step' | 'beat' | 'progress' | 'playing'> &
  Partial<Pick<PlayerState, 'certainty'>>;

export interface Reading {
  viewport: Viewport;
  view: View;
  /** Where the music is. */
  current: Spot;
  /** Set by a manual page turn; cleared when playback moves the page, or a turn comes back to the music. */
  turnedTo: Visit | undefined;
  /** Where a repeat or a jump is about to land. */
  landing: Fragment | undefined;
}

/** The place of a manual page turn, if it took the playing position off screen. */
export function turnedAwayTo({ view, current, turnedTo }: Reading): Visit | undefined {
  return slotOf(view.slots, current.tile) ? undefined : turnedTo;
}

/** The first and the last measure on screen. */
export function measuresShown({ view }: Pick<Reading, 'view'>): Loop | undefined {
  const numbers = view.slots.flatMap(({ tile }) => tile.fragments.map(({ measure }) => measure.number));
  return numbers.length > 0 ? { from: Math.min(...numbers), to: Math.max(...numbers) } : undefined;
}

const isSure = ({ certainty = 'sure' }: Music) => certainty === 'sure';

/** In doubt the pianist may still be in the measure before, so that stays on screen too. */
function aheadOf(viewport: Viewport, music: Music, { slots }: View): Ahead {
  const { timeline, step, beat } = music;
  const before = isSure(music) ? [] : spotsOf(viewport, stepOf(timeline, step.index - 1).measure.number);
  const kept = before.slice(-1).filter(({ tile }) => slotOf(slots, tile));
  const tiles = new Set([...kept, ...spotsOf(viewport, step.measure.number, beat)].map(({ tile }) => tile));
  let due = 0;
  for (let count = 0, next = step; count < MEASURES_AHEAD; count++) {
    next = stepAfter(timeline, next);
    if (timeline.cyclic || next !== step)
      for (const { tile } of spotsOf(viewport, next.measure.number)) tiles.add(tile);
    due ||= tiles.size;
  }
  return { tiles: [...tiles], due };
}

/** Decides what is in the viewport: the music being played and what comes next, or a page turned to by hand. */
export class Reader extends Observable<Reading> {
  protected state: Reading;
  private isHeld = false;

  constructor(
    viewport: Viewport,
    private music: Music,
  ) {
    super();
    this.state = this.following(viewport, { slots: [] });
  }

  /** Playback moves the page when it starts, seeks or reaches another screen. A pause does not. */
  follow(music: Music): void {
    const { music: last, state } = this;
    const { viewport, view } = state;
    this.music = music;
    const current = spotAt(viewport, music.step.measure.number, music.beat);
    const hasStarted = music.playing && !last.playing;
    // Setting or ending a loop numbers the steps afresh, and need not move the music.
    const isSameStep =
      music.timeline === last.timeline ? music.step.index === last.step.index : music.progress === last.progress;
    const hasMoved = !isSameStep || current.fragment !== state.current.fragment;
    if (!hasStarted && !hasMoved && (isSure(last) || !isSure(music) || state.turnedTo)) return;

    const nearby = [last.step.index, stepAfter(last.timeline, last.step).index];
    const playsOn = music.playing && last.playing && nearby.includes(music.step.index);
    const isOutOfSight = turnedAwayTo({ ...state, current });
    const staysAway = playsOn && isOutOfSight && slotOf(screenWith(viewport, state.current.tile), current.tile);
    this.publish(this.isHeld || staysAway ? { ...state, current, landing: undefined } : this.following(viewport, view));
  }

  /** Shows the playing position again after manual turns. */
  showMusic(): void {
    this.publish(this.following(this.state.viewport, this.state.view));
  }

  /** While held, playback does not turn the page. */
  hold(isHeld: boolean): void {
    const isReleased = this.isHeld && !isHeld;
    this.isHeld = isHeld;
    if (isReleased && this.music.playing) this.showMusic();
  }

  /** Keeps the measure being read, and its pass, through a change of size or layout. */
  layOutViewport(viewport: Viewport): void {
    const { state } = this;
    if (viewport === state.viewport) return;
    const reading = this.following(viewport, { slots: [] });
    const turnedTo = this.music.playing ? turnedAwayTo(state) : state.turnedTo;
    if (!turnedTo) return this.publish(reading);
    const { measure, beat } = turnedTo.fragment;
    const visit = { ...spotAt(viewport, measure.number, beat), step: turnedTo.step };
    const view = { slots: screenWith(viewport, visit.tile) };
    this.publish({ ...reading, view, turnedTo: visit, landing: state.landing && visit.fragment });
  }

  /** Goes back to a page that was turned to by hand. */
  reopen({ step, beat }: PageTurnedTo): void {
    const { viewport } = this.state;
    const number = viewport.sheet.playOrder[step];
    if (number === undefined) return;
    const visit = { ...spotAt(viewport, number, beat), step };
    this.show(screenWith(viewport, visit.tile), visit, true);
  }

  /** Turns to the next or the previous screen as written. */
  turn(by: Direction): void {
    const { viewport, view } = this.state;
    const from = this.place();
    const slots = writtenTurn(viewport, view, by, from.tile);
    const tile = slots?.[0]?.tile;
    const fragment = tile?.fragments[0];
    if (!slots || !tile || !fragment) return;
    const { measures, playOrder } = viewport.sheet;
    const step = stepForMeasure(measures, playOrder, from.step, fragment.measure.number);
    this.show(slots, { tile, fragment, step }, false);
  }

  /** Turns as the piece is played, through its repeats and jumps. */
  turnAsPlayed(by: Direction): void {
    const { viewport, view } = this.state;
    const { playOrder } = viewport.sheet;
    const visit = playedTurn(viewport, view.slots, playOrder, this.place(), by);
    if (!visit) return;
    const { step, fragment, tile } = visit;
    const isJump = fragment.beat === 0 && (playOrder[step - 1] ?? 0) + 1 !== fragment.measure.number;
    this.show(screenWith(viewport, tile), visit, true, isJump ? fragment : undefined);
  }

  /** A screen that has the playing position is the music's own again, unless it is being read on another pass. */
  private show(slots: Slot[], visit: Visit, countsPass: boolean, landing?: Fragment): void {
    const { viewport, current } = this.state;
    const view = { slots };
    const { from = 0, to = 0 } = measuresShown({ view }) ?? {};
    const steps = [visit.step, this.music.progress];
    const between = viewport.sheet.playOrder.slice(Math.min(...steps), Math.max(...steps) + 1);
    const isSamePass = !countsPass || between.every((number) => number >= from && number <= to);
    const turnedTo = slotOf(slots, current.tile) && isSamePass ? undefined : visit;
    this.publish({ ...this.state, view, turnedTo, landing });
  }

  private place(): Visit {
    return this.state.turnedTo ?? { ...this.state.current, step: this.music.progress };
  }

  /** Stopped music is only kept in view, so a tap on a measure never turns the page. */
  private following(viewport: Viewport, old: View): Reading {
    const { timeline, step, beat, playing } = this.music;
    const current = spotAt(viewport, step.measure.number, beat);
    const shown = slotOf(old.slots, current.tile) ? old : { slots: screenWith(viewport, current.tile) };
    const view = playing ? lookAhead(viewport, shown, aheadOf(viewport, this.music, shown)) : shown;
    const { number } = stepAfter(timeline, step).measure;
    const jumps = playing && ![0, 1].includes(number - step.measure.number);
    return {
      viewport,
      view,
      current,
      turnedTo: undefined,
      landing: jumps ? spotAt(viewport, number).fragment : undefined,
    };
  }
}
