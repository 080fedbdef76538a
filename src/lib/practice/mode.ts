/** What a mode is, and what it may use of playback. */
import type { Clock } from '../audio/output';
import type { Certainty, Strike } from '../following/follower';
import type { KeyRange, NoteSource } from '../keyboard/noteInput';
import type { CountIn } from '../timeline/beats';
import type { Chord } from '../timeline/chords';
import type { Loop } from '../timeline/passes';
import type { PlayedNote } from '../timeline/playedNotes';
import type { Place } from '../timeline/route';
import type { Hands } from '../timeline/timeline';
import type { Tally, Verdict } from './verdict';

/** A way to go through the music. It owns where the music is and what a note means. */
export interface Mode {
  /** The position on show. */
  readonly positionMs: number;
  /** Where the music would go on from after a pause. */
  readonly resumeMs: number;
  readonly ended: boolean;
  /** The user has left the piano, so the music should pause. */
  readonly isIdle?: boolean;
  /** What has been played but not yet reported, as far as can be told. */
  readonly pending?: Tally;
  readonly cue: Cue;
  /** Whether the app sounds this note of the chosen hands. */
  sounds(note: PlayedNote): boolean;
  /** Reports all that is pending. It comes before each pause, move and change of chords. */
  settle?(): void;
  /** The transport has been stopped and moved, perhaps to other chords. */
  reset(): void;
  /** Whether this key starts stopped music. */
  startsOn(key: Key, isPaused: boolean): boolean;
  start(isPaused: boolean, firstKey?: number): void;
  /** Called often while the music plays. */
  pump(): void;
  /** A key went down while the music plays. */
  press(key: Key): void;
  /** While the music plays, the microphone has heard what may be a key. It gives these as well as the keys. */
  hear?(strike: Strike): void;
  /** The keys that are likely to come next, which tell a microphone how the piano is tuned. */
  expectedKeys?(): readonly number[];
  /** The user has turned by hand to the page with these measures. */
  turnTo?(measures: Loop): void;
}

/** A key that went down. It has a `probability` if it is given to `hear`. */
export interface Key extends Strike {
  source: NoteSource;
}

/** What the keys show, and how sure the position is. */
export interface Cue {
  /** The notes whose keys are lit. */
  dueNotes: readonly PlayedNote[];
  /** False while it is too early for them. */
  isOpen: boolean;
  /** The music is being held for the user. */
  waiting: boolean;
  /** The keys of the awaited chord, and those of them that have been played. */
  awaitedKeys: readonly number[];
  takenKeys: readonly number[];
  /** Every key of the awaited chord has been played, but too far apart to count. */
  isChordSpread: boolean;
  certainty: Certainty;
}

export const NO_CUE: Cue = {
  dueNotes: [],
  isOpen: true,
  waiting: false,
  awaitedKeys: [],
  takenKeys: [],
  isChordSpread: false,
  certainty: 'sure',
};

/** The transport, as far as a mode steers it. */
export interface TransportControl extends Place {
  holdAtMs: number;
  readonly running: boolean;
  readonly countingIn: boolean;
  readonly ended: boolean;
  readonly horizonMs: number;
  readonly rate: number;
  msUntil(positionMs: number): number;
  resume(positionMs: number, leadMs: number): void;
  setRate(rate: number): void;
  stopAt(place: Place): void;
  silence(): void;
}

/** The sequencer, as a mode sees it. */
export interface ModeContext {
  readonly clock: Clock;
  readonly transport: TransportControl;
  readonly metronome: { start(fromMs: number, countIn: CountIn): void };
  readonly settings: {
    hands: Hands;
    source: NoteSource;
    tempoPct: number;
    metronome: boolean;
    countIn: boolean;
    keyRange: KeyRange | undefined;
  };
  /** What the chosen hands have to play on the transport's timeline. */
  readonly chords: readonly Chord[];
  /** A loop or a passage is set. */
  readonly isSection: boolean;
  /** The music stops short of the piece's end. */
  readonly isPreview: boolean;
  /** Numbers each time through the music: every lap of a loop, and every move back, has a higher number. */
  lapAt(positionMs: number): number;
  /** The user has gone back, though the transport was not moved. */
  newLap(): void;
  /** Stops the music there. */
  moveTo(place: Place): void;
  /** Runs the transport and the metronome from where they stand. */
  run(countsIn: boolean): void;
  /** Runs them again after a move, and says whether they are running. */
  keepRunning(countsIn: boolean): boolean;
  /** Closes a lap that ends by this position. A speed ramp climbs if it passes. */
  endLap(reachedMs: number, passes: (lap: number) => boolean): void;
  /** Moves a speed ramp on, for a mode that counts its own laps. */
  speedUp(): void;
  /** Schedules the notes and ticks that have come due. */
  schedule(): void;
  /** Schedules the metronome at the set tempo, whatever the transport does. */
  clickSteadily(): void;
  /** Shows a key red for a moment. */
  flash(midi: number): void;
  /** A mode may judge a key at once or later, in the order of playing, up to `settle`. */
  report(verdict: Verdict): void;
}
