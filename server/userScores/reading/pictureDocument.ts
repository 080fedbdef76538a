import type { PictureDocument, PictureSystem } from '../../../src/lib/score/pictureSchema';
import { scoreSummarySchema } from '../../../src/lib/score/schema';
import type { Box } from '../../scores/pictures/image';
import { arrange, type ShownPage } from '../store/arrangement';
import type { FoundScore } from '../store/queries';
import { mediaUrl, sourcePagesOf, type StoredPage } from '../store/record';

const toWire = ({ x, y, width, height }: Box) => ({ x, y, w: width, h: height });

function systemsOf({ sourcePage, side }: ShownPage, at: number): PictureSystem[] {
  const place = { page: at + 1, sourcePage };
  if (side.systems.length === 0) return [{ ...place, box: { x: 0, y: 0, w: 1, h: 1 } }];
  return side.systems.map(({ box, parts, ...rest }) => ({
    ...place,
    box: toWire(box),
    parts: parts.map(toWire),
    ...rest,
  }));
}

export function pictureDocument({ record, listing }: FoundScore, stored: StoredPage[]): PictureDocument {
  const url = (name: string) => mediaUrl(record.id, name);
  const { shown, due } = arrange(record, stored);
  return {
    ...scoreSummarySchema.parse(listing),
    own: 'pictures',
    status: due.length > 0 ? 'working' : 'ready',
    pageCount: shown.length,
    printPageCount: shown.length,
    pages: shown.map(({ side: { width, height, toOriginal, thumbnail, systems }, ...choice }) => ({
      ...{ ...choice, width, height },
      toSource: toOriginal,
      thumbnailUrl: url(thumbnail),
      ...(systems.length === 0 && { isWhole: true }),
    })),
    pageImageUrls: shown.map(({ side }) => url(side.file)),
    systems: shown.flatMap(systemsOf),
    sourcePages: stored.flatMap(({ sourcePage, untouched, sides }) => {
      if (!untouched) return [];
      const { file, ...size } = untouched;
      return { sourcePage, url: url(file), ...size, thumbnailUrls: sides.map(({ thumbnail }) => url(thumbnail)) };
    }),
    sourcePageCount: sourcePagesOf(record).length,
  };
}
