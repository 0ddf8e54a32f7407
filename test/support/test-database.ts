import { randomBytes } from 'node:crypto';
import { devDatabaseUrl, queryOnce, siblingDatabaseUrl } from '../../dev/database';

/** The address of a database that does not exist yet, on the server that development uses. */
export function newDatabaseUrl() {
  return siblingDatabaseUrl(devDatabaseUrl(), `billetwise_test_${randomBytes(6).toString('hex')}`);
}

export async function dropDatabase(url: string) {
  const name = new URL(url).pathname.slice(1);
  await queryOnce(siblingDatabaseUrl(url, 'postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
