import { NO_CUE, type Cue, type Mode, type ModeContext } from '../practice/mode';
import { notesAt, plays } from '../timeline/timeline';

/** The app plays, and the clock says where the music is. The user's keys only sound. */
export class Listening implements Mode {
  constructor(private readonly context: ModeContext) {}

  get positionMs(): number {
    return this.context.transport.positionMs;
  }

  get resumeMs(): number {
    return this.positionMs;
  }

  get ended(): boolean {
    return this.context.transport.ended;
  }

  get cue(): Cue {
    const { transport, settings } = this.context;
    return {
      ...NO_CUE,
      dueNotes: notesAt(transport.timeline, this.positionMs).filter((note) => plays(settings.hands, note)),
      isOpen: !transport.countingIn,
    };
  }

  sounds(): boolean {
    return true;
  }

  reset(): void {}

  startsOn(): boolean {
    return false;
  }

  start(): void {
    this.context.run(this.context.settings.countIn);
  }

  pump(): void {
    const { context } = this;
    if (!context.keepRunning(false)) return;
    // The lap ends as scheduling reaches the seam, so that a ramp speeds up exactly there.
    context.endLap(context.transport.horizonMs, () => true);
    context.schedule();
  }

  press(): void {}
}
