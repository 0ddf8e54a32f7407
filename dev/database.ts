import { existsSync } from 'node:fs';
import { databaseSettingsSchema, readSettings, unreachableDatabase } from '@billetwise/backend';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const NO_SUCH_DATABASE = '3D000';
const CONNECT_TIMEOUT_MS = 10_000;
/** Where Linux packages and Homebrew put the socket. It needs no password, where TCP often does. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** DATABASE_URL, or else `billetwise_dev` on this machine as the present user. */
export function devDatabaseUrl(): string {
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const local = `postgres://localhost:5432/billetwise_dev${socket ? `?host=${socket}` : ''}`;
  return readSettings(databaseSettingsSchema, { DATABASE_URL: process.env.DATABASE_URL || local }).DATABASE_URL;
}

export function siblingDatabaseUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

export async function queryOnce<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  const { rows } = await client.query<Row>(sql, values).finally(() => client.end());
  return rows;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = escapeIdentifier(decodeURI(new URL(url).pathname.slice(1)));
  await queryOnce(url, 'SELECT')
    .catch((error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      return queryOnce(
        siblingDatabaseUrl(url, 'postgres'),
        `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    })
    .catch((error: Error) => Promise.reject(unreachableDatabase(url, error)));
}
