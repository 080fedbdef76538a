import type { Follower } from '../following/follower';
import { firstIndex, modulo } from '../numbers';
import type { Chord } from '../timeline/chords';

/** The later chords that show a pianist to have gone on: one could be a slip. A leap, as past a repeat, needs more. */
const CHORDS_NEEDED = { near: 2, leap: 8, nearWithin: 12 };
/** A key that comes this soon after one of the awaited chord was meant for that chord. */
const TOGETHER_MS = 150;
/** Whoever has played most of the last chord has this long to find the rest. */
const LAST_CHORD_MS = 4000;

/** Notices a pianist who has played on past the awaited chord. Its answers count the chords to pass, that one first. */
export class PlayingOn {
  /** The later chords that were played since the follower was last with the awaited one, and their keys. */
  private readonly later = new Map<Chord, Set<number>>();
  /** When each key was last struck. */
  private readonly struckAt = new Map<number, number>();
  private awaitedSinceMs = -Infinity;

  constructor(
    private readonly follower: Follower,
    private readonly chords: readonly Chord[],
  ) {}

  /** Another chord is awaited from now on. */
  awaitsFrom(clockMs: number): void {
    this.awaitedSinceMs = clockMs;
  }

  /** Comes after the follower has been given the key. */
  afterKey(midi: number, atMs: number, awaited: Chord): number {
    this.struckAt.set(midi, atMs);
    const { chord, ahead } = this.place(awaited);
    if (ahead <= 0) this.later.clear();
    if (!chord?.keys.has(midi) || ahead <= 0 || this.follower.position.certainty !== 'sure') return 0;

    const keys = (this.later.get(chord) ?? new Set<number>()).add(midi);
    this.later.set(chord, keys);
    for (const other of this.later.keys()) if (this.distance(awaited, other) <= 0) this.later.delete(other);
    const { near, leap, nearWithin } = CHORDS_NEEDED;
    const isWhole = keys.size === chord.keys.size || this.follower.rates.losesNotes;
    const followsOn = ahead === 1 && isWhole && !awaited.keys.has(midi) && atMs - this.begunAt(awaited) > TOGETHER_MS;
    return followsOn || this.later.size >= (ahead <= nearWithin ? near : leap) ? ahead + 1 : 0;
  }

  /** Nobody plays on past the end, so there the silence after the last chord has to tell. */
  afterSilence(nowMs: number, awaited: Chord): number {
    const { follower } = this;
    const { chord, ahead } = this.place(awaited);
    if (!chord || chord !== this.chords.at(-1) || ahead < 0 || !follower.hasFinished(nowMs)) return 0;
    const struck = this.struck(awaited).length;
    if (follower.rates.losesNotes) return ahead > 0 || struck > 0 ? ahead + 1 : 0;
    const isPlayed = ahead > 0 ? struck > 0 : struck > awaited.keys.size / 2;
    return isPlayed && nowMs - (follower.strikes.at(-1)?.atMs ?? nowMs) >= LAST_CHORD_MS ? ahead + 1 : 0;
  }

  /** Whether a key that is not awaited is more likely part of playing on than a slip. */
  explains(midi: number, awaited: Chord): boolean {
    const hasGoneOn = this.follower.rates.losesNotes || this.struck(awaited).length > 0 || this.later.size > 1;
    return hasGoneOn && this.follower.expectedKeys().includes(midi);
  }

  private struck({ keys }: Chord): number[] {
    return [...keys.keys()].map((key) => this.struckAt.get(key) ?? -Infinity).filter((ms) => ms > this.awaitedSinceMs);
  }

  private begunAt(awaited: Chord): number {
    return Math.min(...this.struck(awaited));
  }

  /** The chosen hands' chord at the follower's position, and how many chords it lies after the awaited one. */
  private place(awaited: Chord): { chord?: Chord; ahead: number } {
    const { positionMs, playedAtMs } = this.follower.position;
    const chord = this.chords[firstIndex(this.chords, ({ atMs }) => atMs > positionMs) - 1];
    return chord && playedAtMs !== undefined ? { chord, ahead: this.distance(awaited, chord) } : { ahead: -1 };
  }

  /** In a loop, by the shorter way round. */
  private distance(from: Chord, to: Chord): number {
    const { chords, follower } = this;
    const indexOf = (chord: Chord) => firstIndex(chords, ({ atMs }) => atMs >= chord.atMs);
    const steps = indexOf(to) - indexOf(from);
    const behind = Math.max(1, Math.floor((chords.length - 1) / 2));
    return follower.timeline.cyclic ? modulo(steps + behind, chords.length) - behind : steps;
  }
}
