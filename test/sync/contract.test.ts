import { randomUUID } from 'node:crypto';
import { LIMITS } from '@billetwise/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MemoryStore } from '../../dev/memory-store';
import { createApi } from '../../mobile/src/lib/api';
import { httpRemote } from '../../mobile/src/lib/store';
import { fingerprint, type ListName } from '../../mobile/src/lib/store/lists';
import type { ServerRecord } from '../../mobile/src/lib/store/remote';
import { signIn } from '../support/api-client';
import { startTestServer, type TestServer } from '../support/test-server';
import { allOn, calculation, dataOf, sized } from './support/records';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const memory = new MemoryStore();
const STORES = {
  'the in-memory store': async () => memory.of(randomUUID()),
  'the real API': async () => httpRemote(createApi({ baseUrl: server.url, token: (await signIn(server.url)).token })),
};

const SAMPLES = [
  { list: 'calculations', fields: calculation('Die 12'), edit: sized('60'), bad: { name: ' ' } },
  {
    list: 'materials',
    fields: {
      designation: 'Lot 7',
      density: 8.4,
      hardness: '90 HV',
      composition: [{ element: 'Cu', min: 57, isRemainder: false }],
    },
    edit: { density: 8.5, hardness: null },
    bad: { density: 8500 },
  },
] as const;

const write = (list: ListName, id: string = randomUUID(), baseRevision?: number) => ({
  list,
  id,
  key: randomUUID(),
  baseRevision,
});

describe.each(Object.entries(STORES))('%s', (_, newUser) => {
  describe.each(SAMPLES)('$list', ({ list, fields, edit, bad }) => {
    async function withOne() {
      const store = await newUser();
      const first = write(list);
      return { store, first, id: first.id, record: dataOf(await store.create(first, fields)) as ServerRecord };
    }

    test('keeps content as it was sent, and changes only the fields given', async () => {
      const { store, id, record } = await withOne();
      expect(record).toMatchObject({ ...fields, id });
      expect(fingerprint(list, record)).toBe(fingerprint(list, fields));
      const edited = dataOf(await store.update(write(list, id, record.revision), edit));
      expect(edited).toMatchObject({ ...fields, ...edit, createdAt: record.createdAt });
      expect(fingerprint(list, edited)).toBe(fingerprint(list, { ...fields, ...edit }));
      expect(edited.revision).toBeGreaterThan(record.revision);
    });

    test('lists what changed since a cursor, deletions included', async () => {
      const { store, id, record } = await withOne();
      const page = dataOf(await store.changesSince(list, 0));
      expect(page).toEqual({ items: [record], deletedIds: [], cursor: record.revision, hasMore: false });
      expect(dataOf(await store.changesSince(list, page.cursor))).toEqual({ ...page, items: [] });
      expect(await store.remove(write(list, id, record.revision))).toEqual({ ok: true });
      for (const since of [0, page.cursor]) {
        expect(dataOf(await store.changesSince(list, since))).toMatchObject({ items: [], deletedIds: [id] });
      }
    });

    test('answers a stale revision or a used id with 409 and the current record', async () => {
      const { store, id, record } = await withOne();
      const conflict = { status: 409, current: record };
      expect(await store.update(write(list, id, 0), edit)).toMatchObject(conflict);
      expect(await store.remove(write(list, id, 0))).toMatchObject(conflict);
      expect(await store.create(write(list, id), fields)).toMatchObject(conflict);
      await store.remove(write(list, id));
      expect(await store.create(write(list, id), fields)).toMatchObject({ status: 409, current: null });
      expect(await store.update(write(list, id), edit)).toMatchObject({ status: 404 });
    });

    test('answers a repeated key with its record as it now is, whatever the request', async () => {
      const { store, first, id } = await withOne();
      const edited = await store.update(write(list, id), edit);
      expect(await store.create(first, fields)).toEqual(edited);
      expect(await store.update({ ...first, id: randomUUID(), baseRevision: 0 }, bad)).toEqual(edited);
      const removal = write(list, id);
      await store.remove(removal);
      expect(await store.remove(removal)).toEqual({ ok: true });
      expect(await store.create(first, fields)).toMatchObject({ data: { id, deleted: true } });
      expect(await allOn(store, list)).toEqual([]);
    });

    test('leaves no receipt for a change that it refused', async () => {
      const { store, id } = await withOne();
      const change = write(list, id);
      expect(await store.update(change, bad)).toMatchObject({ status: 400 });
      expect(await store.update({ ...change, baseRevision: 0 }, edit)).toMatchObject({ status: 409 });
      expect(await store.update(change, edit)).toMatchObject({ data: edit });
    });

    test('hides one user’s records and receipts from another', async () => {
      const { store, first, id, record } = await withOne();
      const other = await newUser();
      expect(await allOn(other, list)).toEqual([]);
      expect(await other.update(first, edit)).toMatchObject({ status: 404 });
      expect(await other.remove(write(list, id))).toMatchObject({ status: 404 });
      expect(await other.create(first, { ...fields, ...edit })).toMatchObject({ data: { ...edit, id } });
      expect(await allOn(store, list)).toEqual([record]);
    });
  });

  test('a star does not change the date', async () => {
    const store = await newUser();
    const { id, updatedAt } = dataOf(await store.create(write('calculations'), calculation('A'))) as ServerRecord;
    expect(dataOf(await store.update(write('calculations', id), { favourite: true }))).toMatchObject({
      updatedAt,
      favourite: true,
    });
  });

  test('pages a full account, and refuses one record more or too large a one', async () => {
    const store = await newUser();
    const add = () => store.create(write('materials'), { designation: 'Lot', density: 8.4 });
    for (let count = 0; count < LIMITS.materials; count += 20) await Promise.all(Array.from({ length: 20 }, add));
    expect(await add()).toMatchObject({ status: 422, message: expect.stringContaining('1,000') });
    expect(dataOf(await store.changesSince('materials', 0)).hasMore).toBe(true);
    expect(new Set((await allOn(store, 'materials')).map(({ id }) => id)).size).toBe(LIMITS.materials);
    const large = calculation('Large', '1'.repeat(LIMITS.jsonBodyBytes));
    expect(await store.create(write('calculations'), large)).toMatchObject({ status: 413 });
  });
});
