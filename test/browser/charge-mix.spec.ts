import { chargeModel, toSavedForm } from '@billetwise/core';
import { yard } from '../planning/yard';
import { apiClient } from '../support/api-client';
import { apiUrl, button, expect, field, figure, fill, openTool, saveAs, sheet, signIn, test, text } from './support';
import { expectFigures } from './support/expect-figures';
import { pickAlloy } from './support/planning';

test('a bath that fails CW614N on Cu and Fe is corrected, in a full furnace, to one that the finder passes', async ({
  page,
}) => {
  const bath = { Cu: 56.4, Pb: 3, Fe: 0.34, Sn: 0.22, Ni: 0.08 };
  const asText = (percents: [string, number][]) =>
    Object.fromEntries(percents.map(([element, percent]) => [element, percent.toFixed(5)]));
  const verdict = page.getByRole('status', { name: 'Verdict' });
  await signIn(page);
  await openTool(page, 'Grade Finder');
  await pickAlloy(page, /^Target grade/, 'CW614N');
  await fill(page, asText(Object.entries(bath)));
  await expect(verdict).toContainText(/CW614N.*Not met.*Cu 56.4 < 57.0.*Fe 0.34 > 0.3/);

  await button(page, /^Correct this melt/)
    .first()
    .click();
  await expect(field(page, 'Bath weight')).toBeFocused();
  await page.keyboard.type('1000');
  await expectFigures(page, { meltKg: '1259', pourOffKg: null });
  await fill(page, { 'Furnace capacity': '1000' });

  const kg = async (id: string) => Number(await figure(page, id).innerText());
  const keptKg = 1000 - (await kg('pourOffKg'));
  const added: Record<string, number> = { Cu: await kg('kg:Cu'), Zn: await kg('kg:Zn'), Pb: await kg('kg:Pb') };
  const totalKg = keptKg + added.Cu + added.Zn + added.Pb;
  expect(totalKg).toBeLessThanOrEqual(1000 + 1e-9);
  expect(totalKg).toBeGreaterThan(999.9);

  await button(page, 'Back').click();
  await fill(
    page,
    asText(
      Object.entries(bath).map(([element, percent]) => [
        element,
        (keptKg * percent + 100 * (added[element] ?? 0)) / totalKg,
      ]),
    ),
  );
  await expect(verdict).toContainText(/CW614N\s*Met\s*\d/);
});

test('a charge is found offline, is never stale, names what it cannot meet, and reopens', async ({ page, context }) => {
  await signIn(page);
  await openTool(page, 'Charge Mix');
  await pickAlloy(page, /^Target grade/, 'CW614N');
  await context.setOffline(true);
  await fill(page, { 'Heat weight': '1000', 'Price of Copper': '800', 'Price of Lead': '190', 'Price of Zinc': '260' });
  await expectFigures(page, { costPerKg: '566.50', 'kg:Cu': '572.00', 'kg:Zn': '394.00', 'kg:Pb': '34.00' });

  // Read in the first frame after the key.
  const afterKey = await page.evaluateHandle(() => ({
    text: new Promise((seen) =>
      addEventListener('input', () => requestAnimationFrame(() => seen(document.body.textContent)), { once: true }),
    ),
  }));
  await field(page, 'Heat weight').fill('2000');
  expect(await afterKey.evaluate(({ text }) => text)).not.toContain('572.00');
  await expectFigures(page, { 'kg:Cu': '1144' });

  await button(page, /^Lead Any weight/).click();
  await button(page, 'Remove Lead').click();
  await expect(text(page, /^Pb at least 2.5 % cannot be met/)).toBeVisible();
  await pickAlloy(page, 'Add scrap or material', 'CW614N');
  await fill(page, { 'Price of CW614N scrap': '500' });
  await expectFigures(page, { 'kg:en-cw614n': '1972' });
  await button(page, /^Metal cost/).click();
  await expect(text(sheet(page), /^= 1972 × 500 \+ 27.59 × 260/)).toBeVisible();
  await button(sheet(page), 'Close').click();

  await saveAs(page, 'Heat 12');
  await button(page, 'New').click();
  await context.setOffline(false);
  await openTool(page, 'Saved');
  await button(page, /^Heat 12.*496.69 INR\/kg/).click();
  await expectFigures(page, { 'kg:en-cw614n': '1972' });
});

test('200 metals are saved whole, and any of them is found by its name', async ({ page }) => {
  const inputs = yard(200);
  const last = inputs.metals[199].name;
  const { token } = await signIn(page);
  await apiClient(apiUrl(), token).post('/calculations', { ...toSavedForm(chargeModel, inputs), name: 'Yard' });
  await page.reload();
  await button(page, /^Yard/).click();
  await expect(field(page, /^Price of/)).toHaveCount(20);
  await expect(text(page, 'A charge takes at most 200 metals')).toBeVisible();
  await fill(page, { 'Find a metal': last.toLowerCase(), [`Price of ${last}`]: '' });
  await expect(text(page, `Still needed: Price of ${last}`)).toBeVisible();
});
