import type { Locator, Page } from '@playwright/test';
import { button } from './support';

type At = [x: number, y: number];

export async function pickImage(page: Page, buffer: Buffer, type: 'png' | 'jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Pick image').click();
  await (await chooser).setFiles({ name: `image.${type}`, mimeType: `image/${type}`, buffer });
}

/** Presses Read, and waits for a result or a failure. */
export async function readImage(page: Page) {
  await button(page, 'Read').click();
  await button(page, 'Save').or(button(page, 'Crop again')).waitFor({ timeout: 90_000 });
}

/** From one place in an element to another, in shares of its size. */
export async function dragIn(element: Locator, from: At, to: At) {
  await element.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await element.boundingBox())!;
  const { mouse } = element.page();
  await mouse.move(x + from[0] * width, y + from[1] * height);
  await mouse.down();
  await mouse.move(x + to[0] * width, y + to[1] * height, { steps: 5 });
  await mouse.up();
}
