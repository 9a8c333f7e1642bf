import type { BrowserContextOptions } from '@playwright/test';

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
} satisfies BrowserContextOptions;

export const laptop = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,
} satisfies BrowserContextOptions;
