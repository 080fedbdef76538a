import type { z } from 'zod';

export interface Rules<T> {
  /** Never sent to the server. */
  deviceOnly?: true;
  /** At sign-in the account's record stands over the guest's, however old it is. */
  isSetting?: true;
  /** What is read while there is no record. */
  initial?: T;
  /** Joins two versions, neither of which was made knowing the other. Without it the later one wins. */
  merge?(earlier: T, later: T): T;
  /** The fields that say when something happened. The server lets none lie in the future. */
  dates?: readonly (keyof T & string)[];
}

/** Declares a kind of record. A record is replaced whole, so parts that change apart should be records apart. */
export function kind<Schema extends z.ZodType<object>, Given extends Rules<z.output<Schema>> = Rules<z.output<Schema>>>(
  schema: Schema,
  rules?: Given,
) {
  return { ...(rules as Given), schema };
}
