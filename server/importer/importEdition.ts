/** Takes one piece through LilyPond, the converter and the gate, to the server. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Receipt } from '../catalogue/publishing/receipt';
import { Refusal } from '../refusal';
import { PROJECT_ROOT } from '../settings';
import { convert, type Choices } from './conversion/convert';
import { formOf, type Edition } from './editions';
import type { Interpret, Interpretation } from './lilypond/interpret';
import { readDump } from './lilypond/readDump';
import { checkAgainstMidi } from './midiGate';
import { Rejection } from './rejection';

export const DEFAULT_CACHE = join(PROJECT_ROOT, '.import-cache');
export const musicXmlPath = ({ id }: Edition, cache: string) => join(cache, 'musicxml', `${id}.musicxml`);

/** The MusicXML of one of a source's scores. Throws a `Rejection` unless it is what LilyPond prints and plays. */
export function checkedMusicXml(
  { rows, midi, errors }: Interpretation,
  choices: Choices & Pick<Edition, 'score' | 'harmless'>,
): string {
  const [error] = errors.filter((line) => !choices.harmless.some((known) => line.includes(known.error)));
  if (error !== undefined) throw new Rejection('LilyPond error', error);

  const dump = readDump(rows, choices.score);
  const performance = midi[choices.score];
  if (!dump || !performance) throw new Rejection('not convertible', `The source has no score ${choices.score}.`);
  try {
    const conversion = convert(dump, choices);
    checkAgainstMidi(conversion, Buffer.from(performance, 'base64'));
    return conversion.xml;
  } catch (fault) {
    throw fault instanceof Rejection ? fault : new Rejection('not convertible', (fault as Error).message);
  }
}

type Publish = (path: string, fields: Record<string, unknown>) => Promise<Receipt>;

export async function importEdition(edition: Edition, interpret: Interpret, publish: Publish, cache: string) {
  const path = musicXmlPath(edition, cache);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, checkedMusicXml(await interpret(edition), edition));
  // The server makes the geometry check as it engraves, so that nothing is engraved twice.
  return publish(path, formOf(edition)).catch((error: Error) => {
    if (!(error instanceof Refusal)) throw error;
    throw new Rejection(error.code === 'bad_geometry' ? 'geometry' : 'refused by the server', error.message);
  });
}
