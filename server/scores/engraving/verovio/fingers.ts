/** Verovio centres a finger on its note, so those of a second would stand side by side. */
import type { Source } from './source';

const CHORD = /<chord .*?<\/chord>/gs;
const NOTE_ID = /(?<=<note xml:id=")[^"]*/g;
const FINGER = /<fing [^>]*startid="#([^"]*)"[^>]*>.*?<\/fing>/gs;

/** In a measure of MEI, stacks each chord's fingers on one of its notes, in the order of their notes' pitches. */
export function stackFingers(measure: string, steps: Source['steps']): string {
  const fingers = [...measure.matchAll(FINGER)].map(([markup, note = '']) => {
    const outwards = markup.includes('place="below"') ? -1 : 1;
    return { markup, note, rank: (steps.get(note) ?? 0) * outwards };
  });
  if (fingers.length < 2) return measure;
  const chords = [...measure.matchAll(CHORD)].map(([chord]): string[] => chord.match(NOTE_ID) ?? []);
  const stacked = fingers
    .sort((a, b) => a.rank - b.rank)
    .map(({ markup, note }) => markup.replace(`#${note}`, `#${chords.find((ids) => ids.includes(note))?.[0] ?? note}`));
  return measure.replace(FINGER, '').replace('</measure>', (close) => stacked.join('') + close);
}
