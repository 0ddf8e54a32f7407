import { choice, expect, figure, fill, openTool, signIn, test, text } from './support';

/** Runs in the page. */
function countGlCalls() {
  window.glCalls = { drawElements: 0, createBuffer: 0, deleteBuffer: 0 };
  for (const name of Object.keys(window.glCalls)) {
    const real = WebGL2RenderingContext.prototype[name];
    WebGL2RenderingContext.prototype[name] = function (...args) {
      window.glCalls[name]++;
      return real.apply(this, args);
    };
  }
}

/** Runs in the page. */
async function glAfterTenFrames() {
  for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
  const { drawElements, createBuffer, deleteBuffer } = window.glCalls;
  return { draws: drawElements, buffers: createBuffer - deleteBuffer };
}

test('the 3D bar turns with its labels, draws only on a change and frees what it replaces', async ({ page }) => {
  await page.addInitScript(countGlCalls);
  const gl = () => page.evaluate(glAfterTenFrames);
  const redrawnBy = async (change) => {
    const before = await gl();
    await change();
    await expect.poll(async () => (await gl()).draws).toBeGreaterThan(before.draws);
  };
  await signIn(page);
  const threeIsLoaded = () => page.evaluate(() => '__THREE__' in window);
  expect(await threeIsLoaded()).toBe(false);
  await redrawnBy(() => openTool(page, 'Calculator'));
  expect(await threeIsLoaded()).toBe(true);
  const { buffers } = await gl();

  const label = page.getByTestId('dimension-diameter');
  for (const size of ['20', '35', '50']) {
    await redrawnBy(() => fill(page, { Diameter: size }));
    await expect(label).toHaveText(`Ø${size}`);
  }
  await expect.poll(async () => (await gl()).buffers).toBe(buffers);

  const atRest = await label.boundingBox();
  const bar = page.getByRole('img', { name: '3D view of Round 50 mm' });
  await redrawnBy(() =>
    bar.dragTo(bar, { sourcePosition: { x: 120, y: 80 }, targetPosition: { x: 230, y: 90 }, steps: 6 }),
  );
  await expect.poll(async () => (await label.boundingBox()).x).toBeGreaterThan(atRest.x + 40);
  await expect.poll(async () => (await gl()).draws === (await gl()).draws).toBe(true);
});

test('the flat section takes over when GL is lost, and 3D can be tried again', async ({ page }) => {
  await page.addInitScript(countGlCalls);
  await signIn(page);
  await openTool(page, 'Calculator');
  await fill(page, { Diameter: '50' });
  await expect.poll(async () => (await page.evaluate(glAfterTenFrames)).draws).toBeGreaterThan(0);
  await page
    .locator('canvas')
    .evaluate((canvas) => canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext());
  await expect(page.getByRole('img', { name: 'Section of Round 50 mm' })).toContainText('Ø50');
  await choice(page, '3D').click();
  await expect(page.locator('canvas')).toBeVisible();
});

// In a context of its own, because three.js and React log the failure.
test('a device with no GL gets the flat section and its results', async ({ browser }) => {
  const page = await browser.newPage();
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await signIn(page);
  await openTool(page, 'Calculator');
  await fill(page, { Diameter: '50' });
  await expect(page.getByRole('img', { name: 'Section of Round 50 mm' })).toContainText('Ø50');
  await expect(text(page, 'The 3D view is not available')).toBeVisible();
  await expect(figure(page, 'kgPerM')).toHaveText('16.69');
  await page.close();
});
