import { chosenPages, editablePages, movePage, rotated } from './pageOrder';

/** Sheet 2 holds two pages. */
const scoreWith = (pages) => ({
  pages,
  sourcePages: [1, 2, 3].map((sourcePage) => ({ sourcePage, thumbnailUrls: sourcePage === 2 ? ['a', 'b'] : ['c'] })),
});

test('a dropped page or half is offered after the page before it in the file, and stays dropped when saved', () => {
  const order = [
    { sourcePage: 3, rotate: 90 },
    { sourcePage: 2, half: 1 },
  ];
  const pages = editablePages(scoreWith(order));
  expect(pages.map(({ key, isDropped }) => (isDropped ? `(${key})` : key))).toEqual(['(1.)', '3.', '2.1', '(2.2)']);
  expect(chosenPages(pages)).toEqual(order);
});

test('four turns are none, and a move keeps every page', () => {
  const pages = editablePages(scoreWith([{ sourcePage: 1 }, { sourcePage: 3 }])).filter((page) => !page.isDropped);
  const turned = pages.map((page) => rotated(rotated(rotated(rotated(page)))));
  expect(chosenPages(movePage(turned, 0, 1))).toEqual([{ sourcePage: 3 }, { sourcePage: 1 }]);
});
