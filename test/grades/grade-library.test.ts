import { expect, test, vi } from 'vitest';
import type { Api } from '../../mobile/src/lib/api';
import { GradeLibrary } from '../../mobile/src/lib/grades/grade-library';
import { MemoryStorage } from '../sync/support/memory-storage';
import { GRADES, manyGrades } from './table';

const serving = (data: unknown) => ({ request: vi.fn().mockResolvedValue({ ok: true, data }) }) satisfies Api;
const OFFLINE: Api = { request: async () => ({ ok: false, kind: 'unreachable', message: '' }) };

async function start(storage: MemoryStorage, api: Api, onUnstored = () => {}) {
  const library = new GradeLibrary(storage, onUnstored);
  await library.refresh(api);
  return library.state.getState();
}

test('with no copy and no server, the grades are unavailable', async () => {
  expect(await start(new MemoryStorage(), OFFLINE)).toEqual({ status: 'unavailable', grades: [] });
});

test('a large table is kept in rows that Android can read, and a newer one replaces it whole', async () => {
  const storage = new MemoryStorage();
  await start(storage, serving({ version: 'large', items: manyGrades(10_000) }));
  expect(Math.max(...[...storage.entries.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(500_000);

  const unchanged = serving(undefined);
  expect((await start(storage, unchanged)).grades).toHaveLength(10_000);
  expect(unchanged.request).toHaveBeenCalledWith(expect.objectContaining({ query: { since: 'large' } }));

  await start(storage, serving({ version: 'small', items: GRADES }));
  expect((await start(storage, OFFLINE)).grades).toEqual(GRADES);
  expect((await storage.getAllKeys()).join()).not.toContain('large');
});

test('a table that does not fit is used, reported, and leaves the stored one whole', async () => {
  const storage = new MemoryStorage();
  await start(storage, serving({ version: 'old', items: GRADES.slice(0, 10) }));
  const before = storage.dump();
  storage.capacity = 200_000;
  const onUnstored = vi.fn();
  expect((await start(storage, serving({ version: 'new', items: GRADES }), onUnstored)).grades).toHaveLength(294);
  expect(onUnstored).toHaveBeenCalledOnce();
  expect(storage.dump()).toBe(before);
});
