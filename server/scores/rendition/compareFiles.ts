/** Recognises uploaded files. Runs in a worker. */
import { unpack } from '../musicxml/unpack';
import { fingerprintOf, isSameMusic } from './identity';

export const fingerprint = (bytes: Uint8Array) => fingerprintOf(unpack(bytes));

export const holdSameMusic = ([first, second]: [Uint8Array, Uint8Array]) => isSameMusic(unpack(first), unpack(second));
