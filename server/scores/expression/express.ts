/** Adds a pianist's time and touch to a score's measures and events. Their strict times and velocities stay. */
import type { Rubato } from '../../../src/lib/score/schema';
import { curveOf, cutCurve, joinCurves } from './curve';
import { closingEase, gradualChanges } from './gradual';
import type { Music } from './music';
import { readPauses } from './pauses';
import { rollChords } from './rolls';
import { addRuns } from './runs';
import { addTouch } from './touch';

/** Sets each measure's rubato, and returns it for the whole score in written order. */
function addRubato(music: Music): Rubato {
  const { measures, playOrder } = music;
  const pauses = readPauses(music);
  const gradual = gradualChanges(music);
  const ease = closingEase(music, gradual);
  const usual = curveOf(gradual, pauses);
  const closing = curveOf([...gradual, ...ease], pauses);
  for (const measure of measures) {
    const isEased = ease.some(({ fromMs }) => fromMs >= measure.startMs && fromMs < measure.startMs + measure.durMs);
    const isRepeated = isEased && playOrder.indexOf(measure.number) !== playOrder.lastIndexOf(measure.number);
    const rubato = cutCurve(isEased && !isRepeated ? closing : usual, measure);
    if (rubato) measure.rubato = rubato;
    if (isRepeated) measure.closingRubato = cutCurve(closing, measure);
  }
  return joinCurves(measures);
}

export function addExpression(music: Music): void {
  addTouch(music);
  const curve = addRubato(music);
  rollChords(music.strikes, curve);
  addRuns(music, curve);
}
