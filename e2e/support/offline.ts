import type { BrowserContextOptions, Page } from '@playwright/test';

/** A browser that lets the service worker install, as people's do. */
export const installed = { serviceWorkers: 'allow' } satisfies BrowserContextOptions;

/** What Chromium logs for a request made without a network. */
export const NO_NETWORK = /ERR_INTERNET_DISCONNECTED/;

/** Waits until the app could be reloaded without a network. */
export async function untilInstalled(page: Page): Promise<void> {
  await page.waitForFunction('navigator.serviceWorker.controller !== null');
}
