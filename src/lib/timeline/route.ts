import { ROUNDING_MS } from '../../constants/playback';
import { clamp } from '../numbers';
import type { ScoreDocument } from '../score/schema';
import { msAtBeat } from '../score/tempo';
import { lapOf, stepForMeasure, type LapStep, type Loop } from './passes';
import { buildTimeline, inLap, stepAt, stepOf, wholeTimeline, withRest } from './timeline';
import type { Rendering, Timeline } from './timeline';

export interface Place {
  timeline: Timeline;
  positionMs: number;
}

export interface RouteOptions {
  rendering: Rendering;
  /** A bar's rest between the laps of a loop. */
  loopRest: boolean;
}

/** A loop, which is cyclic, or a passage, which is played once. */
interface Section {
  range: Loop;
  cyclic: boolean;
  lap: LapStep[];
}

/** The way through a score: the whole piece, a loop or a passage, and where each kind of seek lands. */
export class Route {
  private section?: Section;

  constructor(
    readonly score: ScoreDocument,
    private options: RouteOptions,
  ) {}

  get whole(): Timeline {
    return wholeTimeline(this.score, this.options.rendering);
  }

  get loop(): Loop | undefined {
    return this.section?.cyclic ? this.section.range : undefined;
  }

  get passage(): Loop | undefined {
    return this.section?.cyclic ? undefined : this.section?.range;
  }

  /** The step of the whole piece that a step of the present timeline stands for. */
  wholeIndex(index: number): number {
    return this.section?.lap[index]?.step ?? index;
  }

  /** Takes new options. If they change the timeline, returns the same place on the new one. */
  setOptions(from: Place, options: RouteOptions): Place | undefined {
    const old = this.options;
    this.options = options;
    if (old.rendering === options.rendering && (old.loopRest === options.loopRest || !this.loop)) return;
    const timeline = this.build();
    const positionMs = inLap(from.timeline, from.positionMs);
    return { timeline, positionMs: timeline.cyclic && positionMs >= timeline.durationMs ? 0 : positionMs };
  }

  /** A measure outside a loop ends the loop. A passage is never left. */
  toMeasure({ timeline, positionMs }: Place, wanted: number): Place {
    const { passage, section, score } = this;
    const number = passage ? clamp(wanted, passage.from, passage.to) : wanted;
    const { index } = stepAt(timeline, positionMs);
    if (section && number >= section.range.from && number <= section.range.to) {
      const order = section.lap.map((step) => step.number);
      return startOf(timeline, stepForMeasure(score.measures, order, index, number));
    }
    return this.leaveAt(stepForMeasure(score.measures, score.playOrder, this.wholeIndex(index), number));
  }

  toStep(from: Place, index: number): Place {
    const lap = this.section?.lap ?? [];
    const { number } = stepOf(this.whole, index).measure;
    const exact = lap.findIndex((step) => step.step === index && step.number === number);
    if (exact >= 0) return startOf(from.timeline, exact);
    const stays = this.passage ?? lap.some((step) => step.number === number);
    return stays ? this.toMeasure(from, number) : this.leaveAt(index);
  }

  /** The ends may come in either order. */
  enter({ timeline, positionMs }: Place, ends: Loop, cyclic: boolean): Place {
    const { measures, playOrder } = this.score;
    const inScore = (number: number) => clamp(number, 1, measures.length);
    const { from, to, step } = ends;
    const range = { from: inScore(Math.min(from, to)), to: inScore(Math.max(from, to)), step };
    const lap = lapOf(measures, playOrder, this.wholeIndex(stepAt(timeline, positionMs).index), range);
    this.section = { range, cyclic, lap };
    return { timeline: this.build(), positionMs: 0 };
  }

  /** A remembered step of the whole piece, in its loop if it had one. */
  restore(index: number, loop: Loop | undefined): Place {
    const place = this.leaveAt(index);
    if (!loop) return place;
    const { timeline } = this.enter(place, loop, true);
    return startOf(timeline, this.section?.lap.findIndex(({ step }) => step === index) ?? 0);
  }

  /** The same moment of the same measure, in the whole piece. */
  leave(from: Place): Place {
    const { index, startMs, endMs } = stepAt(from.timeline, from.positionMs);
    const intoMeasureMs = Math.min(endMs, inLap(from.timeline, from.positionMs)) - startMs;
    const { timeline, positionMs } = this.leaveAt(this.wholeIndex(index));
    return { timeline, positionMs: positionMs + intoMeasureMs };
  }

  private leaveAt(index: number): Place {
    this.section = undefined;
    return startOf(this.whole, index);
  }

  private build(): Timeline {
    const { score, section, options } = this;
    if (!section) return this.whole;
    const order = section.lap.map((step) => step.number);
    const timeline = buildTimeline(score, order, options.rendering, section.cyclic);
    return timeline.cyclic && options.loopRest ? withRest(timeline) : timeline;
  }
}

function startOf(timeline: Timeline, index: number): Place {
  return { timeline, positionMs: stepOf(timeline, index).startMs };
}

/** A beat of the measure that starts at this place, exactly on a note that is written there. */
export function atBeat({ timeline, positionMs }: Place, beat: number): Place {
  const { measure, notes, endMs } = stepAt(timeline, positionMs);
  const wantedMs = Math.min(endMs - 1, positionMs + Math.round(msAtBeat(measure.tempos, beat)));
  const note = notes.find(({ atMs }) => atMs > positionMs && Math.abs(atMs - wantedMs) <= ROUNDING_MS);
  return { timeline, positionMs: beat > 0 ? (note?.atMs ?? wantedMs) : positionMs };
}
