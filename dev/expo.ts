import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';

const MOBILE = join(__dirname, '../mobile');

/** The app is told only the API's port. It takes the host from wherever it was loaded, so a phone needs no setting. */
export function startExpo(appPort: number, apiPort: number): ChildProcess {
  const cli = require.resolve('expo/bin/cli', { paths: [MOBILE] });
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(appPort)], {
    cwd: MOBILE,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      // Offline and headless, Expo needs no account and downloads nothing.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Otherwise Metro builds a whole graph for each screen that is imported lazily.
      EXPO_NO_METRO_LAZY: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
  process.once('exit', () => expo.kill());
  return expo;
}
