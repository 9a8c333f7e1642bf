import { expect, test } from 'vitest';
import { rupeesInWords } from './words';

test.each([
  [1_25_000_50, 'Rupees One Lakh Twenty-Five Thousand and Fifty Paise Only'],
  [11_800_00, 'Rupees Eleven Thousand Eight Hundred Only'],
  [5_90_00_020_05, 'Rupees Five Crore Ninety Lakh Twenty and Five Paise Only'],
])('%i paise', (paise, words) => expect(rupeesInWords(paise)).toBe(words));
