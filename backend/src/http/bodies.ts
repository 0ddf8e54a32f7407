import { LIMITS, whyUnstorable } from '@billetwise/core';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../common/api-error';

const MOST_DISCARDED_BYTES = 2 * LIMITS.imageBytes;
const HANG_UP_AFTER_MS = 5000;

const utf8 = new TextDecoder('utf-8', { fatal: true });

function decodeJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw new ApiError('invalid_request', 'The body is not valid JSON in UTF-8.');
  }
}

async function parseJson(_request: FastifyRequest, bytes: Buffer): Promise<unknown> {
  if (bytes.length === 0) return undefined;
  const body = decodeJson(bytes);
  const cause = whyUnstorable(body);
  if (cause) throw new ApiError('invalid_request', cause);
  return body;
}

/** Clients label even an empty body, as axios does on a bare POST. */
async function parseOther(_request: FastifyRequest, bytes: Buffer): Promise<void> {
  if (bytes.length > 0) throw new ApiError('invalid_request', 'Send the body as application/json.');
}

export async function acceptBodies(server: FastifyInstance): Promise<void> {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseJson);
  server.addContentTypeParser('*', { parseAs: 'buffer' }, parseOther);
  await server.register(multipart);
}

/**
 * Fastify hangs up on an oversized body, so a client that is still sending sees a broken connection and not the refusal.
 * This lets a body that is somewhat too large run out, and stalls an endless one while its client reads the answer.
 */
export function discardBody(reply: FastifyReply): void {
  const body = reply.removeHeader('connection').request.raw;
  let bytesLeft = MOST_DISCARDED_BYTES;
  body.unpipe().resume();
  body.on('data', (chunk: Buffer) => {
    bytesLeft -= chunk.length;
    if (bytesLeft >= 0) return;
    body.pause();
    setTimeout(() => body.destroy(), HANG_UP_AFTER_MS).unref();
  });
}
