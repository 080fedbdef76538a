/** Reads the list of pieces in catalogue/editions/, and checks it against the rules for inclusion. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { CATEGORIES, DIFFICULTIES } from '../../src/constants/catalogue';
import { isNumber, wordsOf } from '../catalogue/search/words';
import { PROJECT_ROOT, SetupError } from '../settings';
import { GITHUB } from './repositories';

export const EDITIONS_FOLDER = join(PROJECT_ROOT, 'catalogue', 'editions');
const PUBLIC_DOMAIN = 'Public domain';
const COPYRIGHT_YEARS = 70;

const name = z.string().min(1);
const bpm = z.number().min(10).max(400);
const path = z.string().refine((value) => !/^[/-]|(^|\/)\.\.(\/|$)/.test(value), 'must stay inside its repository');

const pinsSchema = z.record(z.string().regex(/^\w[\w-]*\/\w[\w.-]*$/), z.string().regex(/^[0-9a-f]{40}$/));
/** A group's other fields are the defaults of its pieces. */
const groupsSchema = z.array(z.looseObject({ pieces: z.array(z.looseObject({})) }));

const editionSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/),
    title: name,
    composer: name,
    arranger: name.optional(),
    died: z.int().refine((year) => year + COPYRIGHT_YEARS < new Date().getFullYear(), 'is still in copyright'),
    set: name.optional(),
    setPosition: z.int().positive().optional(),
    opus: name.optional(),
    key: name.optional(),
    category: z.enum(CATEGORIES),
    difficulty: z.literal(DIFFICULTIES),
    popularity: z.int().min(0).max(100),
    tags: z.array(name).default([]),
    licence: name,
    typesetter: name,
    vip: z.boolean().default(false),
    bpm: bpm.optional(),
    tempos: z.record(z.string().regex(/^\d+$/), bpm).optional(),
    words: z.record(name, z.string()).optional(),
    fine: z.int().positive().optional(),
    repository: name,
    commit: z.string('is not pinned: add the repository to repositories.json'),
    folder: path.default(''),
    file: path,
    score: z.int().positive().default(1),
    harmless: z.array(z.strictObject({ error: name, because: name })).default([]),
  })
  .refine(({ vip, licence }) => !vip || licence === PUBLIC_DOMAIN, 'Only a public-domain edition may be VIP')
  .refine(({ vip, category }) => !vip || category !== 'etude', "A beginner's etude may not be VIP");

export type Edition = z.output<typeof editionSchema>;

function parse<Schema extends z.ZodType>(schema: Schema, value: unknown, place: string): z.output<Schema> {
  const { data, error } = schema.safeParse(value);
  if (error) throw new SetupError(`${place}\n${z.prettifyError(error)}`);
  return data;
}

function readJson<Schema extends z.ZodType>(schema: Schema, file: string): z.output<Schema> {
  try {
    return parse(schema, JSON.parse(readFileSync(file, 'utf8')), file);
  } catch (error) {
    throw error instanceof SetupError ? error : new SetupError(`${file}: ${(error as Error).message}`);
  }
}

/** The best known first. */
export function readEditions(folder = EDITIONS_FOLDER): Edition[] {
  const pins = readJson(pinsSchema, join(folder, 'repositories.json'));
  const files = readdirSync(join(folder, 'pieces')).filter((file) => file.endsWith('.json'));
  const editions = files.sort().flatMap((file) =>
    readJson(groupsSchema, join(folder, 'pieces', file)).flatMap(({ pieces, ...shared }) =>
      pieces.map((piece) => {
        const entry = { ...shared, ...piece };
        return parse(editionSchema, { ...entry, commit: pins[String(entry.repository)] }, `${file}, ${entry.id}:`);
      }),
    ),
  );
  for (const [id, same] of Map.groupBy(editions, (edition) => edition.id)) {
    if (same.length > 1) throw new SetupError(`${same.length} pieces have the id ${id}.`);
  }
  return editions.sort((a, b) => b.popularity - a.popularity);
}

/** A word may be cut short, but a number may not: "invention 8" is not BWV 780. */
export function hasEveryWord({ title, composer, opus = '' }: Edition, text: string): boolean {
  const words = wordsOf(`${title} ${composer} ${opus}`);
  return wordsOf(text).every((wanted) =>
    words.some((word) => (isNumber(wanted) ? word === wanted : word.startsWith(wanted))),
  );
}

export const refOf = ({ id }: Edition) => `editions/${id}`;

/** The admin form for a piece. An empty field clears what an earlier list said. */
export function formOf(edition: Edition) {
  const { title, composer, category, difficulty, popularity, tags, licence, typesetter, vip } = edition;
  const { arranger = '', set = '', setPosition = '', opus = '', key = '', repository, commit, folder, file } = edition;
  const place = [folder, file].filter(Boolean).join('/');
  return {
    ...{ title, composer, arranger, category, difficulty, popularity, tags, set, setPosition, opus, key },
    ...{ licence, typesetter, vip },
    source: `${repository.startsWith('MutopiaProject/') ? 'The Mutopia Project' : repository}, converted from LilyPond and engraved anew`,
    sourceUrl: `${GITHUB}/${repository}/blob/${commit}/${place.split('/').map(encodeURIComponent).join('/')}`,
    ref: refOf(edition),
    unlessEdited: 'all',
    strict: true,
  };
}
