import type { Locator, Page } from '@playwright/test';
import { randomInt } from 'node:crypto';
import { Client } from 'pg';

type Scope = Page | Locator;

export const appUrl = () => process.env.TEST_APP_URL!;
export const apiUrl = () => process.env.TEST_API_URL!;
export const newPhone = () => `+919${randomInt(1e8, 1e9)}`;

export const field = (scope: Scope, name: string | RegExp) => scope.getByRole('textbox', { name, exact: true });
export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const choice = (scope: Scope, name: string | RegExp) => scope.getByRole('radio', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog').last();
/** The digits of a result, by its figure id. */
export const figure = (scope: Scope, id: string) => scope.getByTestId(`figure-${id}`).filter({ visible: true }).first();
/** Screens below the top one stay in the page, hidden. */
export const text = (scope: Scope, wanted: string | RegExp) =>
  scope.getByText(wanted).filter({ visible: true }).first();

export async function fill(scope: Scope, entries: Record<string, string>) {
  for (const [name, typed] of Object.entries(entries)) await field(scope, name).fill(typed);
}

export async function sql(query: string, values: unknown[] = []) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return (await client.query(query, values).finally(() => client.end())).rows;
}

export async function askForCode(page: Page, phone: string) {
  if (!page.url().startsWith(appUrl())) await page.goto(appUrl());
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  const sms = await fetch(`${apiUrl()}/dev/sms?phone=${encodeURIComponent(phone)}`);
  return ((await sms.json()) as { code: string }).code;
}

/** Signs in through the screens and lands on Home. */
export async function signIn(page: Page, phone = newPhone()) {
  const code = await askForCode(page, phone);
  const answer = page.waitForResponse((response) => response.url().endsWith('/verify') && response.status() === 200);
  await field(page, 'Code').fill(code);
  const { token, user } = await (await answer).json();
  await page.getByRole('heading', { name: 'Home' }).waitFor();
  return { phone, token: token as string, userId: user.id as string };
}

/** Opens a tool from the drawer, from any top-level screen. */
export async function openTool(page: Page, title: string) {
  if (page.viewportSize()!.width < 900) await button(page, 'Menu').click();
  await button(page.getByRole('navigation', { name: 'Menu' }), title).click();
  await page.getByRole('heading', { name: title, level: 1, exact: true }).waitFor();
}

export async function saveAs(page: Page, name: string, action = 'Save') {
  await button(page, 'Save').click();
  await field(sheet(page), 'Name').fill(name);
  await button(sheet(page), action).click();
  await sheet(page).waitFor({ state: 'detached' });
}
