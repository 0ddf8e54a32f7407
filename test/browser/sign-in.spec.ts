import { askForCode, button, expect, field, newPhone, sheet, signIn, appUrl, test, text } from './support';

const wrongCode = (code: string, step: number) => String((Number(code) + step) % 1e6).padStart(6, '0');

test('acceptance 12: a wrong code shows an error and the attempts count down to a lockout', async ({ page }) => {
  const code = await askForCode(page, newPhone());
  for (const left of [4, 3, 2, 1]) {
    await field(page, 'Code').fill(wrongCode(code, left));
    await expect(page.getByRole('alert')).toContainText(`Wrong code. ${left} attempt`);
    // Pressing Verify on the same code must not cost another attempt.
    await button(page, 'Verify').click();
  }
  await field(page, 'Code').fill(wrongCode(code, 5));
  await expect(page.getByRole('alert')).toHaveText(/Too many wrong codes.* 9:\d\d/);
  await expect(button(page, 'Verify')).toBeDisabled();
  await expect(button(page, 'Resend code')).toBeDisabled();
});

test('the country starts on the device’s region, and a pasted message signs in', async ({ page }) => {
  await page.goto(appUrl());
  await button(page, 'Country: India +91').click();
  await field(sheet(page), 'Search countries').fill('germ');
  await button(sheet(page), /^Germany/).click();
  await field(page, 'Mobile number').fill('12');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('whole mobile number for Germany');

  const code = await askForCode(page, newPhone());
  await expect(button(page, /^Resend in \d+ s/)).toBeDisabled();
  await page.clock.setSystemTime(Date.now() + 31_000);
  await expect(button(page, 'Resend code')).toBeEnabled();
  await field(page, 'Code').fill(`Valid for 5 minutes: ${code} is your Billetwise code.`);
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('an unreachable server offers a retry, and the session outlives a restart', async ({ page, context }) => {
  await page.goto(appUrl());
  await field(page, 'Mobile number').fill(newPhone());
  await context.setOffline(true);
  await button(page, 'Send code').click();
  await expect(text(page, 'Could not reach the server')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await button(page, 'Change number').click();

  await signIn(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
