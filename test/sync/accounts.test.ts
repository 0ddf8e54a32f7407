import { afterAll, beforeAll, expect, test } from 'vitest';
import { userKey } from '../../mobile/src/lib/store/keys';
import { startTestServer, type TestServer } from '../support/test-server';
import { calculation, saved, sized } from './support/records';
import { losingReplies, noSignal } from './support/stray-server';
import { TestPhone } from './support/test-phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const WORK = ['Queued = 50', 'Synced = 60'];

/** A phone with a synced material, a synced calculation with an unsent edit, an unsent calculation and a draft. */
async function busyPhone() {
  const phone = new TestPhone(server);
  const account = await phone.signIn();
  const { calculations, materials } = phone.store;
  const synced = await saved(calculations.create(calculation('Synced')));
  await saved(materials.create({ designation: 'Lot 7', density: 8.4 }));
  await phone.store.sync();
  await saved(calculations.update(synced, sized('60')));
  await saved(calculations.create(calculation('Queued')));
  phone.storage.entries.set(userKey(account.user.id, 'draft:section'), 'half typed');
  return { phone, account };
}

test('an expired token leads to sign-in and keeps the queue and the unit', async () => {
  const { phone, account } = await busyPhone();
  await phone.session.setDefaultUnit('inch');
  await account.post('/auth/logout');
  await phone.store.sync();
  await phone.restart();
  expect(phone.state).toEqual({
    status: 'signed-out',
    lastPhone: account.user.phone,
    notice: expect.stringContaining('Sign in again'),
  });

  const again = await phone.signIn(account.user.phone);
  expect(await again.lines()).toEqual(WORK);
  expect((await again.get('/me')).body.defaultUnit).toBe('inch');
});

test('a second user on the same phone neither sees, sends nor erases the first one’s work', async () => {
  const { phone, account } = await busyPhone();
  await phone.session.setDefaultUnit('inch');
  await account.post('/auth/logout');
  await phone.store.sync();

  const second = await phone.signIn();
  expect([phone.lines, phone.store.materials.all(), await phone.store.readRest(), await second.lines()].flat()).toEqual(
    [],
  );
  expect(phone.store.status.getState()).toMatchObject({ unsent: 0, earlierAccounts: [] });
  expect(phone.state.user?.defaultUnit).toBe('mm');
  await phone.session.signOut();

  expect(await (await phone.signIn(account.user.phone)).lines()).toEqual(WORK);
});

test('sign-out ends the token and clears the phone, even with a request on its way', async () => {
  const { phone, account } = await busyPhone();
  const syncing = phone.store.sync();
  await new Promise(setImmediate);
  await phone.session.signOut();
  await syncing;
  expect(phone.storage.dump()).toBe('');
  expect(phone.state).toEqual({ status: 'signed-out' });
  await expect.poll(async () => (await account.get('/me')).status, { timeout: 60_000 }).toBe(401);
});

test('a sign-out that is cut short is finished at the next start', async () => {
  const { phone } = await busyPhone();
  let writes = 0;
  phone.storage.beforeWrite = () => expect(++writes).not.toBe(3);
  await expect(phone.session.signOut()).rejects.toThrow();
  await phone.restart();
  expect(phone.storage.dump()).toBe('');
});

test('the default unit follows the account to another phone', async () => {
  const [one, other] = [new TestPhone(server), new TestPhone(server)];
  await other.signIn((await one.signIn()).user.phone);
  await one.session.setDefaultUnit('inch');
  await one.restart();
  expect(one.state.user?.defaultUnit).toBe('inch');
  for (const phone of [one, other]) await phone.store.sync();
  expect(other.state.user?.defaultUnit).toBe('inch');
  await other.session.setDefaultUnit('mm');
  for (const phone of [other, one]) await phone.store.sync();
  expect(one.state.user?.defaultUnit).toBe('mm');
});

test('deleting the account clears the phone only once the server has', async () => {
  const { phone, account } = await busyPhone();
  phone.detour = await noSignal();
  expect(await phone.session.deleteAccount()).toMatchObject({ message: expect.stringContaining('Could not reach') });
  expect(phone.lines).toEqual(WORK);

  phone.detour = undefined;
  await phone.session.deleteAccount();
  expect(phone.state).toEqual({ status: 'signed-out', notice: 'Your account and its data have been deleted.' });
  expect(phone.storage.dump()).toBe('');
  expect(await server.sql('SELECT id FROM users WHERE id = $1', [account.user.id])).toEqual([]);
});

test('a deletion whose reply is lost clears the phone when the token proves dead', async () => {
  const { phone } = await busyPhone();
  phone.detour = await losingReplies(server.url);
  await phone.session.deleteAccount();
  phone.detour = undefined;
  await phone.store.sync();
  await expect.poll(() => phone.storage.dump()).toBe('');
  expect(phone.state.notice).toContain('erased from this phone');
});

async function afterDeletionElsewhere() {
  const { phone, account } = await busyPhone();
  const other = new TestPhone(server);
  await other.signIn(account.user.phone);
  await other.session.deleteAccount();
  await phone.store.sync();
  expect(phone.state).toMatchObject({ status: 'signed-out', notice: expect.stringContaining('Sign in again') });

  const renewed = await phone.signIn(account.user.phone);
  expect(phone.store.status.getState().earlierAccounts).toEqual([account.user.id]);
  expect([...phone.lines, ...(await renewed.lines())]).toEqual([]);
  return { phone, renewed, oldId: account.user.id };
}

test('after the account is deleted from the other phone, its work can be moved into the new one', async () => {
  const { phone, renewed, oldId } = await afterDeletionElsewhere();
  // The app is killed one write later at each try, and syncs what it has in between.
  for (let allowed = 0; phone.store.status.getState().earlierAccounts.length > 0; allowed++) {
    let writes = 0;
    phone.storage.beforeWrite = () => expect(writes++).toBeLessThan(allowed);
    await phone.store.settleEarlierWork('move').catch(() => {});
    phone.storage.beforeWrite = () => {};
    await phone.restart();
    await phone.store.sync();
  }
  expect(await renewed.lines()).toEqual(WORK);
  expect((await renewed.get('/materials')).body.items).toMatchObject([{ designation: 'Lot 7' }]);
  expect(await phone.store.readRest()).toEqual([['draft:section', 'half typed']]);
  expect(phone.storage.dump()).not.toContain(oldId);
});

test('or it can be erased', async () => {
  const { phone, renewed, oldId } = await afterDeletionElsewhere();
  await phone.store.settleEarlierWork('erase');
  await phone.store.sync();
  expect(await renewed.lines()).toEqual([]);
  expect(phone.storage.dump()).not.toContain(oldId);
});
