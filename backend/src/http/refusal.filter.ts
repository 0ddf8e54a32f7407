import { ERROR_STATUS, LIMITS } from '@billetwise/core';
import { Catch, HttpException, HttpStatus, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodValidationException } from 'nestjs-zod';
import { ZodError } from 'zod';
import { ApiError, tooLarge } from '../common/api-error';
import type { Log } from '../common/log';
import { isDatabaseDown } from '../database/outage';
import { discardBody } from './bodies';

const MOST_ISSUES_NAMED = 5;
const LONGEST_ISSUE = 200;

function describeIssues({ issues }: ZodError): string {
  return issues
    .slice(0, MOST_ISSUES_NAMED)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`.slice(0, LONGEST_ISSUE))
    .join('; ');
}

/** Nothing where the fault is the server's own. */
function asRefusal(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodValidationException) return asRefusal(error.getZodError());
  if (error instanceof ZodError) return new ApiError('invalid_request', describeIssues(error));
  if (!(error instanceof HttpException) || error.getStatus() >= 500) return undefined;
  if (error.getStatus() === HttpStatus.NOT_FOUND) return new ApiError('not_found', 'There is no such route.');
  if (error.getStatus() === HttpStatus.PAYLOAD_TOO_LARGE) return tooLarge('A JSON body', LIMITS.jsonBodyBytes);
  return new ApiError('invalid_request', error.message);
}

export function sendRefusal(reply: FastifyReply, { code, message, details }: ApiError): void {
  if (details.retryAfterSec) reply.header('Retry-After', details.retryAfterSec);
  if (code === 'too_large') discardBody(reply);
  reply.status(ERROR_STATUS[code]).send({ code, message, ...details });
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    sendRefusal(host.switchToHttp().getResponse(), asRefusal(error) ?? this.ownFault(error));
  }

  private ownFault(error: unknown): ApiError {
    this.log.error({ err: error }, 'request failed');
    return isDatabaseDown(error)
      ? new ApiError('unavailable', 'The server cannot reach its database. Try again shortly.')
      : new ApiError('server_error', 'Something went wrong on the server. Try again shortly.');
  }
}
