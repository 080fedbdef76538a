import { currentCopies } from './copies';

const copy = (madeAt, owner, isVip, variant) => ({
  owner,
  download: { id: 'a', folder: `a_${madeAt}`, isVip, variants: [variant] },
});
const current = (...copies) => currentCopies(copies, 'ann').get('a')?.folder;

test("a user has the newest of their own copies, and never another's", () => {
  expect(current(copy(2, 'ann', false, 'phone'), copy(1, 'ann', false, 'phone'), copy(3, 'ben', false, 'phone'))).toBe(
    'a_2',
  );
  expect(current(copy(1, undefined, false, 'phone'))).toBeUndefined();
});

test('a newer preview replaces a score that was free, but not a whole VIP score', () => {
  const preview = copy(2, 'ann', true, 'phone-preview');
  expect(current(copy(1, 'ann', false, 'phone'), preview)).toBe('a_2');
  expect(current(copy(1, 'ann', true, 'phone'), preview)).toBe('a_1');
});
