import { SCREENS } from '../../../tests/support/screens';
import { NOTE_SIZES } from '../../constants/reading';
import { chooseFormat, pinchedNoteSize } from './format';

test.each([
  ['390×844', 'phone', 1],
  ['844×390', 'page', 1],
  ['820×1180', 'page', 1],
  ['1180×820', 'page', 2],
])('%s shows the %s layout at full width, %i across', (size, layout, columns) => {
  expect(chooseFormat(SCREENS[size], 100)).toMatchObject({ layout, columns, scale: 1 });
});

test.each(Object.keys(SCREENS))('on %s each note size is larger than the one before', (size) => {
  const staffSizes = NOTE_SIZES.map((noteSize) => {
    const { layout, columns, scale } = chooseFormat(SCREENS[size], noteSize);
    return ((layout === 'phone' ? 1.75 : 1) * scale) / columns;
  });
  for (const [index, staff] of staffSizes.slice(1).entries()) expect(staff).toBeGreaterThan(staffSizes[index] * 1.05);
});

test('a tablet with only the phone layout at hand does not blow it up', () => {
  expect(chooseFormat(SCREENS['820×1180'], 100, 'phone')).toMatchObject({
    layout: 'phone',
    columns: 1,
    scale: 1 / 1.75,
  });
});

test.each([
  [100, 1.03, 100],
  [100, 1.5, 150],
  [150, 0.65, 100],
  [100, 9, 200],
  [100, 0.1, 80],
])('from %i%%, a pinch by %d gives %i%%', (from, factor, to) => {
  expect(pinchedNoteSize(from, factor)).toBe(to);
});
