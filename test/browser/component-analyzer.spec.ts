import { generatePartPhoto } from '../drawings/parts/photos';
import { pickImage, readImage } from './image-steps';
import { button, choice, expect, field, figure, fill, openTool, saveAs, signIn, test, text } from './support';

test('20,000 parts from 17 mm hex are typed offline, saved, reopened and planned', async ({ page, context }) => {
  const shows = async (figures: Record<string, string>) => {
    for (const [id, digits] of Object.entries(figures)) await expect(figure(page, id)).toHaveText(digits);
  };
  await signIn(page);
  await openTool(page, 'Component Analyzer');
  await context.setOffline(true);
  await choice(page, 'Hex').click();
  await fill(page, { 'Across flats': '17', Remnant: '200' });

  for (const [entries, message] of [
    [{ 'Part length': '30', Quantity: '0' }, /it must be at least 1/],
    [{ Quantity: '2.5' }, /it must be a whole number/],
    [{ Quantity: '20000', 'Part length': '3001' }, /longer than the bar/],
  ] as const) {
    await fill(page, entries);
    await expect(text(page, message)).toBeVisible();
    await expect(figure(page, 'bars')).toBeHidden();
  }

  await fill(page, { 'Part length': '30' });
  await shows({
    cutLengthMm: '33',
    totalLengthM: '660.00',
    totalKg: '1404',
    partsPerBar: '84',
    bars: '239',
    barsKg: '1525',
  });
  await expect(page.getByRole('img', { name: 'One bar cut into 84 parts' })).toBeVisible();

  await saveAs(page, 'Nuts');
  await button(page, 'New').click();
  await context.setOffline(false);
  await page.reload();
  await openTool(page, 'Saved');
  await text(page, 'Nuts').click();
  await shows({ bars: '239' });
  await button(page, 'Plan order').click();
  await expect(page.getByRole('heading', { name: 'Order Plan', level: 1 })).toBeVisible();
  await expect(text(page, /Hex 17 mm/)).toBeVisible();
  await expect(text(page, '717.00')).toBeVisible();
});

test('a photo of a part and one caliper size give its stock', async ({ page }) => {
  const { image, truth } = await generatePartPhoto(1, 'shaft');
  const length = async () => Number(await field(page, 'Part length').inputValue());
  await signIn(page);
  await openTool(page, 'Component Analyzer');
  await fill(page, { Quantity: '500' });
  await pickImage(page, image, 'jpeg');
  await readImage(page);
  await expect(text(page, 'Still needed: Measured size')).toBeVisible();

  await choice(page, 'Diameter').click();
  await fill(page, { 'Measured size': '19.6' });
  await expect(field(page, 'Diameter')).toHaveValue('20');
  await expect(figure(page, 'bars')).toBeVisible();
  const asRead = await length();
  expect(asRead / 19.6 / (truth.length / truth.size)).toBeCloseTo(1, 1);

  await page.getByTestId('box-handle').first().dragTo(page.getByTestId('part-box'), { force: true, steps: 5 });
  await expect.poll(async () => (await length()) / asRead).toBeCloseTo(0.5, 1);
});
