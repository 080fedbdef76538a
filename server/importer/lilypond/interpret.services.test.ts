import { lilyPondFile, pianoScore } from '../../../tests/support/editions';
import { checkedMusicXml } from '../importEdition';
import { interpret } from './interpret';

const ly = String.raw;

test('old syntax is brought up to date, in a Latin-1 include with no version too', async () => {
  const root = ly`\version "2.10.0" \include "notes.ly" \score { \music }`;
  const notes = ly`music = { #(override-auto-beam-setting '(end * * * *) 1 4) #(set-octavation 1)
    c'''8^"légèrement"\sustainDown d''' e''' f''' g'''2\sustainUp }`;
  const files = new Map([
    ['piece.ly', Buffer.from(root)],
    ['notes.ly', Buffer.from(notes, 'latin1')],
  ]);
  const xml = checkedMusicXml(await interpret(files, 'piece.ly'), { score: 1, harmless: [] });
  expect(xml).toMatch(/légèrement.*<pedal type="start".*<octave-shift type="down"/);
  expect(xml.match(/>begin</g)).toHaveLength(2);
});

test('LilyPond is stopped at its time limit', async () => {
  const endless = new Map([['piece.ly', Buffer.from(lilyPondFile('#(let again () (again))'))]]);
  await expect(interpret(endless, 'piece.ly', 1500)).rejects.toMatchObject({ cause: 'time limit' });
});

test("a score sees none of the editor's settings", async () => {
  process.env.ADMIN_TOKEN = 'kept-from-scores';
  const source = lilyPondFile(pianoScore(ly`c1^#(or (getenv "ADMIN_TOKEN") "unset")`));
  const { rows } = await interpret(new Map([['piece.ly', Buffer.from(source)]]), 'piece.ly');
  delete process.env.ADMIN_TOKEN;
  expect(rows).toContain('"unset"');
});
