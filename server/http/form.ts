/** What the routes that take an uploaded form share. */
import { finished } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** Any other body is left unread, so that the routes give their own answers to it. */
export async function acceptOnlyForms(app: FastifyInstance) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  await app.register(multipart);
}

export const largerThan = (bytes: number) =>
  new Refusal('file_too_large', `The file is larger than the limit of ${bytes / 2 ** 20} MB.`, 413);

export const givenTwice = (field: string) => new Refusal('bad_field', `${field} is given more than once.`, 400);

/** Runs `read` on a form of at most `fileSize` bytes of files, and turns whatever is wrong with it into a refusal. */
export async function readingForm<Form>(
  request: FastifyRequest,
  { fileSize, fieldSize, parts }: Record<'fileSize' | 'fieldSize' | 'parts', number>,
  read: (cut: AbortSignal) => Promise<Form>,
): Promise<Form> {
  if (!request.isMultipart()) throw new Refusal('not_multipart', 'Send the score as multipart/form-data.', 415);
  if (Number(request.headers['content-length']) > fileSize + fieldSize * parts) throw largerThan(fileSize);
  // The parser waits for ever for a request that was cut before it began.
  const cutting = new AbortController();
  const cut = new Promise<never>((_, reject) =>
    finished(request.raw).catch(() => {
      cutting.abort();
      reject(new Error('it was cut short'));
    }),
  );
  return Promise.race([read(cutting.signal), cut]).catch((error: NodeJS.ErrnoException) => {
    // What is left of the upload must be read, or the sender may never get to the answer.
    request.raw.unpipe().resume();
    // A failed system call, as on a full disk, is not the sender's fault.
    if (error instanceof Refusal || error.syscall) throw error;
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw largerThan(fileSize);
    throw new Refusal('bad_form', `The form could not be read: ${error.message}.`, 400);
  });
}
