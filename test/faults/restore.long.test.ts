import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createApi } from '../../mobile/src/lib/api';
import { httpRemote, RecordStore } from '../../mobile/src/lib/store';
import { newPhone } from '../support/api-client';
import { runScript } from '../support/server-process';
import { skipResendWait } from '../support/test-database';
import { MemoryStorage } from '../sync/support/memory-storage';
import { calculation, lines, saved, sized } from '../sync/support/records';
import { test } from './site';
import { startWriters } from './writers';

test('after a restore from backup, two phones converge and bring back every save that they hold', async ({ site }) => {
  const { cluster } = site;
  const number = newPhone();
  const storages = [new MemoryStorage(), new MemoryStorage()];
  let api = await site.startApi();

  async function openPhone(storage: MemoryStorage) {
    await skipResendWait(cluster.url);
    const { token, user } = await api.signIn(number);
    const store = new RecordStore({
      storage,
      user,
      remote: httpRemote(createApi({ baseUrl: api.url, token })),
      newId: randomUUID,
    });
    await store.load();
    return store;
  }
  async function syncInTurn(...stores: RecordStore[]) {
    for (const store of stores) await store.sync();
  }

  const writers = await startWriters(() => api);
  let [first, second] = [await openPhone(storages[0]), await openPhone(storages[1])];
  await saved(first.calculations.create(calculation('Untouched', '10')));
  const edited = await saved(first.calculations.create(calculation('Edited', '20')));
  await syncInTurn(first, second);
  await cluster.backUp();

  await saved(first.calculations.update(edited, sized('21')));
  await saved(second.calculations.create(calculation('On both', '30')));
  await saved(second.materials.create({ designation: 'Shop brass', density: 8.4 }));
  await syncInTurn(first, second, first);
  await saved(first.calculations.create(calculation('On the first', '40')));
  await first.sync();
  await writers.makeProgress();
  await writers.stop();
  await api.stop();
  await saved(second.calculations.create(calculation('Never sent', '50')));
  for (const store of [first, second]) store.close();

  await cluster.restore();
  expect((await runScript('backend/src/cli/after-restore.ts', { DATABASE_URL: cluster.url })).code).toBe(0);
  api = await site.startApi();
  const laterWriters = await startWriters(() => api);
  const newcomer = await openPhone(new MemoryStorage());
  await newcomer.sync();
  expect(lines(newcomer.calculations.all())).toEqual(['Edited = 20', 'Untouched = 10']);

  [first, second] = [await openPhone(storages[0]), await openPhone(storages[1])];
  await syncInTurn(first, second, first, newcomer);
  await laterWriters.stop();
  const restored = lines(newcomer.calculations.all());
  for (const diameter of [10, 21, 30, 40, 50])
    expect(restored).toContainEqual(expect.stringContaining(`= ${diameter}`));
  for (const store of [first, second, newcomer]) {
    expect(lines(store.calculations.all())).toEqual(restored);
    expect(store.materials.all()).toMatchObject([{ designation: 'Shop brass' }]);
    expect(store.status.getState().unsent).toBe(0);
    store.close();
  }
});
