/** The rules for what callers type, shared by the HTTP calls, the manifest and the command. */
import { z } from 'zod';
import { CATEGORIES, DIFFICULTIES } from '../src/constants/catalogue';
import { oneLine } from '../src/lib/text';
import { Refusal } from './refusal';

export const orRequired = (rule: string) => ({
  error: ({ input }: { input?: unknown }) => (input === undefined ? `is required and ${rule}` : rule),
});

export const text = (max: number) =>
  z
    .string(orRequired('must be text'))
    .transform(oneLine)
    .refine((value) => [...value].length <= max, `must be at most ${max} characters`);

/** A number given as one or as plain digits. */
function numeric(pattern: RegExp, kind: string, min: number, max: number) {
  const rule = `must be a ${kind} from ${min} to ${max}`;
  return z
    .union([z.string(), z.number()], orRequired(rule))
    .refine((value) => pattern.test(String(value).trim()) && Number(value) >= min && Number(value) <= max, rule)
    .transform(Number);
}

export const wholeNumber = (min: number, max: number) => numeric(/^\d+$/, 'whole number', min, max);
export const decimal = (min: number, max: number) => numeric(/^\d+(\.\d+)?$/, 'number', min, max);

const FLAG_RULE = 'must be true or false';
export const flag = z.union([z.boolean(), z.string().trim().pipe(z.stringbool())], FLAG_RULE);

/** Items given as an array, or as text with commas between them. Blank ones and repeats are dropped. */
export const listOf = <Item extends z.ZodType<string, string>>(item: Item, max: number) =>
  z
    .union([z.string(), z.array(z.string())], 'must be a list, with commas between its items')
    .transform((given) => [...new Set(String(given).split(',').map(oneLine))].filter(Boolean))
    .pipe(z.array(item).max(max, `must list at most ${max}`));

const CATEGORY_RULE = `must be one of ${CATEGORIES.join(', ')}`;
export const category = z
  .string(orRequired(CATEGORY_RULE))
  .trim()
  .toLowerCase()
  .pipe(z.enum(CATEGORIES, CATEGORY_RULE));
export const difficulty = wholeNumber(1, DIFFICULTIES.length);

/** Throws a refusal that names each field at fault. */
export function parseFields<Schema extends z.ZodType>(schema: Schema, input: unknown, code: string): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const faults = error.issues.map((issue) =>
    issue.code === 'unrecognized_keys'
      ? `There is no field named ${issue.keys.map((key) => JSON.stringify(key)).join(' or ')}.`
      : `${String(issue.path[0] ?? 'It')} ${issue.message}.`,
  );
  throw new Refusal(code, faults.join(' '), 400);
}

/** In a query string, an empty value counts as not given. */
export function parseQuery<Schema extends z.ZodType>(schema: Schema, query: unknown): z.output<Schema> {
  const given = Object.entries(query as object).filter(([, value]) => String(value).trim() !== '');
  return parseFields(schema, Object.fromEntries(given), 'bad_parameter');
}
