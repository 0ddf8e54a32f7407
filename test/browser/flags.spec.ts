import { button, choice, expect, figure, fill, openTool, saveAs, signIn, test, text } from './support';
import { savedNames } from './support/saved-names';

const EIGHT = [
  'Calculator',
  'Read Drawing',
  'Component Analyzer',
  'Foundry',
  'Order Plan',
  'Alloy Library',
  'Grade Finder',
  'Saved',
];

test('a flag shows its tile, menu entry and links, is cached, and keeps its saved work while off', async ({ page }) => {
  // The server that the tests share has both flags on, so its answers are edited on their way. Null is no signal.
  let features: string[] | null = [];
  await page.route(/\/(me|verify)$/, async (route) => {
    if (!features) return route.abort();
    const response = await route.fetch();
    const json = await response.json();
    (json.user ?? json).features = features;
    await route.fulfill({ response, json });
  });
  const tiles = page
    .getByRole('main')
    .getByRole('button')
    .filter({ hasText: /[a-z]/, hasNotText: /^(See all|Offer 1)/ });
  const expectTiles = (titles: string[]) => expect(tiles).toHaveText(titles.map((title) => new RegExp(`^${title}`)));
  const restartWith = async (flags: string[] | null) => {
    features = flags;
    await page.reload();
  };

  const { userId } = await signIn(page);
  await expectTiles(EIGHT);
  await button(page, 'Menu').click();
  const menu = page.getByRole('navigation', { name: 'Menu' });
  await expect(button(menu, /^(Foundry|Charge Mix|Quote)$/)).toHaveText(['Foundry']);
  await button(menu, 'Calculator').click();
  await fill(page, { Diameter: '20' });
  await expect(button(page, /^(Plan order|Make a quote)$/)).toHaveText(['Plan order']);
  await openTool(page, 'Grade Finder');
  await fill(page, { Cu: '56.4', Pb: '3', Fe: '0.34' });
  await expect(text(page, 'Fe 0.34 > 0.3')).toBeVisible();
  await expect(button(page, /^Correct this melt/)).toHaveCount(0);

  await restartWith(['quote']);
  await expectTiles([...EIGHT, 'Quote']);
  await openTool(page, 'Quote');
  await choice(page, 'Weights').click();
  await fill(page, { 'Metal used': '10', 'Finished weight': '8', 'Metal price': '6' });
  await saveAs(page, 'Offer 1');
  await expect.poll(() => savedNames(userId)).toEqual(['Offer 1']);

  await restartWith(null);
  await expectTiles([...EIGHT, 'Quote']);

  await restartWith(['charge-mix']);
  await expectTiles([...EIGHT, 'Charge Mix']);
  await openTool(page, 'Saved');
  await button(page, /^Offer 1/).click();
  await expect(text(page, /Quote is switched off/)).toBeVisible();

  await restartWith(['charge-mix', 'quote']);
  await expectTiles([...EIGHT, 'Charge Mix', 'Quote']);
  await button(page, /^Offer 1/).click();
  await expect(figure(page, 'total')).toHaveText('60.00');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
