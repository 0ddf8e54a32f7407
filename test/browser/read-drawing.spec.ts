import { contoursArea, formatAmount, formatArea, kgPerMetre } from '@billetwise/core';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { generateNotPart } from '../drawings/parts/not-parts';
import { generateSection } from '../drawings/sections/generate';
import { dragIn, pickImage, readImage } from './image-steps';
import { apiUrl, button, choice, expect, field, figure, fill, openTool, saveAs, signIn, test, text } from './support';

const area = (page: Page) => figure(page, 'areaMm2');

test('a drawing is read to its kg/m, also when transparent, EXIF-rotated or cropped from a turned sheet', async ({
  page,
}) => {
  const style = {
    font: 'grotesque',
    paper: '#ffffff',
    ink: '#000000',
    dimensionInk: '#000000',
    terminator: 'filled',
    spelling: 'mm',
  } as const;
  const { image, truth } = await generateSection(1, {
    shape: 'T',
    isSketch: false,
    fill: 'none',
    capture: 'export',
    style,
  });
  const kgPerM = formatAmount(kgPerMetre(contoursArea(truth), 8.5));
  await signIn(page);
  await openTool(page, 'Read Drawing');

  await pickImage(page, image, 'png');
  await readImage(page);
  await expect(figure(page, 'kgPerM')).toHaveText(kgPerM);
  await expect(text(page, /^Verify the outline/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Outline over the image' })).toBeVisible();
  await expect(choice(page, 'T')).toBeChecked();

  const { width, height } = await sharp(image).metadata();
  const ink = await sharp(image).flatten().negate().toColourspace('b-w').toBuffer();
  const transparent = sharp({ create: { width, height, channels: 3, background: 'black' } }).joinChannel(ink);
  await button(page, 'New').click();
  await pickImage(page, await transparent.png().toBuffer(), 'png');
  await readImage(page);
  await expect(figure(page, 'kgPerM')).toHaveText(kgPerM);

  // Stored upside down. Its EXIF tag turns it a quarter and the user another, then crops off the black half.
  const sheet = await sharp(image).extend({ right: width, background: 'black' }).toBuffer();
  await button(page, 'New').click();
  await pickImage(
    page,
    await sharp(sheet).rotate(180).withMetadata({ orientation: 6 }).jpeg({ quality: 95 }).toBuffer(),
    'jpeg',
  );
  await button(page, 'Rotate').click();
  await dragIn(page.getByTestId('crop-frame'), [1, 0.5], [0.505, 0.5]);
  await readImage(page);
  await expect(figure(page, 'kgPerM')).toHaveText(kgPerM);

  await button(page, 'Use in calculator').click();
  await expect(page.getByRole('heading', { name: 'Calculator', level: 1 })).toBeVisible();
  await expect(choice(page, 'Custom')).toBeChecked();
  await expect(area(page)).toHaveText(formatArea(contoursArea(truth)));
});

test('acceptance 11: a landscape is not read, and corners tapped on it offline give a section', async ({
  page,
  context,
}) => {
  const { token } = await signIn(page);
  await openTool(page, 'Read Drawing');
  await pickImage(page, await generateNotPart(1, 'landscape'), 'jpeg');
  await readImage(page);
  await expect(text(page, 'Could not read; enter sizes manually')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();

  await context.setOffline(true);
  await button(page, 'Tap the corners on the image').click();
  const canvas = page.getByRole('img', { name: 'Outline over the image' });
  for (const [x, y] of [
    [60, 180],
    [260, 180],
    [260, 80],
    [60, 80],
  ])
    await canvas.click({ position: { x, y } });
  await button(page, 'Close outline').click();
  await button(page, /Still needed: One known size$/).click();
  await expect(field(page, 'Overall width')).toBeFocused();
  await page.keyboard.type('40');
  await expect(field(page, 'Overall height')).toHaveValue('20');
  await expect(figure(page, 'kgPerM')).toHaveText('6.80');

  await test.step('a size that is refused or empty leaves nothing to read, save or use', async () => {
    await field(page, 'Overall width').blur();
    await fill(page, { 'Overall width': '4o' });
    await expect(text(page, 'To correct: Overall width')).toBeVisible();
    await expect(area(page)).toBeHidden();
    await expect(button(page, 'Use in calculator')).toBeDisabled();
    await button(page, 'Save').click();
    await expect(text(page, /^Nothing to save yet/)).toBeVisible();
    await fill(page, { Density: '8.50' });
    await expect(area(page)).toBeHidden();

    await fill(page, { 'Overall width': '' });
    await expect(text(page, 'Still needed: Overall width')).toBeVisible();
    await field(page, 'Overall width').blur();
    await expect(field(page, 'Overall width')).toHaveValue('40');
    await expect(area(page)).toHaveText('800.0');
  });

  await test.step('a crossed outline is marked, and undone', async () => {
    await dragIn(page.getByTestId('outline'), [0, 0], [1.1, 0.5]);
    await expect(text(page, /the outline crosses itself/)).toBeVisible();
    await expect(page.getByTestId('fault')).toBeVisible();
    await expect(area(page)).toBeHidden();
    await button(page, 'Undo').click();
    await expect(area(page)).toHaveText('800.0');
  });

  await test.step('a point is added, typed and deleted', async () => {
    await canvas.click({ position: { x: 160, y: 180 } });
    await expect(field(page, 'Edge length')).toHaveValue('40');
    await button(page, 'Add point').click();
    await fill(page, { 'Point Y': '-5' });
    await expect(area(page)).toHaveText('900.0');
    await button(page, 'Delete point').click();
    await expect(area(page)).toHaveText('800.0');
  });

  await test.step('a hole is added, sized and removed', async () => {
    await button(page, 'Add hole').click();
    await fill(page, { 'Hole diameter': '10' });
    await expect(area(page)).toHaveText('721.5');
    await button(page, 'Remove hole').click();
    await expect(area(page)).toHaveText('800.0');
    await button(page, 'Undo').click();
  });

  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await page.getByTestId('outline').boundingBox())!.width).toBeGreaterThan(399);

  await saveAs(page, 'Traced flat');
  await context.setOffline(false);
  const saved = async () =>
    (await fetch(`${apiUrl()}/calculations`, { headers: { Authorization: `Bearer ${token}` } })).text();
  await expect.poll(saved).toContain('outline');
  expect(await saved()).not.toMatch(/blob:|data:/);
  await button(page, 'New').click();
  await page.reload();
  await openTool(page, 'Saved');
  await text(page, 'Traced flat').click();
  await expect(area(page)).toHaveText('721.5');
});

test('a bad file, a huge photo, Cancel and no connection all leave a way on', async ({ page, context }) => {
  await signIn(page);
  await openTool(page, 'Read Drawing');
  await pickImage(page, Buffer.from('%PDF-1.7'), 'png');
  await expect(text(page, /could not be opened as an image/)).toBeVisible();

  const large = await sharp({ create: { width: 3200, height: 1600, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  await pickImage(page, Buffer.concat([large], 14_000_000), 'jpeg');
  await page.route('**/analysis', () => {});
  await button(page, 'Read').click();
  await expect(text(page, 'Sending the image')).toBeVisible();
  await expect(page.getByAltText('Your image')).toHaveJSProperty('naturalWidth', 2048);
  const dropped = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/analysis'));
  await button(page, 'Cancel').click();
  await dropped;
  await page.unrouteAll();

  await context.setOffline(true);
  await readImage(page);
  await expect(text(page, /^A connection is needed/)).toBeVisible();
  await button(page, 'Enter sizes manually').click();
  await fill(page, { Diameter: '50' });
  await expect(figure(page, 'kgPerM')).toHaveText('16.69');
});
