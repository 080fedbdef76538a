import { arrange } from './arrangement';

const record = (pageCount, order) => ({ originals: [{ pageCount }], order });
const page = (sourcePage, files, rest = {}) => ({
  sourcePage,
  rotate: 0,
  rotation: 0,
  sides: files.map((file) => ({ file })),
  ...rest,
});
const shownOf = (...given) => arrange(...given).shown.map(({ side, half }) => [side.file, half ?? ''].join(''));

test('pages are shown up to the first that is not prepared, and dropped ones are prepared last', () => {
  const book = record(4, [{ sourcePage: 4 }, { sourcePage: 2 }, { sourcePage: 1 }]);
  const pages = [page(1, ['a']), page(4, ['d'])];
  expect(shownOf(book, pages)).toEqual(['d']);
  expect(arrange(book, pages).due.map(({ sourcePage }) => sourcePage)).toEqual([2, 3]);
});

test('the halves of a sheet can be parted, as in a folded booklet', () => {
  const pages = [page(1, ['back', 'front']), page(2, ['left', 'right'])];
  const order = [{ sourcePage: 1, half: 2 }, { sourcePage: 2 }, { sourcePage: 1, half: 1 }];
  expect(shownOf(record(2, order), pages)).toEqual(['front2', 'left1', 'right2', 'back1']);
});

test('a turn adds to the upright that was found, and the page shows unturned until it is ready', () => {
  const book = record(1, [{ sourcePage: 1, rotate: 180 }]);
  const pages = [page(1, ['a'], { rotation: 270 })];
  expect(arrange(book, pages).due).toEqual([{ sourcePage: 1, rotate: 180, rotation: 90 }]);
  expect(shownOf(book, pages)).toEqual(['a']);
});

test('a half that is turned upside down stays the same piece of paper', () => {
  const pages = [page(1, ['left', 'right']), page(1, ['right turned', 'left turned'], { rotate: 180 })];
  expect(shownOf(record(1, [{ sourcePage: 1, half: 1, rotate: 180 }]), pages)).toEqual(['left turned1']);
});

test('work stops after three pages that ended a worker, and goes on after merely damaged ones', () => {
  const failure = { code: 'too_complex' };
  const bad = [1, 2, 3].map((number) => page(number, [], { failure }));
  expect(arrange(record(9), bad.slice(0, 2)).due).toHaveLength(7);
  expect(arrange(record(9), bad)).toEqual({ shown: [], due: [], failure });
  const damaged = bad.map((each) => ({ ...each, failure: { code: 'damaged_file' } }));
  expect(arrange(record(9), damaged).due).toHaveLength(6);
});
