import { test as base } from 'vitest';
import { startMockGateway } from '../support/mock-gateway';
import { startProductionServer, startReaderProcess, type ServerProcess } from '../support/server-process';
import { startCluster } from './cluster';

async function startSite() {
  const [cluster, gateway] = await Promise.all([startCluster(), startMockGateway()]);
  const processes: ServerProcess[] = [];
  const track = <Started extends ServerProcess>(started: Started) => (processes.push(started), started);
  return {
    cluster,
    startApi: () => startProductionServer(cluster.url, gateway, { RUN_READER: 'false' }).then(track),
    startReader: () => startReaderProcess(cluster.url).then(track),
    async close() {
      await Promise.all(processes.map((started) => started.stop('SIGKILL')));
      gateway.close();
      await cluster.close();
    },
  };
}

/** Each test gets a PostgreSQL cluster, and starts the production processes that it needs on it. */
export const test = base.extend<{ site: Awaited<ReturnType<typeof startSite>> }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  site: async ({}, use) => {
    const site = await startSite();
    await use(site);
    await site.close();
  },
});
