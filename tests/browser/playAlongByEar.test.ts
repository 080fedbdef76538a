import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chordsOf } from '../../src/lib/timeline/chords';
import { wholeTimeline } from '../../src/lib/timeline/timeline';
import { appUnderTest, tap, tapTimes, textOf, untilIdle } from '../support/app';
import { asMicrophone, recordPiece } from '../support/hearing/microphoneFile';
import { starter } from '../support/playerRig';

const ode = wholeTimeline(starter('ode-to-joy'));
const app = appUnderTest({
  scores: { ode: readFileSync(join(__dirname, '../../catalogue/ode-to-joy.musicxml')) },
  browserArgs: () => asMicrophone(recordPiece(ode, 1.5)),
});

test('a path piece played with both hands into the microphone finishes, with no miss', async () => {
  const page = await app.openPlayer('ode', { permissions: ['microphone'] });
  await tapTimes(page, 'tempo-up', 10);
  await tap(page, 'player-options', 'input-microphone', 'player-options-done');
  await untilIdle(page);
  await tap(page, 'play-along');
  await page.getByTestId('summary').waitFor({ timeout: 80_000 });

  const notes = chordsOf(ode, 'both').flatMap(({ keys }) => [...keys.keys()]).length;
  expect(Number(await textOf(page, 'hit-count'))).toBeGreaterThan(0.9 * notes);
  expect(await textOf(page, 'miss-count')).toBe('0');
}, 120_000);
