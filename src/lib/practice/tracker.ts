import { Follower } from '../following/follower';
import { judge, type Judgement } from '../following/judge';
import { MIDI_RATES } from '../following/keyObservation';
import { HEARD_RATES } from '../hearing/rates';
import { firstIndex } from '../numbers';
import type { ModeContext } from './mode';

/** The judge is shown this many strikes before those that it is asked about. */
const LEAD_IN = 24;

/** A follower for the mode's chords and input, and its judgement of what was played since the music last moved. */
export class Tracker {
  private made?: { follower: Follower; chords: unknown; source: unknown };
  private firstStrike = 0;

  constructor(private readonly context: ModeContext) {}

  /** It is costly to make, so it lasts for as long as the chords and the input do. */
  get follower(): Follower {
    const { chords, settings, transport } = this.context;
    const { hands, keyRange: range, source } = settings;
    if (this.made?.chords !== chords || this.made.source !== source) {
      const rates = source === 'microphone' ? HEARD_RATES : MIDI_RATES;
      this.made = { follower: new Follower(transport.timeline, { hands, range, rates }), chords, source };
      this.firstStrike = 0;
    }
    return this.made.follower;
  }

  /** The pianist will start where the transport stands. */
  reset(): void {
    this.follower.moveTo(this.context.transport.positionMs);
    this.forget();
  }

  /** What was played so far is not judged again. */
  forget(): void {
    const { length } = this.follower.strikes;
    this.firstStrike = length;
  }

  /** Covers all that was played from this time on, and a little before. */
  judgeSince(clockMs: number): Judgement {
    const { follower } = this;
    const first = firstIndex(follower.strikes, ({ atMs }) => atMs >= clockMs);
    return judge(follower, Math.max(this.firstStrike, first - LEAD_IN));
  }
}
