/** What the search and an observation model know of each other. */
import type { Hands } from '../timeline/timeline';
import type { ScoreChord } from './chordGraph';
import type { Pace } from './timing';

/** How a hypothesis explains its onset. */
export type Move = 'begins' | 'continues' | 'adorns' | 'adds' | 'jumps';

/** One account of the playing so far, up to an onset. */
export interface Hypothesis {
  chord: ScoreChord;
  hands: Hands;
  /** The chord's keys that were struck, as a mask. */
  heard: number;
  /** When the chord began, on the pianist's clock. */
  enteredMs: number;
  pace: Pace;
  move: Move;
  /** From 0 to 1: how many of the last few onsets were not in the score. Wrong notes come in clusters. */
  fumbling: number;
  /** From 0 to 1: how many of the last few chords lacked notes. A pianist who leaves a voice out goes on doing so. */
  thinning: number;
  /** For how many more onsets it is held to be less likely, after an unusual jump. */
  probation: number;
  /** Counts the onsets, from 0. */
  onset: number;
  /** Its probability. */
  weight: number;
  /** The account at an earlier onset. Onsets in between belong to no place in the score. */
  previous: Hypothesis | undefined;
}

/**
 * One onset: a key, or a sound. All but `omits` give likelihood ratios against music that has nothing
 * to do with the score, so 1 says nothing and 0 rules out. They leave timing to the search.
 */
export interface Observation {
  atMs: number;
  /** That anything was played at all. */
  probability: number;
  /** The keys that were probably struck, likeliest first. The search ticks them off, and looks places up by them. */
  keys: readonly number[];
  /** It is the start of this chord. */
  begins(chord: ScoreChord, hands: Hands): number;
  /** It is more of the chord that has begun, or a late note of one just before. */
  continues(hypothesis: Hypothesis): number;
  /** It is part of an ornament that is written there. */
  adorns(hypothesis: Hypothesis): number;
  /** It is a wrong note or a noise, and the pianist has not moved. Includes how common those are. */
  adds(hypothesis: Hypothesis): number;
  /** The probability that this many written notes went unobserved before it, `chords` whole chords among them. */
  omits(notes: number, chords: number): number;
}
