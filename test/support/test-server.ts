import { ReaderProcess, type Environment, type ImageReader } from '@billetwise/backend';
import { queryOnce } from '../../dev/database';
import { startDevServer } from '../../dev/dev-server';
import { fixedReader } from '../../dev/fixed-reader';
import { SmsStandIn } from '../../dev/sms-stand-in';
import { dropDatabase, newDatabaseUrl, skipResendWait } from './test-database';
import { RUN_TYPESCRIPT, TEST_SETTINGS } from './test-settings';

export interface TestServerOptions {
  /** A browser build to serve beside the API. */
  webDir?: string;
  /** Every flag is on unless this is given. */
  features?: readonly string[];
  /** With 'none', analyses stay pending. */
  reader?: 'real' | 'fixed' | 'none' | ImageReader;
  sms?: SmsStandIn;
  /** Any of the server's settings, as text. */
  settings?: Environment;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port and a database of its own, which `close` drops. */
export async function startTestServer({
  webDir,
  features,
  reader = 'fixed',
  sms = new SmsStandIn(),
  settings,
}: TestServerOptions = {}) {
  const databaseUrl = newDatabaseUrl();
  const readers = { real: new ReaderProcess({ execArgv: RUN_TYPESCRIPT }), fixed: fixedReader, none: undefined };
  const environment = {
    ...TEST_SETTINGS,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    LOG_LEVEL: 'error',
    CORS_ORIGINS: '*',
    WEB_DIR: webDir,
    ...(features && { FEATURES: features.join() }),
    ...settings,
  };
  const { app, port } = await startDevServer(
    environment,
    sms,
    typeof reader === 'string' ? readers[reader] : reader,
  ).catch((error) => dropDatabase(databaseUrl).then(() => Promise.reject(error)));
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl,
    app,
    sql: (text: string, values?: unknown[]) => queryOnce(databaseUrl, text, values),
    skipResendWait: () => skipResendWait(databaseUrl),
    close: () => app.close().then(() => dropDatabase(databaseUrl)),
  };
}
