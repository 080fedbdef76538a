/** Small scores of our own, each showing one thing that the engraver must draw, and ways to look at the result. */
import { engrave } from '../../server/scores/engraving/engrave';
import { normaliseScore } from '../../server/scores/engraving/normalise/normalise';
import { backup, barline, direction, ending, metronome, note, notes, read, score, time, words } from './musicxml';
import { REPEAT_END, REPEAT_START } from './musicxml';

export const engraved = (file) => engrave(normaliseScore(read(file).notation, []));
export const marksIn = ({ drawing }) => drawing.pages.flat().flatMap(({ marks }) => marks);
/** By SMuFL's code, such as "E050" for a treble clef. */
export const signsIn = (engraving, code) => marksIn(engraving).filter((mark) => mark.code === code);

const LOW = { staff: 2 };
export const bass = (pitch = 'C3') => backup() + note(pitch, 4, LOW);
export const TUNE = notes('C5 D5 E5 F5');
export const BAR = TUNE + bass();

const marked = (pitch, quarters, notations, options = {}) => note(pitch, quarters, { notations, ...options });
const slur = (type) => `<slur type="${type}"/>`;
const below = (mark, staff = 1) =>
  direction(mark, `<staff>${staff}</staff>`).replace('<direction>', '<direction placement="below">');
const dynamic = (sign, staff) => below(`<dynamics><${sign}/></dynamics>`, staff);
export const wedge = (type) => below(`<wedge type="${type}"/>`);
export const octaveLine = (type) => direction(`<octave-shift type="${type}" size="8"/>`);
const pedal = (type, line = 'yes') => below(`<pedal type="${type}" line="${line}"/>`, 2);
const clef = (sign, staff = 2) => `<attributes><clef number="${staff}"><sign>${sign}</sign></clef></attributes>`;
const key = (fifths, staff) =>
  `<attributes><key${staff ? ` number="${staff}"` : ''}><fifths>${fifths}</fifths></key></attributes>`;
const chord = (pitches, quarters, options = () => ({})) =>
  pitches
    .split(' ')
    .map((pitch, index) => note(pitch, quarters, { chord: index > 0, ...options(index) }))
    .join('');

/** `options` may depend on a note's place in the group. A `tuplet` is [actual, normal]. */
export function beamed(pitches, quarters, { tuplet, options = () => ({}) } = {}) {
  const type = { 0.5: 'eighth', 0.25: '16th', 0.125: '32nd' }[quarters];
  const ratio = tuplet && `<actual-notes>${tuplet[0]}</actual-notes><normal-notes>${tuplet[1]}</normal-notes>`;
  return pitches
    .split(' ')
    .map((pitch, index, all) => {
      const end = index === 0 ? 0 : index === all.length - 1 ? 1 : 2;
      return note(pitch, tuplet ? (quarters * tuplet[1]) / tuplet[0] : quarters, {
        type,
        inside: `${ratio ? `<time-modification>${ratio}</time-modification>` : ''}<beam number="1">${['begin', 'end', 'continue'][end]}</beam>`,
        notations: tuplet && end < 2 && `<tuplet type="${['start', 'stop'][end]}"/>`,
        ...options(index),
      });
    })
    .join('');
}

const SCALE = 'D4 E4 F#4 G4 A4 B4 C#5 D5';
const RUN = 'C#5 Eb5 F#5 Ab5 B5 Ab5 F5 D5';
const finger = (number, placement) =>
  `<technical><fingering placement="${placement}">${number}</fingering></technical>`;
const ornament = (mark) => `<ornaments>${mark}</ornaments>`;
const hidden = { attributes: 'print-object="no"' };
const threeStaves = (middle, low) => TUNE + backup() + middle + backup() + note(low, 4, { staff: 3, voice: 9 });

