/** Reads an upload's form. Its files go straight to the disk. */
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { MAX_SCORE_BYTES, MAX_SCORE_PAGES } from '../../../src/constants/userScoreLimits';
import { oneLine } from '../../../src/lib/text';
import { parseFields } from '../../fields';
import { givenTwice, largerThan, readingForm } from '../../http/form';
import { Refusal } from '../../refusal';
import { newScoreSchema } from '../fields';
import { newFileName } from '../store/files';
import type { Arrival, SentFile } from './addScore';

/** `parts` leaves room for one photo too many, so that the refusal names the cause. */
const LIMITS = { fileSize: MAX_SCORE_BYTES, fieldSize: 2 * 1024, parts: MAX_SCORE_PAGES + 5 };
const MAX_FILE_NAME_LENGTH = 255;

/** React Native percent-encodes the whole of a file's name, and browsers only its quotation marks. */
function decoded(name: string): string {
  try {
    if (encodeURIComponent(decodeURIComponent(name)) === name) return decodeURIComponent(name);
  } catch {
    // It has a percent sign of its own.
  }
  return name.replaceAll('%22', '"');
}

const fileNameOf = (sent = '') =>
  [...oneLine(decoded(sent).replace(/[/\\]/g, '-'))].slice(-MAX_FILE_NAME_LENGTH).join('') || 'Untitled';

async function readParts(request: FastifyRequest, folder: string, signal: AbortSignal): Promise<Arrival> {
  const files: SentFile[] = [];
  const fields = new Map<string, unknown>();
  let total = 0;
  // The parser would cut a file short at its own limit and wait for the end, so the count here comes first.
  for await (const part of request.parts({ limits: { ...LIMITS, fileSize: MAX_SCORE_BYTES + 1 } })) {
    if (part.type === 'field') {
      if (fields.has(part.fieldname)) throw givenTwice(part.fieldname);
      if (part.fieldname !== 'file') fields.set(part.fieldname, part.value);
      continue;
    }
    if (part.fieldname !== 'file') throw new Refusal('bad_field', 'Files must be sent in the field named file.', 400);
    if (files.length === MAX_SCORE_PAGES) {
      throw new Refusal('too_many_pages', `A score has at most ${MAX_SCORE_PAGES} photos.`, 413);
    }
    const sent = { file: newFileName('original'), name: fileNameOf(part.filename), bytes: 0 };
    async function* counted(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        sent.bytes += chunk.length;
        if (total + sent.bytes > MAX_SCORE_BYTES) throw largerThan(MAX_SCORE_BYTES);
        yield chunk;
      }
    }
    await pipeline(part.file, counted, createWriteStream(join(folder, sent.file)), { signal });
    total += sent.bytes;
    files.push(sent);
  }
  if (files.length === 0) throw new Refusal('bad_field', 'file is required and must be an uploaded file.', 400);
  return { files, ...parseFields(newScoreSchema, Object.fromEntries(fields), 'bad_field') };
}

export const readUpload = (request: FastifyRequest, folder: string) =>
  readingForm(request, LIMITS, (cut) => readParts(request, folder, cut));
