import fc from 'fast-check';
import { pdfFileName } from './fileName';
import { formatPageRange, parsePageRange } from './pageRange';

test.each([
  ['1-3,5', [1, 2, 3, 5]],
  [' 2 - 4 , 6 ', [2, 3, 4, 6]],
  ['2–4，6', [2, 3, 4, 6]],
  ['2—3、5', [2, 3, 5]],
  ['２－３\u00a0', [2, 3]],
  ['5,1-2,2,', [1, 2, 5]],
  ['3-3', [3]],
  ['06', [6]],
])('%j means pages %j', (text, pages) => {
  expect(parsePageRange(text, 6)).toEqual({ pages });
});

test.each([
  ['5-2', { kind: 'backwards', from: 5, to: 2 }],
  ['9-2', { kind: 'backwards', from: 9, to: 2 }],
  ['2-0', { kind: 'noSuchPage', page: '0', pageCount: 6 }],
  ['7', { kind: 'noSuchPage', page: '7', pageCount: 6 }],
  ['0', { kind: 'noSuchPage', page: '0', pageCount: 6 }],
  ['1-99999999999999999999', { kind: 'noSuchPage', page: '99999999999999999999', pageCount: 6 }],
  ['1-', { kind: 'unfinished', part: '1-' }],
  ['-2', { kind: 'unfinished', part: '-2' }],
  ['a', { kind: 'character', character: 'a' }],
  ['1.5', { kind: 'character', character: '.' }],
  ['1🎹', { kind: 'character', character: '🎹' }],
  ['1 2', { kind: 'malformed', part: '1 2' }],
  ['1-2-3', { kind: 'malformed', part: '1-2-3' }],
  [' , ', { kind: 'empty' }],
])('%j is refused with its cause', (text, fault) => {
  expect(parsePageRange(text, 6)).toEqual({ fault });
});

test('a formatted range reads back as the same pages', () => {
  const pageSets = fc.uniqueArray(fc.integer({ min: 1, max: 30 }), { minLength: 1 });
  const readsBack = (pages) =>
    void expect(parsePageRange(formatPageRange(pages), 30)).toEqual({ pages: pages.toSorted((a, b) => a - b) });
  fc.assert(fc.property(pageSets, readsBack), { seed: 1 });
  expect(formatPageRange([6, 2, 3, 4])).toBe('2-4,6');
});

test.each([
  ['Für Elise', 'Für Elise.pdf'],
  ['../../Prelude: "No. 1"?', 'Prelude No. 1.pdf'],
  ['AC/DC\n', 'AC DC.pdf'],
  ['CON', 'Score.pdf'],
  ['...', 'Score.pdf'],
  ['a\u202egpj', 'agpj.pdf'],
])('the title %j is saved as %j', (title, name) => {
  expect(pdfFileName(title)).toBe(name);
});

test('any title makes a short, visible name in one folder', () => {
  const isSafe = (title) => {
    const name = pdfFileName(title);
    expect(name).toMatch(/^[^./\\:*?"<>|][^/\\:*?"<>|]*\.pdf$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(name.isWellFormed()).toBe(true);
  };
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), isSafe), { seed: 1 });
});
