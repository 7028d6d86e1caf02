import { expect, test } from 'vitest';
import { emailSchema } from './email.ts';
import { allowBlank, getInitials, shortTextSchema, textSchema } from './text.ts';

test('allowBlank parses blank text to null', () => {
  expect(allowBlank(emailSchema).parse('  ')).toBeNull();
});

test('textSchema removes what PostgreSQL cannot store, and keeps emoji', () => {
  expect(textSchema.parse('a\0b\ud83d 🔧')).toBe('ab 🔧');
});

test.each([
  [10_000, true],
  [10_001, false],
])('textSchema with %i characters succeeds: %s', (length, expected) => {
  expect(textSchema.safeParse('x'.repeat(length)).success).toBe(expected);
});

test('shortTextSchema puts pasted lines on one line', () => {
  expect(shortTextSchema.parse('14 Kent St\r\nNewtown')).toBe('14 Kent St Newtown');
});

test.each([
  ['Priya Raman', 'PR'],
  ['Ana and Joe Silva', 'AJ'],
  ['王伟', '王'],
  ['(Old) élan & Co', 'OÉ'],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
