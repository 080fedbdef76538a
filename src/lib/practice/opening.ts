import type { Chord } from '../timeline/chords';

/** Matches keys against the first chords of a loop or a passage, to notice a user who has gone back to its start. */
export class Opening {
  /** The chords matched so far, and the keys of the one after them. */
  readonly played: Chord[] = [];
  readonly struck = new Set<number>();
  /** The hits that these keys have earned already, by also matching the music at the pause. */
  hits = 0;

  constructor(private readonly chords: readonly Chord[]) {}

  get next(): Chord | undefined {
    return this.chords[this.played.length];
  }

  get isUntouched(): boolean {
    return this.played.length === 0 && this.struck.size === 0;
  }

  fits(midi: number): boolean {
    return this.next !== undefined && (this.next.keys.has(midi) || this.next.optional.has(midi));
  }

  press(midi: number, hits: number): void {
    const { next, struck } = this;
    this.hits += hits;
    if (!next?.keys.has(midi) || struck.add(midi).size < next.keys.size) return;
    this.played.push(next);
    struck.clear();
  }
}
