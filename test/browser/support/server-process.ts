import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../../..');

/** The real server on a database of its own, in another process. Its addresses stay in the environment until it is stopped. */
export async function forkServer(options: { webDir?: string; reader?: string }) {
  const server = fork(join(__dirname, 'serve.ts'), [JSON.stringify(options)], {
    cwd: ROOT,
    execArgv: ['-r', '@swc-node/register'],
  });
  const stopped = once(server, 'exit');
  const [started] = await Promise.race([once(server, 'message'), stopped]);
  if (!started?.url) throw new Error('The test server did not start.');
  const addresses = { TEST_APP_URL: started.url, TEST_API_URL: started.url, TEST_DATABASE_URL: started.databaseUrl };
  Object.assign(process.env, addresses);

  return async () => {
    for (const name of Object.keys(addresses)) delete process.env[name];
    server.disconnect();
    await stopped;
  };
}
