import { LIMITS } from '@billetwise/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MemoryStore } from '../../dev/memory-store';
import { UNREACHABLE } from '../../mobile/src/lib/api/client';
import { copyName, describeStatus } from '../../mobile/src/lib/store';
import { allOn, calculation, intercept, lines, saved, sized } from './support/records';
import { storeOn } from './support/store-on';

const newRemote = () => new MemoryStore().of('user');

test.each([
  [calculation('  '), 'Enter a name'],
  [calculation('x'.repeat(61)), 'A name has at most 60 characters'],
  [calculation('Die \ud83d'), 'lone surrogate'],
  [calculation('Die', '5\0'), 'NUL'],
  [calculation('Die', '½'.repeat(LIMITS.jsonBodyBytes / 2)), 'the limit is 256 KB'],
])('what the server would refuse is refused before it is queued: %#', async (fields, message) => {
  const store = await storeOn(newRemote());
  expect(await store.calculations.create(fields)).toEqual({ ok: false, message: expect.stringContaining(message) });
  expect(store.status.getState().unsent).toBe(0);
});

test('a save past the account’s limit is refused at once', async () => {
  const { materials } = await storeOn(newRemote());
  const add = () => materials.create({ designation: 'Lot', density: 8.4 });
  for (let count = 0; count < LIMITS.materials; count++) await saved(add());
  expect(await add()).toEqual({ ok: false, message: expect.stringContaining('at most 1000 materials') });
});

test('the name of a copy stays within the limit and splits no character', () => {
  expect(copyName('🔩'.repeat(60), 'copy')).toBe(`${'🔩'.repeat(53)} (copy)`);
});

async function withRefusal(status: number) {
  const remote = newRemote();
  const refusals = [{ ok: false, kind: 'refused', status, code: 'no', message: 'Not this one.' } as const];
  const store = await storeOn(intercept(remote, async (call) => refusals.pop() ?? call()));
  const refused = await saved(store.calculations.create(calculation('Refused')));
  await saved(store.calculations.update(refused, { name: 'Renamed' }));
  await saved(store.calculations.create(calculation('Next')));
  await store.sync();
  await store.sync();
  expect(lines(await allOn(remote))).toEqual(['Next = 50']);
  expect(store.calculations.get(refused.id)).toMatchObject({ name: 'Renamed', sync: 'refused' });
  expect(describeStatus(store.status.getState()).title).toBe('1 change refused');
  expect(store.toasts).toEqual(['“Refused” could not be synced. Not this one.']);
  return { store, remote };
}

test.each([400, 413, 422])(
  'a change refused with %i holds up only its own record, until it is retried',
  async (status) => {
    const { store, remote } = await withRefusal(status);
    await store.retry(store.status.getState().refused);
    await store.sync();
    expect(lines(await allOn(remote))).toEqual(['Next = 50', 'Renamed = 50']);
  },
);

test('a refused change can be discarded', async () => {
  const { store } = await withRefusal(422);
  await store.discard(store.status.getState().refused[0]);
  await store.sync();
  expect(lines(store.calculations.all())).toEqual(['Next = 50']);
  expect(describeStatus(store.status.getState()).title).toBe('Synced');
});

test('one change sends one write and leaves the other items untouched; a star moves nothing', async () => {
  const calls: string[] = [];
  const store = await storeOn(intercept(newRemote(), (call, method) => (calls.push(method), call())));
  const { calculations } = store;
  for (const name of ['A', 'B', 'C']) await saved(calculations.create(calculation(name)));
  await store.sync();
  const [top, middle, bottom] = calculations.all();

  calls.length = 0;
  await saved(calculations.update(calculations.open(bottom.id)!, { favourite: true }));
  expect(calculations.all()[2]).toMatchObject({ id: bottom.id, favourite: true, sync: 'pending' });
  await store.sync();
  expect(calls).toEqual(['update', 'changesSince', 'changesSince']);
  expect(calculations.all()[0]).toBe(top);

  await saved(calculations.update(calculations.open(middle.id)!, sized('60')));
  expect(calculations.all().map(({ id }) => id)).toEqual([middle.id, top.id, bottom.id]);
});

test('the loop runs at start and on a change, backs off to a minute, and stops when closed', async () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const triedAtSec: number[] = [];
  const store = await storeOn(intercept(newRemote(), async () => (triedAtSec.push(Date.now() / 1000), UNREACHABLE)));
  store.loop.start();
  await vi.advanceTimersByTimeAsync(190_000);
  await saved(store.calculations.create(calculation('A')));
  await vi.advanceTimersByTimeAsync(1000);
  store.close();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(triedAtSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182, 190]);
});
