import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const bodyOf = ({ code, message }: Refusal) => ({ error: { code, message } });

export const noSuchAddress = () => new Refusal('not_found', 'There is nothing at this address.', 404);
export const noSuchScore = () => new Refusal('score_not_found', 'There is no score with this id.', 404);

/** For errors that Fastify and Node raise: 415 gets the code "unsupported_media_type", and so on. */
const refusalFor = (status: number, message: string) =>
  new Refusal((STATUS_CODES[status] ?? 'Bad Request').toLowerCase().replaceAll(' ', '_'), message, status);

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode && error.statusCode < 500) return refusalFor(error.statusCode, error.message);
  console.error(error);
  return refusalFor(500, 'The server failed. Its log has the cause.');
}

export function sendError(error: FastifyError | Refusal, _request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  reply.status(refusal.status).header('cache-control', 'no-store').type('application/json').send(bodyOf(refusal));
}

const CONNECTION_STATUSES: Record<string, number> = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 };

/** Answers a request that is too broken to reach a route. */
export function sendConnectionError(error: { code: string; message: string }, socket: Socket) {
  const refusal = refusalFor(CONNECTION_STATUSES[error.code] ?? 400, error.message);
  const body = JSON.stringify(bodyOf(refusal));
  const head = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
