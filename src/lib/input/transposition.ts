/** Notices a keyboard that is transposed or an octave off, from the notes played and the score near the place. */
import { MOST_SEMITONES } from '../../constants/input';
import type { KeyChord } from '../keyboard/stretches';

/** How many of the latest notes are judged, and how many different keys make them a tune. */
const NOTES = 10;
const LEAST_KEYS = 4;
/** A shift must explain all but this many of them, and this many more than playing as written does. */
const MOST_SLIPS = 1;
const LEAST_GAIN = 4;
/**
 * How many notes in a row must give the same shift. Thick chords match some shift by chance, and a keyboard that has
 * played as written seldom changes.
 */
const STREAK = { retries: 1, tune: 3, afterAsWritten: 12 };
/** The chords around the place that they are compared with. A waiting place lags behind the pianist. */
const WINDOW = { before: 8, after: 40 };
/** From one note to the next, the music moves on by this many chords at most. */
const MOST_STEP = 3;

/** Every semitone up to an octave, and whole octaves beyond. */
const SHIFTS = Array.from({ length: 2 * MOST_SEMITONES + 1 }, (_, at) => at - MOST_SEMITONES).filter(
  (shift) => shift !== 0 && (Math.abs(shift) < 12 || shift % 12 === 0),
);

/** The most of these notes that can be matched, in order, to a stretch of the chords. */
function matches(notes: readonly number[], chords: readonly KeyChord[], shift: number): number {
  const best = new Uint8Array(chords.length);
  let most = 0;
  for (const midi of notes) {
    for (let at = chords.length - 1; at >= 0; at--) {
      if (!chords[at]?.has(midi - shift)) continue;
      let before = 0;
      for (let from = Math.max(0, at - MOST_STEP); from <= at; from++) before = Math.max(before, best[from] ?? 0);
      best[at] = before + 1;
      most = Math.max(most, before + 1);
    }
  }
  return most;
}

export class TranspositionDetector {
  private recent: { midi: number; place: number }[] = [];
  private streak: { semitones?: number; length: number; place: number } = { length: 0, place: 0 };
  private wasAsWritten = false;
  /** The whole piece as it goes with both hands, and with each alone. */
  private readonly parts: (readonly KeyChord[])[];

  /** `chords` are the score's, in played order. */
  constructor(private readonly chords: readonly KeyChord[]) {
    const ofHand = (side: string) => chords.filter((chord) => [...chord.values()].some(({ hand }) => hand === side));
    this.parts = [chords, ofHand('left'), ofHand('right')];
  }

  /**
   * Takes a struck key, and the index of the chord where the app believes the music to be. Returns how many semitones
   * too high the keyboard plays and where that playing began, once that is beyond doubt: 0 if it is as written.
   */
  add(midi: number, place: number): { semitones: number; place: number } | undefined {
    this.recent = [...this.recent.slice(1 - NOTES), { midi, place }];
    if (this.recent.length < NOTES) return undefined;
    const notes = this.recent.map((note) => note.midi);
    const from = this.recent[0]?.place ?? place;
    const isTune = new Set(notes).size >= LEAST_KEYS;
    const semitones = isTune ? this.ofTune(notes, from) : this.ofRetries(notes);
    if (semitones !== this.streak.semitones) this.streak = { semitones, length: 0, place: from };
    const needed = this.wasAsWritten ? STREAK.afterAsWritten : isTune ? STREAK.tune : STREAK.retries;
    if (semitones === undefined || ++this.streak.length < needed) return undefined;
    this.wasAsWritten ||= semitones === 0;
    return { semitones, place: this.streak.place };
  }

  /** The pianist strikes the awaited chord again and again. One key alone could be a misreading, unless by octaves. */
  private ofRetries(notes: readonly number[]): number | undefined {
    const [{ place } = { place: 0 }] = this.recent;
    const chord = this.chords[place];
    const keys = [...new Set(notes)];
    if (chord?.size !== keys.length || this.recent.some((note) => note.place !== place)) return undefined;
    return SHIFTS.find((shift) => (keys.length > 1 || shift % 12 === 0) && keys.every((key) => chord.has(key - shift)));
  }

  private ofTune(notes: readonly number[], place: number): number | undefined {
    const near = this.chords.slice(Math.max(0, place - WINDOW.before), place + WINDOW.after);
    const asWritten = matches(notes, near, 0);
    if (asWritten > NOTES - LEAST_GAIN) return asWritten === NOTES ? 0 : undefined;
    const [best, second] = SHIFTS.map((shift) => ({ shift, count: matches(notes, near, shift) })).sort(
      (a, b) => b.count - a.count,
    );
    if (!best || best.count === second?.count) return this.ofRetries(notes);
    if (best.count < Math.max(NOTES - MOST_SLIPS, asWritten + LEAST_GAIN)) return undefined;
    // Music often repeats itself in another key or in the other hand, and the pianist may simply be playing that.
    if (this.parts.every((part) => matches(notes, part, 0) < best.count - MOST_SLIPS)) return best.shift;
    this.recent = [];
    return undefined;
  }
}
