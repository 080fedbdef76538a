import { HEARD_KEY } from '../../constants/playback';
import type { NoteInput } from '../keyboard/noteInput';
import type { Key, Mode } from '../practice/mode';

/** The sustain pedal going down or coming up. */
export interface PedalInput {
  pedal: boolean;
  atMs: number;
}

/** A key as it was played, or what a microphone heard that may be one. */
export type Played = (NoteInput & Pick<Key, 'probability'>) | PedalInput;

/** Hands what is played to the mode, and tells of it. While the start rules are being asked, it is kept. */
export class Intake {
  isPedalDown = false;
  private early: Played[] = [];

  constructor(private readonly tell: (played: Played) => void) {}

  /** The first key that was kept. */
  get firstKey(): number | undefined {
    const [first] = this.early;
    return first && 'midi' in first ? first.midi : undefined;
  }

  keep(played: Played): void {
    this.early.push(played);
  }

  /** Answers what was kept, with the pedal before it if that was down already. */
  release(nowMs: number): Played[] {
    const early = this.early.splice(0);
    const hasPedal = early.some((played) => 'pedal' in played);
    return this.isPedalDown && !hasPedal ? [{ pedal: true, atMs: early[0]?.atMs ?? nowMs }, ...early] : early;
  }

  give(played: Played, mode: Mode): void {
    if ('pedal' in played) return this.tell(played);
    const { down, source, probability } = played;
    // A microphone's keys come twice, and only its likely strikes cover all that was played.
    if (source !== 'microphone' || (probability ?? 0) >= HEARD_KEY.counts) this.tell(played);
    if (probability !== undefined) mode.hear?.(played);
    else if (down) mode.press(played);
  }
}
