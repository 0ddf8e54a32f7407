import type { Summary } from '@billetwise/core';
import { cardHtml } from '../../mobile/src/lib/share/card-html';
import { button, expect, fill, openTool, saveAs, signIn, test, text } from './support';
import { SAMPLES } from './support/samples';

const NAME = '<b>3/4" & पीतल';

test('a calculation is copied and printed offline, under its name as typed', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page);
  await openTool(page, 'Calculator');
  await context.setOffline(true);
  await fill(page, { Diameter: '50', 'Billet diameter': '200', 'Billet length': '600', Cavities: '2' });
  await saveAs(page, NAME);

  await button(page, 'Share').click();
  await button(page, 'Copy as text').click();
  await expect(text(page, /^Copied/)).toBeVisible();
  const lines = (await page.evaluate<string>('navigator.clipboard.readText()')).split('\n');
  expect(lines.slice(0, 3)).toEqual([NAME, 'Round 50 mm, Brass', '16.69 kg/m']);
  expect(lines).toContain('• Area: 1963.5 mm²');

  await button(page, 'Share').click();
  await button(page, 'Print or save PDF').click();
  const card = page.frameLocator('iframe');
  await expect(card.locator('h1')).toHaveText(NAME);
  await expect(card.locator('figcaption')).toHaveText(['Round 50 mm', 'Die face, 2 cavities']);
});

test('the card of every tool is one page, and so is one with too many rows', async ({ page }) => {
  const pages = async (toolTitle: string, summary: Summary) => {
    await page.setContent(cardHtml({ toolTitle, name: 'W'.repeat(60), date: new Date(), summary }));
    return (await page.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g);
  };
  for (const [title, { summary }] of Object.entries(SAMPLES)) {
    expect(await pages(title, summary), title).toHaveLength(1);
    await expect(page.getByText('more rows')).toBeHidden();
  }

  const rows = Array.from({ length: 200 }, (_, i) => [`Scrap lot ${i}`, '5.00 kg']);
  expect(
    await pages('Charge Mix', {
      ...SAMPLES.Calculator.summary,
      tables: [{ title: 'Metals', columns: ['Metal', 'Weight'], rows }],
    }),
  ).toHaveLength(1);
  await expect(page.getByText('more rows')).toBeVisible();
});
