import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { BrowserErrors } from './browser-errors';

export { expect };
export { laptop, phone } from './screens';

interface Fixtures {
  /** Any console error or uncaught exception that was not allowed fails the test. */
  browserErrors: BrowserErrors;
  /** A signed-out page in a browser of its own, for one more person. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  browserErrors: async ({ browserName }, use): Promise<void> => {
    const errors = new BrowserErrors();
    await use(errors);
    expect(errors.unexpected(), `errors in ${browserName}'s console`).toEqual([]);
  },

  context: async ({ context, browserErrors }, use): Promise<void> => {
    browserErrors.watch(context);
    await use(context);
  },

  newPage: async ({ browser, browserErrors }, use): Promise<void> => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      browserErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
