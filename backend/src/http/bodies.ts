import { whyUnstorable } from '@billetwise/core';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../common/api-error';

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
