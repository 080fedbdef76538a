/**
 * Which of two versions of a record wins. The latest does, and no device's clock is trusted to say which that is.
 *
 * A device's changes to one record, until the server has confirmed them, are the numbered steps of one chain. Their
 * `base` is the revision that the device was showing.
 */
import type { Change } from './schema';

/** Chains remembered for each record. An older one that comes again is judged by its time alone. */
const REMEMBERED_CHAINS = 16;

/** What the server remembers of how a record came to be. */
export interface Lineage {
  /** When the winning change was made, by the server's clock. */
  changedAt: number;
  /** The winning change's chain. */
  chain?: string;
  /** The last step received of each recent chain, whether it won or lost. */
  received: [chain: string, step: number][];
}

export type Claim = Pick<Change, 'madeAt'> & Partial<Pick<Change, 'chain' | 'step' | 'base'>>;

/** Only a change's age is taken from the device, and no change lies in the future. */
export const serverTime = (madeAt: number, sentAt: number, now: number) => now - Math.max(0, sentAt - madeAt);

/** `madeAt` is by the server's clock. Gives nothing for a change that has been here before. */
export function judge(
  current: (Lineage & { revision: number }) | undefined,
  { madeAt, chain, step = 1, base = 0 }: Claim,
): { wins: boolean; lineage: Lineage } | undefined {
  const before = current?.received ?? [];
  if (before.some(([known, last]) => known === chain && last >= step)) return undefined;
  const received = before.filter(([known]) => known !== chain).slice(1 - REMEMBERED_CHAINS);
  if (chain) received.push([chain, step]);

  if (!current) return { wins: true, lineage: { changedAt: madeAt, chain, received } };
  const madeKnowingIt = base >= current.revision || (chain !== undefined && chain === current.chain);
  const wins = madeKnowingIt || madeAt >= current.changedAt;
  const changedAt = Math.max(madeAt, current.changedAt);
  return { wins, lineage: { changedAt, chain: wins ? chain : current.chain, received } };
}

/** The order of two changes that wait on one device. */
export const byMaking = (a: Change, b: Change) => (a.chain === b.chain ? a.step - b.step : a.madeAt - b.madeAt);
