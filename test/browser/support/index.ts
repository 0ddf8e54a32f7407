import { test as base, expect } from '@playwright/test';

export { expect };
export { WIDE } from './chromium';
export * from './steps';

/** Any test fails if a page throws or logs an error. The browser's own line for a failed request is not the app's. */
export const test = base.extend({
  context: async ({ context }, use) => {
    const errors: string[] = [];
    context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
    context.on('console', (line) => {
      if (line.type() === 'error' && !line.text().startsWith('Failed to load resource')) errors.push(line.text());
    });
    // Against `npm run dev`, an edit must not reload the page in mid-test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});
    await use(context);
    expect(errors).toEqual([]);
  },
});
