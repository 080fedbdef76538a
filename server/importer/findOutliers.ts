/** Lists the imported pieces whose difficulty is far from what their notes suggest. Run it after an import. */
import { existsSync, readFileSync } from 'node:fs';
import { groupBy } from '../scores/musicxml/lists';
import { readScore } from '../scores/musicxml/readScore';
import { fromCallersFolder } from '../settings';
import { readEditions } from './editions';
import { DEFAULT_CACHE, musicXmlPath } from './importEdition';

/** In levels of difficulty. */
const FAR = 1.25;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Each of these grows with difficulty. */
function featuresOf(path: string): number[] {
  const { events, measures, notation } = readScore({ bytes: readFileSync(path), trackIds: { right: 'r', left: 'l' } });
  const notes = events.filter(({ kind }) => kind === 'note');
  const rates = groupBy(notes, ({ measure }) => measure)
    .map((bar) => bar.length / (measures[(bar[0]?.measure ?? 1) - 1]?.durMs ?? Infinity))
    .sort((a, b) => a - b);
  const leaps = groupBy(notes, ({ trackId }) => trackId).flatMap((hand) =>
    hand.slice(1).map(({ midi }, index) => Math.abs(midi - (hand[index]?.midi ?? midi))),
  );
  const keys = notes.map(({ midi }) => midi);
  return [
    notes.length,
    rates[Math.floor(rates.length * 0.9)] ?? 0,
    mean(leaps),
    Math.max(...keys) - Math.min(...keys),
    mean(notation.notes.map(({ alter }) => Number(alter !== 0))),
  ];
}

/** Length and speed count most. */
const WEIGHTS = [3, 3, 1, 1, 1];

const cache = fromCallersFolder(process.argv[2] ?? DEFAULT_CACHE);
const pieces = readEditions()
  .filter((edition) => existsSync(musicXmlPath(edition, cache)))
  .map((edition) => ({ edition, measured: featuresOf(musicXmlPath(edition, cache)) }));
const rankOf = (value: number, index: number) => pieces.filter(({ measured }) => (measured[index] ?? 0) < value).length;
const ranked = pieces
  .map(({ edition, measured }) => ({
    edition,
    load: mean(measured.map((value, index) => rankOf(value, index) * (WEIGHTS[index] ?? 1))),
  }))
  .sort((a, b) => a.load - b.load);

// A piece is compared with the twenty on either side of it, whose notes are about as demanding.
ranked.forEach(({ edition: { id, difficulty } }, index) => {
  const usual = mean(ranked.slice(Math.max(0, index - 20), index + 21).map(({ edition }) => edition.difficulty));
  if (Math.abs(difficulty - usual) >= FAR)
    console.log(`${id} is level ${difficulty} among pieces of level ${usual.toFixed(1)}`);
});
console.log(`${pieces.length} pieces were measured.`);
