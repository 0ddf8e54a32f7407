// A process of its own, as neither Playwright nor Jest compiles the decorator metadata that the server needs.
import { startTestServer } from '../../support/test-server';

void startTestServer(JSON.parse(process.argv[2])).then((server) => {
  process.send?.({ url: server.url, databaseUrl: server.databaseUrl });
  const stop = () => void server.close().finally(() => process.exit());
  process.once('disconnect', stop).once('SIGINT', stop);
});
