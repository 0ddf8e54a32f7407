import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { createDatabaseIfMissing, queryOnce } from '../../dev/database';
import { run } from '../support/server-process';
import { dropDatabase } from '../support/test-database';

const NOBODY = 65_534;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** A PostgreSQL server of the test's own, reached by a socket in its own folder. */
export async function startCluster() {
  const programs = process.env.PG_BIN ?? (await run('pg_config', ['--bindir'])).stdout.trim();
  const folder = await mkdtemp(join(tmpdir(), 'billetwise-'));
  const [data, backup] = [join(folder, 'data'), join(folder, 'backup')];
  const url = `postgres://billetwise@localhost:5432/billetwise?host=${folder}`;
  // PostgreSQL will not run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) await chown(folder, NOBODY, NOBODY);
  await run(join(programs, 'initdb'), ['-D', data, '-U', 'billetwise', '-A', 'trust', '--no-sync'], {
    ...owner,
    cwd: folder,
  });

  let postmaster: ChildProcess | undefined;
  // A start is refused until the last process of a killed server has let go of its shared memory.
  const start = () =>
    vi.waitFor(() => {
      postmaster ??= spawn(join(programs, 'postgres'), ['-D', data, '-k', folder, '-p', '5432', '-h', ''], {
        ...owner,
        cwd: folder,
        stdio: 'ignore',
      }).once('exit', () => (postmaster = undefined));
      return createDatabaseIfMissing(url);
    }, 120_000);

  async function stop(signal: NodeJS.Signals) {
    if (postmaster?.kill(signal)) await once(postmaster, 'exit');
  }

  await start();
  return {
    url,
    start,
    /** kill -9 of the postmaster and all its children, none of which gets to write anything more. */
    async kill() {
      const children = await queryOnce<{ pid: number }>(
        url,
        'SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()',
      );
      const stopped = stop('SIGKILL');
      await Promise.allSettled(children.map(async ({ pid }) => process.kill(pid, 'SIGKILL')));
      await stopped;
    },
    backUp: () => run(join(programs, 'pg_dump'), ['--format=custom', '--file', backup, url]),
    async restore() {
      await dropDatabase(url);
      await createDatabaseIfMissing(url);
      await run(join(programs, 'pg_restore'), ['--single-transaction', '--dbname', url, backup]);
    },
    close: () => stop('SIGQUIT').then(() => rm(folder, { recursive: true })),
  };
}
