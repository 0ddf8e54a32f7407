import * as z from 'zod';

const LONGEST_TIMEOUT_SEC = 60;

const headersSchema = z.string().transform((text, context) => {
  try {
    return new Headers(z.record(z.string(), z.string()).parse(JSON.parse(text)));
  } catch {
    context.addIssue('must be a JSON object of headers, such as {"Content-Type": "application/json"}');
    return z.NEVER;
  }
});

export const gatewaySettingsSchema = z.object({
  SMS_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }),
  SMS_METHOD: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['GET', 'POST', 'PUT']))
    .optional(),
  SMS_HEADERS: headersSchema.prefault('{}'),
  SMS_BODY: z.string().optional(),
  SMS_TEXT: z.string().includes('{code}', 'must hold {code}').default('{code} is your Billetwise sign-in code.'),
  SMS_TIMEOUT_SEC: z.coerce.number().positive().max(LONGEST_TIMEOUT_SEC).default(8),
});
export type GatewaySettings = z.output<typeof gatewaySettingsSchema>;
