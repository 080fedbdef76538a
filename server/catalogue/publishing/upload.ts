import { once } from 'node:events';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { oneLine } from '../../../src/lib/text';
import { flag, listOf, parseFields, text } from '../../fields';
import { givenTwice, largerThan, readingForm } from '../../http/form';
import { MAX_NAME_LENGTH, MAX_UPLOAD_BYTES } from '../../limits';
import { detailsSchema, FIELDS, REQUIRED_FIELDS } from './details';
import type { Correction, Submission } from './publisher';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, fieldSize: 8 * 1024, parts: 32 };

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

export const tooLarge = () => largerThan(MAX_UPLOAD_BYTES);

/** Gives up as soon as the limit is passed, where `toBuffer` alone would wait for the end. */
async function readFilePart(part: MultipartFile) {
  const bytes = await Promise.race([part.toBuffer(), once(part.file, 'limit').then(() => undefined)]);
  if (!bytes || part.file.truncated) throw tooLarge();
  return { bytes, fileName: oneLine(part.filename ?? '') };
}

async function readParts(request: FastifyRequest) {
  const form = new Map<string, unknown>();
  for await (const part of request.parts({ limits: LIMITS })) {
    if (form.has(part.fieldname)) throw givenTwice(part.fieldname);
    form.set(part.fieldname, part.type === 'file' ? await readFilePart(part) : part.value);
  }
  return Object.fromEntries(form);
}

const readForm = (request: FastifyRequest) => readingForm(request, LIMITS, () => readParts(request));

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
