import { randomUUID } from 'node:crypto';
import { calculationSchema, LIMITS, materialSchema } from '@billetwise/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { signIn, type Account } from '../support/api-client';
import { atOnce, tally } from '../support/many';
import { DIE_12 } from '../support/samples';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
const newKey = () => ({ 'Idempotency-Key': randomUUID() });

describe.each([
  { list: 'calculations', schema: calculationSchema, fields: DIE_12, edit: { name: 'Die 13' } },
  {
    list: 'materials',
    schema: materialSchema,
    fields: { designation: 'Shop brass', density: 8.4, note: 'Old' },
    edit: { note: null },
  },
] as const)('/$list', ({ list, schema, fields, edit }) => {
  const all = `/${list}`;
  const id = randomUUID();
  const one = `${all}/${id}`;
  let me: Account;

  beforeEach(async () => {
    me = await signIn(server.url);
    const { status, body } = await me.post(all, { ...fields, id });
    expect(status).toBe(201);
    expect(schema.parse(body)).toMatchObject({ ...fields, id, ownerId: me.user.id, revision: 1 });
  });

  test('a client needs no id, key or revision', async () => {
    const made = `${all}/${(await me.post(all, fields)).body.id}`;
    expect(await me.put(made, edit)).toMatchObject({ status: 200, body: { ...fields, ...edit, revision: 3 } });
    expect((await me.get(made)).body).toMatchObject({ ...fields, ...edit });
    expect((await me.delete(made)).status).toBe(204);
  });

  test('an id that the owner has or had is a conflict', async () => {
    expect(await me.post(all, { ...fields, ...edit, id })).toMatchObject({ status: 409, body: { current: fields } });
    await me.delete(one);
    expect(await me.post(all, { ...fields, id })).toMatchObject({ status: 409, body: { current: null } });
  });

  test('of changes on one revision, only the first applies', async () => {
    expect(tally(await atOnce(8, () => me.put(one, { ...edit, baseRevision: 1 })))).toEqual({ 200: 1, 409: 7 });
    for (const stale of [0, 1]) {
      expect(await me.delete(`${one}?baseRevision=${stale}`)).toMatchObject({
        status: 409,
        body: { current: { revision: 2 } },
      });
    }
    expect(tally(await atOnce(8, () => me.delete(`${one}?baseRevision=2`)))).toEqual({ 204: 1, 404: 7 });
    expect(await server.sql(`SELECT ${list}_held AS held FROM users WHERE id = $1`, [me.user.id])).toEqual([
      { held: 0 },
    ]);
  });

  test('another user’s id is answered as an unknown, deleted or malformed one', async () => {
    const other = await signIn(server.url);
    const deleted = (await other.post(all, fields)).body.id;
    await other.delete(`${all}/${deleted}`);
    const answers = new Set<string>();
    for (const path of [id, randomUUID(), deleted, 'x', 'x'.repeat(500)].map((asked) => `${all}/${asked}`)) {
      for (const { status, body } of [await other.get(path), await other.put(path, edit), await other.delete(path)]) {
        answers.add(`${status} ${JSON.stringify(body)}`);
      }
    }
    expect([...answers]).toEqual([expect.stringMatching(/^404 /)]);
    expect((await other.get(all)).body.items).toEqual([]);

    expect((await other.post(all, { ...fields, ...edit, id, ownerId: me.user.id })).status).toBe(201);
    expect((await me.get(all)).body.items).toMatchObject([{ ...fields, revision: 1 }]);
  });

  test('a key applies once, however many requests race with it', async () => {
    const [createKey, editKey, deleteKey] = [newKey(), newKey(), newKey()];
    expect(tally(await atOnce(8, () => me.post(all, fields, createKey)))).toEqual({ 201: 8 });
    expect(tally(await atOnce(8, () => me.put(one, edit, editKey)))).toEqual({ 200: 8 });
    expect(tally(await atOnce(8, () => me.delete(one, deleteKey)))).toEqual({ 204: 8 });
    expect((await me.get(all)).body).toMatchObject({ items: [{ revision: 2 }], deletedIds: [id], cursor: 4 });
  });

  test('a repeat, whatever its body, gives its record as it now is', async () => {
    const key = newKey();
    await me.put(one, {}, key);
    const now = (await me.put(one, edit)).body;
    expect((await me.post(all, { ...fields, id: randomUUID() }, key)).body).toEqual(now);
    expect((await me.put(one, 'nonsense', key)).body).toEqual(now);
    await me.delete(one);
    expect((await me.put(one, edit, key)).body).toEqual({ id, revision: 4, deleted: true });
  });

  test('a refused change leaves no receipt, so its key can make the copy', async () => {
    const [key, copyId] = [newKey(), randomUUID()];
    expect((await me.put(one, { ...edit, baseRevision: 0 }, key)).status).toBe(409);
    expect((await me.post(all, { ...fields, id: copyId }, key)).body.id).toBe(copyId);
  });

  test('a cursor misses nothing that is written while it is followed', async () => {
    let writing = true;
    const writes = atOnce(60, () => me.post(all, fields)).finally(() => (writing = false));
    const seen: string[] = [];
    for (let cursor = 1, last = false; !last;) {
      last = !writing;
      const { body } = await me.get(`${all}?since=${cursor}`);
      seen.push(...body.items.map((item: { id: string }) => item.id));
      cursor = body.cursor;
    }
    expect(seen.sort()).toEqual((await writes).map(({ body }) => body.id).sort());
  });

  test('a full account refuses more, until one is deleted', async () => {
    await server.sql(`UPDATE users SET ${list}_held = $2 WHERE id = $1`, [me.user.id, LIMITS[list] - 2]);
    expect(tally(await atOnce(6, () => me.post(all, fields)))).toEqual({ 201: 2, 422: 4 });
    expect((await me.post(all, fields)).body.message).toMatch(new RegExp(`at most \\d,000 ${list}`));
    expect((await me.put(one, edit)).status).toBe(200);
    await me.delete(one);
    expect((await me.post(all, fields)).status).toBe(201);
  });
});
