import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from '../limits.ts';
import { formatMoney, formatPlainAmount } from './format-money.ts';
import { parseMoney, parseQuantity } from './parse-money.ts';

test.each([
  ['60', 6000],
  ['19.99', 1999],
  ['$1,234.50', 123_450],
  ['.5', 50],
  ['-20', -2000],
  ['1,234', 123_400],
  ['12,50', 1250],
  [' $ 60. ', 6000],
  ['−$20', -2000],
  ['1 234.50', 123_450],
  ['-0', 0],
  ['10,000,000', 1_000_000_000],
  ['1.005', null],
  ['1e3', null],
  ['', null],
  ['.', null],
  ['1,23,4', null],
  ['1.234,50', null],
  ['10000000.01', null],
])('parseMoney(%j) is %s', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each([formatMoney, formatPlainAmount])('parseMoney reads back %o', async (format) => {
  const amounts = fc.integer({ min: -limits.amountCents, max: limits.amountCents });

  await fc.assert(
    fc.property(amounts, (amountCents) => void expect(parseMoney(format(amountCents))).toBe(amountCents)),
  );
});

test.each([
  ['2.3', 2.3],
  ['0,125', 0.125],
  ['1,000', 1000],
  ['0', null],
  ['-1', null],
  ['1.0001', null],
  ['1000000.001', null],
])('parseQuantity(%j) is %s', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});
