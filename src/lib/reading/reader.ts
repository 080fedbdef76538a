import { MEASURES_AHEAD } from '../../constants/reading';
import { Observable } from '../observable';
import { stepForMeasure, type Loop } from '../timeline/passes';
import type { PlayerState } from '../playback/playerState';
import { stepAfter, stepOf } from '../timeline/timeline';
import { playedTurn, writtenTurn, type Direction, type Visit } from './handTurns';
import { lookAhead, slotOf, type Ahead, type View } from './lookAhead';
import { screenWith } from './screens';
import { spotAt, spotsOf, type Spot, type Viewport } from './viewport';
import type { Fragment } from './systems';

export type Music = Pick<PlayerState, 'timeline' | 'step' | 'beat' | 'progress' | 'playing'> &
  Partial<Pick<PlayerState, 'certainty'>>;

export interface Reading {
  viewport: Viewport;
  view: View;
  /** Where the music is. */
  current: Spot;
  /** Set by a manual page turn; cleared when playback moves the page. */
  turnedTo: Visit | undefined;
  /** Where a repeat or a jump is about to land. */
  landing: Fragment | undefined;
}

/** The place of a manual page turn, if it took the playing position off screen. */
export function turnedAwayTo({ view, current, turnedTo }: Reading): Visit | undefined {
  return slotOf(view.slots, current.tile) ? undefined : turnedTo;
}

/** The first and the last measure on screen. */
export function measuresShown({ view }: Reading): Loop | undefined {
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
    const hasMoved = music.step.index !== last.step.index || current.fragment !== state.current.fragment;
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

  /** Keeps the measure being read through a change of size or layout. */
  layOutViewport(viewport: Viewport): void {
    if (viewport === this.state.viewport) return;
    const reading = this.following(viewport, { slots: [] });
    const turnedTo = turnedAwayTo(this.state);
    if (!turnedTo) return this.publish(reading);
    const spot = spotAt(viewport, turnedTo.fragment.measure.number, turnedTo.fragment.beat);
    const view = { slots: screenWith(viewport, spot.tile) };
    this.publish({ ...reading, view, turnedTo: { ...turnedTo, ...spot }, landing: undefined });
  }

  /** Turns to the next or the previous screen as written. */
  turn(by: Direction): void {
    const slots = writtenTurn(this.state.viewport, this.state.view, by);
    const tile = slots?.[0]?.tile;
    const fragment = tile?.fragments[0];
    if (!slots || !tile || !fragment) return;
    const { measures, playOrder } = this.state.viewport.sheet;
    const step = stepForMeasure(measures, playOrder, this.place().step, fragment.measure.number);
    this.publish({ ...this.state, view: { slots }, turnedTo: { tile, fragment, step }, landing: undefined });
  }

  /** Turns as the piece is played, through its repeats and jumps. */
  turnAsPlayed(by: Direction): void {
    const { viewport, view } = this.state;
    const { playOrder } = viewport.sheet;
    const turnedTo = playedTurn(viewport, view.slots, playOrder, this.place(), by);
    if (!turnedTo) return;
    const { step, fragment, tile } = turnedTo;
    const isJump = fragment.beat === 0 && (playOrder[step - 1] ?? 0) + 1 !== fragment.measure.number;
    const landing = isJump ? fragment : undefined;
    this.publish({ ...this.state, view: { slots: screenWith(viewport, tile) }, turnedTo, landing });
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
