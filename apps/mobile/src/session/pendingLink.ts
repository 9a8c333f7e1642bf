import { appPaths } from '@seedha/api';
import { createTabStore } from '@/lib/tabStore';

// On the web, connecting Instagram leaves the page and loads it afresh.
const pending = createTabStore<string>('pendingLink');

/** Keeps the screen that someone asked for while they sign in and finish setting up. */
export const rememberLink = pending.set;

export function landingPath(): string {
  return pending.get() ?? appPaths.home;
}
