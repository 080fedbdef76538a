/** The keys that a drill shows. They never depend on the question, or they would hint at its answer. */
import { LEAST_UNSTACKED_WIDTH } from '../../constants/keyboard';
import type { Drill } from '../../constants/learn';
import { keyOf } from '../keyboard/keys';
import type { KeyLights } from '../keyboard/lights';
import { shows } from '../keyboard/stretches';
import type { KeyboardView } from '../keyboard/strip';
import { DRILL_NOTES, midiOf } from './notes';
import type { Answer } from './quiz';

const OCTAVE = 7;
export const MIDDLE_C = keyOf(60);

export function drillKeyboard(drill: Drill, notesInPlay: number, width: number): KeyboardView {
  const wide = width >= LEAST_UNSTACKED_WIDTH;
  if (drill !== 'keyFind') {
    const octaves = wide ? 2 : 1;
    const left = MIDDLE_C.left - (drill === 'bass' ? octaves * OCTAVE : 0);
    return { form: 'single', stretches: [{ left, span: octaves * OCTAVE }] };
  }
  const inPlay = DRILL_NOTES.keyFind.slice(0, notesInPlay);
  const span = inPlay.every(({ degree }) => degree >= -OCTAVE && degree < OCTAVE) ? OCTAVE : 2 * OCTAVE;
  const left = MIDDLE_C.left - span;
  if (wide) return { form: 'single', stretches: [{ left, span: 2 * span }] };
  return { form: 'stacked', stretches: [left, MIDDLE_C.left].map((each) => ({ left: each, span })) };
}

/** The right key, and a wrong one. Where any octave will do, the right key is the one in view nearest the pressed. */
export function feedbackLights(drill: Drill, { note, pressed, right }: Answer, view: KeyboardView): KeyLights {
  const exact = midiOf(note);
  const octaves = drill === 'keyFind' ? [] : [-24, -12, 0, 12, 24].map((shift) => exact + shift);
  const [wanted = exact] = octaves
    .filter((midi) => midi > 21 && midi < 108 && shows(view.stretches, midi))
    .sort((a, b) => Math.abs(a - pressed) - Math.abs(b - pressed));
  return {
    ...(!right && { [pressed]: { tone: 'wrong' } }),
    [wanted]: { tone: 'correct', named: true, flat: note.alter < 0 },
  };
}
