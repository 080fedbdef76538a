import type { Clock } from '../musicxml/clock';
import type { Direction } from '../musicxml/directions';
import type { Strike } from '../musicxml/events';
import type { WrittenMeasure } from '../musicxml/measures';
import type { Note } from '../musicxml/notes';
import type { Slur } from '../musicxml/slurs';

/** What expression is worked out from. */
export interface Music {
  clock: Clock;
  directions: Direction[];
  /** Those that are played. */
  notes: Note[];
  slurs: Slur[];
  /** By start. */
  strikes: Strike[];
  measures: WrittenMeasure[];
  playOrder: number[];
}
