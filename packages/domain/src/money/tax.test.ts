import { expect, test } from 'vitest';
import { daysOfMonth, taxFlagsOf } from './tax';

test.each([
  ['2028-02', '2028-02-29'],
  ['2026-12', '2026-12-31'],
  ['2027-04', '2027-04-30'],
])('%s ends on %s', (month, to) => {
  expect(daysOfMonth(month)).toEqual({ from: `${month}-01`, to });
});

const individual = { totalPaise: 1, largestPaise: 1, pan: 'ZZZPV1234Q', gstin: null };

test.each([
  ['one_over_30k', 'largestPaise', 30_000_00],
  ['year_over_50k', 'totalPaise', 50_000_00],
  ['year_over_1l', 'totalPaise', 1_00_000_00],
  ['year_over_5l', 'totalPaise', 5_00_000_00],
  ['may_need_gstin', 'totalPaise', 10_00_000_00],
])('%s is raised a paisa past its threshold, and not at it', (flag, figure, paise) => {
  expect(taxFlagsOf({ ...individual, [figure]: paise })).not.toContain(flag);
  expect(taxFlagsOf({ ...individual, [figure]: paise + 1 })).toContain(flag);
});

test('a registered firm is flagged from its first rupee', () => {
  const firm = { ...individual, pan: 'ZZZFT1234Q', gstin: '29ZZZFT1234Q1Z0' };
  expect(taxFlagsOf(firm)).toEqual(['not_individual', 'has_gstin']);
});
