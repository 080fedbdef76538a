/** Gives a MusicXML score the rendition that it should have, with the code that makes the catalogue's. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { ENGRAVER_VERSION } from '../../scores/engraverVersion';
import type { MadeRendition } from '../../scores/rendition/makeRendition';
import { isOutdated, type Rendition } from '../../scores/rendition/rendition';
import { engravingLeft } from '../store/listing';
import { headingFor, type UserScoreRecord } from '../store/record';
import type { Change } from '../store/userScoreStore';
import { blameFile, failureOf, type Tools } from './tools';

const filesOf = ({ cover, pages, sheets, pdf }: Rendition) =>
  [cover, ...Object.values(pages), sheets?.whole, sheets?.preview, pdf].flatMap((names) => names ?? []);

async function make({ workers, scratch }: Tools, record: UserScoreRecord): Promise<MadeRendition> {
  const { id, userId, originals, rendition } = record;
  const folder = await scratch.folderOf(id);
  const read = async (name: string) => readFile(await scratch.fetchInto(folder, name));
  const heading = headingFor(record);
  const mediaOwner = randomUUID();

  if (rendition?.sheets && !isOutdated(rendition)) {
    const sheets = { whole: await read(rendition.sheets.whole), preview: await read(rendition.sheets.preview) };
    return workers.run('reprint', { id: mediaOwner, rendition, sheets, heading }, userId);
  }
  const [{ file, name }] = originals;
  const upload = { bytes: await read(file), fileName: name };
  const made = await workers.run(
    'makeRendition',
    { id, mediaOwner, allowsSong: true, upload, details: heading },
    userId,
  );
  // The original is stored already.
  made.artifacts.files.delete(made.rendition.original);
  return { ...made, rendition: { ...made.rendition, original: file } };
}

export async function engraveScore(tools: Tools, record: UserScoreRecord): Promise<void> {
  const { store } = tools;
  if (engravingLeft(record) === null) return store.change(record, () => ({}));
  const unlessOvertaken = (change: Change) => (current: UserScoreRecord) =>
    current.rendition?.pdf === record.rendition?.pdf ? change : undefined;

  const made = await make(tools, record).catch(blameFile).catch(failureOf);
  if ('code' in made) {
    return store.change(
      record,
      unlessOvertaken({ record: { failure: { ...made, engraverVersion: ENGRAVER_VERSION } } }),
    );
  }
  const { files, documents } = made.artifacts;
  const rendition = { ...made.rendition, heading: headingFor(record) };
  const used = new Set(filesOf(rendition));
  const retired = record.rendition && filesOf(record.rendition).filter((name) => !used.has(name));
  await store.change(record, unlessOvertaken({ record: { rendition, failure: undefined }, documents, retired }), files);
}
