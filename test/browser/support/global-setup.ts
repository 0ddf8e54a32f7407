import { execSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ROOT = join(__dirname, '../../..');
let built = false;

/**
 * Builds the browser app and serves it with the real server, on a database of its own. Returns the way to stop it.
 * With TEST_APP_URL, TEST_API_URL and TEST_DATABASE_URL set, it uses an app that is already running.
 */
export default async function serveApp() {
  if (process.env.TEST_APP_URL) return async () => {};
  if (!built) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_API_PORT: '' };
    execSync('npm run build:web', { cwd: ROOT, env, stdio: ['ignore', 'ignore', 'inherit'] });
    built = true;
  }

  const server = fork(join(__dirname, 'serve.ts'), [join(ROOT, 'mobile/dist/web')], {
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
