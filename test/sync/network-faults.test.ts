import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { calculation, saved, sized } from './support/records';
import { losingReplies, noSignal, strayServer } from './support/stray-server';
import { TestPhone } from './support/test-phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => void vi.useRealTimers());

const page = (status: number) => () =>
  strayServer((_, response) => response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>'));

test.each([
  ['no signal', noSignal, 'Check your connection'],
  ['a Wi-Fi login page that answers 200 with HTML', page(200), 'If this Wi-Fi has a login page, sign in to it first'],
  [
    'a portal that answers 200 with JSON of its own',
    () => strayServer((_, response) => response.end('{"ok":true}')),
    'login page',
  ],
  ['a proxy that answers 401', page(401), 'Could not reach the server'],
  ['a proxy that answers 404', page(404), 'Could not reach the server'],
  [
    'a request that hangs',
    async () => ({ ...(await strayServer(() => {})), timeoutMs: 50 }),
    'Could not reach the server',
  ],
  ['replies that are lost', () => losingReplies(server.url), 'Could not reach the server'],
])('with %s, changes stay pending across a restart and then sync once', async (_, fault, message) => {
  const phone = new TestPhone(server);
  const account = await phone.signIn();
  const { calculations } = phone.store;
  const [old, edited] = [
    await saved(calculations.create(calculation('Old'))),
    await saved(calculations.create(calculation('Edited'))),
  ];
  await phone.store.sync();

  phone.detour = await fault();
  await saved(calculations.remove(old));
  await saved(calculations.update(edited, sized('60')));
  await saved(calculations.create(calculation('New')));
  await phone.store.sync();
  await phone.restart();
  await phone.store.sync();
  expect(phone.state.status).toBe('signed-in');
  expect(phone.report).toMatchObject({
    state: 'offline',
    title: '3 changes pending',
    text: expect.stringContaining(message),
  });
  expect(phone.store.calculations.all()).toMatchObject([
    { name: 'New', sync: 'pending' },
    { name: 'Edited', sync: 'pending' },
  ]);

  phone.detour = undefined;
  await phone.store.sync();
  expect(await account.lines()).toEqual(['Edited = 60', 'New = 50']);
  expect(phone.report.title).toBe('Synced');
  expect(phone.toasts).toEqual(['All changes synced']);
});

test.each([1, -1])('a clock that is %i year off decides no conflict, order or date', async (years) => {
  const [wrong, right] = [new TestPhone(server), new TestPhone(server)];
  const account = await wrong.signIn();
  const { id } = await saved(wrong.store.calculations.create(calculation('Die 12')));
  await saved(wrong.store.calculations.create(calculation('Other')));
  await wrong.store.sync();
  await right.signIn(account.user.phone);

  // The server shares this process, but takes its dates from PostgreSQL.
  const now = Date.now();
  vi.useFakeTimers({ toFake: ['Date'], now: now + years * 365 * 86_400_000 });
  await wrong.restart();
  await saved(wrong.store.calculations.update(wrong.store.calculations.open(id)!, sized('60')));
  expect(wrong.store.calculations.all()[0].name).toBe('Die 12');
  await wrong.store.sync();
  vi.useRealTimers();
  expect(Math.abs(Date.parse(wrong.store.calculations.get(id)!.updatedAt) - now)).toBeLessThan(86_400_000);

  await right.store.sync();
  await saved(right.store.calculations.update(right.store.calculations.open(id)!, sized('70')));
  await right.store.sync();
  await wrong.store.sync();
  for (const lines of [wrong.lines, right.lines, await account.lines()])
    expect(lines).toEqual(['Die 12 = 70', 'Other = 50']);
});
