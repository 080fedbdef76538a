import { isDeepStrictEqual } from 'node:util';
import { headingOf, isOutdated, type Rendition } from '../../scores/rendition/rendition';
import { readStored, type MediaStore } from '../../storage/mediaStore';
import type { ScoreRecord } from '../store/scoreRecord';
import type { Artifacts } from '../store/scoreStore';
import { chosenDetails } from './choices';
import type { Details } from './details';
import type { MadeRendition, Upload } from '../../scores/rendition/makeRendition';
import { mediaName } from '../../scores/rendition/identity';
import type { WorkerPool } from '../../scores/workers/workerPool';

/** Finds the least work that gives a score the rendition it should have, and has a worker do it. */
export class RenditionMaker {
  constructor(
    private readonly media: MediaStore,
    private readonly workers: WorkerPool,
  ) {}

  make(id: string, upload: Upload, details: Details): Promise<MadeRendition> {
    return this.workers.run('makeRendition', { id, upload, details });
  }

  async remake({ id, rendition }: ScoreRecord, details: Details): Promise<MadeRendition> {
    return this.make(id, await this.original(rendition), details);
  }

  /** Has no artifacts when the rendition can stay as it is. */
  async revise(
    score: ScoreRecord,
    details: Details,
    upload?: Upload,
  ): Promise<{ rendition: Rendition; artifacts?: Artifacts }> {
    const { id, choices, rendition } = score;
    if (upload && (isOutdated(rendition) || mediaName(id, upload.bytes, 'original') !== rendition.original)) {
      return this.make(id, upload, details);
    }
    if ((details.bpm ?? undefined) !== rendition.bpm) return this.remake(score, details);

    const heading = headingOf(details, rendition);
    if (!rendition.sheets || isDeepStrictEqual(heading, headingOf(chosenDetails(choices), rendition)))
      return { rendition };
    // Older sheets may not be in the form that is printed from now.
    if (isOutdated(rendition)) return this.remake(score, details);
    const whole = await readStored(this.media, rendition.sheets.whole);
    const preview = await readStored(this.media, rendition.sheets.preview);
    return this.workers.run('reprint', { id, rendition, sheets: { whole, preview }, heading });
  }

  async original({ original, fileName }: Rendition): Promise<Upload> {
    return { bytes: await readStored(this.media, original), fileName };
  }
}
