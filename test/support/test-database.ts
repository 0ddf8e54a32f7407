import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, devDatabaseUrl, queryOnce, siblingDatabaseUrl } from '../../dev/database';

/** The address of a database that does not exist yet, on the server that development uses. */
export function newDatabaseUrl() {
  return siblingDatabaseUrl(devDatabaseUrl(), `billetwise_test_${randomBytes(6).toString('hex')}`);
}

export async function createDatabase() {
  const url = newDatabaseUrl();
  await createDatabaseIfMissing(url);
  return url;
}

export async function dropDatabase(url: string) {
  const name = new URL(url).pathname.slice(1);
  await queryOnce(siblingDatabaseUrl(url, 'postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Lets every number ask for another code at once. */
export function skipResendWait(url: string) {
  return queryOnce(url, `UPDATE sent_codes SET sent_at = sent_at - interval '30 seconds'`);
}
