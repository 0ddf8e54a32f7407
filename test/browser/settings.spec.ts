import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { apiClient } from '../support/api-client';
import {
  apiUrl,
  appUrl,
  askForCode,
  button,
  choice,
  expect,
  field,
  fill,
  openTool,
  saveAs,
  sheet,
  signIn,
  sql,
  test,
  text,
} from './support';
import { savedNames } from './support/saved-names';

const SYNC_ROUTES = /\/(calculations|materials|me)([/?]|$)/;
const isSync = (url: URL) => url.port === new URL(apiUrl()).port && SYNC_ROUTES.test(url.pathname);
const stored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function saveHeat(page: Page, name: string) {
  await openTool(page, 'Foundry');
  await button(page, 'New').click();
  await fill(page, { Capacity: '1000' });
  await saveAs(page, name);
}

test('behind a Wi-Fi login page, two tabs keep their saves and a new unit; sign-out asks first, then clears both', async ({
  page,
  context,
}) => {
  const { token, userId } = await signIn(page);
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await context.route(isSync, (route) =>
    route.fulfill({ headers, contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  const other = await context.newPage();
  await other.goto(appUrl());
  await saveHeat(other, 'Second tab');
  await page.bringToFront();
  await saveHeat(page, 'First tab');
  await openTool(page, 'Settings');
  await choice(page, 'inch').click();
  await expect(text(page, /If this Wi-Fi has a login page/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export my data').click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    account: { id: userId, defaultUnit: 'inch' },
    calculations: [
      { name: 'First tab', sync: 'pending', inputs: { rawEntries: { capacity: '1000' } } },
      { name: 'Second tab' },
    ],
  });
  await button(page, 'Sign out').click();
  await expect(text(sheet(page), '2 changes not synced')).toBeVisible();
  await button(sheet(page), 'Close').click();

  await context.unroute(isSync);
  await button(page, 'Sync now').click();
  await expect.poll(async () => (await apiClient(apiUrl(), token).get('/me')).body.defaultUnit).toBe('inch');
  expect(await savedNames(userId)).toEqual(['First tab', 'Second tab']);

  await other.bringToFront();
  await openTool(other, 'Settings');
  await button(other, 'Sign out').click();
  await button(sheet(other), 'Sign out').click();
  for (const tab of [page, other]) await expect(field(tab, 'Mobile number')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(userId);
});

test('work left by an account deleted elsewhere moves into the new one, and deleting that clears the phone', async ({
  page,
}) => {
  const first = await signIn(page);
  await saveHeat(page, 'Night heat');
  await fill(page, { Capacity: '1250' });
  await expect.poll(() => stored(page)).toContain('\\"capacity\\":\\"1250\\"');
  await apiClient(apiUrl(), first.token).delete('/me');
  await page.reload();
  await expect(text(page, /^Your sign-in has ended/)).toBeVisible();

  await sql(`update sent_codes set sent_at = sent_at - interval '30 seconds' where code_hash is null`);
  const { phone } = first;
  await field(page, 'Code').fill(await askForCode(page, phone));
  await button(sheet(page), 'Move into this account').click();
  const [{ id: userId }] = await sql('select id from users where phone = $1', [phone]);
  await expect.poll(() => savedNames(userId)).toEqual(['Night heat']);
  await openTool(page, 'Foundry');
  await expect(field(page, 'Capacity')).toHaveValue('1250');

  await openTool(page, 'Settings');
  await button(page, 'Delete my account and data').click();
  await button(sheet(page), 'Delete everything').click();
  await expect(text(page, 'Your account and its data have been deleted.')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(new RegExp([first.userId, userId, phone.slice(3)].join('|')));
  expect(await sql('select id from users where id = $1', [userId])).toEqual([]);
});
