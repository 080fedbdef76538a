import { once } from 'node:events';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Submission } from '../catalogue';
import { parseFields } from '../../fields';
import { MAX_UPLOAD_BYTES } from '../../limits';
import { detailsSchema, REQUIRED_FIELDS } from './details';
import { Refusal } from '../../refusal';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, fieldSize: 8 * 1024, parts: 32 };
const MAX_FORM_BYTES = LIMITS.fileSize + LIMITS.fieldSize * LIMITS.parts;

const formSchema = detailsSchema.extend({
  file: z.object({ bytes: z.instanceof(Buffer), fileName: z.string() }, 'is required and must be an uploaded file'),
  onlyIfNew: z
    .string('must be text')
    .transform((names): string[] => names.match(/[^,\s]+/g) ?? [])
    .pipe(z.array(z.enum(REQUIRED_FIELDS, `may list only ${REQUIRED_FIELDS.join(', ')}`)))
    .optional(),
});

export const tooLarge = () =>
  new Refusal('file_too_large', `The file is larger than the limit of ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`, 413);

/** Gives up as soon as the limit is passed, where `toBuffer` alone would wait for the end. */
async function readFilePart(part: MultipartFile) {
  const bytes = await Promise.race([part.toBuffer(), once(part.file, 'limit').then(() => undefined)]);
  if (!bytes || part.file.truncated) throw tooLarge();
  return { bytes, fileName: part.filename ?? '' };
}

async function readParts(request: FastifyRequest) {
  const form = new Map<string, unknown>();
  for await (const part of request.parts({ limits: LIMITS })) {
    if (form.has(part.fieldname)) throw new Refusal('bad_field', `${part.fieldname} is given more than once.`, 400);
    form.set(part.fieldname, part.type === 'file' ? await readFilePart(part) : part.value);
  }
  return Object.fromEntries(form);
}

export async function readSubmission(request: FastifyRequest): Promise<Submission> {
  if (!request.isMultipart()) throw new Refusal('not_multipart', 'Send the score as multipart/form-data.', 415);
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
  const form = await readParts(request).catch((error: NodeJS.ErrnoException) => {
    // What is left of the upload must be read, or the sender may never get to the answer.
    request.raw.unpipe().resume();
    if (error instanceof Refusal) throw error;
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal('bad_form', `The form could not be read: ${error.message}.`, 400);
  });
  const { file, onlyIfNew, ...details } = parseFields(formSchema, form, 'bad_field');
  return { ...file, details, onlyIfNew };
}
