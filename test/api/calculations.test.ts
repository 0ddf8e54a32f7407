import { beforeEach, expect, test } from 'vitest';
import { signIn, type Account } from '../support/api-client';
import { atOnce } from '../support/many';
import { DIE_12, nested } from '../support/samples';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let me: Account;
beforeEach(async () => void (me = await signIn(server.url)));

async function pageSizes(cursor = 0): Promise<number[]> {
  const { body } = await me.get(`/calculations?since=${cursor}`);
  return [body.items.length, ...(body.hasMore ? await pageSizes(body.cursor) : [])];
}

test('inputs of an unknown tool come back exactly as they were sent, also after an edit', async () => {
  const inputs = {
    z: 0.1 + 0.2,
    a: [1e300, null],
    'it\'s "3½"': '<b>पीतल 🔩</b>\\u0000; DROP TABLE users',
    deep: nested(30),
  };
  const { id } = (await me.post('/calculations', { name: ' Heat 7 ', type: 'die-wear', inputs })).body;
  const { body } = await me.put(`/calculations/${id}`, { results: { kg: 1 } });
  expect(body).toMatchObject({ name: 'Heat 7', materialRef: null, favourite: false });
  expect(JSON.stringify(body.inputs)).toBe(JSON.stringify(inputs));
});

test('a star is a change to sync, and does not change the date', async () => {
  const { id } = (await me.post('/calculations', DIE_12)).body;
  const updatedAt = '2020-01-01T00:00:00.000Z';
  await server.sql('UPDATE calculations SET updated_at = $1', [updatedAt]);
  expect((await me.put(`/calculations/${id}`, { favourite: true })).body).toMatchObject({ updatedAt, revision: 2 });
  expect((await me.put(`/calculations/${id}`, { name: 'Die 13' })).body.updatedAt).not.toBe(updatedAt);
});

test('a page ends at 500 records', async () => {
  await server.sql(
    `INSERT INTO calculations SELECT $1, gen_random_uuid(), n, 2, now(), now(), '{}' FROM generate_series(1, 1000) n`,
    [me.user.id],
  );
  expect(await pageSizes()).toEqual([500, 500]);
  expect((await me.get('/calculations?since=1000')).body).toEqual({
    items: [],
    deletedIds: [],
    cursor: 1000,
    hasMore: false,
  });
});

test('a page of large records ends at about a megabyte', async () => {
  await atOnce(7, () => me.post('/calculations', { ...DIE_12, inputs: { points: '1'.repeat(240_000) } }));
  expect(await pageSizes()).toEqual([5, 2]);
});

const withInputs = (inputs: string) => `{"name": "Die 12", "type": "section", "inputs": ${inputs}}`;

test.each([
  ['a body over 256 KB', withInputs(`{"a": "${'x'.repeat(262_144)}"}`), 413, '256 KB'],
  ['nesting 33 deep', withInputs(JSON.stringify(nested(32))), 400, '32 deep'],
  ['a NUL', withInputs('{"a": "\\u0000"}'), 400, 'NUL'],
  ['a lone surrogate in a key', withInputs('{"\\ud800": 1}'), 400, 'surrogate'],
  ['a number that is infinite', withInputs('{"a": 1e999}'), 400, 'too large'],
  ['a list for inputs', withInputs('[]'), 400, 'inputs: '],
  ['cut-off JSON', withInputs('{'), 400, 'not valid JSON'],
  ['Latin-1', Buffer.from(withInputs('{"a": "3½"}'), 'latin1'), 400, 'UTF-8'],
  ['no body', '', 400, 'body: '],
  ['a long name', JSON.stringify({ ...DIE_12, name: 'x'.repeat(61) }), 400, '60 characters'],
  ['a long type', JSON.stringify({ ...DIE_12, type: 'x'.repeat(31) }), 400, '30 characters'],
])('%s is refused with its cause, and nothing is stored', async (_, text, status, cause) => {
  const answer = await me.send('POST', '/calculations', text, { 'Content-Type': 'application/json' });
  expect(answer).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
  expect((await me.get('/calculations')).body.items).toEqual([]);
});
