import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { forkServer, ROOT } from './server-process';

let built = false;

/**
 * Builds the browser app and serves it with the real server and reader. Returns the way to stop it.
 * With TEST_APP_URL, TEST_API_URL and TEST_DATABASE_URL set, it uses an app that is already running.
 */
export default async function serveApp() {
  if (process.env.TEST_APP_URL) return async () => {};
  if (!built) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_API_PORT: '' };
    execSync('npm run build:web', { cwd: ROOT, env, stdio: ['ignore', 'ignore', 'inherit'] });
    built = true;
  }
  return forkServer({ webDir: join(ROOT, 'mobile/dist/web'), reader: 'real' });
}
