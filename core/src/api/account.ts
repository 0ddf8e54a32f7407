import * as z from 'zod';
import { toAscii, unitSchema } from '../numbers';
import { LIMITS } from './limits';
import { phoneSchema } from './phone';

export const FEATURE_FLAGS = ['charge-mix', 'quote'] as const;

export const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  createdAt: z.string(),
  defaultUnit: unitSchema,
  /** The flags that the operator has on. */
  features: z.array(z.string()),
  /** Changes when the server is restored from a backup, which rewinds revisions and cursors. */
  epoch: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = userSchema.pick({ defaultUnit: true });

export const sendCodeSchema = z.object({ phone: phoneSchema });

export const codeSentSchema = z.object({ resendAfterSec: z.number(), expiresInSec: z.number() });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const verifyCodeSchema = sendCodeSchema.extend({
  code: z
    .string()
    .overwrite((text) => toAscii(text).replace(/[ -]/g, ''))
    .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), `must be ${LIMITS.codeDigits} digits`),
});

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
