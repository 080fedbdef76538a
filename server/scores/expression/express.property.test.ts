import fc from 'fast-check';
import { withExpression } from '../../../src/lib/score/expression';
import { writtenMeasureSchema, writtenNoteSchema } from '../../../src/lib/score/schema';
import { backup, barline, note, read, REPEAT_END, score, tempo, words } from '../../../tests/support/musicxml';

const NOTATIONS = [
  '<fermata/>',
  '<arpeggiate number="1"/>',
  '<ornaments><trill-mark/></ornaments>',
  '<ornaments><turn/></ornaments>',
  '<articulations><breath-mark/></articulations>',
  '<articulations><staccato/></articulations>',
  ...['slur', 'glissando', 'tied'].flatMap((name) => [`<${name} type="start"/>`, `<${name} type="stop"/>`]),
];
const MARKS = [
  ...['rit.', 'molto accel.', 'a tempo', 'Swing', 'Fine', 'D.C.'].map((text) => words(text)),
  tempo(30),
  tempo(900),
];

const lineOn = (staff) =>
  fc
    .array(
      fc.record({
        pitch: fc.constantFrom('r', 'C3', 'C4', 'D4', 'F#5'),
        quarters: fc.constantFrom(0, 0.0625, 0.5, 1, 3),
        notations: fc.subarray(NOTATIONS, { maxLength: 3 }),
        marks: fc.subarray(MARKS, { maxLength: 1 }),
      }),
      { maxLength: 5 },
    )
    .map((items) => ({
      quarters: items.reduce((sum, { quarters }) => sum + quarters, 0),
      xml: items
        .map(
          ({ pitch, quarters, notations, marks }) =>
            marks + note(pitch, quarters, { staff, notations: notations.join('') }),
        )
        .join(''),
    }));
const measure = fc
  .tuple(lineOn(1), lineOn(2), fc.constantFrom('', REPEAT_END, barline('right', '<fermata/>')))
  .map(([right, left, end]) => right.xml + backup(right.quarters) + left.xml + end);

test('any arrangement of marks gives a valid document, whose free time only runs forwards', () => {
  const isSound = (written) => {
    const reading = read(score([note('C4'), ...written]));
    for (const event of reading.events) writtenNoteSchema.parse(event);
    for (const { rubato, closingRubato, durMs } of reading.measures.map((one) => writtenMeasureSchema.parse(one))) {
      for (const curve of [rubato, closingRubato].filter(Boolean)) {
        expect(curve.at(-1)[0]).toBe(durMs);
        expect(curve.filter((point, index) => point.some((ms, side) => ms <= (curve[index - 1]?.[side] ?? 0)))).toEqual(
          [],
        );
      }
    }
    const { events } = withExpression(reading, true);
    expect(events.filter(({ startMs, durMs }) => !Number.isFinite(startMs) || !(durMs >= 0))).toEqual([]);
    const printed = (list) => list.filter(({ kind }) => kind !== 'ornament').length;
    expect(printed(events)).toBe(printed(reading.events));
  };
  fc.assert(fc.property(fc.array(measure, { maxLength: 4 }), isSound), { seed: 1, numRuns: 300 });
});
