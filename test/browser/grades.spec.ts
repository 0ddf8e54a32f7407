import type { Page } from '@playwright/test';
import { apiUrl, button, choice, expect, field, fill, openTool, saveAs, sheet, signIn, test, text } from './support';

const verdict = (page: Page) => page.getByRole('status', { name: 'Verdict' });
const listed = (page: Page, list: 'met' | 'not met', designation: string) =>
  page.getByRole('list', { name: `Grades ${list}` }).getByRole('button', { name: new RegExp(`^${designation} `) });

async function signInWithGrades(page: Page) {
  await signIn(page);
  await openTool(page, 'Alloy Library');
  await expect(text(page, '294 grades')).toBeVisible();
}

test('acceptance 7: too much lead is listed under not met, offline too', async ({ page, context }) => {
  await signInWithGrades(page);
  await openTool(page, 'Grade Finder');
  await context.setOffline(true);
  await fill(page, { Pb: '3.5' });
  await expect(listed(page, 'not met', 'C36000')).toContainText('Pb 3.5 > 3.0');
  await expect(listed(page, 'not met', 'C36000')).toContainText('Cu, Fe not measured');

  await fill(page, { 'Search results': 'c360', Pb: '2.6' });
  await expect(listed(page, 'met', 'C36000')).toContainText('Cu has a minimum and was not measured');
  await button(page, 'to').click();
  await expect(verdict(page)).toContainText('No verdict');
  await expect(page.getByRole('list', { name: 'Grades met' })).toBeHidden();
  await page.keyboard.type('3.2');
  await listed(page, 'not met', 'C36000').click();
  await button(sheet(page), 'Pin as target').click();
  await expect(verdict(page)).toHaveText('C36000Not metPb 2.6–3.2 > 3.0');
});

test('a pasted heat is saved, and reopens with its verdict after the table changes', async ({ page }) => {
  await signIn(page);
  await openTool(page, 'Grade Finder');
  await fill(page, { Sn: '9' });
  await button(page, 'Paste').click();
  await fill(page, {
    Reading: 'Heat;Cu;Cu Error;Pb;Mn (ppm);Fe;Zn\nH1;56,4;0,1;3,0;<LOD;0,3;Bal.\nH2;58,2;0,1;2,9;120;n/a;Bal.',
  });
  await expect(button(page, 'Use')).toBeDisabled();
  await choice(page, /^H2/).click();
  await expect(page.getByRole('group', { name: 'Understood' })).toContainText('Mn 0.012');
  await expect(page.getByRole('group', { name: 'Skipped' })).toContainText(/Fe: “n\/a”.*“Cu Error”/);
  await button(page, 'Use').click();
  await expect(field(page, 'Sn')).toHaveValue('');
  await expect(field(page, 'Heat number')).toHaveValue('H2');
  await button(page, /^Target grade/).click();
  await fill(page, { 'Search materials': '614' });
  await button(sheet(page), /^CW614N/).click();
  await expect(verdict(page)).toContainText('CW614NMet');
  await saveAs(page, 'Heat H2');

  await page.route('**/grades?since=*', async (route) => {
    const response = await route.fetch({ url: `${apiUrl()}/grades` });
    const { items } = await response.json();
    items.find(({ id }: { id: string }) => id === 'en-cw614n').composition[1].max = 2.8;
    await route.fulfill({ response, json: { version: 'tighter', items } });
  });
  await button(page, 'New').click();
  await page.reload();
  await openTool(page, 'Saved');
  await button(page, /^Heat H2 CW614N: met/).click();
  await expect(field(page, 'Mn')).toHaveValue('0.012');
  await expect(button(page, 'Use the newer values')).toBeVisible();
  await expect(verdict(page)).toContainText('CW614NMet');
  await button(page, 'Use the newer values').click();
  await expect(verdict(page)).toContainText('Pb 2.9 > 2.8');
});

test('the library searches, compares and lends a density with the server out of reach', async ({ page }) => {
  await signInWithGrades(page);
  await page.route('**/grades?since=*', (route) => route.abort());
  await page.reload();
  await openTool(page, 'Alloy Library');
  await choice(page, 'IS').click();
  await choice(page, 'Copper').click();
  await expect(text(page, '6 of 294 grades')).toBeVisible();
  await choice(page, 'All').click();
  await choice(page, 'Any family').click();
  await fill(page, { 'Search grades': 'cw 614 n' });
  await button(page, /^CW614N/).click();
  await expect(text(page, '57.0–59.0')).toBeVisible();

  await button(page, 'Compare with C38500').click();
  await expect(page.getByRole('img', { name: 'Cu differs' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Pb differs' })).toBeHidden();
  await button(page, 'Add grade').click();
  await button(sheet(page), /^C3604/).click();
  await expect(page.getByRole('img', { name: 'Pb differs' })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^C38500/).click();
  await button(page, 'Use density').click();
  await expect(button(page, 'Material: C38500')).toBeVisible();
  await expect(field(page, 'Density')).toHaveValue('8.47');
});

test('acceptance 8: one user’s material is not listed for the next user of the phone', async ({ page }) => {
  await signIn(page);
  await openTool(page, 'My Materials');
  await button(page, 'Add material').click();
  await fill(page, { Name: 'Secret brass', Density: '8.44' });
  const sent = page.waitForResponse((response) => response.url().endsWith('/materials') && response.status() === 201);
  await button(page, 'Save').click();
  await sent;
  await expect(button(page, /^Secret brass/)).not.toContainText('Pending');
  await openTool(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();

  await signIn(page);
  await openTool(page, 'My Materials');
  await expect(text(page, 'Add your first material')).toBeVisible();
  await openTool(page, 'Calculator');
  await button(page, /^Material/).click();
  await fill(page, { 'Search materials': 'secret' });
  await expect(text(page, 'Nothing matches')).toBeVisible();
});

test('a grade is copied, edited, picked, matched and deleted', async ({ page }) => {
  await signInWithGrades(page);
  await fill(page, { 'Search grades': 'cuzn39pb3' });
  await button(page, /^CW614N/).click();
  await button(page, 'Copy to My Materials').click();
  await button(page, 'Add element').click();
  await button(sheet(page), 'Mn Manganese').click();
  await fill(page, { Name: 'House', 'Mn max': '0.1', 'Pb max': '2' });
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Pb' })).toContainText('The minimum 2.5 is above the maximum 2');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await fill(page, { 'Pb max': '2,8' });
  await expect(page.getByRole('group', { name: 'Pb' }).getByRole('alert')).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, 'Use density')).toBeVisible();
  await button(page, 'Back').click();

  await openTool(page, 'Grade Finder');
  await fill(page, { Cu: '58', Pb: '2.9', 'Search results': 'house' });
  await expect(listed(page, 'not met', 'House')).toContainText('Pb 2.9 > 2.8');
  await openTool(page, 'Calculator');
  await button(page, /^Material/).click();
  await button(sheet(page), /^House/).click();

  await openTool(page, 'My Materials');
  await button(page, /^House/).click();
  await fill(page, { Density: '9' });
  await button(page.getByRole('navigation', { name: 'Quick bar' }), 'Home').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await openTool(page, 'My Materials');
  await button(page, /^House.*8\.47/).click();
  await fill(page, { Density: '8.4' });
  await button(page, 'Save').click();
  await openTool(page, 'Calculator');
  await expect(field(page, 'Density')).toHaveValue('8.47');
  await button(page, 'Use the newer values').click();
  await expect(field(page, 'Density')).toHaveValue('8.4');

  await openTool(page, 'My Materials');
  await button(page, 'Delete House').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'Add your first material')).toBeVisible();
});
