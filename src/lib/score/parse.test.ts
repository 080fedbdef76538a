import { rig } from '../../../tests/support/playerRig';
import { A_SECTION_REPEAT } from '../../../tests/support/pieces';
import { wholeTimeline } from '../timeline/timeline';
import { writtenMeasureSchema } from './schema';
import { parseScore } from './parse';

const place = { page: 1, box: { x: 0, y: 0, w: 1, h: 1 } };
const { tracks, measures, events, playOrder } = rig(A_SECTION_REPEAT).score;
const sound = {
  id: 'a',
  title: 'Repeat',
  composer: 'Test',
  category: 'etude',
  difficulty: 1,
  isVip: false,
  pageCount: 1,
  durationSec: 18,
  baseBpm: 120,
  timeSignature: '4/4',
  coverUrl: '/cover',
  publishedAt: '2027-01-01T00:00:00Z',
  licence: 'CC0',
  pageImageUrls: ['/page'],
  pageSize: { width: 100, height: 140 },
  tracks,
  measures: measures.map((measure) => ({ ...measure, ...place })),
  events,
  playOrder,
};
const inMeasure = (fields) => ({ measures: sound.measures.with(1, { ...sound.measures[1], ...fields }) });
const tie = { trackId: 'right', midi: 60, velocity: 64, durMs: 100 };
const playbackFields = Object.keys(writtenMeasureSchema.shape).filter((name) => name !== 'label');

test('a sound document is playable', () => {
  expect(parseScore({ ...sound, ...inMeasure({ tiedOver: [tie] }) })).toMatchObject({ playable: true, playOrder });
});

test.each([
  ...playbackFields.map((name) => [`a measure's ${name} that is text`, inMeasure({ [name]: 'damaged' })]),
  ...['tracks', 'events', 'playOrder', 'baseBpm', 'durationSec', 'timeSignature'].map((name) => [
    `no ${name}`,
    { [name]: null },
  ]),
  ['a tied-over note off the keyboard', inMeasure({ tiedOver: [{ ...tie, midi: 300 }] })],
  ['a tied-over note in no track', inMeasure({ tiedOver: [{ ...tie, trackId: 'foot' }] })],
  ['empty tempos', inMeasure({ tempos: [] })],
  ['a tempo of zero', inMeasure({ tempos: [{ beat: 0, bpm: 0 }] })],
  ['empty metres', inMeasure({ metres: [] })],
  ['a measure of a billion beats', inMeasure({ quarters: 1e9 })],
  ['a measure out of order', inMeasure({ number: 4 })],
  ['measures of no length', { measures: sound.measures.map((measure) => ({ ...measure, durMs: 0 })) }],
  ['an event in no measure', { events: [{ ...events[0], measure: 99 }] }],
  ['a play order past the end', { playOrder: [1, 99] }],
])('%s leaves a score to read, in written order', (_, damage) => {
  const score = parseScore({ ...sound, ...damage });
  expect(score.playable).toBe(false);
  expect(wholeTimeline(score).steps.map(({ measure }) => [measure.label, measure.page])).toEqual(
    ['1', '2', '3', '4', '5'].map((label) => [label, 1]),
  );
});

test('a document with no place for a measure is refused', () => {
  expect(() => parseScore({ ...sound, ...inMeasure({ box: null }) })).toThrow();
});
