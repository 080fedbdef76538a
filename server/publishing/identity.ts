import { createHash } from 'node:crypto';

/** A name-based UUID (RFC 9562, version 8): the same text always gives the same one. */
export function uuidOf(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export const scoreIdOf = (bytes: Uint8Array) => uuidOf(Buffer.from(bytes).toString('latin1'));
