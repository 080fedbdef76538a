import { MEASURES_AHEAD } from '../../constants/reading';
import { Observable } from '../observable';
import { stepForMeasure } from '../timeline/passes';
import type { PlayerState } from '../playback/playerState';
import { stepAfter } from '../timeline/timeline';
import { playedTurn, writtenTurn, type Direction, type Visit } from './handTurns';
import { lookAhead, slotOf, type Ahead, type View } from './lookAhead';
import { screenWith } from './screens';
import { spotAt, spotsOf, type Spot, type Stand } from './stand';
import type { Fragment } from './systems';

export type Music = Pick<PlayerState, 'timeline' | 'step' | 'beat' | 'progress' | 'playing'>;

export interface Reading {
  stand: Stand;
  view: View;
  /** Where the music is. */
  current: Spot;
  /** Where the reader has turned to by hand since the music last had the page. */
  turnedTo: Visit | undefined;
  /** Where a repeat or a jump is about to land. */
  landing: Fragment | undefined;
}

/** Where the reader has turned to, if the music's own place does not show there. */
export function turnedAwayTo({ view, current, turnedTo }: Reading): Visit | undefined {
  return slotOf(view.slots, current.passage) ? undefined : turnedTo;
}

function aheadOf(stand: Stand, { timeline, step, beat }: Music): Ahead {
  const passages = new Set(spotsOf(stand, step.measure.number, beat).map(({ passage }) => passage));
  let due = 0;
  for (let count = 0, next = step; count < MEASURES_AHEAD; count++) {
    next = stepAfter(timeline, next);
    if (timeline.cyclic || next !== step)
      for (const { passage } of spotsOf(stand, next.measure.number)) passages.add(passage);
    due ||= passages.size;
  }
  return { passages: [...passages], due };
}

/** Decides what is on the stand: the music being played and what comes next, or what the reader has turned to. */
export class Reader extends Observable<Reading> {
  protected state: Reading;
  private isHeld = false;

  constructor(
    stand: Stand,
    private music: Music,
  ) {
    super();
    this.state = this.following(stand, { slots: [] });
  }

  /** The music takes the page when it starts, is moved, or reaches another screen. A pause leaves the page alone. */
  follow(music: Music): void {
    const { music: last, state } = this;
    const { stand, view } = state;
    this.music = music;
    const current = spotAt(stand, music.step.measure.number, music.beat);
    const hasStarted = music.playing && !last.playing;
    if (!hasStarted && music.step.index === last.step.index && current.fragment === state.current.fragment) return;

    const nearby = [last.step.index, stepAfter(last.timeline, last.step).index];
    const playsOn = music.playing && last.playing && nearby.includes(music.step.index);
    const isOutOfSight = turnedAwayTo({ ...state, current });
    const staysAway = playsOn && isOutOfSight && slotOf(screenWith(stand, state.current.passage), current.passage);
    this.publish(this.isHeld || staysAway ? { ...state, current, landing: undefined } : this.following(stand, view));
  }

  /** Goes back to the music, wherever the reader has turned to. */
  showMusic(): void {
    this.publish(this.following(this.state.stand, this.state.view));
  }

  /** While held, only the reader turns the page. */
  hold(isHeld: boolean): void {
    const isReleased = this.isHeld && !isHeld;
    this.isHeld = isHeld;
    if (isReleased && this.music.playing) this.showMusic();
  }

  /** Keeps the measure being read through a change of size or layout. */
  setStand(stand: Stand): void {
    if (stand === this.state.stand) return;
    const reading = this.following(stand, { slots: [] });
    const turnedTo = turnedAwayTo(this.state);
    if (!turnedTo) return this.publish(reading);
    const spot = spotAt(stand, turnedTo.fragment.measure.number, turnedTo.fragment.beat);
    const view = { slots: screenWith(stand, spot.passage) };
    this.publish({ ...reading, view, turnedTo: { ...turnedTo, ...spot }, landing: undefined });
  }

  /** Turns to the next or the previous screen as written. */
  turn(by: Direction): void {
    const slots = writtenTurn(this.state.stand, this.state.view, by);
    const passage = slots?.[0]?.passage;
    const fragment = passage?.fragments[0];
    if (!slots || !passage || !fragment) return;
    const { measures, playOrder } = this.state.stand.sheet;
    const step = stepForMeasure(measures, playOrder, this.place().step, fragment.measure.number);
    this.publish({ ...this.state, view: { slots }, turnedTo: { passage, fragment, step }, landing: undefined });
  }

  /** Turns as the piece is played, through its repeats and jumps. */
  turnAsPlayed(by: Direction): void {
    const { stand, view } = this.state;
    const { playOrder } = stand.sheet;
    const turnedTo = playedTurn(stand, view.slots, playOrder, this.place(), by);
    if (!turnedTo) return;
    const { step, fragment, passage } = turnedTo;
    const isJump = fragment.beat === 0 && (playOrder[step - 1] ?? 0) + 1 !== fragment.measure.number;
    const landing = isJump ? fragment : undefined;
    this.publish({ ...this.state, view: { slots: screenWith(stand, passage) }, turnedTo, landing });
  }

  private place(): Visit {
    return this.state.turnedTo ?? { ...this.state.current, step: this.music.progress };
  }

  /** Stopped music is only kept in view, so a tap on a measure never turns the page. */
  private following(stand: Stand, old: View): Reading {
    const { timeline, step, beat, playing } = this.music;
    const current = spotAt(stand, step.measure.number, beat);
    const shown = slotOf(old.slots, current.passage) ? old : { slots: screenWith(stand, current.passage) };
    const view = playing ? lookAhead(stand, shown, aheadOf(stand, this.music)) : shown;
    const { number } = stepAfter(timeline, step).measure;
    const jumps = playing && ![0, 1].includes(number - step.measure.number);
    return { stand, view, current, turnedTo: undefined, landing: jumps ? spotAt(stand, number).fragment : undefined };
  }
}
