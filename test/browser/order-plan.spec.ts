import { button, expect, field, fill, openTool, saveAs, sheet, signIn, test, text } from './support';
import { expectFigures } from './support/expect-figures';
import { FURNACE, typeHex } from './support/planning';
import { savedNames } from './support/saved-names';

const TEN_TONNES = {
  metres: '4701',
  yieldPct: '83.10',
  rawKg: '12,034',
  billets: '201',
  pressBillets: '189',
  moulds: '62',
  heats: '13',
};

test('acceptance 5: four losses of 5 % yield 81.45 %, and bad input takes away what depends on it', async ({
  page,
}) => {
  await signIn(page);
  await openTool(page, 'Foundry');
  await fill(page, {
    Capacity: '1000',
    'Burning and slag': '5',
    'Top and saw cutting': '5',
    'Discard and skin': '5',
    'Draw loss': '5',
  });
  await expectFigures(page, {
    yieldPct: '81.45',
    chargeKg: '1000',
    topSawKg: '47.50',
    totalLossKg: '185.49',
    netLossKg: '50.00',
  });

  await page.getByRole('checkbox', { name: 'Scrap: Top and saw cutting' }).click();
  await expectFigures(page, { netLossKg: '97.50' });
  await button(page, /^Top and saw cutting 5 %, true loss/).click();
  await expect(text(sheet(page), '= 950 kg × 5 %')).toBeVisible();
  await button(sheet(page), 'Close').click();

  await button(page, 'Split: Burning and slag').click();
  await fill(page, { Burning: '1,5', Slag: '2' });
  await expect(field(page, 'Burning and slag')).toHaveValue('3.5');
  await fill(page, { 'Burning and slag': '5' });
  await expect(field(page, 'Slag')).toHaveValue('');

  await fill(page, { 'Draw loss': '51' });
  await expect(text(page, 'Invalid percentage: it must be at most 50')).toBeVisible();
  await expectFigures(page, { yieldPct: null, netLossKg: null, chargeKg: '1000' });
  await fill(page, { ...FURNACE, 'Mould count': '4.5' });
  await expect(text(page, 'Invalid count: it must be a whole number')).toBeVisible();
  await expectFigures(page, { yieldPct: '83.10', mouldKg: '195.27', chargeKg: null });
  await fill(page, { 'Mould count': '6' });
  await expect(text(page, /6 moulds need 1172 kg.* Only 5 fit/)).toBeVisible();
  await fill(page, { Capacity: '0' });
  await expect(text(page, 'Invalid weight: it must be more than 0')).toBeVisible();
  await expectFigures(page, { chargeKg: null, totalLossKg: null });
});

test('acceptance 6: 1000 kg at 80 % takes 1250 kg and 13 billets, and a setup made on the spot adds its heats', async ({
  page,
}) => {
  await signIn(page);
  await openTool(page, 'Order Plan');
  await fill(page, { 'Order weight': '1000', Yield: '80', 'Billet weight': '100' });
  await expectFigures(page, { rawKg: '1250', billets: '13', heats: null });

  await button(page, 'New foundry setup').click();
  await fill(page, { Capacity: '500' });
  await button(page, 'Done').click();
  await expectFigures(page, { heats: '3' });
  await button(page, /^500.00 kg heat.*Open it to enter Losses/).click();
  await fill(page, { Capacity: '250' });
  await button(page, 'Done').click();
  await expectFigures(page, { rawKg: '1250', heats: '5' });

  await openTool(page, 'Foundry');
  await expect(field(page, 'Capacity')).toHaveValue('');
  await page.reload();
  await openTool(page, 'Order Plan');
  await expectFigures(page, { rawKg: '1250', heats: '5' });
});

test('10 t of 17 mm hex is planned, and reopens the same after its setup changes and its links are deleted', async ({
  page,
}) => {
  const { userId } = await signIn(page);
  await openTool(page, 'Foundry');
  await fill(page, FURNACE);
  await saveAs(page, 'Furnace 1');
  await openTool(page, 'Calculator');
  await typeHex(page);
  await saveAs(page, 'Die 17');
  await button(page, 'Plan order').click();
  await fill(page, { 'Order weight': '10000' });
  await expectFigures(page, TEN_TONNES);
  await button(page, 'Use 8 % in both').click();
  await expect(text(page, /Discard and skin is 0 %/)).toBeHidden();
  await saveAs(page, 'Order 4471');

  await button(page, 'Saved').click();
  await button(page, /^Furnace 1/).click();
  await fill(page, { 'Mould count': '4' });
  await saveAs(page, 'Furnace 1', 'Update');
  await button(page, 'Saved').click();
  await button(page, /^Order 4471/).click();
  await expectFigures(page, TEN_TONNES);
  await button(page, 'Use the newer values').click();
  await expectFigures(page, { heats: '16' });

  await button(page, 'Saved').click();
  for (const name of ['Furnace 1', 'Die 17']) {
    await button(page, `More: ${name}`).click();
    await button(sheet(page), 'Delete').click();
    await button(sheet(page), 'Delete').click();
  }
  await expect.poll(() => savedNames(userId)).toEqual(['Order 4471']);
  await page.reload();
  await openTool(page, 'Saved');
  await button(page, /^Order 4471/).click();
  await expectFigures(page, TEN_TONNES);
  await button(page, /^Hex 17 mm, Brass/).click();
  await expect(field(page, 'Billet length')).toHaveValue('400');
});
