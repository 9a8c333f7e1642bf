import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import cases from '../../test/typed-inputs.json';
import * as domain from '..';

const {
  countInput,
  dealAmountInput,
  describeIssue,
  formatRupees,
  lineInput,
  linkInput,
  orBlank,
  rupeesInput,
  textInput,
} = domain;
const seeded = { seed: 20270106 };
const problemOf = (schema, input) =>
  schema.safeParse(input, { reportInput: true }).error?.issues.map(describeIssue)[0];

test.each(cases)('$field: $why', ({ field, typed, expect: expected }) => {
  expect(domain[`${field}Input`].safeParse(typed).data ?? null).toBe(expected);
});

test.each([
  ['rupees', '५०० रुपये', 50000],
  ['rupees', '1.255 lakh', 12550000],
  ['rupees', 'Rs 5000/- only', 500000],
  ['rupees', '10–15k', null],
  ['rupees', '1e5', null],
  ['rupees', '9'.repeat(30), null],
  ['phone', '90000‑12345', '+919000012345'],
  ['gstin', 'GST No. 27-ZZZCM4821K-1ZN', '27ZZZCM4821K1ZN'],
  ['ifsc', 'IFSC Code: IDIB000A001', 'IDIB000A001'],
  ['utr', 'UPI Ref No. 633612345678', '633612345678'],
  ['city', 'navi  mumbai', 'Navi Mumbai'],
  ['code', '१२३ ४५६', '123456'],
  ['accountNumber', '0012 3456 7890', '001234567890'],
  ['holderName', 'मीरा शर्मा', null],
])('%s: %s', (field, typed, expected) => {
  expect(domain[`${field}Input`].safeParse(typed).data ?? null).toBe(expected);
});

test('any amount reads back from how it is shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: domain.limits.maxDealPaise }), (paise) => {
      expect(rupeesInput.parse(formatRupees(paise))).toBe(paise);
    }),
    seeded,
  );
});

test('a value that was accepted is accepted again unchanged, and nothing throws', () => {
  const inputs = [
    domain.phoneInput,
    domain.cityInput,
    domain.upiInput,
    domain.utrInput,
    lineInput(80),
    textInput(80),
  ];
  const typed = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(...cases.map((c) => c.typed)),
  );
  fc.assert(
    fc.property(fc.constantFrom(...inputs), typed, (input, text) => {
      const { data } = input.safeParse(text);
      if (data !== undefined) expect(input.parse(data)).toBe(data);
    }),
    { ...seeded, numRuns: 1000 },
  );
});

describe('links', () => {
  test.each([
    ['chaipoint.example', 'https://chaipoint.example/'],
    [' HTTPS://Drive.example/a?b=C ', 'https://drive.example/a?b=C'],
    ['youtube.example/@meera', 'https://youtube.example/@meera'],
  ])('%s is kept', (typed, link) => expect(linkInput.parse(typed)).toBe(link));

  test.each([
    'http://a.example',
    'javascript:alert(1)',
    'https://bank.example@evil.example',
    'my drive',
    'https://localhost',
  ])('%s is refused', (typed) => expect(problemOf(linkInput, typed).code).toBe('link_invalid'));
});

test('text loses only what cannot be stored', () => {
  expect(textInput(50).parse(' a\0b\r\nक्\u200dष \ud800👩‍🍳 ')).toBe('ab\nक्\u200dष 👩‍🍳');
  expect(problemOf(lineInput(50), ' \u200b ').code).toBe('required');
});

test('a refusal names the field, the cause and the limit', () => {
  const form = z.object({
    quote: orBlank(dealAmountInput),
    slots: countInput(1, 100),
    brief: textInput(3),
  });
  const valid = { slots: '1', brief: '' };
  expect(form.parse({ ...valid, quote: ' ' }).quote).toBeNull();
  expect(form.parse(valid).quote).toBeNull();
  expect(problemOf(form, { ...valid, quote: '6 cr' })).toEqual({
    field: 'quote',
    code: 'amount_too_large',
    limit: 5_00_00_000_00,
  });
  expect(problemOf(form, { ...valid, slots: '1k' })).toEqual({
    field: 'slots',
    code: 'too_large',
    limit: 100,
  });
  expect(problemOf(form, { ...valid, brief: 'long' })).toEqual({
    field: 'brief',
    code: 'too_long',
    limit: 3,
  });
  expect(problemOf(form, { slots: 1 })).toEqual({ field: 'brief', code: 'required' });
});
