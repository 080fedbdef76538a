import { METER } from '../../constants/input';
import { clamp } from '../numbers';
import { Instrument, type Opened, type OpenOptions } from './instrument';
import type { Chunk, NoteTarget } from './noteTarget';

/** The microphone. Its detector loads as it opens, which keeps that out of the app's start. */
export class Microphone extends Instrument<Chunk> {
  private hearNotes?: (target: NoteTarget) => (chunk: Chunk) => void;

  /** A receiver that plays what it hears into the target. */
  notesInto(target: NoteTarget): (chunk: Chunk) => void {
    let receive: ((chunk: Chunk) => void) | undefined;
    return (chunk) => (receive ??= this.hearNotes?.(target))?.(chunk);
  }

  protected override async open(options: OpenOptions<Chunk>): Promise<Opened> {
    ({ hearNotes: this.hearNotes } = await import('./hearNotes'));
    return super.open(options);
  }
}

/** Turns the microphone's sound into the number of the meter's slots to fill. */
export function meterLevel(): (chunk: Chunk) => number {
  let shownDb: number = METER.lowestDb;
  return ({ samples, sampleRate }) => {
    const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
    shownDb = Math.max(20 * Math.log10(peak), shownDb - (METER.fallDbPerSec * samples.length) / sampleRate);
    return Math.round(METER.slots * clamp((shownDb - METER.lowestDb) / (METER.highestDb - METER.lowestDb), 0, 1));
  };
}
