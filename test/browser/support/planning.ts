import type { Page } from '@playwright/test';
import { button, choice, field, fill, openTool, sheet } from './steps';

export const FURNACE = {
  Capacity: '1000',
  'Mould diameter': '150',
  'Mould length': '1300',
  'Mould count': '5',
  'Burning and slag': '3',
  'Top and saw cutting': '3',
  'Discard and skin': '8',
  'Draw loss': '4',
};

export async function typeHex(page: Page) {
  await choice(page, 'Hex').click();
  await fill(page, { 'Across flats': '17', 'Billet diameter': '150', 'Billet length': '400' });
}

/** From any top-level screen to the plan for 10 t of 17 mm hex. */
export async function planTenTonnes(page: Page) {
  await openTool(page, 'Foundry');
  await fill(page, FURNACE);
  await openTool(page, 'Calculator');
  await typeHex(page);
  await button(page, 'Plan order').click();
  await fill(page, { 'Order weight': '10000' });
}

export async function pickAlloy(page: Page, opener: string | RegExp, designation: string) {
  await button(page, opener).click();
  await field(sheet(page), /^Search/).fill(designation);
  await button(sheet(page), new RegExp(`^${designation}`)).click();
}
