import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { appPaths } from '@seedha/api';
import type { Actors } from '../../apps/server/src/sample/actors';
import type { Person } from '../../apps/server/src/sample/person';
import { SharedActors } from './actors';
import { BrowserErrors } from './browser-errors';
import { laptop } from './screens';
import { adminState, userState } from './signed-in';

export { expect };
export { dataOf, readCode, upload } from '../../apps/server/src/sample/person';
export { randomPhone } from '../../apps/server/src/sample/actors';
export { laptop, phone } from './screens';

interface Fixtures {
  /** Any console error or uncaught exception that was not allowed fails the test. */
  browserErrors: BrowserErrors;
  /** A signed-out page in a browser of its own, for one more person. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Arranges people, campaigns and deals through the public API. */
  actors: Actors;
  /** The app at `path`, in a browser where this person is already signed in. */
  openAs: (person: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** The reviewers' console, signed in, on a laptop unless `options` say otherwise. */
  openConsole: (options?: BrowserContextOptions & { section?: string }) => Promise<Page>;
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

  actors: async ({ baseURL }, use): Promise<void> => {
    if (!baseURL) throw new Error('The global setup did not start the product.');
    await use(new SharedActors({ origin: baseURL }));
  },

  openAs: async ({ newPage }, use): Promise<void> => {
    await use(async (person, path = appPaths.home, options = {}) => {
      const page = await newPage({ storageState: userState(person), ...options });
      await page.goto(path);
      return page;
    });
  },

  openConsole: async ({ newPage, actors }, use): Promise<void> => {
    await use(async ({ section, ...options } = {}) => {
      const storageState = adminState(await actors.admin());
      const page = await newPage({ ...laptop, storageState, ...options });
      await page.goto(section ? `/admin/#/${section}` : '/admin');
      return page;
    });
  },
});
