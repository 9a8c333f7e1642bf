import { router, Slot } from 'expo-router';
import type { ReactNode } from 'react';

/** The browser keeps the history, so only the current screen is mounted. */
export function Navigator(): ReactNode {
  return <Slot />;
}

export function openTab(path: string): void {
  router.navigate(path);
}

export function tabLink(path: string, isCurrent: boolean): object {
  return { href: path, 'aria-current': isCurrent ? 'page' : undefined };
}
