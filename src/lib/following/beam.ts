/** Collects the hypotheses for one onset, and keeps the likely ones. */
import type { Hypothesis } from './observation';

const WIDTH = 32;
/** A hypothesis this much less likely than the best is dropped. */
const CUT = 1e-7;
const SLOTS = { both: 0, right: 1, left: 2 };
/**
 * After an unusual jump, a hypothesis loses a little at each onset while the old place is kept in the beam. So if the
 * old place turns out to read alike, the pianist is taken to have fumbled there and not to have left it.
 */
export const PROBATION = { onsets: 80, factor: 0.6, oldPlace: 1e-4 };

export class Beam {
  /** A hypothesis of this weight or less need not be made. */
  floor = 0;
  private readonly slots = new Map<number, Hypothesis>();

  /** Hypotheses that meet share their probability, and the likelier one's past. */
  add(hypothesis: Hypothesis): void {
    const { chord, hands, move } = hypothesis;
    const slot = (chord.index * 3 + SLOTS[hands]) * 2 + (move === 'begins' || move === 'jumps' ? 1 : 0);
    const rival = this.slots.get(slot);
    const likelier = rival && rival.weight >= hypothesis.weight ? rival : hypothesis;
    likelier.weight = hypothesis.weight + (rival?.weight ?? 0);
    this.slots.set(slot, likelier);
    if (likelier.weight * CUT > this.floor) this.floor = likelier.weight * CUT;
  }

  /** Likeliest first. */
  prune(): Hypothesis[] {
    const all = [...this.slots.values()];
    let [onProbation, other] = [0, 0];
    for (const hypothesis of all) {
      if (hypothesis.probation > 0) onProbation = Math.max(onProbation, (hypothesis.weight *= PROBATION.factor));
      else other = Math.max(other, hypothesis.weight);
    }
    const lift = (onProbation * PROBATION.oldPlace) / other;
    if (lift > 1) for (const hypothesis of all) if (hypothesis.probation === 0) hypothesis.weight *= lift;
    const kept = all.filter(({ weight }) => weight > this.floor);
    return kept.sort((a, b) => b.weight - a.weight).slice(0, WIDTH);
  }
}
