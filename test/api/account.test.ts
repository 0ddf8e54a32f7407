import { randomUUID } from 'node:crypto';
import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { sweep } from '../../backend/src/modules/upkeep/sweep';
import { apiClient, lastCode, signIn } from '../support/api-client';
import { blankImage, DIE_12 } from '../support/samples';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer({ features: ['quote'], reader: 'none' });

/** Every row of every table, the job queue's included. */
async function dump() {
  const tables = await server.sql(`
    SELECT query_to_xml(format('SELECT * FROM %I.%I', schemaname, tablename), false, true, '')::text AS rows
    FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  return tables.map(({ rows }) => rows).join('');
}

async function busyAccount() {
  const account = await signIn(server.url);
  await account.post('/calculations', DIE_12, { 'Idempotency-Key': randomUUID() });
  await account.post('/materials', { designation: 'Shop brass', density: 8.4 });
  const job = await account.upload(await blankImage().png().toBuffer());
  return { ...account, jobId: job.body.id as string };
}

test('every route but three needs a token', async () => {
  const visitor = apiClient(server.url, 'made-up');
  const open = [];
  for (const [path, methods] of Object.entries<object>((await visitor.get('/docs-json')).body.paths)) {
    for (const method of Object.keys(methods)) {
      const { status } = await visitor.send(method.toUpperCase(), path.replace('{id}', randomUUID()));
      if (status !== 401) open.push(path);
    }
  }
  expect(open.sort()).toEqual(['/auth/otp/send', '/auth/otp/verify', '/health']);
});

test('the default unit follows the account, which lists the flags that are on', async () => {
  const account = await signIn(server.url);
  expect((await account.put('/me', { defaultUnit: 'inch', phone: '+15550100000' })).status).toBe(200);
  expect((await account.get('/me')).body).toEqual({ ...account.user, defaultUnit: 'inch', features: ['quote'] });
  expect((await account.put('/me', { defaultUnit: 'cubit' })).status).toBe(400);
});

test('signing out ends that token alone', async () => {
  const first = await signIn(server.url);
  await server.skipResendWait();
  const second = await signIn(server.url, first.user.phone);
  const asAxiosSendsIt = { 'Content-Type': 'application/x-www-form-urlencoded' };
  expect((await first.send('POST', '/auth/logout', undefined, asAxiosSendsIt)).status).toBe(204);
  expect((await first.get('/me')).status).toBe(401);
  expect((await second.get('/me')).status).toBe(200);
});

test('a token ends after 180 days unused, and each use starts them again', async () => {
  const account = await signIn(server.url);
  const statusAfter = async (days: number) => {
    await server.sql(`UPDATE tokens SET used_at = used_at - $1 * interval '1 day'`, [days]);
    return (await account.get('/me')).status;
  };
  expect([await statusAfter(179), await statusAfter(179), await statusAfter(181)]).toEqual([200, 200, 401]);
});

test('the database holds no token or code, and nothing of a deleted account', async () => {
  const [leaving, staying] = [await busyAccount(), await busyAccount()];
  const number = leaving.user.phone.slice('+91'.length);
  const before = await dump();
  for (const held of [leaving.user.id, number, '<state>created</state>']) expect(before).toContain(held);
  expect(before).not.toContain(leaving.token);
  expect(before).not.toContain(`>${await lastCode(server.url, leaving.user.phone)}<`);

  expect((await leaving.delete('/me')).status).toBe(204);
  const after = await dump();
  for (const gone of [leaving.user.id, number]) expect(after).not.toContain(gone);
  expect((await leaving.get('/me')).status).toBe(401);
  expect((await staying.get('/calculations')).body.items).toHaveLength(1);
});

test('the sweep ends abandoned jobs, and removes what has expired and nothing else', async () => {
  await server.sql('TRUNCATE users, sent_codes, guess_counts CASCADE');
  const account = await busyAccount();
  await (await signIn(server.url)).delete('/me');
  const clocks = { analyses: 'created_at', sent_codes: 'sent_at', guess_counts: 'touched_at', tokens: 'used_at' };
  async function rowsAfter(interval: string) {
    for (const [table, clock] of Object.entries(clocks))
      await server.sql(`UPDATE ${table} SET ${clock} = now() - $1::interval`, [interval]);
    await sweep(server.app.get(DataSource).manager);
    const counts = [...Object.keys(clocks), 'receipts'].map(
      (table) => `(SELECT count(*)::int FROM ${table}) AS ${table}`,
    );
    return (await server.sql(`SELECT ${counts.join()}, (SELECT count(image)::int FROM analyses) AS images`))[0];
  }

  expect(await rowsAfter('1 minute')).toMatchObject({ images: 1 });
  expect(await rowsAfter('23 hours')).toEqual({
    analyses: 1,
    images: 0,
    sent_codes: 2,
    guess_counts: 2,
    tokens: 1,
    receipts: 1,
  });
  expect((await account.endedJob(account.jobId)).status).toBe('failed');
  expect(await rowsAfter('25 hours')).toMatchObject({ analyses: 0, sent_codes: 0, guess_counts: 1, tokens: 1 });
  expect(await rowsAfter('181 days')).toMatchObject({ tokens: 0, receipts: 1 });
});

test('the migrations build the schema that the entities describe', async () => {
  const { upQueries } = await server.app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
