import { expect, vi } from 'vitest';
import { queryOnce } from '../../dev/database';
import type { Account } from '../support/api-client';
import { atOnce } from '../support/many';
import { drawingJpeg } from '../support/samples';
import type { ServerProcess } from '../support/server-process';
import { test } from './site';
import { startWriters } from './writers';

/** Not left for the sweep. On a busy machine a reader may run out of time, which also ends a job. */
const ENDED_BY_A_READER = Array(3).fill(expect.stringMatching(/^done$|more than 30 seconds/));

/** Queues three jobs, and returns when the reader is at work on the first. */
async function busy(reader: ServerProcess, owner: Account) {
  const image = await drawingJpeg();
  const [jobs] = await Promise.all([atOnce(3, () => owner.upload(image)), reader.logged('analysis started')]);
  return () =>
    Promise.all(jobs.map(({ body }) => owner.endedJob(body.id).then(({ status, error }) => error ?? status)));
}

test('kill -9 of the API, five times, loses and doubles no acknowledged save', async ({ site }) => {
  let api = await site.startApi();
  const writers = await startWriters(() => api);
  for (let kills = 0; kills < 5; kills++) {
    await writers.makeProgress();
    await api.stop('SIGKILL');
    api = await site.startApi();
  }
  await writers.expectNoneLostOrDoubled(site.cluster.url);
  expect(writers.counts.repeated).toBeGreaterThan(0);
});

test('after kill -9 of a reader in mid-job, another reads its image', async ({ site }) => {
  const [api, doomed] = await Promise.all([site.startApi(), site.startReader()]);
  const writers = await startWriters(() => api);
  writers.easeOff();
  const endings = await busy(doomed, await api.signIn());
  await doomed.stop('SIGKILL');
  expect(await queryOnce(site.cluster.url, `SELECT id FROM pgboss.job WHERE state = 'active'`)).toHaveLength(1);

  await atOnce(2, site.startReader);
  expect(await endings()).toEqual(ENDED_BY_A_READER);
  await writers.expectNoneLostOrDoubled(site.cluster.url);
});

test('after kill -9 of PostgreSQL, the same processes serve again, with no save lost or doubled', async ({ site }) => {
  const [api, reader] = await Promise.all([site.startApi(), site.startReader()]);
  const writers = await startWriters(() => api);
  const owner = await api.signIn();
  async function outage(meanwhile?: Promise<unknown>) {
    await site.cluster.kill();
    await vi.waitUntil(async () => (await owner.get('/health')).status === 503, 60_000);
    await meanwhile;
    await site.cluster.start();
    await writers.makeProgress();
    expect((await owner.get('/health')).status).toBe(200);
  }

  await writers.makeProgress();
  await outage();
  await outage();
  writers.easeOff();
  const endings = await busy(reader, owner);
  await outage(reader.logged('analysis failed'));
  expect(await endings()).toEqual(ENDED_BY_A_READER);
  await writers.expectNoneLostOrDoubled(site.cluster.url);
});
