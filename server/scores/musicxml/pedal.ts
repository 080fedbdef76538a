/** When the damper pedal is down. */
import { SAME_MOMENT } from './placement';
import { byMoment, type Direction } from './directions';
import { lastAtOrBefore } from './lists';

interface Press {
  down: number;
  up: number;
}

/** A press with no release lasts until the next press, if that comes within this many quarter notes. */
const UNRELEASED_REACH = 8;

function movesOf({ marks, sound, words }: Direction): string[] {
  const types = marks.filter(({ name }) => name === 'pedal').map(({ attributes }) => attributes.type);
  const damper = sound['damper-pedal'];
  if (types.includes('change')) return ['stop', 'start'];
  if (types.length > 0)
    return types.map((type) => (type === 'discontinue' ? 'stop' : type === 'resume' ? 'start' : (type ?? '')));
  if (damper) return [damper === 'no' || damper === '0' ? 'stop' : 'start'];
  return /^ped\.?$/i.test(words) ? ['start'] : [];
}

/** Gives the place until which a key let go at `end` still sounds. Places are quarter notes from the score's start. */
export function readPedal(directions: Direction[]): (end: number) => number {
  const presses: Press[] = [];
  let open: Press | undefined;
  for (const moment of byMoment(directions)) {
    const [{ position, bar }] = moment;
    const moves = moment.flatMap(movesOf);
    const [lifts, pushes] = [moves.includes('stop'), moves.includes('start')];
    if (open && (lifts || (pushes && position - open.down <= UNRELEASED_REACH))) open.up = position;
    if (lifts) open = undefined;
    if (pushes) {
      const barEnd = bar.start + bar.quarters;
      open = { down: position, up: barEnd - position > SAME_MOMENT ? barEnd : barEnd + bar.quarters };
      presses.push(open);
    }
  }
  return (end) => Math.max(end, presses[lastAtOrBefore(presses, end - SAME_MOMENT, ({ down }) => down)]?.up ?? end);
}
