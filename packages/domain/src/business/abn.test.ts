import { expect, test } from 'vitest';
import { abnSchema, formatAbn, isValidAbn } from './abn.ts';

test.each([
  ['51 824 753 556', true],
  ['51824753556', true],
  ['51-824-753-556', true],
  ['51\u00a0824\u00a0753\u00a0556', true],
  ['51 824 753 557', false],
  ['5182475355', false],
  ['5182475355x', false],
  ['', false],
])('isValidAbn(%j) is %s', (text, expected) => {
  expect(isValidAbn(text)).toBe(expected);
});

test('isValidAbn rejects every change of one digit', () => {
  const abn = '51824753556';
  const variants = abn
    .split('')
    .flatMap((_, index) => '0123456789'.split('').map((digit) => abn.slice(0, index) + digit + abn.slice(index + 1)));

  expect([...new Set(variants.filter(isValidAbn))]).toEqual([abn]);
});

test('abnSchema stores the digits only', () => {
  expect(abnSchema.parse(' 51 824 753 556 ')).toBe('51824753556');
});

test('formatAbn groups the digits', () => {
  expect(formatAbn('51824753556')).toBe('51 824 753 556');
});
