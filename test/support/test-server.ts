import { ReaderProcess, type Environment, type ImageReader } from '@billetwise/backend';
import { queryOnce } from '../../dev/database';
import { startDevServer } from '../../dev/dev-server';
import { fixedReader } from '../../dev/fixed-reader';
import { SmsStandIn } from '../../dev/sms-stand-in';
import { dropDatabase, newDatabaseUrl } from './test-database';

export const RUN_TYPESCRIPT = ['-r', '@swc-node/register'];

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
  const readers = { real: new ReaderProcess(RUN_TYPESCRIPT), fixed: fixedReader, none: undefined };
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    CORS_ORIGINS: '*',
    CODES_PER_ADDRESS_HOUR: '1000000',
    CODES_PER_DAY: '1000000',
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
    /** Lets every number ask for another code at once. */
    skipResendWait: () => queryOnce(databaseUrl, `UPDATE sent_codes SET sent_at = sent_at - interval '30 seconds'`),
    close: () => app.close().then(() => dropDatabase(databaseUrl)),
  };
}
