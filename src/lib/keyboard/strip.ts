import { KEY_WIDTH } from '../../constants/keyboard';
import { clamp } from '../numbers';
import { Observable } from '../observable';
import { arrange, stretchWidth, type Arrangement, type Form, type Zoom } from './arrangement';
import { heldKeys, untilLifted } from './heldKeys';
import { WHITE_KEYS } from './keys';
import { centreOf, fits, longestRun, shows, stretchesFor, stretchOf, type KeyChord, type Stretch } from './stretches';

/** The keys in view. Two stretches never overlap, and the lower one comes first. */
export interface KeyboardView {
  form: Form;
  stretches: readonly Stretch[];
}

/** The chord at `index` is due, and the others follow it. */
export interface Upcoming {
  chords: readonly KeyChord[];
  index: number;
  cyclic: boolean;
}

/** Keys that had to narrow for a wide chord stay so while another comes within this many. */
const NARROW_FOR_CHORDS = 8;
const MIDDLE_C: KeyChord = new Map([[60, { hand: 'right', atMs: 0, endMs: 0 }]]);

/** All these keys at once, however narrow that makes them, and two octaves at least. */
export function wholeRange(keys: readonly number[]): KeyboardView {
  const own = stretchOf(keys.length > 0 ? keys : [...MIDDLE_C.keys()]);
  const span = clamp(own.span + 2, 15, WHITE_KEYS);
  return {
    form: 'single',
    stretches: [{ left: clamp(Math.round(centreOf(own) - span / 2), 0, WHITE_KEYS - span), span }],
  };
}

/** Keeps the due chord in view. It moves between held notes if it can, and goes where it can stay for longest. */
export class Strip extends Observable<KeyboardView> {
  protected state: KeyboardView;
  private readonly arrangement: Arrangement;
  private due?: KeyChord;

  /** `chords` are all that will be asked for. `width` is in points. */
  constructor(
    chords: readonly KeyChord[],
    private readonly width: number,
    zoom?: Zoom,
  ) {
    super();
    const known = chords.length > 0 ? chords : [MIDDLE_C];
    this.arrangement = arrange(known, width, zoom);
    this.state = this.viewFor({ chords: known, index: 0, cyclic: false });
  }

  /** The key width, in points, after a zoom by this factor. Above 1 the keys grow. */
  zoomed(factor: number): number {
    const { form, span } = this.arrangement;
    return clamp((factor * stretchWidth(form, this.width)) / span, KEY_WIDTH.least, KEY_WIDTH.largest);
  }

  /** Moves only when the due chord changes, so the user can look elsewhere in between. */
  follow(upcoming: Upcoming): void {
    const { chords, index } = upcoming;
    const due = chords[index];
    if (!due || due === this.due) return;
    this.due = due;
    const { stretches } = this.state;
    const isShown = (chord: KeyChord) => [...chord.keys()].every((midi) => shows(stretches, midi));
    const isHolding = Boolean(heldKeys(chords)[index]?.length);
    const ahead = isHolding ? [due] : untilLifted(chords, index);
    // Chords that no view can show together with the due one are no reason to move.
    const inView =
      isShown(due) && (ahead.every(isShown) || longestRun(ahead, 0, false, this.arrangement).chords.every(isShown));
    const widens =
      !isHolding &&
      stretches[0]?.span !== this.arrangement.span &&
      chords.slice(index, index + NARROW_FOR_CHORDS).every((chord) => fits(chord, this.arrangement));
    if (!inView || widens) this.publish(this.viewFor(upcoming));
  }

  /** Centres the nearest stretch on this white key. */
  centreOn(centre: number): void {
    const distances = this.state.stretches.map((stretch) => Math.abs(centreOf(stretch) - centre));
    this.move(distances.indexOf(Math.min(...distances)), centre);
  }

  /** Centres one stretch on this white key, and pushes the other aside if they would overlap. */
  move(index: number, centre: number): void {
    const { form, stretches } = this.state;
    const span = stretches[index]?.span ?? 0;
    const whole = Math.ceil(span);
    const left = clamp(centre - span / 2, index * whole, WHITE_KEYS - span - (stretches.length - 1 - index) * whole);
    const moved = stretches.map((other, at) => {
      if (at === index) return { left, span };
      if (at < index) return { left: Math.min(other.left, Math.floor(left) - span), span };
      return { left: Math.min(WHITE_KEYS - span, Math.max(other.left, Math.ceil(left + span))), span };
    });
    this.publish({ form, stretches: moved });
  }

  /** The keys narrow only for a chord that cannot be shown otherwise. */
  private viewFor({ chords, index, cyclic }: Upcoming): KeyboardView {
    const { form, count } = this.arrangement;
    for (let { span } = this.arrangement; span * count <= WHITE_KEYS; span = Math.floor(span) + 1) {
      const run = longestRun(chords, index, cyclic, { count, span });
      if (run.chords.length > 0) return { form, stretches: stretchesFor(run, { count, span }) };
    }
    return { ...wholeRange([...(chords[index]?.keys() ?? [])]), form };
  }
}
