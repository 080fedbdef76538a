import { clamp } from '../numbers';
import type { ScoreDocument } from '../score/schema';
import { loopOrder, stepForMeasure, type Loop } from './passes';
import { buildTimeline, inLap, stepAt, stepOf, wholeTimeline, type Step, type Timeline } from './timeline';

export interface Place {
  timeline: Timeline;
  positionMs: number;
}

/** The way through a score: the whole piece or a loop, and where each kind of seek lands. */
export class Route {
  loop: Loop | undefined;
  readonly whole: Timeline;
  /** The step of the whole piece at which the loop was set, which tells the pass to return to. */
  private leftAt = 0;

  constructor(private readonly score: ScoreDocument) {
    this.whole = wholeTimeline(score);
  }

  /** The step of the whole piece that a place stands for. */
  wholeStep({ timeline, positionMs }: Place): Step {
    const step = stepAt(timeline, positionMs);
    return timeline === this.whole ? step : this.stepIn(this.whole, this.leftAt, step.measure.number);
  }

  /** A measure outside the loop ends the loop. */
  toMeasure(from: Place, number: number): Place {
    if (this.loop && number >= this.loop.from && number <= this.loop.to) {
      const step = this.stepIn(from.timeline, stepAt(from.timeline, from.positionMs).index, number);
      return { timeline: from.timeline, positionMs: step.startMs };
    }
    return this.leaveAt(this.stepIn(this.whole, this.wholeStep(from).index, number).startMs);
  }

  toStep(from: Place, index: number): Place {
    const step = stepOf(this.whole, index);
    const inLoop = this.loop && from.timeline.steps.some((other) => other.measure === step.measure);
    return inLoop ? this.toMeasure(from, step.measure.number) : this.leaveAt(step.startMs);
  }

  /** The ends may come in either order. */
  enterLoop(from: Place, ends: Loop): Place {
    const inScore = (number: number) => clamp(number, 1, this.score.measures.length);
    this.leftAt = this.wholeStep(from).index;
    this.loop = { from: inScore(Math.min(ends.from, ends.to)), to: inScore(Math.max(ends.from, ends.to)) };
    return { timeline: buildTimeline(this.score, loopOrder(this.score.playOrder, this.loop), true), positionMs: 0 };
  }

  /** The same moment of the same measure, in the whole piece. */
  leaveLoop(from: Place): Place {
    const intoMeasureMs = inLap(from.timeline, from.positionMs) - stepAt(from.timeline, from.positionMs).startMs;
    return this.leaveAt(this.wholeStep(from).startMs + intoMeasureMs);
  }

  private leaveAt(positionMs: number): Place {
    this.loop = undefined;
    return { timeline: this.whole, positionMs };
  }

  private stepIn(timeline: Timeline, currentStep: number, number: number): Step {
    const order = timeline.steps.map((step) => step.measure.number);
    return stepOf(timeline, stepForMeasure(this.score.measures, order, currentStep, number));
  }
}
