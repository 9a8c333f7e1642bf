import { product } from '@seedha/domain';

export type ReturnTo = 'web' | 'app';

/** Where a hosted page ends: a screen of the web app, or the same screen in the phone app. */
export function returnUrl(returnTo: ReturnTo, origin: string, path: string): string {
  return returnTo === 'app' ? `${product.appScheme}:/${path}` : origin + path;
}
