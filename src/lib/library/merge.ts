/**
 * What becomes of a record when a change arrives. The latest change wins, unless its kind has a merge rule, and no
 * device's clock is trusted to say which is the latest.
 *
 * A device's changes to one record, until the server has confirmed them, are the numbered steps of one chain. Their
 * `base` is the revision that the device was showing.
 */
import type { Fields } from './kinds';
import type { Change, Version } from './schema';
import { isSameValue, mergeValues, withUnknownFields } from './values';

/** Chains remembered for each record. An older one that comes again is judged by its time alone. */
const REMEMBERED_CHAINS = 16;

/** What the server remembers of how a record came to be. Times are by its own clock. */
export interface Lineage {
  /** When the winning change was made. A move leaves it alone, so that an earlier removal still wins. */
  changedAt: number;
  movedAt?: number;
  /** The winning change's chain. A merged value belongs to none. */
  chain?: string;
  /** The revision that the value had before the server lost it. */
  restoredFrom?: number;
  /** The revision of the last removal that was undone. */
  revivedAfter?: number;
  /** The last step received of each recent chain, whether it won or lost. */
  received: [chain: string, step: number][];
}

export interface Held {
  value: Fields | null;
  revision: number;
  lineage: Lineage;
}

/** `madeAt` is by the server's clock. */
export interface Claim extends Pick<Change, 'madeAt'>, Partial<Omit<Change, keyof Version | 'madeAt'>> {
  /** From 0.2.0 or a plain HTTP call, which drop fields that they do not know and do not mark a move as one. */
  isPlain?: boolean;
}

export type Write = Version & Claim;

/** Only a change's age is taken from the device, and no change lies in the future. */
export const serverTime = (madeAt: number, sentAt: number, now: number) => now - Math.max(0, sentAt - madeAt);

/** Gives nothing for a change that has been here before, or that has no record to change. */
export function judge(
  current: Held | undefined,
  write: Write,
): (Omit<Held, 'revision'> & { wins: boolean }) | undefined {
  const { chain, step = 1, madeAt, restores } = write;
  const before = current?.lineage.received ?? [];
  if (before.some(([known, last]) => known === chain && last >= step)) return undefined;
  const received = before.filter(([known]) => known !== chain).slice(1 - REMEMBERED_CHAINS);
  if (chain) received.push([chain, step]);

  if (!current) {
    const lineage = { changedAt: madeAt, chain, restoredFrom: restores?.revision, received };
    return write.onlyIf === 'present' ? undefined : { wins: true, value: write.value, lineage };
  }
  const value = write.isPlain && write.value ? withUnknownFields(write.kind, current.value, write.value) : write.value;
  const outcome = (isMove(current, write) ? move : replace)(current, { ...write, value });
  const lineage = { ...current.lineage, ...outcome?.lineage, received };
  return { wins: outcome !== undefined, value: (outcome ?? current).value, lineage };
}

type Outcome = { value: Fields | null; lineage: Partial<Lineage> } | undefined;

const wasMadeKnowing = ({ revision, lineage }: Held, { base = 0, chain }: Write) =>
  base >= revision || (chain !== undefined && chain === lineage.chain);

/** 0.2.0's move is known by this: its device was showing the item, and now gives it a value again. */
function isMove({ value, revision, lineage }: Held, write: Write): boolean {
  const { kind, base = 0, chain } = write;
  if (!write.isPlain || !chain) return write.onlyIf === 'present';
  const wasShown = base > (lineage.revivedAfter ?? 0) && (value !== null || base < revision);
  return kind === 'item' && write.value !== null && wasShown && chain !== lineage.chain;
}

function move(current: Held, write: Write): Outcome {
  const { changedAt, movedAt = changedAt } = current.lineage;
  if (!current.value || !(wasMadeKnowing(current, write) || write.madeAt >= movedAt)) return undefined;
  return { value: write.value, lineage: { movedAt: Math.max(write.madeAt, movedAt), restoredFrom: undefined } };
}

function replace(current: Held, write: Write): Outcome {
  const knowing = wasMadeKnowing(current, write);
  const isLater = knowing || comesLater(current, write);
  const [earlier, later] = isLater ? [current.value, write.value] : [write.value, current.value];
  const merged = knowing ? undefined : mergeValues(write.kind, earlier, later);
  if (!isLater && (!merged || isSameValue(merged, current.value))) return undefined;
  const lineage = {
    changedAt: isLater ? Math.max(write.madeAt, current.lineage.changedAt) : current.lineage.changedAt,
    movedAt: undefined,
    chain: merged && !isSameValue(merged, write.value) ? undefined : write.chain,
    restoredFrom: write.restores?.revision,
    ...(!current.value && write.value && { revivedAfter: current.revision }),
  };
  return { value: merged ?? write.value, lineage };
}

function comesLater({ value, revision, lineage }: Held, { madeAt, onlyIf, restores }: Write): boolean {
  if (onlyIf === 'absent') return value === null;
  if (!restores) return madeAt >= lineage.changedAt;
  // Successive versions may share a time. Revisions keep up with the clock, so they order those, also over a restore.
  const lead = (restores.changedAt ?? lineage.changedAt) - lineage.changedAt;
  return lead === 0 ? restores.revision > (lineage.restoredFrom ?? revision) : lead > 0;
}

/** The order of two changes that wait on one device. Copies of what the server once had come before new changes. */
export function byMaking(a: Change, b: Change): number {
  if (a.restores && b.restores) return a.restores.revision - b.restores.revision;
  if (a.restores || b.restores) return a.restores ? -1 : 1;
  return a.chain === b.chain ? a.step - b.step : a.madeAt - b.madeAt;
}
