/** Renders scores offline in Chromium with the app's own Player and piano, and measures the sound. */
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { Browser } from 'playwright-core';
import type { readScore } from '../../server/scores/musicxml/readScore';

type Reading = ReturnType<typeof readScore>;
type Script = [second: number, method: string, ...args: unknown[]][];
interface Played {
  midi: number;
  startMs: number;
  endMs: number;
}

const SAMPLES = join(__dirname, '../../assets/piano');
const PLAY: Script = [[0, 'play']];

export async function openOfflineAudio(browser: Browser) {
  const entryPoints = [join(__dirname, '../browser/offlineRender.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false, globalName: 'offline' });
  const page = await browser.newPage();
  await page.route('**/', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('**/*.flac', (route) => route.fulfill({ path: join(SAMPLES, basename(route.request().url())) }));
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: outputFiles[0]?.text });

  /** Calls a function of `offlineRender.ts` in the page. */
  const call = <Result = number>(method: string, ...args: unknown[]): Promise<Result> =>
    page.evaluate(`offline.${method}(...${JSON.stringify(args)})`);
  const render = ({ measures, playOrder, events, tracks }: Reading, seconds: number, script = PLAY) =>
    call<Played[]>('render', { measures, playOrder, events, tracks }, seconds, script);

  /** Decibels by which the top line of the first voice is louder than all the rest, while it sounds. */
  async function melodyLead(reading: Reading, seconds: number): Promise<number> {
    const { notes, printedAs } = reading.notation;
    const firstVoice = new Set<unknown>(notes.filter(({ voice }) => voice === '1').map(({ element }) => element));
    const sung = reading.events.filter((event) => firstVoice.has(printedAs.get(event)));
    const tune = new Set(new Map(sung.map((event) => [event.startMs, event])).values());
    const others = reading.events.filter((event) => !tune.has(event) && event.kind !== 'ornament');
    const unbroken = reading.measures.map((measure) => ({ ...measure, tiedOver: undefined }));

    const played = await render({ ...reading, measures: unbroken, events: [...tune] }, seconds);
    const spans = played.map(({ startMs, endMs }, index) => [
      startMs,
      Math.min(endMs, played[index + 1]?.startMs ?? endMs),
    ]);
    const melodyDb = await call('levelDb', spans);
    await render({ ...reading, measures: unbroken, events: others }, seconds);
    return melodyDb - (await call('levelDb', spans));
  }

  /** How many times higher the spectral centroid is at velocity 115 than at 30. */
  async function brightening(midi: number): Promise<number> {
    const centroidAt = (velocity: number) => call('renderNote', midi, velocity, 1).then(() => call('centroid'));
    return (await centroidAt(115)) / (await centroidAt(30));
  }

  return { call, render, melodyLead, brightening };
}
