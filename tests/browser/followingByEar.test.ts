/** `RECORDING` may name a real recording's JSON file, with its `score` and `sound`. That needs ffmpeg. */
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { decode } from '../../bench/hearing/recordings';
import { timelineOf } from '../../scripts/following/timelineOf';
import { appUnderTest, tap, untilIdle } from '../support/app';
import { asMicrophone, recordPiece } from '../support/hearing/microphoneFile';
import { mix } from '../support/hearing/room';

function realRecording(path) {
  const { score, sound } = JSON.parse(readFileSync(path, 'utf8'));
  const { samples, sampleRate } = decode(join(dirname(path), sound));
  // The app needs a moment after the microphone opens.
  const late = mix(new Float32Array(samples.length + 2 * sampleRate), samples, 1, 2 * sampleRate);
  return { file: readFileSync(join(dirname(path), score)), sound: () => ({ samples: late, sampleRate }) };
}

function rendered(name) {
  const file = readFileSync(join(__dirname, `../../catalogue/${name}.musicxml`));
  return { file, sound: () => recordPiece(timelineOf(file), 2) };
}

const { file, sound } = process.env.RECORDING ? realRecording(process.env.RECORDING) : rendered('invention-no-1');
const app = appUnderTest({ scores: { piece: file }, browserArgs: () => asMicrophone(sound()) });

test('a piano heard through the microphone turns the pages to the end', async () => {
  const page = await app.openPlayer('piece', { permissions: ['microphone'] });
  await tap(page, 'player-options', 'input-microphone', 'player-options-done');
  await untilIdle(page);
  await page.getByTestId('page-number').evaluate((counter) => {
    window.pages = [];
    setInterval(() => {
      const number = Number(/(\d+)\/\d+/.exec(counter.innerText)[1]);
      if (number !== window.pages.at(-1)) window.pages.push(number);
    }, 50);
  });
  await tap(page, 'follow');
  await page.getByTestId('summary').waitFor({ timeout: 150_000 });

  const { pageCount } = app.scores.piece;
  expect(pageCount).toBeGreaterThan(1);
  const turned = await page.evaluate(() => window.pages);
  expect(turned.slice(0, pageCount)).toEqual(Array.from({ length: pageCount }, (_, at) => at + 1));
}, 200_000);
