import { isDeepStrictEqual } from 'node:util';
import { ENGRAVER_VERSION } from '../../scores/engraverVersion';
import { readStored, type MediaStore } from '../../storage/mediaStore';
import { headingOf, type Edition, type ScoreRecord } from '../store/scoreRecord';
import type { Products } from '../store/scoreStore';
import { chosenDetails } from './choices';
import type { Details } from './details';
import type { MadeEdition, Upload } from './edition';
import { mediaName } from './identity';
import type { WorkerPool } from './workerPool';

export const isOutdated = (edition: Edition) => edition.engraverVersion < ENGRAVER_VERSION;

/** Finds the least work that gives a score the edition it should have, and has a worker do it. */
export class EditionMaker {
  constructor(
    private readonly media: MediaStore,
    private readonly workers: WorkerPool,
  ) {}

  make(id: string, upload: Upload, details: Details): Promise<MadeEdition> {
    return this.workers.run('makeEdition', { id, upload, details });
  }

  async remake({ id, edition }: ScoreRecord, details: Details): Promise<MadeEdition> {
    return this.make(id, await this.original(edition), details);
  }

  /** Has no products when the edition can stay as it is. */
  async revise(
    score: ScoreRecord,
    details: Details,
    upload?: Upload,
  ): Promise<{ edition: Edition; products?: Products }> {
    const { id, choices, edition } = score;
    if (upload && (isOutdated(edition) || mediaName(id, upload.bytes, 'original') !== edition.original)) {
      return this.make(id, upload, details);
    }
    if ((details.bpm ?? undefined) !== edition.bpm) return this.remake(score, details);

    const heading = headingOf(details, edition);
    if (!edition.sheets || isDeepStrictEqual(heading, headingOf(chosenDetails(choices), edition))) return { edition };
    // Older sheets may not be in the form that is printed from now.
    if (isOutdated(edition)) return this.remake(score, details);
    const whole = await readStored(this.media, edition.sheets.whole);
    const preview = await readStored(this.media, edition.sheets.preview);
    return this.workers.run('reprint', { id, edition, sheets: { whole, preview }, heading });
  }

  async original({ original, fileName }: Edition): Promise<Upload> {
    return { bytes: await readStored(this.media, original), fileName };
  }
}