export const SAMPLES = {
  'tempo-and-words': score([
    words('Allegro') +
      metronome('quarter', 72, '<beat-unit-dot/>') +
      below('<dynamics><p/></dynamics><words>dolce</words>') +
      BAR,
    direction('<rehearsal>A</rehearsal>') + BAR,
    BAR + words('Fine'),
  ]),
  'words-at-the-edge': score([BAR, BAR, words('sempre molto espressivo e legato, senza affrettare') + BAR]),
  'east-asian-words': score([words('热情地 やさしく 부드럽게 練習') + BAR, BAR, BAR]),
  'repeats-and-endings': score([
    REPEAT_START + BAR,
    ...Array(3).fill(BAR),
    ending(1) + BAR,
    BAR + ending(1, 'stop') + REPEAT_END,
    ending(2) + BAR + ending(2, 'discontinue') + barline('right', '<bar-style>light-heavy</bar-style>'),
  ]),
  'key-and-metre-changes': score(
    [BAR, key(0) + BAR, key(-2) + `<attributes>${time(2, 2)}</attributes>` + notes('Bb4 Eb5', 2) + bass()],
    { fifths: 3 },
  ),
  'key-change-at-a-break': score(
    [
      ...Array(3).fill(beamed(SCALE, 0.5) + bass('D3')),
      key(0) + `<attributes>${time(2, 2)}</attributes>` + BAR,
      BAR,
      BAR,
      BAR,
      BAR,
    ],
    { fifths: 2 },
  ),
  'key-for-each-staff': score([
    key(2, 1) + key(-3, 2) + note('F#5') + bass('Eb3'),
    key(1, 2) + note('C#5') + bass('F#3'),
    key(0, 1) + note('C5') + bass('F#3'),
  ]),
  'clefs-under-a-crossing-voice': score([
    note('r') +
      backup() +
      note('G4', 1, { voice: 2 }) +
      clef('G') +
      note('E4', 1, { ...LOW, voice: 2 }) +
      note('C5', 1, { voice: 2 }) +
      clef('F') +
      note('E3', 1, { ...LOW, voice: 2 }) +
      backup() +
      note('C3', 1, LOW),
    BAR,
  ]),
  'doubled-clef': score([BAR + clef('G'), clef('G') + TUNE + bass('E4'), clef('G') + TUNE + bass('G4')]),
  'empty-third-staff': score(
    [...Array(4).fill(threeStaves(note('r', 4, LOW), 'C3')), ...Array(4).fill(threeStaves(note('E3', 4, LOW), 'C2'))],
    { staves: 3 },
  ),
  'stacked-dynamics': score([
    dynamic('ff') + dynamic('ff', 2) + dynamic('sfz') + notes('C5 D5') + dynamic('ppp') + notes('E5 F5') + bass(),
    wedge('crescendo') + notes('C5 D5') + dynamic('mf') + notes('E5 F5') + wedge('stop') + bass(),
  ]),
  'crossed-hairpins': score([
    wedge('crescendo') + notes('C5 D5') + wedge('diminuendo') + notes('E5 F5') + wedge('stop') + wedge('stop') + bass(),
    BAR,
  ]),
  'hidden-notes': score([
    marked('A5', 2, ornament('<trill-mark/>')) +
      note('G5', 2) +
      backup() +
      beamed('A5 B5 A5 B5', 0.5, { options: () => ({ ...hidden, voice: 2 }) }) +
      beamed('E5 C5 D5 E5', 0.5, { options: (index) => ({ ...(index === 0 && hidden), voice: 2 }) }) +
      bass(),
  ]),
  'slur-across-staves': score([
    note('r') + backup() + marked('C3', 1, slur('start'), LOW) + notes('E3 G3 C4', 1, LOW),
    notes('E4 G4 C5', 1, { voice: 5 }) + marked('E5', 1, slur('stop'), { voice: 5 }),
  ]),
  'beam-between-staves': score([
    beamed('E4 D4 C4 B3', 0.25, { options: (index) => ({ voice: 1, staff: index > 0 ? 2 : 1 }) }).replace(
      /<staff>(\d)/g,
      (staff, number) => `<stem>${number === '1' ? 'down' : 'up'}</stem>${staff}`,
    ) +
      notes('A4 B4 C5') +
      bass('C2'),
  ]),
  'crowded-voices': score([
    chord('B4 D5', 3, () => ({ type: 'half', inside: '<dot/><stem>down</stem>' })) +
      note('D5', 1) +
      backup() +
      notes('D5 C5 A4 G4', 1, { voice: 2, inside: '<stem>down</stem>' }) +
      bass(),
  ]),
  'broken-cadenza': score([octaveLine('down') + beamed(RUN, 0.125).repeat(4) + octaveLine('stop') + bass(), BAR]),
  'broken-tuplet': score([beamed(Array(5).fill(RUN).join(' '), 0.125, { tuplet: [40, 32] }) + bass()]),
  'three-against-two': score([
    beamed('C5 D5 E5', 0.5, { tuplet: [3, 2] }).repeat(2) +
      note('G5', 2) +
      backup(4 - 1 / 3) +
      note('A4', 2 / 3, { voice: 2, type: 'quarter' }) +
      note('G4', 1, { voice: 2 }) +
      backup(2) +
      beamed('C3 E3 G3 E3', 0.5, { options: () => LOW }).repeat(2),
  ]),
  'octave-line-and-ties': score([
    octaveLine('down') +
      note('C7', 2) +
      note('E7', 2, { tie: 'start' }) +
      backup() +
      note('G6', 4, { voice: 2 }) +
      bass(),
    note('E7', 2, { tie: 'stop' }) + octaveLine('stop') + note('C6', 2) + bass(),
  ]),
  pedal: score([
    pedal('start') + BAR,
    pedal('change') + BAR + pedal('stop'),
    pedal('start', 'no') + notes('C5 D5 E5') + pedal('stop', 'no') + note('F5', 1) + bass(),
  ]),
  ornaments: score([
    note('D5', 0) +
      marked('C5', 1, ornament('<mordent/>')) +
      marked('D5', 1, ornament('<turn/>')) +
      marked('E5', 1, ornament('<tremolo type="single">2</tremolo>')) +
      marked('F5', 1, '<articulations><staccato/><accent/></articulations>') +
      bass(),
    chord('C5 E5 G5', 4, (index) => ({ notations: `<arpeggiate/>${index ? '' : '<fermata/>'}` })) + bass(),
  ]),
  fingering: score([
    chord('F4 G4 B4', 4, (index) => ({ notations: finger([1, 2, 4][index], 'above') })) +
      backup() +
      chord('B2 F3 G3', 4, (index) => ({ ...LOW, notations: finger([5, 2, 1][index], 'below') })),
  ]),
};
