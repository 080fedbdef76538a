import { LOOKAHEAD_MS, ROUNDING_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';
import type { PlayedNote } from '../timeline/playedNotes';

export interface Stroke {
  note: PlayedNote;
  /** On the clock. */
  startMs: number;
  endMs: number;
  /** The position at which it ends. */
  untilMs: number;
  /** It was struck on an earlier timeline, where a roll may have put it a little sooner. */
  carriedOver?: boolean;
}

type LiveStroke = Stroke & { voice: Voice; released: boolean };

function isSameStroke(old: Stroke, { note, startMs }: Stroke): boolean {
  if (Math.abs(old.startMs - startMs) < 1) return true;
  const sameEnd = Math.abs(old.note.endMs - note.endMs) <= ROUNDING_MS;
  return old.carriedOver === true && sameEnd && old.endMs > startMs + ROUNDING_MS;
}

/** The notes that are sounding or scheduled. A note's end can change until it is within the look-ahead. */
export class Strokes {
  private live: LiveStroke[] = [];

  constructor(private readonly output: AudioOutput) {}

  get all(): readonly Stroke[] {
    return this.live;
  }

  /** Two voices on one key are one stroke, as long as the longer of them. A later stroke ends an earlier one. */
  strike(stroke: Stroke, volume: number): void {
    const { note, startMs } = stroke;
    const onKey = this.live.filter((other) => other.note.midi === note.midi);
    const twin = onKey.find((other) => isSameStroke(other, stroke));
    if (twin) {
      twin.endMs = Math.max(twin.endMs, stroke.endMs);
      twin.untilMs = Math.max(twin.untilMs, stroke.untilMs);
      return;
    }
    const voice = this.output.note(note.midi, note.velocity, startMs, volume);
    for (const other of onKey) if (other.endMs > startMs + 1) other.voice.release(startMs);
    this.live.push({ ...stroke, voice, released: false });
  }

  /** Strikes a note that began earlier, or takes over the stroke that still sounds it. */
  sustain(stroke: Stroke, volume: number): void {
    const sounding = this.live.filter((other) => other.note.midi === stroke.note.midi).at(-1);
    if (!sounding || sounding.endMs <= stroke.startMs) this.strike(stroke, volume);
    else if (!sounding.released) Object.assign(sounding, { endMs: stroke.endMs, untilMs: stroke.untilMs });
  }

  /** Ends or cancels these at once. */
  release(chosen: (stroke: Stroke) => boolean): void {
    const now = this.output.now();
    for (const { voice } of this.live.filter(chosen)) voice.release(now);
    this.live = this.live.filter((stroke) => !chosen(stroke));
  }

  /** Schedules the ends that are within the look-ahead. */
  pump(): void {
    const now = this.output.now();
    for (const stroke of this.live) {
      if (stroke.released || stroke.endMs > now + LOOKAHEAD_MS) continue;
      stroke.voice.release(Math.max(now, stroke.endMs));
      stroke.released = true;
    }
    this.live = this.live.filter((stroke) => stroke.endMs > now);
  }
}
