/** The pages of a picture score while the user rearranges them. */
import type { PageChoice } from '../score/pictureSchema';
import type { PictureScore } from './document';

export interface EditedPage extends PageChoice {
  key: string;
  thumbnailUrl: string;
  /** The turn that the thumbnail already shows. */
  shownAt: number;
  isDropped: boolean;
}

const keyOf = ({ sourcePage, half }: PageChoice) => `${sourcePage}.${half ?? ''}`;

/** In the user's order. A page that was dropped earlier follows the page before it in the file. */
export function editablePages({ pages, sourcePages }: PictureScore): EditedPage[] {
  const list = pages.map(({ sourcePage, half, rotate, thumbnailUrl }): EditedPage => {
    const choice = { sourcePage, half, rotate };
    return { ...choice, key: keyOf(choice), thumbnailUrl, shownAt: rotate ?? 0, isDropped: false };
  });
  let at = -1;
  for (const { sourcePage, thumbnailUrls } of sourcePages) {
    for (const [index, thumbnailUrl] of thumbnailUrls.entries()) {
      const half = thumbnailUrls.length > 1 ? ((index + 1) as 1 | 2) : undefined;
      const key = keyOf({ sourcePage, half });
      const found = list.findIndex((page) => page.key === key);
      at = found >= 0 ? found : at + 1;
      if (found < 0) list.splice(at, 0, { sourcePage, half, key, thumbnailUrl, shownAt: 0, isDropped: true });
    }
  }
  return list;
}

export function movePage(pages: EditedPage[], from: number, to: number): EditedPage[] {
  const moved = [...pages];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export const rotated = (page: EditedPage): EditedPage => ({
  ...page,
  rotate: (((page.rotate ?? 0) + 90) % 360) as PageChoice['rotate'],
});

/** What `PATCH /my-scores/{id}` takes. */
export const chosenPages = (pages: EditedPage[]): PageChoice[] =>
  pages.flatMap(({ sourcePage, half, rotate, isDropped }) =>
    isDropped ? [] : [{ sourcePage, half, rotate: rotate || undefined }],
  );
