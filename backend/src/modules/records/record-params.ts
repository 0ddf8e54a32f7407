import { IDEMPOTENCY_HEADER } from '@billetwise/core';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../common/api-error';
import type { SignedRequest } from '../auth/access';
import type { Change } from './records.service';

const LONGEST_KEY = 200;

export const AskedChange = createParamDecorator((_data: unknown, context: ExecutionContext): Change => {
  const { callerId, headers } = context.switchToHttp().getRequest<SignedRequest>();
  const key = String(headers[IDEMPOTENCY_HEADER.toLowerCase()] ?? '');
  if (key.length > LONGEST_KEY) {
    throw new ApiError('invalid_request', `${IDEMPOTENCY_HEADER} can have at most ${LONGEST_KEY} characters.`);
  }
  return { ownerId: callerId, key: key || undefined };
});

/** A revision in the query string. An empty one counts as left out. */
export const RevisionQuery = createParamDecorator((name: string, context: ExecutionContext): number | undefined => {
  const text = context.switchToHttp().getRequest<FastifyRequest<{ Querystring: Record<string, string> }>>().query[name];
  if (!text) return undefined;
  if (!/^\d{1,15}$/.test(text))
    throw new ApiError('invalid_request', `${name}: must be a whole number from an earlier answer`);
  return Number(text);
});
