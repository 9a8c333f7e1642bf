import { addressOf, useAddress } from '../shell/address';

export const LOOK_UP = 'look-up';

export function lookUpAddress(text: string): string {
  return addressOf(LOOK_UP, new URLSearchParams({ text }).toString());
}

export function useLookedUpText(): string {
  return new URLSearchParams(useAddress().itemId).get('text')?.trim() ?? '';
}
