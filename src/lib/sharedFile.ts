/** A file to share. It comes in parts, so that a phone never holds a long recording in memory. */
export interface SharedFile {
  name: string;
  type: string;
  parts: (() => Uint8Array | Promise<Uint8Array>)[];
}
