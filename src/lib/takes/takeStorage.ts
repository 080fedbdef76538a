export type Stored = string | Uint8Array;

/** Values by key on the device. Unlike the Library's rows, they are read only when asked for. */
export interface TakeStorage {
  /** Every value whose key starts with the prefix, in order of key. */
  read(prefix: string): Promise<[key: string, value: Stored][]>;
  /** One transaction, which first removes every key that starts with one of `removed`. */
  write(entries: readonly (readonly [key: string, value: Stored])[], removed?: readonly string[]): Promise<void>;
}

/** Keys are ASCII without this character, so it sorts after all that start with the prefix. */
export const afterPrefix = (prefix: string) => `${prefix}\x7f`;
