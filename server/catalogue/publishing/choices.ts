/** Decides which of the values that are sent for a score take effect, so that a rerun never undoes the editor. */
import { isDeepStrictEqual } from 'node:util';
import type { Details, Field, RequiredField } from './details';

interface Choice {
  /** Null stands for the file's own. The value of `file` is its fingerprint. */
  value: unknown;
  /** False when it came from a manifest, an import or a default. */
  byEditor: boolean;
  /** The values that it replaced. */
  earlier: unknown[];
}

export type Choices = Partial<Record<Field, Choice>>;

export interface Precedence {
  /** Fields with default values, which apply only to a new score. */
  onlyIfNew?: RequiredField[];
  /** Fields from a manifest or an import, which apply unless the editor has set them. */
  unlessEdited?: readonly Field[];
  overwrite?: boolean;
}

export const chosenDetails = (choices: Choices) =>
  Object.fromEntries(Object.entries(choices).map(([field, { value }]) => [field, value])) as Details;

/**
 * The editor's choice stands against a manifest, and against a value that the field has had before, as that is an old
 * command run again. `kept` names the fields where it stood, and `replaced` has the details where it did not.
 */
export function choose(before: Choices, offered: Partial<Record<Field, unknown>>, precedence: Precedence) {
  const { onlyIfNew = [], unlessEdited = [], overwrite } = precedence;
  const choices = { ...before };
  const kept: Field[] = [];
  const replaced: Record<string, unknown> = {};

  for (const [field, value] of Object.entries(offered) as [Field, unknown][]) {
    const current = before[field];
    const isGuess = (onlyIfNew as Field[]).includes(field);
    const byEditor = !isGuess && !unlessEdited.includes(field);
    const isOffered = (other: unknown) => isDeepStrictEqual(other, value);
    if (value === undefined || (current && isGuess)) continue;

    if (!current) {
      choices[field] = { value, byEditor, earlier: [] };
    } else if (isOffered(current.value)) {
      if (overwrite) choices[field] = { ...current, byEditor };
    } else if (current.byEditor && !overwrite && (!byEditor || current.earlier.some(isOffered))) {
      kept.push(field);
    } else {
      const earlier = [...current.earlier.filter((other) => !isOffered(other)), current.value];
      choices[field] = { value, byEditor, earlier };
      if (current.byEditor && field !== 'file') replaced[field] = current.value;
    }
  }
  return { choices, kept, replaced };
}
