/** Brings what earlier releases saved up to this format. Names and shapes in here are theirs, and must not change. */
import * as z from 'zod';
import { parseRow, type Edit } from '../device/rowStorage';
import { scoreSummarySchema, type ScoreSummary } from '../score/summarySchema';
import { validItems } from '../validItems';
import { ONLY_ID } from './ids';
import type { Fields } from './kinds';
import { putPosition, type UserStore } from './userStore';
import { isFields } from './values';

const VERSION_KEY = 'state/version';
const FORMAT_VERSION = 3;

export interface OlderFormats {
  /** Version 1 kept one entry for everyone, in which each field is JSON of its own. */
  readVersion1(): Promise<string | null>;
  /** The rows of version 2 that lie outside the present storage, as on phones. */
  readVersion2(space: string): Promise<Edit[]>;
  removeVersion2(space: string): Promise<void>;
  /** Hands scores' details to the cache. Resolves to whether they are on the device. */
  keepSummaries(
    userId: string | undefined,
    found: { id: string; summary?: ScoreSummary; withdrawn?: boolean }[],
  ): Promise<boolean>;
  newId(): string;
}

const VERSION_2_ROW = /^(?:(collection|item|favourite|setting|quiz|session)(-change)?|memo|mark|recent)\//;
const DEVICE_KINDS = new Map([
  ['player-display', 'display'],
  ['player-habits', 'playerSettings'],
  ['input', 'input'],
]);

const knownScoreSchema = z.object({ summary: scoreSummarySchema.optional(), unavailable: z.boolean().optional() });
const version1Schema = z.object({ recent: z.string().transform(parseRow).pipe(validItems(scoreSummarySchema)) });

/** The upgrade of one store. All its edits are one write, and the old data goes only after that, so a kill loses nothing. */
export class Upgrade {
  /** Rows of scores' details, which stay in the store until the cache has them. */
  private summaries: Edit[] = [];

  constructor(
    private readonly older: OlderFormats,
    private readonly space: string,
    private readonly userId: string | undefined,
  ) {}

  /** Rejects if old data could not be read. Version 2's rows may turn up at any launch, from a tab that was left open. */
  async edits(rows: Edit[]): Promise<Edit[]> {
    const isFirst = !rows.some(([key]) => key === VERSION_KEY);
    const outside = isFirst ? await this.older.readVersion2(this.space) : [];
    const inside = rows.filter(([key]) => VERSION_2_ROW.test(key));
    const old = new Map([...outside, ...inside, ...rows.filter(([key]) => key.startsWith('score/'))]);
    if (isFirst && this.userId === undefined && !old.has('mark/version')) await this.addVersion1(old);

    this.summaries = [...old].filter(([key]) => key.startsWith('score/'));
    if (!isFirst && inside.length === 0) return [];
    return [
      ...[...old].flatMap(([key, text]) => this.convert(key, text, old)),
      ...inside.map(([key]): Edit => [key, null]),
      [VERSION_KEY, String(FORMAT_VERSION)],
    ];
  }

  /** Once the edits are on the device. What fails here is done at the next launch. */
  async finish(store: UserStore): Promise<void> {
    await this.older.removeVersion2(this.space).catch(() => undefined);
    if (await this.handOverSummaries()) store.write(this.summaries.map(([key]) => [key, null]));
  }

  private async handOverSummaries(): Promise<boolean> {
    const found = this.summaries.flatMap(([key, text]) => {
      const { summary, unavailable } = knownScoreSchema.safeParse(parseRow(text)).data ?? {};
      return summary || unavailable ? [{ id: key.slice('score/'.length), summary, withdrawn: unavailable }] : [];
    });
    return found.length === 0 || this.older.keepSummaries(this.userId, found);
  }

  private async addVersion1(old: Map<string, string | null>): Promise<void> {
    const { recent = [] } = version1Schema.safeParse(parseRow(await this.older.readVersion1())).data ?? {};
    recent.forEach((summary, at) => {
      if (old.has(`recent/${summary.id}`)) return;
      old.set(`recent/${summary.id}`, String(-at));
      old.set(`score/${summary.id}`, JSON.stringify({ summary }));
    });
  }

  private convert(key: string, text: string | null, old: Map<string, string | null>): Edit[] {
    const [prefix, kind, isChange] = VERSION_2_ROW.exec(key) ?? [];
    if (!prefix) return [[key, text]];
    const name = key.slice(prefix.length);
    if (kind) return [[`${isChange ? 'change' : 'record'}/${kind}/${name}`, text]];

    const value = parseRow(text);
    // With no checkpoint, the server has the device fetch everything again, and so gets it what 0.2.0 passed over.
    if (key === 'mark/cursor') return [putPosition({ since: Number(value) || 1, checkpoint: '' })];
    const playedAt = prefix === 'recent/' && typeof value === 'number' && new Date(value).toJSON();
    if (playedAt) return [this.firstChange('recent', name, { playedAt }, value)];
    if (prefix !== 'memo/' || !isFields(value)) return [];

    const deviceKind = DEVICE_KINDS.get(name);
    if (deviceKind) return [[`local/${deviceKind}/${ONLY_ID}`, text]];
    const [subject = '', id = '', suffix] = name.split(':');
    const isPreview = subject === 'preview' || suffix === 'preview';
    // These values had no time. When the piece was last played is the nearest to it.
    const madeAt = Number(old.get(`recent/${id}`)) || 0;
    return [
      this.firstChange(subject === 'preview' ? 'piece' : subject, isPreview ? `${id}.preview` : id, value, madeAt),
    ];
  }

  private firstChange(kind: string, id: string, value: Fields, madeAt: number): Edit {
    const chain = this.older.newId();
    return [`change/${kind}/${chain}.1`, JSON.stringify({ kind, id, value, chain, step: 1, base: 0, madeAt })];
  }
}
