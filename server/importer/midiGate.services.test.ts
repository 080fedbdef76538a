import { interpreted } from '../../tests/support/conversion';
import { pianoScore } from '../../tests/support/editions';
import { checkedMusicXml } from './importEdition';

let interpretation;
beforeAll(async () => {
  interpretation = await interpreted(pianoScore(String.raw`<< { e2 f } \\ { c4 r d2 } >>`, 'c1'));
});

describe('the MIDI gate rejects', () => {
  const altered = (from: RegExp, to: string) => () =>
    checkedMusicXml({ ...interpretation, rows: interpretation.rows.replace(from, to) }, { score: 1, harmless: [] });

  test.each([
    ['a wrong key', /degree 30/, 'degree 29'],
    ['a wrong onset', /\(note at 1\/2 /, '(note at 5/8 '],
    ['a lost note', /^\(note at 1\/2 .*$/m, ''],
  ])('%s', (_, from, to) => expect(altered(from, to)).toThrow(/LilyPond's MIDI.*measure 1/));
});
