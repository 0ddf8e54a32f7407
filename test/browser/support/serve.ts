// A process of its own, as Playwright's compiler does not emit the decorator metadata that the server needs.
import { startTestServer } from '../../support/test-server';

void startTestServer({ webDir: process.argv[2], features: ['charge-mix', 'quote'], reader: 'real' }).then((server) => {
  process.send?.({ url: server.url, databaseUrl: server.databaseUrl });
  const stop = () => void server.close().finally(() => process.exit());
  process.once('disconnect', stop).once('SIGINT', stop);
});
