import { afterAll, beforeAll, expect, test } from 'vitest';
import { exportData } from '../../mobile/src/lib/saved/export-data';
import { userKey } from '../../mobile/src/lib/store/keys';
import { startTestServer, type TestServer } from '../support/test-server';
import { calculation, saved } from './support/records';
import { TestPhone } from './support/test-phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function phoneWith(...names: string[]) {
  const phone = new TestPhone(server);
  const account = await phone.signIn();
  const opened = [];
  for (const name of names) opened.push(await saved(phone.store.calculations.create(calculation(name))));
  return { phone, account, opened, storage: phone.storage };
}

test('full storage refuses a save with the cause, still sends the queue, and lets a delete make room', async () => {
  const { phone, account, opened, storage } = await phoneWith('A', 'B', 'C');
  storage.capacity = storage.dump().length;
  expect(await phone.store.calculations.create(calculation('D'))).toEqual({
    ok: false,
    message: expect.stringContaining('storage is full'),
  });
  expect(phone.lines).toEqual(['A = 50', 'B = 50', 'C = 50']);
  await phone.store.sync();
  expect(await account.lines()).toEqual(phone.lines);

  storage.capacity = storage.dump().length;
  await saved(phone.store.calculations.remove(opened[0]));
  await phone.store.sync();
  await saved(phone.store.calculations.remove(opened[1]));
  await phone.store.sync();
  await saved(phone.store.calculations.create(calculation('D')));
  await phone.store.sync();
  await phone.restart();
  for (const lines of [phone.lines, await account.lines()]) expect(lines).toEqual(['C = 50', 'D = 50']);
});

test('records that do not fit still show, and are stored once there is room', async () => {
  const { phone, account, storage } = await phoneWith();
  for (const name of ['A', 'B']) await account.post('/calculations', calculation(name));
  storage.capacity = storage.dump().length + 500;
  await phone.store.sync();
  expect(phone.lines).toEqual(['A = 50', 'B = 50']);
  expect(phone.report).toMatchObject({ state: 'attention', title: 'Storage full' });

  storage.capacity = Infinity;
  await phone.store.sync();
  await phone.restart();
  expect(phone.lines).toEqual(['A = 50', 'B = 50']);
  expect(phone.report.title).toBe('Synced');
});

test.each(['[1,{"name":"A","inp', 'null', '', '[1,{"name":7}]'])(
  'a record stored as %j hides no other, and is fetched again',
  async (damage) => {
    const { phone, account, opened, storage } = await phoneWith('A', 'B');
    await phone.store.sync();
    storage.entries.set(userKey(account.user.id, `c:${opened[0].id}`), damage);
    await phone.restart();
    expect(phone.lines).toEqual(['B = 50']);
    expect(phone.report.title).toBe('1 item could not be read');
    await phone.store.sync();
    expect(phone.lines).toEqual(['A = 50', 'B = 50']);
    expect(phone.report.title).toBe('Synced');
  },
);

test.each([
  ['damaged', (text: string) => text.slice(0, -9), 'damaged'],
  ['from a newer app', (text: string) => text.replace('[1,', '[2,'), 'Update the app'],
])('a queued change that is %s stays stored, says why, and holds up no other', async (_, spoil, reason) => {
  const { phone, account, opened, storage } = await phoneWith('A', 'B');
  const [key, text] = [...storage.entries].find(([, value]) => value.includes(opened[0].id))!;
  storage.entries.set(key, spoil(text));
  await phone.restart();
  await phone.store.sync();
  expect(await account.lines()).toEqual(['B = 50']);
  const [unreadable] = phone.store.status.getState().unreadable;
  expect(unreadable.reason).toContain(reason);
  expect(Object.values(JSON.parse(await exportData(account.user, phone.store)).onThisPhoneOnly)).toEqual([spoil(text)]);

  await phone.store.discard(unreadable);
  expect(storage.entries.has(key)).toBe(false);
  expect(phone.report.title).toBe('Synced');
});
