import { isStateCode, type StateCode } from './states';

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SHAPE = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

/** The character that completes the first 14 of a GSTIN. */
export function gstinCheckCharacter(stem: string): string {
  let sum = 0;
  for (let place = 0; place < 14; place++) {
    const product = ALPHABET.indexOf(stem.charAt(place)) * (place % 2 ? 2 : 1);
    sum += Math.floor(product / 36) + (product % 36);
  }
  return ALPHABET.charAt((36 - (sum % 36)) % 36);
}

export function isGstin(text: string): boolean {
  return (
    SHAPE.test(text) && isStateCode(text.slice(0, 2)) && text.endsWith(gstinCheckCharacter(text))
  );
}

export function stateOfGstin(gstin: string): StateCode {
  return gstin.slice(0, 2) as StateCode;
}
