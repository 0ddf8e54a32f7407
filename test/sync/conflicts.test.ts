import { expect, test } from 'vitest';
import { MemoryStore } from '../../dev/memory-store';
import { MemoryStorage } from './support/memory-storage';
import { allOn, calculation, lines, saved, sized } from './support/records';
import { storeOn } from './support/store-on';

/** Both phones have opened "Die 12". */
async function twoPhones() {
  const remote = new MemoryStore().of('user');
  const [first, second] = [await storeOn(remote), await storeOn(remote)];
  const opened = await saved(first.calculations.create(calculation('Die 12')));
  const syncBoth = async () => {
    for (const store of [first, second, first]) await store.sync();
    expect(first.calculations.all()).toEqual(second.calculations.all());
    return lines(await allOn(remote));
  };
  await syncBoth();
  return { first: first.calculations, second: second.calculations, toasts: second.toasts, opened, syncBoth };
}

test('an edit, a rename and a star from different phones all hold', async () => {
  const { first, second, opened, syncBoth } = await twoPhones();
  await saved(first.update(opened, { name: 'Die 12B', favourite: true }));
  await saved(second.update(opened, { ...sized('60'), name: 'Die 12' }));
  expect(await syncBoth()).toEqual(['Die 12B = 60']);
  expect(second.get(opened.id)?.favourite).toBe(true);
});

test.each(['before', 'after'])(
  'the second of two edits, made %s the first arrives, becomes one copy that takes further updates',
  async (when) => {
    const { first, second, toasts, opened, syncBoth } = await twoPhones();
    await saved(first.update(opened, sized('60')));
    if (when === 'after') await syncBoth();
    const draft = await saved(second.update(await saved(second.update(opened, sized('70'))), sized('71')));
    expect(await syncBoth()).toEqual(['Die 12 (conflict copy) = 71', 'Die 12 = 60']);
    expect(toasts).toEqual(['“Die 12” was changed elsewhere. Yours is saved as “Die 12 (conflict copy)”.']);

    await saved(second.update(draft, { ...sized('72'), name: second.get(draft.id)!.name }));
    expect(await syncBoth()).toEqual(['Die 12 (conflict copy) = 72', 'Die 12 = 60']);
  },
);

test('a delete does not destroy an edit that its user never saw', async () => {
  const { first, second, toasts, opened, syncBoth } = await twoPhones();
  await saved(first.update(opened, sized('60')));
  await saved(second.remove(opened));
  expect(await syncBoth()).toEqual(['Die 12 = 60']);
  expect(toasts).toEqual(['“Die 12” was not deleted, because it has been edited elsewhere.']);
});

test('an edit of a deleted record is kept as a copy, and a star is dropped', async () => {
  const { first, second, opened, syncBoth } = await twoPhones();
  await saved(first.remove(opened));
  await saved(second.update(opened, { favourite: true }));
  expect(await syncBoth()).toEqual([]);
  expect(await second.update(opened, { name: 'Die 13' })).toEqual({ ok: false, message: '“Die 12” has been deleted.' });
  await saved(second.update(opened, sized('60')));
  expect(await syncBoth()).toEqual(['Die 12 (conflict copy) = 60']);
});

test('the same edit on both phones makes no copy', async () => {
  const { first, second, opened, syncBoth } = await twoPhones();
  for (const phone of [first, second]) await saved(phone.update(opened, sized('60')));
  expect(await syncBoth()).toEqual(['Die 12 = 60']);
});

test('two tabs that save at the same moment keep both saves, and sending them twice doubles neither', async () => {
  const [remote, storage] = [new MemoryStore().of('user'), new MemoryStorage()];
  const tabs = [await storeOn(remote, storage), await storeOn(remote, storage)];
  await Promise.all(tabs.map((tab, index) => saved(tab.calculations.create(calculation(`Tab ${index}`)))));
  for (const tab of tabs) await tab.load();
  await Promise.all(tabs.map((tab) => tab.sync()));
  expect(lines(await allOn(remote))).toEqual(['Tab 0 = 50', 'Tab 1 = 50']);
});
