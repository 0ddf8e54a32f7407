import {
  createApp,
  listen,
  readSettings,
  settingsSchema,
  type App,
  type Environment,
  type ImageReader,
} from '@billetwise/backend';
import { FEATURE_FLAGS } from '@billetwise/core';
import { createDatabaseIfMissing } from './database';
import type { SmsStandIn } from './sms-stand-in';

/** The real server with the SMS stand-in, listening. */
export async function startDevServer(
  environment: Environment,
  sms: SmsStandIn,
  imageReader?: ImageReader,
): Promise<{ app: App; port: number }> {
  const settings = readSettings(settingsSchema, {
    AUTH_SECRET: 'for development only, so not a secret',
    FEATURES: FEATURE_FLAGS.join(),
    ...environment,
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const app = await createApp({ settings, smsSender: sms, imageReader });
  sms.serve(app);
  return { app, port: await listen(app, settings) };
}
