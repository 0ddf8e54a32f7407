import * as z from 'zod';

export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_image: 400,
  unauthorized: 401,
  wrong_code: 401,
  code_expired: 401,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  account_full: 422,
  resend_too_soon: 429,
  locked_out: 429,
  too_many_codes: 429,
  too_many_analyses: 429,
  server_error: 500,
  sms_failed: 503,
  /** The gateway did not answer in time. The message may still arrive, and its code works. */
  sms_unconfirmed: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  /** An ErrorCode, or one that a newer server has added. */
  code: z.string(),
  message: z.string(),
  attemptsLeft: z.number().optional(),
  retryAfterSec: z.number().optional(),
  /** With `conflict`: the record as the server has it, or null once it is deleted. */
  current: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
