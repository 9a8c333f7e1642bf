import { expect, test } from 'vitest';
import { panInput, tanInput, tdsAt, upiLink, waysToPay } from '..';

test('only the ways whose caps fit the amount are offered', () => {
  expect([1_00_000_00, 1_00_000_01, 5_00_000_01].map(waysToPay)).toEqual([
    ['online', 'upi', 'bank'],
    ['online', 'bank'],
    ['bank'],
  ]);
});

test('TDS is rounded to the rupee, but never past 10%', () => {
  expect([tdsAt(2, 10_000_00), tdsAt(2, 4525_00), tdsAt(10, 4505_50)]).toEqual([
    200_00, 91_00, 450_55,
  ]);
});

test('a UPI link carries rupees with two decimals, and keeps a name as text', () => {
  expect(
    upiLink({ upiId: 'pay@local', name: 'A & B', amountPaise: 11_800_05, reference: 'R1' }),
  ).toBe('upi://pay?pa=pay@local&pn=A%20%26%20B&am=11800.05&cu=INR&tr=R1&tn=R1');
});

test('a TAN and a PAN are read as typed, and are not mistaken for each other', () => {
  expect([tanInput.parse('TAN: blrz 12345 a'), panInput.parse('pan zzzps1964d')]).toEqual([
    'BLRZ12345A',
    'ZZZPS1964D',
  ]);
  expect([
    tanInput.safeParse('ZZZPS1964D').success,
    panInput.safeParse('BLRZ12345A').success,
  ]).toEqual([false, false]);
});
