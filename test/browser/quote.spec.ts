import { button, choice, expect, field, fill, openTool, saveAs, sheet, signIn, test } from './support';
import { expectFigures } from './support/expect-figures';
import { planTenTonnes } from './support/planning';

test('an order is quoted, the customer’s copy shows no cost, and the rates outlast a restart', async ({
  page,
  context,
}) => {
  const rates = { 'Metal price': '613', 'Scrap price': '547', 'Conversion cost': '41', Margin: '12', Tax: '18' };
  const priced = {
    grossCost: '7,376,629.07',
    scrapCredit: '914,935.75',
    netCost: '6,461,693.31',
    pricePerKg: '780.87',
    pricePerM: '1661.23',
    total: '9,214,266.00',
  };
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page);
  await planTenTonnes(page);
  await button(page, 'Make a quote').click();
  await expect(field(page, 'Currency')).toHaveValue('INR');
  await fill(page, rates);
  await expectFigures(page, priced);
  await saveAs(page, 'Offer 88');

  await button(page, 'Share').click();
  await button(sheet(page), 'Copy as text').click();
  await expect(sheet(page)).toBeHidden();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain('780.87 INR/kg');
  expect(shared).not.toMatch(/cost|margin|scrap|yield|613|547|12,034/i);

  await button(page, 'New').click();
  await page.reload();
  await openTool(page, 'Quote');
  for (const [name, value] of Object.entries(rates)) await expect(field(page, name)).toHaveValue(value);
  await choice(page, 'Weights').click();
  await fill(page, {
    'Metal used': '314',
    'Finished weight': '91',
    Pieces: '1000',
    'Metal price': '1.08',
    'Scrap price': '0.88',
  });
  await expectFigures(page, { netCost: '142.88', pricePerPiece: '4.40' });

  await openTool(page, 'Saved');
  await button(page, /^Offer 88/).click();
  await expectFigures(page, priced);
});
