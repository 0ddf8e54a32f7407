import type { Environment } from '@billetwise/backend';
import { queryOnce } from '../../dev/database';
import { startMockGateway } from './mock-gateway';
import { startProductionServer } from './server-process';
import { createDatabase, dropDatabase } from './test-database';

export type Plant = Awaited<ReturnType<typeof startPlant>>;

/** A whole installation: the production server in its own process, with its own database and SMS gateway. */
export async function startPlant(settings?: Environment) {
  const [databaseUrl, gateway] = await Promise.all([createDatabase(), startMockGateway()]);
  async function clear() {
    gateway.close();
    await dropDatabase(databaseUrl);
  }
  const server = await startProductionServer(databaseUrl, gateway, settings).catch((error) =>
    clear().then(() => Promise.reject(error)),
  );
  return {
    databaseUrl,
    gateway,
    server,
    sql: (text: string, values?: unknown[]) => queryOnce(databaseUrl, text, values),
    close: () => server.stop().then(clear),
  };
}
