import { userInfo } from 'node:os';
import { FEATURE_FLAGS, LIMITS } from '@billetwise/core';
import * as z from 'zod';
import { OperatorError } from '../common/run-command';

export type Environment = Record<string, string | undefined>;

/** Names every setting that is missing or wrong. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, text]) => [name, text?.trim() || undefined]),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const lines = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] === undefined ? `  ${name} is missing` : `  ${name}: ${message}`;
  });
  throw new OperatorError(['These settings need attention (see docs/production.md):', ...lines].join('\n'));
}

/** psql takes the system's account where an address names no user. pg looks only at $USER, which may be unset. */
function withDefaultUser(address: string): string {
  const url = new URL(address);
  if (url.username || url.searchParams.has('user')) return address;
  url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  return url.href;
}

const count = z.coerce.number().int().positive();
const list = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean));
const lowerCase = z.string().toLowerCase();

export const portSchema = z.coerce.number().int().min(0).max(65_535);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:password@host:5432/database' })
    .transform(withDefaultUser),
  // Migrating takes two connections: one holds the lock.
  DATABASE_POOL_SIZE: count.min(2).default(10),
});
export type DatabaseSettings = z.output<typeof databaseSettingsSchema>;

export const workerSettingsSchema = databaseSettingsSchema.extend({
  LOG_LEVEL: lowerCase.pipe(z.enum(['info', 'warn', 'error', 'silent'])).default('info'),
});

export const settingsSchema = workerSettingsSchema.extend({
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters; make one with `openssl rand -hex 32`'),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  FEATURES: lowerCase
    .pipe(list)
    .pipe(z.array(z.enum(FEATURE_FLAGS)))
    .default([]),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z.union(
          [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list addresses, CIDR ranges, loopback or uniquelocal',
        ),
      ),
    )
    .default([]),
  CORS_ORIGINS: list.default([]),
  CODES_PER_ADDRESS_HOUR: count.default(LIMITS.codesPerAddressHour),
  CODES_PER_DAY: count.default(2000),
  WEB_DIR: z.string().optional(),
});
export type Settings = z.output<typeof settingsSchema>;

export const SETTINGS = Symbol('settings');
