import type { DataSource, EntityManager } from 'typeorm';

/** A transaction that waits for any other of the same name, in any process. */
export function exclusively<Result>(
  database: DataSource,
  name: 'migrations' | 'code caps' | 'grade table',
  work: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (manager) => {
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`billetwise ${name}`]);
    return work(manager);
  });
}
