import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import { createLog } from './common/log';
import type { Settings } from './config/settings';
import { openDatabase } from './database/open-database';
import { createHttpAdapter } from './http/adapter';
import { serveApiDocs } from './http/api-docs';
import { RefusalFilter } from './http/refusal.filter';
import type { ImageReader } from './modules/analysis/image-reader';
import type { SmsSender } from './modules/auth/sms-sender';

const PREFLIGHT_CACHE_SEC = 7200;

export interface AppOptions {
  settings: Settings;
  smsSender: SmsSender;
  /** Without one, this process only queues analyses, for reader processes to take. */
  imageReader?: ImageReader;
}

export type App = NestFastifyApplication;

/** The whole server on a migrated database, ready to listen. */
export async function createApp(options: AppOptions): Promise<App> {
  const { settings } = options;
  const log = createLog(settings.LOG_LEVEL);
  const database = await openDatabase(settings);
  const app = await NestFactory.create<App>(
    AppModule.register({ ...options, log, database }),
    await createHttpAdapter(settings, log),
    { logger: false, bodyParser: false, abortOnError: false },
  );
  app.useGlobalFilters(new RefusalFilter(log));
  if (settings.CORS_ORIGINS.length > 0) {
    app.enableCors({ origin: settings.CORS_ORIGINS, methods: 'GET,POST,PUT,DELETE', maxAge: PREFLIGHT_CACHE_SEC });
  }
  serveApiDocs(app);
  return app;
}
