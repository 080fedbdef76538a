import { once } from 'node:events';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { oneLine } from '../../../src/lib/text';
import { flag, listOf, parseFields, text } from '../../fields';
import { MAX_UPLOAD_BYTES } from '../../limits';
import { Refusal } from '../../refusal';
import { detailsSchema, FIELDS, MAX_NAME_LENGTH, REQUIRED_FIELDS } from './details';
import type { Correction, Submission } from './publisher';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, fieldSize: 8 * 1024, parts: 32 };
const MAX_FORM_BYTES = LIMITS.fileSize + LIMITS.fieldSize * LIMITS.parts;

const namesAmong = <Name extends string>(names: readonly [Name, ...Name[]]) =>
  listOf(z.enum(names, `may list only ${names.join(', ')}`), names.length);

const submissionSchema = detailsSchema.extend({
  file: z.object({ bytes: z.instanceof(Buffer), fileName: z.string() }, 'is required and must be an uploaded file'),
  origin: text(MAX_NAME_LENGTH).optional(),
  ref: text(MAX_NAME_LENGTH).optional(),
  onlyIfNew: namesAmong(REQUIRED_FIELDS).optional(),
  unlessEdited: z.preprocess((given) => (given === 'all' ? FIELDS : given), namesAmong(FIELDS)).optional(),
  overwrite: flag.optional(),
  strict: flag.optional(),
});

const correctionSchema = submissionSchema.pick({ file: true, origin: true }).extend(detailsSchema.shape).partial();

export const tooLarge = () =>
  new Refusal('file_too_large', `The file is larger than the limit of ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`, 413);

/** Gives up as soon as the limit is passed, where `toBuffer` alone would wait for the end. */
async function readFilePart(part: MultipartFile) {
  const bytes = await Promise.race([part.toBuffer(), once(part.file, 'limit').then(() => undefined)]);
  if (!bytes || part.file.truncated) throw tooLarge();
  return { bytes, fileName: oneLine(part.filename ?? '') };
}

async function readParts(request: FastifyRequest) {
  const form = new Map<string, unknown>();
  for await (const part of request.parts({ limits: LIMITS })) {
    if (form.has(part.fieldname)) throw new Refusal('bad_field', `${part.fieldname} is given more than once.`, 400);
    form.set(part.fieldname, part.type === 'file' ? await readFilePart(part) : part.value);
  }
  return Object.fromEntries(form);
}

async function readForm(request: FastifyRequest) {
  if (!request.isMultipart()) throw new Refusal('not_multipart', 'Send the score as multipart/form-data.', 415);
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
  return readParts(request).catch((error: NodeJS.ErrnoException) => {
    // What is left of the upload must be read, or the sender may never get to the answer.
    request.raw.unpipe().resume();
    if (error instanceof Refusal) throw error;
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal('bad_form', `The form could not be read: ${error.message}.`, 400);
  });
}

/** A known `ref` needs no file. */
export async function readSubmission(request: FastifyRequest): Promise<Submission> {
  const form = await readForm(request);
  const schema = form.ref ? submissionSchema.partial({ file: true }) : submissionSchema;
  const { file, origin, ref, onlyIfNew, unlessEdited, overwrite, strict, ...details } = parseFields(
    schema,
    form,
    'bad_field',
  );
  return { upload: file, details, origin, ref, onlyIfNew, unlessEdited, overwrite, strict };
}

export async function readCorrection(request: FastifyRequest): Promise<Correction> {
  const { file, origin, ...details } = parseFields(correctionSchema, await readForm(request), 'bad_field');
  return { upload: file, details, origin };
}
