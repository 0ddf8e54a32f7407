import { byteLimitText, type ErrorBody, type ErrorCode } from '@billetwise/core';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export function signedOut(): ApiError {
  return new ApiError('unauthorized', 'Sign in to continue.');
}

export function tooLarge(subject: string, limitBytes: number): ApiError {
  return new ApiError('too_large', `${subject} can be at most ${byteLimitText(limitBytes)}.`);
}
