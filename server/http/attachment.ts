import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

/** Has a browser save the answer, and never show or run it. */
export const asAttachment = (reply: FastifyReply, type: string, fileName: string) =>
  reply.type(type).header('content-disposition', contentDisposition(fileName.replace(/[/\\]/g, '-').toWellFormed()));

export const asPdf = (reply: FastifyReply, title: string) => asAttachment(reply, 'application/pdf', `${title}.pdf`);
