import { appPaths } from '@seedha/api';

let pending: string | undefined;

/** Keeps the screen that someone asked for while they sign in and finish setting up. */
export function rememberLink(href: string | undefined): void {
  pending = href;
}

export function landingPath(): string {
  return pending ?? appPaths.home;
}
