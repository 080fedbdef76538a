import { isDeepStrictEqual } from 'node:util';
import { noSuchScore } from '../../http/errors';
import { Refusal } from '../../refusal';
import type { Database } from '../../storage/database';
import type { Storage } from '../../storage/storage';
import type { Catalogue } from '../catalogue';
import { idByKey, findScore, type ScoreKey, type StoredScore } from '../store/scoreQueries';
import { isOutdated, type Rendition } from '../../scores/rendition/rendition';
import { ScoreStore } from '../store/scoreStore';
import { choose, chosenDetails, type Precedence } from './choices';
import type { Details } from './details';
import type { Upload } from '../../scores/rendition/makeRendition';
import { RenditionMaker } from './renditionMaker';
import { receiptFor, type Receipt } from './receipt';
import type { WorkerPool } from '../../scores/workers/workerPool';

export interface Correction {
  upload?: Upload;
  details: Partial<Details>;
  /** Identifies the file's path. Another file from that path is a correction if it holds much the same music. */
  origin?: string;
}

export interface Submission extends Correction, Precedence {
  details: Details;
  /** The sender's own lasting name for the score. */
  ref?: string;
  /** Refuses a file whose pages fail the geometry check. */
  strict?: boolean;
}

type Sent = Correction & Omit<Submission, 'details'>;

/** What was sent, with the keys by which a known score is recognised. */
type Identified = Sent & { fingerprint?: string; keys: ScoreKey[] };

/**
 * Workers engrave with no lock held, so a change may find at its commit that another came first. It then starts over.
 */
async function untilSaved<Result>(attempt: () => Promise<Result | false>): Promise<Result> {
  for (;;) {
    const result = await attempt();
    if (result !== false) return result;
  }
}

function refuseFindings({ findings }: Rendition) {
  const messages = findings.slice(0, 3).map(({ message }) => message);
  if (messages.length > 0) throw new Refusal('bad_geometry', messages.join(' '));
}

/** Everything that changes the catalogue. Each call resolves once its change is stored, and shows on this server. */
export class Publisher {
  readonly store: ScoreStore;
  private readonly db: Database;
  private readonly renditions: RenditionMaker;

  constructor(
    storage: Storage,
    private readonly catalogue: Catalogue,
    private readonly workers: WorkerPool,
  ) {
    this.db = storage.db;
    this.store = new ScoreStore(storage);
    this.renditions = new RenditionMaker(storage.media, workers);
  }

  /** Adds a score, or updates the one that it is recognised as. */
  async publish(submission: Submission): Promise<Receipt> {
    const sent = await this.identify(submission);
    const receipt = await untilSaved(async () => {
      const known = await this.recognise(sent);
      return known ? this.update(known, sent) : this.create(sent);
    });
    await this.catalogue.catchUp();
    if (!receipt.withdrawn || !submission.overwrite) return receipt;
    await this.restore(receipt.id);
    return { ...receipt, withdrawn: false };
  }

  async correct(id: string, correction: Correction): Promise<Receipt> {
    await this.listing(id);
    const sent = await this.identify({ ...correction, overwrite: true });
    const receipt = await untilSaved(async () => this.update(await this.stored(id), sent));
    await this.catalogue.catchUp();
    return receipt;
  }

  /** Engraves an outdated rendition again from its original. */
  async refresh(id: string): Promise<void> {
    await untilSaved(async () => {
      const known = await findScore(this.db, id);
      if (!known || !isOutdated(known.rendition)) return true;
      const { rendition, artifacts } = await this.renditions.remake(known, chosenDetails(known.choices));
      return this.store.save({ score: { ...known, rendition }, basedOn: known.revision, artifacts, keys: [] });
    });
    await this.catalogue.catchUp();
  }

  async withdraw(id: string): Promise<void> {
    if ((await this.listing(id)).withdrawn) throw noSuchScore();
    await this.store.setWithdrawn(id, true);
    await this.catalogue.catchUp();
  }

  async restore(id: string): Promise<void> {
    if ((await this.listing(id)).withdrawn) await this.store.setWithdrawn(id, false);
    await this.catalogue.catchUp();
  }

  async purge(id: string): Promise<void> {
    await this.listing(id);
    await this.store.purge(id);
    await this.catalogue.catchUp();
  }

  async original(id: string): Promise<Upload> {
    await this.listing(id);
    return this.renditions.original((await this.stored(id)).rendition);
  }

  private async listing(id: string) {
    await this.catalogue.catchUp();
    const [listing] = this.catalogue.lookUp([id]);
    if (!listing) throw noSuchScore();
    return listing;
  }

  private async stored(id: string): Promise<StoredScore> {
    const score = await findScore(this.db, id);
    if (!score) throw noSuchScore();
    return score;
  }

  private async identify(sent: Sent): Promise<Identified> {
    const fingerprint = sent.upload && (await this.workers.run('fingerprint', sent.upload.bytes));
    const surestFirst = Object.entries({ ref: sent.ref, content: fingerprint, origin: sent.origin });
    const keys = surestFirst.flatMap(([kind, value]) => (value ? ({ kind, value } as ScoreKey) : []));
    return { ...sent, fingerprint, keys };
  }

  private async recognise({ keys, upload }: Identified): Promise<StoredScore | undefined> {
    for (const key of keys) {
      const id = await idByKey(this.db, key);
      const known = id && (await findScore(this.db, id));
      if (!known) continue;
      if (key.kind !== 'origin') return known;
      const { bytes } = await this.renditions.original(known.rendition);
      if (upload && (await this.workers.run('isSameMusic', [bytes, upload.bytes]))) return known;
    }
    return undefined;
  }

  private async create(sent: Identified): Promise<Receipt | false> {
    const { upload, fingerprint: id, details, keys } = sent;
    if (!upload || !id) throw new Refusal('bad_field', 'file is required and must be an uploaded file.', 400);
    const { choices, ...outcome } = choose({}, { ...details, file: id }, sent);
    const { rendition, artifacts } = await this.renditions.make(id, upload, chosenDetails(choices));
    if (sent.strict) refuseFindings(rendition);
    const score = { id, publishedAt: new Date().toISOString(), choices, rendition };
    return (
      (await this.store.save({ score, artifacts, keys })) &&
      receiptFor(score, { created: true, withdrawn: false, ...outcome })
    );
  }

  private async update(known: StoredScore, sent: Identified): Promise<Receipt | false> {
    const { keys } = sent;
    const { choices, ...outcome } = choose(known.choices, { ...sent.details, file: sent.fingerprint }, sent);
    const upload = outcome.kept.includes('file') ? undefined : sent.upload;
    const { rendition, artifacts } = await this.renditions.revise(known, chosenDetails(choices), upload);
    if (sent.strict && upload) refuseFindings(rendition);
    const score = { ...known, choices, rendition };
    if (isDeepStrictEqual(score, known)) await this.store.addKeys(known.id, keys);
    else if (!(await this.store.save({ score, basedOn: known.revision, artifacts, keys }))) return false;
    return receiptFor(score, { created: false, withdrawn: known.isWithdrawn, ...outcome });
  }
}
