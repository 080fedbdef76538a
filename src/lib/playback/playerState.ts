import type { Cue } from '../practice/mode';
import type { Result } from '../practice/scorecard';
import type { Tally } from '../practice/verdict';
import type { WeakHands } from '../practice/weakMeasures';
import { pulseAt } from '../timeline/beats';
import type { Chord } from '../timeline/chords';
import type { Loop } from '../timeline/passes';
import type { Step, Timeline } from '../timeline/timeline';
import { traitsOf, type ModeTraits } from './modes';
import { dueLights, pictureAt, type DueLight, type Picture } from './picture';
import type { Sequencer } from './sequencer';
import type { Settings } from './settings';

/** Where the music is, and how it is set to play. */
interface MusicState extends Picture, Settings, ModeTraits, Omit<Cue, 'isOpen'> {
  timeline: Timeline;
  /** What the chosen hands have to play on that timeline. */
  chords: readonly Chord[];
  /** The chosen hand has no note in the loop or the piece. */
  handRests: boolean;
  /** The step of the whole piece, also while looping. */
  progress: number;
  /** Goes up whenever the music is started, stopped or moved. */
  moves: number;
  /** The metronome's beats a minute in this measure. */
  bpm: number;
  loop: Loop | undefined;
  /** The measures that are played once in place of the whole piece. */
  passage: Loop | undefined;
  countingIn: boolean;
  due: Readonly<Record<number, DueLight>>;
}

/** Everything that the Player's views read. */
export interface PlayerState extends MusicState, Tally {
  playing: boolean;
  /** A start rule has yet to answer. */
  starting: boolean;
  keysDown: readonly number[];
  wrongKeys: readonly number[];
  /** Set when a mode that takes notes reaches the end. */
  summary: Result | undefined;
  /** How a paused try has gone so far. Playing or seeking clears it. */
  pausedResult: Result | undefined;
  /** The measures whose latest playing went badly, and with which hands. */
  weakMeasures: readonly number[];
  weakHands: WeakHands;
}

/** Beats a minute at 100% tempo. */
export const writtenBpm = ({ measure }: Step) => 60_000 / pulseAt(measure, 0).beatMs;

export function readMusic(sequencer: Sequencer, takesKeys: boolean): MusicState {
  const { transport, mode, route, settings, chords, moves } = sequencer;
  const { timeline, countingIn } = transport;
  const picture = pictureAt(timeline, mode.positionMs, transport.fromMs, settings.hands);
  const { isOpen, ...cue } = mode.cue;
  return {
    ...settings,
    ...traitsOf(settings.mode),
    ...picture,
    ...cue,
    timeline,
    chords,
    handRests: chords.length === 0 && timeline.notes.length > 0,
    progress: route.wholeIndex(picture.step.index),
    moves,
    bpm: Math.round((writtenBpm(picture.step) * settings.tempoPct) / 100),
    loop: route.loop,
    passage: route.passage,
    countingIn,
    due: dueLights(cue.dueNotes, isOpen && takesKeys),
  };
}

function sameEntries(a: object, b: object): boolean {
  const entries = Object.entries(a);
  return entries.length === Object.keys(b).length && entries.every(([key, value]) => Reflect.get(b, key) === value);
}

const REBUILT = ['due', 'dueNotes', 'awaitedKeys', 'takenKeys', 'keysDown', 'wrongKeys'] as const;

/** Keeps the old objects wherever nothing changed, so that views can compare by identity. */
export function reconcile(old: PlayerState, fresh: PlayerState): PlayerState {
  for (const name of REBUILT) if (sameEntries(old[name], fresh[name])) Object.assign(fresh, { [name]: old[name] });
  return sameEntries(old, fresh) ? old : fresh;
}
