import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { appUnderTest, tap, textOf, untilIdle } from '../support/app';
import { shown } from '../support/playerPage';
import { plugIn, sendNotes, withMidi } from '../support/webMidi';

/** Set TAKE to a real performance's JSON file, whose notes are aligned to its score. None may be committed. */
const { TAKE } = process.env;

(TAKE ? describe : describe.skip)('a real take, through Web MIDI', () => {
  const take = TAKE && JSON.parse(readFileSync(TAKE, 'utf8'));
  const app = appUnderTest({ scores: TAKE ? { piece: readFileSync(resolve(TAKE, '..', take.score)) } : {} });

  test("turns a tablet's pages to the end, and gets a true summary", async () => {
    const notes = take.notes.map(([atMs, durMs, midi, velocity, hand, measure]) => {
      return { atMs, durMs, midi, velocity, hand, measure };
    });
    const page = await app.openPlayer('piece', { ...withMidi, viewport: { width: 820, height: 1180 } });
    await plugIn(page);
    await tap(page, 'follow', 'full-screen');
    await untilIdle(page);
    const written = notes.filter(({ measure }) => measure);
    const last = written.at(-1).measure;
    expect(await shown(page)).not.toContain(last);

    const onScreen = await sendNotes(page, notes);
    const unseen = notes.filter(({ measure }, at) => measure && !onScreen[at].includes(measure));
    expect(unseen.length / written.length).toBeLessThan(0.005);
    expect(onScreen.at(-1)).toContain(last);

    await page.getByTestId('summary').waitFor();
    const summary = await textOf(page, 'summary');
    const figure = (name) => Number(new RegExp(`${name}\\s+(\\d+)`, 'i').exec(summary)[1]);
    expect(figure('hits')).toBeGreaterThanOrEqual(0.99 * written.length);
    expect(figure('hits')).toBeLessThanOrEqual(1.01 * written.length);
    expect(figure('misses')).toBeLessThanOrEqual(notes.filter(({ hand }) => !hand).length);
  }, 600_000);
});
