import { createHash, scrypt, type BinaryLike } from 'node:crypto';
import { promisify } from 'node:util';

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

const derive = promisify<BinaryLike, BinaryLike, number, Buffer>(scrypt);

/** A million codes are soon tried against a fast hash. Against this one, they take hours longer than a code lasts. */
export const slowHash = async (code: string, salt: string) => (await derive(code, salt, 32)).toString('hex');
