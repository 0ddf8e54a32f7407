import type { Page } from '@playwright/test';
import { apiClient } from '../support/api-client';
import { ordinaryCalculation } from '../sync/support/ordinary-work';
import {
  apiUrl,
  button,
  choice,
  expect,
  field,
  figure,
  fill,
  openTool,
  saveAs,
  sheet,
  signIn,
  test,
  text,
} from './support';
import { savedNames } from './support/saved-names';

const star = (page: Page, name: string) => page.getByRole('checkbox', { name: `Favourite: ${name}`, exact: true });
const rows = (page: Page) => page.getByRole('checkbox', { name: /^Favourite: / });

async function choose(page: Page, name: string, action: string) {
  await button(page, `More: ${name}`).click();
  await button(sheet(page), action).click();
}

test('acceptance 9: a starred save is under favourites after a restart, and opens as it was typed', async ({
  page,
}) => {
  const typed = { 'Across flats': '1 1/16', 'Billet diameter': '5-7/8', 'Billet length': '16,5', Cavities: '2' };
  const { userId } = await signIn(page);
  await openTool(page, 'Saved');
  await expect(text(page, 'No saved calculations yet')).toBeVisible();
  await button(page, 'Open Calculator').click();
  await choice(page, 'Hex').click();
  await choice(page, 'inch').click();
  await fill(page, typed);
  const kgPerM = await figure(page, 'kgPerM').innerText();
  await saveAs(page, 'Die 12');
  await fill(page, { 'Across flats': '2' });
  await saveAs(page, 'Die 13', 'Save as new');
  await button(page, 'New').click();
  await openTool(page, 'Saved');
  await star(page, 'Die 12').click();
  await expect(star(page, 'Die 12')).toBeChecked();

  await page.reload();
  await expect(button(page, /^Die 13/)).toBeVisible();
  await openTool(page, 'Saved');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expect(rows(page)).toHaveCount(1);
  await button(page, /^Die 12/).click();
  for (const [name, value] of Object.entries(typed)) await expect(field(page, name)).toHaveValue(value);
  await expect(choice(page, 'inch')).toBeChecked();
  await expect(figure(page, 'kgPerM')).toHaveText(kgPerM);

  await fill(page, { Cavities: '3' });
  await saveAs(page, 'Die 12B', 'Update');
  await expect.poll(() => savedNames(userId)).toEqual(['Die 12B', 'Die 13']);
});

test('acceptance 10: a save in airplane mode shows as pending, then syncs', async ({ page, context }) => {
  const { userId } = await signIn(page);
  await openTool(page, 'Saved');
  await button(page, 'Open Calculator').click();
  await field(page, 'Diameter').waitFor();
  await context.setOffline(true);
  await fill(page, { Diameter: '50' });
  await saveAs(page, 'By the furnace');
  await openTool(page, 'Saved');
  await expect(button(page, /^By the furnace/)).toContainText(/16\.69 kg\/m.*Calculator.*Pending/);
  await button(page, 'Sync: 1 change pending').click();
  await expect(text(sheet(page), /saved on this phone and will sync by itself/)).toBeVisible();
  await button(sheet(page), 'Close').click();
  expect(await savedNames(userId)).toEqual([]);

  await context.setOffline(false);
  await expect(text(page, 'All changes synced')).toBeVisible();
  await expect(button(page, /^By the furnace/)).not.toContainText('Pending');
  await expect(button(page, 'Sync: Synced')).toBeVisible();
  expect(await savedNames(userId)).toEqual(['By the furnace']);
});

test('Saved searches, filters, renames, duplicates and deletes, and keeps what it cannot open', async ({ page }) => {
  const { userId, token } = await signIn(page);
  const api = apiClient(apiUrl(), token);
  await api.post('/calculations', { ...ordinaryCalculation(0), name: 'Hex bar' });
  await api.post('/calculations', { ...ordinaryCalculation(3), name: 'Night heat' });
  await api.post('/calculations', { name: 'From next year', type: 'annealing', inputs: {} });
  await page.reload();
  await openTool(page, 'Saved');

  await button(page, /^From next year/).click();
  await expect(text(page, /cannot be opened. It was saved by a newer Billetwise/)).toBeVisible();
  await field(page, /^Search/).fill('cw 614');
  await expect(rows(page)).toHaveCount(2);
  await choice(page, 'Foundry').click();
  await expect(text(page, '1 of 3 calculations')).toBeVisible();
  await expect(star(page, 'Night heat')).toBeVisible();
  await field(page, /^Search/).fill('hex');
  await button(page, 'Show all').click();

  await choose(page, 'Hex bar', 'Rename');
  await fill(sheet(page), { Name: 'x'.repeat(61) });
  await button(sheet(page), 'Rename').click();
  await expect(text(sheet(page), 'A name has at most 60 characters')).toBeVisible();
  await fill(sheet(page), { Name: ' <b>Hex 12</b> ' });
  await field(sheet(page), 'Name').press('Enter');
  await choose(page, '<b>Hex 12</b>', 'Duplicate');
  await choose(page, 'Night heat', 'Delete');
  await button(sheet(page), 'Cancel').click();
  await choose(page, 'Night heat', 'Delete');
  await button(sheet(page), 'Delete').click();
  await expect(star(page, 'Night heat')).toBeHidden();
  await expect.poll(() => savedNames(userId)).toEqual(['<b>Hex 12</b>', '<b>Hex 12</b> (copy)', 'From next year']);
});
