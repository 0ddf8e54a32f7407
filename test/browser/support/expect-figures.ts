import { expect, type Page } from '@playwright/test';
import { figure } from './steps';

/** `null` is a figure that must not show. */
export async function expectFigures(page: Page, texts: Record<string, string | null>) {
  for (const [id, wanted] of Object.entries(texts)) {
    if (wanted === null) await expect(figure(page, id)).toBeHidden();
    else await expect(figure(page, id)).toHaveText(wanted);
  }
}
