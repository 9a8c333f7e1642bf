import { daysOf } from './periods';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['thisMonth', '2026-12-31', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-01-06', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['thisYear', '2027-04-01', '2027-04-01', '2028-03-31'],
  ['lastYear', '2027-04-01', '2026-04-01', '2027-03-31'],
])('%s on %s runs from %s to %s', (period, today, from, to) => {
  expect(daysOf(period, today)).toEqual({ from, to });
});
