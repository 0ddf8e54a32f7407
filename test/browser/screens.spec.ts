import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { apiClient } from '../support/api-client';
import {
  apiUrl,
  appUrl,
  askForCode,
  button,
  expect,
  field,
  figure,
  fill,
  newPhone,
  openTool,
  sheet,
  signIn,
  test,
  text,
  WIDE,
} from './support';
import { SAMPLES } from './support/samples';

const LISTS = ['Home', 'Alloy Library', 'My Materials', 'Saved', 'Settings'];

/** Runs in the page: the text and controls that run off its side, outside any row that scrolls that way. */
function runsOffTheSide() {
  const scrollsSideways = (element: Element | null): boolean =>
    !!element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir], button, input, [role=radio]')]
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .filter((element) => !element.closest('[inert]') && !scrollsSideways(element))
    .map((element) => element.textContent || element.outerHTML.slice(0, 80));
}

async function inspect(page: Page, name: string) {
  await expect(text(page, /^Loading$/)).toBeHidden();
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
  expect.soft(serious, `${name}: accessibility`).toEqual([]);
  expect.soft(await page.evaluate(runsOffTheSide), `${name}: clipped`).toEqual([]);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(/NaN|Infinity|undefined|stopped working/);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${test.info().title}/${name}.png` });
}

async function inspectSheet(page: Page, opener: string | RegExp, name: string) {
  await button(page, opener).first().click();
  await button(sheet(page), 'Close').click({ trial: true });
  await inspect(page, name);
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();
}

test('every screen, empty and offline', async ({ page, context }) => {
  await page.goto(appUrl());
  await inspectSheet(page, /^Country/, 'Country');
  await inspect(page, 'Sign-in');
  await askForCode(page, newPhone());
  await inspect(page, 'Code');
  await button(page, 'Change number').click();
  await signIn(page);
  await page.reload({ waitUntil: 'networkidle' });
  await button(page, /^Alloy Library/).click();
  await expect(text(page, /294/)).toBeVisible();

  await context.setOffline(true);
  for (const title of [...LISTS, ...Object.keys(SAMPLES)]) {
    await openTool(page, title);
    await inspect(page, title);
  }
});

const VIEWS = {
  'a small phone': {},
  'a small phone at 200 % text': { fontSize: '200%' },
  'a tablet': { viewport: { width: 820, height: 1180 } },
  'a wide window': { viewport: WIDE },
};

for (const [view, { viewport, fontSize }] of Object.entries<{ viewport?: typeof WIDE; fontSize?: string }>(VIEWS)) {
  test(`every screen, full, on ${view}`, async ({ page }) => {
    if (viewport) await page.setViewportSize(viewport);
    const api = apiClient(apiUrl(), (await signIn(page)).token);
    for (const [title, { saved }] of Object.entries(SAMPLES))
      await api.post('/calculations', { ...saved, name: `Job for ${title}` });
    await api.post('/materials', { designation: 'Honey scrap, sorted and dried, from the east yard', density: 8.45 });
    await page.reload();
    if (fontSize) await page.addStyleTag({ content: `html { font-size: ${fontSize} }` });

    for (const title of Object.keys(SAMPLES)) {
      await openTool(page, 'Saved');
      await field(page, /^Search/).fill(`Job for ${title}`);
      await button(page, new RegExp(`^Job for ${title}`)).click();
      await page.getByRole('heading', { name: title, level: 1 }).waitFor();
      await inspect(page, title);
      if (title === 'Calculator') {
        await inspectSheet(page, 'Save', 'Save sheet');
        await inspectSheet(page, 'Share', 'Share sheet');
        await inspectSheet(page, /^Material/, 'Material sheet');
        await inspectSheet(page, /kg\/m/, 'Working sheet');
      }
      await button(page, 'Back').click();
    }
    for (const title of LISTS) {
      await openTool(page, title);
      await inspect(page, title);
    }

    await openTool(page, 'Alloy Library');
    await field(page, /^Search/).fill('CW614N');
    await button(page, /^CW614N/).click();
    await inspect(page, 'Grade');
    await button(page, /^Compare/)
      .first()
      .click();
    await button(sheet(page), /^C38500/).click();
    await inspect(page, 'Compare');
    await button(page, 'Back').click();
    await button(page, 'Copy to My Materials').click();
    await inspect(page, 'Material form');
  });
}

test('with the keyboard up, the field being typed and the headline both show', async ({ page }) => {
  await signIn(page);
  await openTool(page, 'Calculator');
  await page.setViewportSize({ width: 360, height: 360 });
  await fill(page, { Diameter: '50' });
  await field(page, 'Billet diameter').click();
  await page.keyboard.type('150');
  await expect(field(page, 'Billet diameter')).toBeInViewport({ ratio: 1 });
  await expect(figure(page, 'kgPerM')).toBeInViewport({ ratio: 1 });
});

test('"New" can be undone', async ({ page }) => {
  await signIn(page);
  await openTool(page, 'Foundry');
  await fill(page, { Capacity: '750' });
  await button(page, 'New').click();
  await expect(field(page, 'Capacity')).toHaveValue('');
  await text(page, 'Undo').click();
  await expect(field(page, 'Capacity')).toHaveValue('750');
});
