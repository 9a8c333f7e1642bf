import { dateFormats } from './dates';
import * as en from './en';
import * as hi from './hi';

function placeholders(texts) {
  if (typeof texts === 'string') return [...new Set(texts.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, placeholders(text)]));
}

test('every Hindi sentence has the placeholders of its English one', () => {
  expect(placeholders(hi)).toEqual(placeholders(en));
});

test('dates are India’s, in both languages', () => {
  const lateInLondon = '2020-03-31T19:00:00Z';

  expect(dateFormats('en').dayAndTime(lateInLondon)).toBe('1 Apr 2020, 12:30 AM');
  expect(dateFormats('hi').day(lateInLondon)).toBe('1 अप्रैल 2020');
  expect(dateFormats('en').day('2020-03-31')).toBe('31 Mar 2020');
});
