import { COLOURS } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const TEXT_ON_GROUND = [
  ...['ink', 'muted', 'accent', 'danger'].flatMap((text) =>
    ['ground', 'surface', 'paper'].map((ground) => [text, ground]),
  ),
  ...['whiteKey', 'whiteKeyDown', 'rightNext', 'leftNext'].map((key) => ['keyLabel', key]),
  ['onAccent', 'accent'],
  ['onRight', 'right'],
  ['onLeft', 'left'],
  ['onWrong', 'wrong'],
];

test.each(['light', 'dark'])('all text in the %s theme has a contrast of 4.5', (theme) => {
  const colours = COLOURS[theme];
  expect(TEXT_ON_GROUND.filter(([text, ground]) => contrast(colours[text], colours[ground]) < 4.5)).toEqual([]);
});
