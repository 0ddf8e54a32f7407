import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Environment } from '@billetwise/backend';
import { signIn } from './api-client';
import type { MockGateway } from './mock-gateway';
import { RUN_TYPESCRIPT, TEST_SETTINGS } from './test-settings';

export const run = promisify(execFile);

/** Runs a TypeScript program to its end, with no settings but those given. */
export function runScript(script: string, env: Environment, ...args: string[]) {
  return run(process.execPath, [...RUN_TYPESCRIPT, script, ...args], { env }).then(
    (output) => ({ code: 0, ...output }),
    (failure: { code: number; stdout: string; stderr: string }) => failure,
  );
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** Starts a TypeScript program that logs in JSON, and waits for its "ready". */
export async function startProcess(script: string, env: Environment) {
  const child = spawn(process.execPath, [...RUN_TYPESCRIPT, script], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const log = createInterface(child.stdout);

  function logged(message: string) {
    return new Promise<Record<string, string>>((resolve, reject) => {
      void exited.then(() => reject(new Error(`${script} ended before it logged "${message}"`)));
      log.on('line', function look(line) {
        if (!line.includes(`"msg":"${message}"`)) return;
        log.off('line', look);
        resolve(JSON.parse(line));
      });
    });
  }

  const { port } = await logged('ready');
  return {
    url: `http://127.0.0.1:${port}`,
    log,
    logged,
    residentMb: async () => Number((await run('ps', ['-o', 'rss=', '-p', String(child.pid)])).stdout) / 1024,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** The production entry point in a process of its own. */
export async function startProductionServer(databaseUrl: string, gateway: MockGateway, settings?: Environment) {
  const server = await startProcess('backend/src/main.ts', {
    ...TEST_SETTINGS,
    ...gateway.settings,
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: 'the secret of a server under test',
    ...settings,
  });
  return { ...server, signIn: (phone?: string) => signIn(server.url, phone, gateway.codeFor) };
}

export function startReaderProcess(databaseUrl: string) {
  return startProcess('backend/src/worker/main.ts', { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: '2' });
}
