/** Drives the outside checker that comes with the real performances. Neither is part of this repository. */
import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Strike } from '../../src/lib/following/follower';

export const KINDS = ['concert', 'slips', 'rehearsal', 'right'] as const;
export type Kind = (typeof KINDS)[number];

type Count = 'judged' | 'close' | 'right' | 'blamed' | 'slips' | 'caught';
type Result = Record<Count, number> & { lostAtMs?: number };

/** A note that is not in the score has no hand, and a grace note has no measure. */
export interface TakeNote {
  onMs: number;
  durMs: number;
  midi: number;
  velocity: number;
  hand?: string;
  measure?: number;
  beat?: number;
}

/** Each fourth piece was held out from tuning. */
const isHeldOut = (index: number) => index % 4 === 3;

interface Checker {
  checkFolder(folder: string, options: object, report: (name: string, result: Result) => void): Promise<unknown>;
  readTake(file: string): { score: string; notes: TakeNote[] };
}

export interface Figures {
  takes: number;
  followed: number;
  withinBeatPct: number;
  blamedPct: number;
  caughtPct: number;
}

function figuresOf(results: Result[]): Figures {
  const sum = (count: Count) => results.reduce((total, result) => total + result[count], 0);
  return {
    takes: results.length,
    followed: results.filter(({ lostAtMs }) => lostAtMs === undefined).length,
    withinBeatPct: (100 * sum('close')) / sum('judged'),
    blamedPct: (100 * sum('blamed')) / sum('right'),
    caughtPct: (100 * sum('caught')) / sum('slips'),
  };
}

/** `shared` holds `performances/takes` and `tools/check-following.mjs`. */
export async function openRealTakes(shared: string) {
  const checker: Checker = await import(pathToFileURL(resolve(shared, 'tools', 'check-following.mjs')).href);
  const folder = resolve(shared, 'performances', 'takes');
  const names = readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .sort();
  return {
    /** Plays the takes to `npm run follow`, as MIDI or through a soundfont. */
    async check(
      kind: Kind,
      options: { every?: number; piano?: string } = {},
    ): Promise<{ all: Figures; heldOut: Figures }> {
      const results = new Map<string, Result>();
      await checker.checkFolder(folder, { kind, ...options }, (name, result) => results.set(name, result));
      const heldOut = names.flatMap((name, index) => (isHeldOut(index) && results.get(name)) || []);
      return { all: figuresOf([...results.values()]), heldOut: figuresOf(heldOut) };
    },
    /** By name, with each note's place in its score. */
    aligned: () =>
      names.map((name, index) => {
        const { score, notes } = checker.readTake(join(folder, name));
        return { name, score: join(folder, score), notes, isHeldOut: isHeldOut(index) };
      }),
    /** Shortest first. */
    read: (): { score: string; strikes: Strike[] }[] =>
      names
        .map((name) => checker.readTake(join(folder, name)))
        .map(({ score, notes }) => ({
          score: join(folder, score),
          strikes: notes.map(({ onMs, midi }) => ({ midi, atMs: onMs })),
        }))
        .sort((a, b) => a.strikes.length - b.strikes.length),
  };
}
