import { safeFileName } from '../print/fileName';
import type { UserScore } from './schema';

/** A phone writes each part through base64. */
const PART_BYTES = 3_000_000;

/** A file that the user once sent, as `shareFile` takes it. */
export function originalFile({ name, type }: UserScore['originals'][number], bytes: Uint8Array) {
  const [, stem = name, extension = type.split(/\W/).at(-1) ?? ''] = /^(.+)\.(\w+)$/.exec(name) ?? [];
  const parts = Array.from(
    { length: Math.ceil(bytes.length / PART_BYTES) },
    (_, index) => () => bytes.subarray(index * PART_BYTES, (index + 1) * PART_BYTES),
  );
  return { name: `${safeFileName(stem)}.${extension}`, type, parts };
}
