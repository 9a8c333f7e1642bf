import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatCount,
  formatRupees,
  gstOn,
  invoiceNumber,
  limits,
  placeOfSupply,
  stateTaxName,
} from '..';

test.each([
  [10_000_00, '27', { cgstPaise: 0, sgstPaise: 0, igstPaise: 1800_00, totalPaise: 11_800_00 }],
  [1000_05, '29', { cgstPaise: 90_00, sgstPaise: 90_00, igstPaise: 0, totalPaise: 1180_05 }],
  [4500_50, '29', { cgstPaise: 405_05, sgstPaise: 405_05, gstPaise: 810_10 }],
  [4500_50, '27', { igstPaise: 810_09 }],
])('GST on %i paise from Karnataka to state %s', (paise, place, expected) => {
  expect(gstOn(paise, '29', place)).toMatchObject(expected);
});

test('each tax is the nearest paisa, and the parts add up', () => {
  const amount = fc.integer({ min: limits.minDealPaise, max: limits.maxDealPaise });
  fc.assert(
    fc.property(amount, fc.constantFrom('29', '07'), (paise, place) => {
      const gst = gstOn(paise, '29', place);
      const [tax, percent] = place === '29' ? [gst.cgstPaise, 9n] : [gst.igstPaise, 18n];
      const error = BigInt(tax) * 100n - BigInt(paise) * percent;
      expect(error > -50n && error <= 50n).toBe(true);
      expect(gst.totalPaise).toBe(paise + gst.cgstPaise + gst.sgstPaise + gst.igstPaise);
    }),
    { seed: 18 },
  );
});

test('the GSTIN decides the place of supply, and without one the billing state', () => {
  expect(placeOfSupply({ gstin: '27ZZZCM4821K1ZN', state: '29' })).toBe('27');
  expect(placeOfSupply({ gstin: null, state: '29' })).toBe('29');
  expect([stateTaxName('04'), stateTaxName('07')]).toEqual(['UTGST', 'SGST']);
});

test('invoice numbers turn at midnight IST on 31 March and keep to 16 characters', () => {
  expect(invoiceNumber(new Date('2027-03-31T18:29:59Z'), 1)).toBe('INV/26-27/000001');
  expect(invoiceNumber(new Date('2027-03-31T18:30:00Z'), 1)).toBe('INV/27-28/000001');
  expect(invoiceNumber(new Date('2027-01-06'), 1_000_000)).toBe('INV/2627/1000000');
});

test('amounts and counts are shown the Indian way', () => {
  expect([0, 1_25_000_00, 999_50, -500_00].map((paise) => formatRupees(paise))).toEqual([
    '₹0',
    '₹1,25,000',
    '₹999.50',
    '−₹500',
  ]);
  expect(formatRupees(90_00, { alwaysPaise: true })).toBe('₹90.00');
  expect([999, 9990, 48_210, 999_999, 2_000_000].map(formatCount)).toEqual([
    '999',
    '9.9K',
    '48.2K',
    '999.9K',
    '2M',
  ]);
});
