/** Engraves every score in some folders, fails on what the geometry check finds, and tells how much paper they take. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { engrave, type Engraving } from '../server/scores/engraving/engrave';
import { normaliseScore } from '../server/scores/engraving/normalise/normalise';
import { groupBy } from '../server/scores/musicxml/lists';
import { readScore } from '../server/scores/musicxml/readScore';
import { unpack } from '../server/scores/musicxml/unpack';

const TRACK_IDS = { right: 'right', left: 'left' };
const MOST_PAGES_TO_SOURCE = 1.3;

/** The pages of the file's own layout, if it records one. */
function sourcePages(bytes: Uint8Array): number | undefined {
  const [part = ''] = unpack(bytes).split('</part>', 1);
  return /new-(system|page)="yes"/.test(part) ? part.split('new-page="yes"').length : undefined;
}

function systemsOf({ places }: Engraving) {
  const pieces = places.flatMap((place) => [place, ...(place.continuations ?? [])]);
  return groupBy(pieces, ({ page, box }) => `${page} ${box.y}`);
}

async function checkFolder(folder: string): Promise<void> {
  const total = { measures: 0, systems: 0, single: 0, phonePages: 0, printed: 0, source: 0 };
  const names = readdirSync(folder).filter((name) => /\.(mxl|xml|musicxml)$/.test(name));
  for (const name of names) {
    const bytes = readFileSync(join(folder, name));
    const { phone, page } = await engrave(normaliseScore(readScore({ bytes, trackIds: TRACK_IDS }).notation, []));
    for (const { message } of [...phone.findings, ...page.findings]) {
      console.error(`${name}: ${message}`);
      process.exitCode = 1;
    }
    const systems = systemsOf(phone);
    total.measures += phone.places.length;
    total.systems += systems.length;
    total.single += systems.filter(({ length }) => length === 1).length;
    total.phonePages += phone.drawing.pages.length;

    const [printed, source] = [page.drawing.pages.length, sourcePages(bytes)];
    if (!source) continue;
    total.printed += printed;
    total.source += source;
    if (printed > source * MOST_PAGES_TO_SOURCE)
      console.log(`${name}: ${printed} printed pages, ${source} in the file`);
  }
  const per100 = (count: number, whole: number) => ((100 * count) / whole).toFixed(1);
  console.log(
    `${folder}: ${names.length} scores. ${per100(total.single, total.systems)}% of phone systems hold one measure, ` +
      `at ${per100(total.phonePages, total.measures)} pages for 100 measures. ` +
      `${total.printed} printed pages, where the files' own layouts have ${total.source}.`,
  );
}

async function main(folders: string[]): Promise<void> {
  for (const folder of folders) await checkFolder(folder);
}

void main(process.argv.slice(2));
